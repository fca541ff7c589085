// Everything here is invented. 範例, 示範 and 樣本 all mean "sample".

export const STREETS = ["範例路", "示範街", "樣本路一段", "樣本路二段", "範例大道", "示範南路"];

/** A shop's name is a mood, a thing and its trade, as in 晴空小巷牛肉麵. */
export const NAME_MOODS =
    "晴空 月光 微風 星河 暖陽 細雨 彩虹 晨露 晚霞 白雲 青草 初雪 紙飛機 慢慢 圓圓 好好 呼嚕 噗通 叮咚 悠悠".split(" ");
export const NAME_THINGS =
    "小巷 山丘 港灣 屋簷 樹下 轉角 貓咪 水獺 石虎 藍鵲 黑熊 鯨魚 企鵝 松鼠 燈塔 風箏 月台 花園 池塘 郵筒".split(" ");

export const AWARD_GUIDE = "範例美食獎";

export const CHANNEL_NAMES = [
    "範例吃貨日記",
    "示範深夜食堂",
    "樣本巷弄探險",
    "範例銅板美食",
    "示範環島餐桌",
    "樣本甜點地圖",
    "範例超商開箱",
    "示範週末大餐",
];

export const ONE_SHOP_TITLES = [
    "排隊也甘願的{dish}",
    "{town}巷子裡的{dish}，吃完想再來",
    "為了這份{dish}專程跑一趟{town}",
];

export const TOUR_TITLES = [
    "{town}一日吃 {count} 家，第一站就是{dish}",
    "{town}口袋名單 {count} 選，從{dish}吃起",
    "{town}散步吃 {count} 攤，{dish}先來一份",
];

export const HOURS = {
    morning: ["05:30-11:30", "06:00-13:00，週一公休", "週二至週日 06:30-14:00", "04:00-10:30 售完為止"],
    meals: [
        "11:00-14:00, 17:00-21:00",
        "11:30-14:30、17:30-21:30，週一公休",
        "10:30-20:30",
        "週一至週五 11:00-20:00；週六、週日 10:00-21:00",
        "11:00-21:00 不定休",
        "07:00-19:30，週三公休",
    ],
    afternoon: ["09:00-18:00", "12:00-20:00，週二公休", "週三至週日 13:00-19:00", "08:00-22:00"],
    night: ["17:00-01:00", "18:00-02:00，週日公休", "16:30-23:30", "20:00-05:00"],
    always: ["24小時"],
    unreadable: [null, "請見粉絲專頁公告", "11:00 起，賣完就收"],
};

const kitchen = (cuisine, weight, priceLevels, hours, dishesByTrade) => ({
    cuisine,
    weight,
    priceLevels,
    hours: hours.split(" ").flatMap((kind) => HOURS[kind]),
    menus: Object.entries(dishesByTrade).map(([trade, dishes]) => ({ trade, dishes: dishes.split(" ") })),
});

