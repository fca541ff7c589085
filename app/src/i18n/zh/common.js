import { recordLabels } from "../recordLabels";

export default {
    ...recordLabels("zh"),
    appName: "美食地圖指南",
    region: { north: "北部", central: "中部", south: "南部", east: "東部", islands: "離島" },
    tabs: { restaurants: "餐廳", awards: "得獎名單", products: "商品", saved: "收藏" },
    settings: "設定",
    back: "返回",
    close: "關閉",
    cancel: "取消",
    retry: "重試",
    undo: "復原",
    loading: "載入中",
    offline: "目前離線，顯示已儲存的資料，無法取得營業狀態",
    crashed: "這個畫面發生問題",
    canvas: {
        label: "地圖",
        cluster: "這裡有 {{count}} 家餐廳",
        zoomIn: "放大",
        zoomOut: "縮小",
    },
    errors: {
        offline: "連不上伺服器，請檢查網路連線。",
        timeout: "伺服器太久沒有回應。",
        unauthorized: "請重新登入。",
        invalid: "有些欄位需要修正。",
        conflict: "與另一筆資料衝突。",
        notFound: "這筆資料已不存在。",
        rateLimited: "操作太頻繁，請一分鐘後再試。",
        tooLarge: "檔案太大。",
        server: "伺服器發生問題，請稍後再試。",
    },
};
