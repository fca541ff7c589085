export default {
    noSuchRecord: "這筆資料不存在，可能已被刪除",
    duplicate_id: "已經有另一筆資料使用這個 ID",
    stale: "這筆資料在你開啟後被修改過",
    has_award_entries: "請先移除它的得獎紀錄",
    edition_in_use: "請先移除它的得獎紀錄",
    channel_in_use: "請先移除它的推薦與商品",
    place_in_use: "請先移除這個地點的餐廳",
    imageTooLarge: "圖片最多 {{megapixels}} 百萬像素，單邊最長 {{side}} 像素",
};
