/** The privacy policy in each language. docs/privacy.md has the same facts in more detail. */
export const PRIVACY_TEXT = {
    "zh-Hant": {
        title: "隱私權政策",
        lead: "美食地圖指南不需要帳號，也不會替你或你的裝置建立識別碼。",
        sections: {
            位置: "經你同意後，App 會在使用期間取得位置，用來置中地圖和計算距離。座標只留在記憶體中，不會儲存或送出。不提供位置也能使用所有功能。",
            存在你裝置上的資料:
                "收藏、吃過的店、追蹤的頻道、篩選條件和設定只存在你的裝置上，手機的備份可能包含這些資料。搜尋在裝置上進行。移除 App 或清除網站資料即可刪除。",
            營業狀態:
                "查詢營業狀態時，App 會把畫面上的店家編號送到伺服器。這些查詢不會被儲存。你分享的清單連結含有店家編號，伺服器不會保存。",
            使用統計:
                "App 會回報開啟了哪個畫面、用了哪類功能，以及你所在的縣市，不含搜尋文字、座標或你看了哪家店。伺服器只保留每日的總數，最多 90 天份。你可以在「設定」中關閉，關閉後不會再送出。",
            營業時間回報: "回報包含店家、你選的項目和時間，不含任何關於你的資料，只有編輯人員看得到。",
            網路位址:
                "為了限制請求頻率，伺服器會在記憶體中短暫記住網路位址，不會寫入紀錄。編輯人員登入失敗時，位址的加密雜湊值會用於 15 分鐘內的嘗試次數限制。",
            第三方: "App 沒有廣告，也沒有第三方分析工具。手機上的地圖由 Apple 或 Google 提供；網頁地圖的圖磚和部分圖片可能來自其他網站。開啟影片或路線時，適用該服務的隱私權政策。",
        },
        contact: "聯絡方式",
    },
    en: {
        title: "Privacy policy",
        lead: "Food Map Guide needs no account, and makes no identifier for you or your device.",
        sections: {
            Location:
                "If you allow it, the app reads your position while it is in use, to centre the map and measure distances. Coordinates stay in memory, and are never stored or sent. Everything works without them.",
            "On your device":
                "Saved items, places you have been, followed channels, filters and settings are kept only on your device, and your phone's backup may include them. Search runs on the device. Removing the app, or clearing the site's data, deletes them.",
            "Open status":
                "To show what is open, the app sends the server the ids of the places in view. These requests are not stored. A list that you share holds its places in the link, and the server keeps nothing of it.",
            "Usage counts":
                "The app reports which screens and kinds of feature are used, and the county that you are in. It never reports search text, coordinates or which place you looked at. The server keeps only daily totals, for at most 90 days of use. Turn this off in Settings, and nothing more is sent.",
            "Reports of wrong hours":
                "A report holds the place, your choice and the time, and nothing about you. Only curators see it.",
            "Network address":
                "To limit the rate of requests, the server holds addresses briefly in memory, and logs none. After a curator's failed sign-in, a keyed hash of the address counts towards a 15-minute limit.",
            "Other parties":
                "The app has no advertising and no outside analytics. On a phone, Apple or Google draws the map. The web map's tiles, and some pictures, may come from other sites. When you open a video or directions, that service's policy applies.",
        },
        contact: "Contact",
    },
};
