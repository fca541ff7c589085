export default {
    upTo: "最多",
    places: "家",
    fromPlace: "距離從{{name}}算起",
    fromMap: "距離從地圖中心算起",
    sort: "排序方式",
    sortedBy: "排序方式：{{order}}",
    order: { distance: "由近到遠", name: "依名稱", newest: "最新影片", recommended: "最多推薦" },
    chosenTime: "顯示{{day}} {{time}} 的營業狀態",
    showNow: "回到現在",
};
