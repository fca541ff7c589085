export default {
    providerUnavailable: "地點服務暫時無法使用，請稍後再試",
    noProvider: "尚未設定地點服務，請伺服器管理者設定 PLACES_PROVIDER",
};
