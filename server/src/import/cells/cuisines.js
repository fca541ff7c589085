import { CUISINES } from "../../../../core/src/enums.js";
import { CUISINE_LABELS } from "../../../../core/src/labels.js";
import { foldText } from "../../../../core/src/text.js";
import { wordKey } from "./plain.js";

const MAX_CUISINE_LENGTH = 200;
const NO_CUISINE = /^(?:(?:restaurant|fast food|food|establishment|point of interest|餐廳|美食)[\s,、]*)+$/;

// A dish says more than a country, so it comes first: 日式拉麵 is ramen. A trailing * stands for any ending.
const WORDS = {
    beef_noodles: "牛肉麵 牛肉面 beef.noodle*",
    ramen: "拉麵 拉面 ramen",
    hot_pot: "火鍋 火锅 鍋物 涮涮鍋 麻辣鍋 壽喜燒 羊肉爐 薑母鴨 hot.?pot* shabu sukiyaki",
    barbecue: "燒烤 燒肉 烤肉 串燒 碳烤 炭烤 barbecue barbeque bbq yakiniku grill",
    breakfast: "早餐 早午餐 早點 豆漿 蛋餅 breakfast brunch",
    vegetarian: "素食 蔬食 純素 vegetarian vegan",
    seafood: "海鮮 海產 海鲜 sea.?food",
    bakery: "烘焙 麵包 糕餅店 餅舖 baker* bread",
    dessert: "甜點 甜品 冰品 冰店 剉冰 豆花 蛋糕 冰淇淋 dessert* sweets cake* ice.cream patisserie pastry",
    cafe: "咖啡 茶館 茶屋 下午茶 飲料 手搖 cafe* coffee tea",
    bar: "酒吧 調酒 酒館 啤酒 bar bars pub cocktail*",
    hakka: "客家 hakka*",
    indigenous: "原住民 原民 部落 indigenous aboriginal",
    street_food: "小吃 夜市 路邊攤 street.food small.eats snack* night.market",
    japanese:
        "日式 日本 日料 和食 壽司 居酒屋 割烹 懷石 丼 鐵板燒 japanese sushi izakaya tempura yakitori teppanyaki udon",
    korean: "韓式 韓國 韩式 korean",
    southeast_asian: `東南亞 南洋 泰式 泰國 越南 越式 印尼 新加坡 馬來 星馬 緬甸 south.?east.asian thai vietnamese malaysian singaporean
        indonesian filipino`,
    western: `西式 西餐 法式 法國 義式 義大利 美式 英式 德式 歐式 歐陸 北歐 地中海 西班牙 墨西哥 牛排 披薩 漢堡 western french italian american
        european spanish german nordic mediterranean mexican steak* pizza pasta burger*`,
    noodles: "麵 面食 米粉 水餃 noodle* dumpling*",
    rice: "飯(?!店) 便當 粥 米糕 rice congee bento",
    taiwanese: "台菜 台式 台灣 熱炒 快炒 taiwanese",
    chinese: `中式 中菜 中餐 中華 中國 粵 港式 川菜 四川 湘菜 江浙 滬菜 上海 北京 杭州 雲南 貴州 潮州 飲茶 chinese cantonese sichuan* szechuan
        hunan* shanghai* jiangzhe zhejiang beijing yunnan* huaiyang hang.?zhou dim.sum`,
};

const toPattern = (words) => {
    const forms = words.split(/\s+/).map((word) => (/^[a-z]/.test(word) ? `\\b${word}\\b`.replace("*\\b", "") : word));
    return new RegExp(forms.join("|"));
};

const PATTERNS = Object.entries(WORDS).map(([cuisine, words]) => [cuisine, toPattern(words)]);
const BY_LABEL = new Map(
    CUISINES.flatMap((id) => [id, ...Object.values(CUISINE_LABELS[id])].map((label) => [wordKey(label), id])),
);

/**
 * The cuisine that a cell names, or `other`. A source's own code names none, nor does a bare "restaurant".
 * @param {string | undefined} text One name or several, in Chinese or English
 */
