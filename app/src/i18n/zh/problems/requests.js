export default {
    not_found: "找不到",
    internal: "伺服器發生錯誤",
    unauthorized: "請登入後繼續",
    bad_credentials: "帳號或密碼不正確",
    too_many_attempts: "失敗次數過多，請在 {{minutes}} 分鐘後再試",
    rate_limited: "要求過於頻繁，請過一分鐘再試",
    requestTooLarge: "送出的資料太大",
    requestTooDeep: "JSON 最多只能有 {{max}} 層",
    uploadTooLarge: "檔案最大 {{megabytes}} MB",
    databaseUnavailable: "資料庫暫時無法使用，請稍後再試",
};
