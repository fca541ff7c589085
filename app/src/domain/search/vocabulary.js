// How people in Taiwan write the same thing in different ways.

/** Characters that stand for each other on signs and menus. Simplified forms come from the generated table. */
export const SAME_CHARACTERS = [
    ..."滷魯 鹹鹽塩 羹焿羮 燥臊 剉銼刨 番蕃 豆荳 果菓 鋪舖 館舘 麵麪麺 雞鷄鶏 燒焼 嘗嚐 哩喱 嬤嫲 黑黒 龜亀".split(" "),
    ..."0〇零 1一 2二 3三 4四 5五 6六 7七 8八 9九".split(" "),
];

/** Words that stand for each other. Few shops have an English name, so well-known foods have theirs here. */
export const SAME_WORDS = [
    ["土魠", "𩵚魠", "土托"],
    ["刈包", "割包", "掛包"],
    ["咖啡", "珈琲"],
    ["起司", "起士", "芝士"],
    ["披薩", "比薩", "pizza"],
    ["米苔目", "米篩目"],
    ["冰淇淋", "冰琪淋", "冰激凌", "ice cream"],
    ["三明治", "三文治", "sandwich"],
    ["珍珠奶茶", "珍奶", "bubble tea", "boba"],
    ["拉麵", "ramen"],
    ["壽司", "sushi"],
    ["水餃", "餃子", "dumplings", "dumpling"],
    ["小籠", "xiaolongbao", "soup dumplings"],
    ["牛肉麵", "beef noodle soup", "beef noodles", "beef noodle"],
    ["牛肉湯", "beef soup"],
    ["滷肉飯", "braised pork rice"],
    ["臭豆腐", "stinky tofu"],
    ["蚵仔煎", "蚵阿煎", "oyster omelette", "oyster omelet"],
    ["剉冰", "挫冰", "shaved ice"],
    ["牛排", "steak"],
    ["咖哩", "curry"],
    ["漢堡", "burgers", "burger"],
    ["義大利麵", "pasta"],
    ["居酒屋", "izakaya"],
    ["米其林", "michelin"],
    ["必比登", "bib gourmand"],
];

/** Words that a query may have and its results need not. */
export const FILLER_WORDS = [
    ..."附近 周邊 周圍 旁邊 一帶 的 店 館 美食 餐廳 推薦 必吃 好吃 名店 廳 攤 商圈".split(" "),
    ..."我想吃 想吃 要吃 吃什麼 有什麼 哪裡有 哪裡".split(" "),
    ..."and near nearby around in at best food restaurant restaurants shop shops".split(" "),
];

/** What a cuisine is called besides its labels. */
export const CUISINE_WORDS = {
    street_food: ["路邊攤", "snacks"],
    breakfast: ["早午餐", "早點", "brunch"],
    taiwanese: ["台式料理", "台灣菜"],
    chinese: ["中餐", "中菜"],
    japanese: ["日本料理", "日料"],
    korean: ["韓國料理"],
    southeast_asian: ["南洋料理"],
    western: ["西餐"],
    hot_pot: ["鍋物"],
    barbecue: ["烤肉", "bbq"],
    seafood: ["海產"],
    vegetarian: ["蔬食"],
    cafe: ["咖啡館", "咖啡廳", "coffee", "cafes"],
    dessert: ["甜品", "desserts", "sweets"],
    bakery: ["麵包店", "bakeries"],
    bar: ["bars", "pubs"],
};

/** What a chain is called besides its labels. */
export const CHAIN_WORDS = { seven: ["7-11", "711", "小七", "統一超商", "seven eleven"] };

/** What a county is called besides its labels, with and without 市, 縣, City or County. */
export const COUNTY_WORDS = {
    taipei: ["北市"],
    new_taipei: ["台北縣"],
    taoyuan: ["桃園縣"],
    hsinchu_city: ["竹市"],
    hsinchu_county: ["竹縣"],
    taichung: ["台中縣"],
    tainan: ["台南縣"],
    kaohsiung: ["高雄縣"],
    lienchiang: ["馬祖", "Lienchiang", "Lienchiang County"],
};

/** What a district or landmark is called besides its name. */
export const PLACE_NICKNAMES = { 琉球鄉: "小琉球", 台北車站: "北車", 臨江街觀光夜市: "通化夜市" };

/** What comes before and after a station's name. */
export const STATION_PREFIXES = ["捷運", "高鐵", "台鐵", "輕軌", "mrt", "hsr"];
export const STATION_SUFFIXES = [
    ..."捷運站 火車站 高鐵站 輕軌站 車站 站 捷運 高鐵".split(" "),
    ...["mrt station", "main station", "train station", "railway station", "hsr station", "station", "mrt"],
];
