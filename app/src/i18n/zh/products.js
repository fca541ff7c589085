export default {
    title: "商品",
    count: "{{count}} 項商品",
    empty: "還沒有商品",
    checkAgain: "重新整理",
    price: "NT${{amount}}",
    released: "{{month}}上市",
    quoteOpen: "「",
    quoteClose: "」",
    comment: "頻道主怎麼說",
    removed: "這項商品已不再收錄",
    browse: "看看其他商品",
};
