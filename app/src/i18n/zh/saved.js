export default {
    save: "收藏",
    unsave: "取消收藏",
    empty: "還沒有收藏",
    emptyHint: "在餐廳或商品上點愛心，就會收藏在這裡。",
    browse: "去找餐廳",
    withdrawn: "已不再收錄",
    remove: "移除{{name}}",
    removed: "已移除{{name}}",
    removedSeveral: "已移除 {{total}} 項收藏",
    notStored: "無法儲存這項變更。請清出一些空間，否則關閉 App 後就會遺失。",
};