/** Each cuisine, with how common it is, its prices, its hours, and the dishes of each of its trades. */
export const KITCHENS = [
    kitchen("street_food", 16, [1], "morning meals night always", {
        小吃: "蚵仔煎 臭豆腐 大腸麵線",
        肉圓: "清蒸肉圓 脆皮肉圓",
        鹽酥雞: "鹽酥雞 炸魷魚",
    }),
    kitchen("noodles", 8, [1, 1, 2], "meals always", {
        麵攤: "麻醬麵 陽春麵",
        麵館: "餛飩麵 炸醬麵",
        意麵: "鍋燒意麵 鱔魚意麵",
    }),
    kitchen("beef_noodles", 6, [1, 2], "meals always", { 牛肉麵: "紅燒牛肉麵 清燉牛肉麵 半筋半肉麵" }),
    kitchen("rice", 8, [1, 1, 2], "meals night", {
        滷肉飯: "滷肉飯 爌肉飯",
        雞肉飯: "火雞肉飯 雞片飯",
        米糕: "筒仔米糕 紅蟳米糕",
    }),
    kitchen("ramen", 4, [2], "meals night", { 拉麵: "豚骨拉麵 雞白湯拉麵 沾麵" }),
    kitchen("breakfast", 6, [1], "morning always", { 早餐店: "粉漿蛋餅 肉蛋吐司", 豆漿: "鹹豆漿 燒餅油條" }),
    kitchen("taiwanese", 7, [2, 3, 3, 4], "meals", { 台菜: "三杯雞 白斬雞", 食堂: "菜脯蛋 瓜仔肉" }),
    kitchen("chinese", 4, [2, 3, 4], "meals", { 小館: "片皮烤鴨 麻婆豆腐", 湯包: "小籠湯包 蟹黃湯包" }),
    kitchen("hakka", 2, [2], "meals", { 客家菜: "客家小炒 薑絲大腸" }),
    kitchen("indigenous", 1, [2, 3], "meals", { 部落廚房: "馬告烤魚 竹筒飯" }),
    kitchen("japanese", 6, [2, 3, 4], "meals", {
        壽司: "握壽司 海鮮丼",
        割烹: "炙燒鮪魚 天婦羅",
        定食: "鰻魚飯 鯖魚定食",
    }),
    kitchen("korean", 2, [2, 3], "meals night", { 韓食: "豆腐鍋 石鍋拌飯" }),
    kitchen("southeast_asian", 2, [1, 2], "meals", { 南洋料理: "叻沙 海南雞飯", 河粉: "牛肉河粉 生春捲" }),
    kitchen("western", 4, [2, 3, 4, 4], "meals", {
        餐酒館: "松露燉飯 油封鴨腿",
        牛排: "肋眼牛排 菲力牛排",
        披薩: "瑪格麗特披薩 四種起司披薩",
    }),
    kitchen("hot_pot", 5, [2, 3], "meals night", { 火鍋: "麻辣鍋 酸菜白肉鍋", 鍋物: "壽喜燒 石頭火鍋" }),
    kitchen("barbecue", 3, [2, 3, 4], "night", { 燒肉: "厚切牛舌 牛五花", 串燒: "雞腿蔥串 烤雞翅" }),
    kitchen("seafood", 3, [2, 3], "meals night", { 海產: "清蒸石斑 烤小卷", 漁家: "鮮魚湯 鹽烤白蝦" }),
    kitchen("vegetarian", 2, [1, 2], "meals", { 蔬食: "猴頭菇飯 野菜捲" }),
    kitchen("cafe", 5, [1, 2], "afternoon", { 咖啡: "手沖咖啡 焦糖布丁" }),
    kitchen("dessert", 5, [1, 1, 2], "afternoon", {
        豆花: "花生豆花 粉圓豆花",
        冰菓室: "芒果冰 紅豆牛奶冰",
        甜點: "檸檬塔 草莓蛋糕",
    }),
    kitchen("bakery", 2, [1, 2], "afternoon", { 麵包坊: "鹽可頌 肉桂捲", 餅舖: "蛋黃酥 鳳梨酥" }),
    kitchen("bar", 1, [3], "night", { 小酒館: "烏龍茶調酒 炸物拼盤" }),
    kitchen("other", 1, [1, 2], "meals", { 廚房: "今日特餐" }),
];

export const PRODUCT_FLAVOURS = "芋泥 抹茶 焦糖 海鹽 鐵觀音 草莓 黑糖 起司 麻辣 蒜香 花生 芒果".split(" ");
export const PRODUCT_GOODS = "泡芙 蛋糕捲 厚片吐司 霜淇淋 洋芋片 飯糰 爆米花 夾心餅 可頌 麻糬".split(" ");

export const QUOTES = [
    "{flavour}的味道比想像中濃，一口下去就決定再買一個。",
    "本來沒抱期待，結果是這集最驚喜的。{flavour}很香，吃到最後也不膩。",
    "冰過更好吃！{flavour}控看到就先拿，不要猶豫。",
    "份量有點小，不過{flavour}給得很大方。配一杯無糖茶剛剛好，這個價錢我可以。",
];
