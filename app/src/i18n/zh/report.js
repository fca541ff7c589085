export default {
    link: "時間不對？告訴我們",
    title: "實際情況是？",
    note: "補充說明（選填）",
    noteHelp: "點選下方任一項即可送出，不會附上你的任何資料。",
    kind: {
        was_closed: "到了卻沒開",
        was_open: "其實有營業",
        gone: "已經歇業",
        moved: "已經搬家",
        other_hours: "營業時間不一樣",
    },
    thanks: "謝謝你的回報",
    outcome: {
        sending: "傳送中…",
        sent: "已送出，編輯人員會確認營業時間。",
        waiting: "回報已存在這部裝置上，連得上伺服器時就會送出。",
    },
    openNearby: "附近營業中的店",
    nearby: "附近的店",
    noneNearby: "附近目前找不到營業中的店。",
};