export const readCuisine = (text) => {
    if (text === undefined || /^[\d,.]+$/.test(text)) return undefined;
    const folded = foldText(text.slice(0, MAX_CUISINE_LENGTH)).replaceAll("_", " ");
    if (NO_CUISINE.test(folded)) return undefined;
    return BY_LABEL.get(wordKey(folded)) ?? PATTERNS.find(([, pattern]) => pattern.test(folded))?.[0] ?? "other";
};

// Dishes and kinds of shop that stand in names, beside the words above.
const NAME_WORDS = {
    beef_noodles: "牛肉麵 牛肉拉麵",
    hot_pot: "臭臭鍋 鴛鴦鍋 石頭鍋 涮肉 涮牛肉 牛肉鍋 麻辣燙 沙茶爐 酸菜白肉",
    barbecue: "燒鳥 烤場",
    breakfast: "燒餅 飯糰 飯丸 三明治 吐司 土司",
    seafood: "活蝦 釣蝦 鮮魚 海味 生蠔 螃蟹",
    bakery: "貝果 餐包 蛋捲 肉桂捲 餅店 餅鋪 西點 可頌 bagel*",
    dessert:
        "冰果 冰室 冰城 冰廠 綿綿冰 雪花冰 芋圓 湯圓 仙草 愛玉 布丁 甜湯 紅豆餅 車輪餅 麻糬 鬆餅 甜甜圈 綠豆 冰$ 大福$ gelato donut*",
    cafe: "珈琲 紅茶 奶茶 茶飲 茶坊 茶行 果汁 牛乳 caffe",
    street_food: `牛肉湯 牛雜湯 炸雞 蒸包 肉餅 餡餅 羊肉湯 魚湯 四神湯 肉圓 肉丸 碗粿 粿 [肉魚]羹 焿 臭豆腐 蚵仔煎 麵線 鹽酥雞 鹹酥雞 鹽水雞 雞排 滷味 魯味 潤餅 春捲 刈包 割包
        肉粽 蔥油餅 胡椒餅 水煎包 生煎 包子 肉包 甜不辣 黑輪 關東煮 香腸 米血 魚丸 蝦捲 蘿蔔糕 地瓜球 豬血湯 虱目魚 麻油雞`,
    japanese: "鮨 刺身 生魚片 豬排 烏龍麵 鰻",
    southeast_asian: "河粉 叻沙 海南雞 肉骨茶",
    noodles: "餛飩 扁食 鍋貼 餃子 蒸餃 米苔目 米干 粄條 [意涼乾炒湯仔羹焿肉]麵",
    rice: "[肉雞鴨骨腳炒]飯 油飯 燒[臘腊] 排骨 豬腳",
    taiwanese: "土雞 甕仔雞 鵝肉 鴨肉 辦桌 小炒",
    western: "義大利麵 義麵 燉飯",
    chinese: "烤鴨 小籠 湯包 茶餐廳 點心 酸菜魚",
};
const NAME_PATTERNS = Object.entries(WORDS)
    .map(([cuisine, words]) => [cuisine, toPattern(`${NAME_WORDS[cuisine] ?? ""} ${words}`.trim())])
    .map(([cuisine, { source }]) => [cuisine, new RegExp(source, "g")]);
// These say where a shop is or comes from, and not what it sells.
const NOT_FOOD = /[(【].*|\S*夜市|台灣|中華|中國|部落|北京|上海|杭州|潮州|飯店|_/g;
const BROAD_WORD = /^([麵飯丼]|小吃|早點|點心|.式|日本|韓國|泰國|越南|法國|義大利)$/;

/**
 * The cuisine that a shop's name says, if any. The last dish in it decides, as in 阿明海鮮粥, and beats a broad word.
 * @param {string} name
 */
export const findCuisineInName = (name) => {
    const folded = foldText(name.slice(0, MAX_CUISINE_LENGTH)).replace(NOT_FOOD, " ").trim();
    const mentions = [];
    for (const [cuisine, pattern] of NAME_PATTERNS) {
        for (let match; (match = pattern.exec(folded));)
            mentions.push({ cuisine, word: match[0], end: pattern.lastIndex });
    }
    const isDish = ({ word }) => Number(!BROAD_WORD.test(word));
    return mentions.sort((a, b) => isDish(b) - isDish(a) || b.end - a.end || b.word.length - a.word.length)[0]?.cuisine;
};
