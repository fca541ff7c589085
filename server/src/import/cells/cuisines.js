import { CUISINES } from "../../../../core/src/enums.js";
import { CUISINE_LABELS } from "../../../../core/src/labels.js";
import { foldText } from "../../../../core/src/text.js";
import { wordKey } from "./plain.js";

const MAX_CUISINE_LENGTH = 200;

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

const patternOf = (words) => {
    const forms = words.split(/\s+/).map((word) => (/^[a-z]/.test(word) ? `\\b${word}\\b`.replace("*\\b", "") : word));
    return new RegExp(forms.join("|"));
};

const PATTERNS = Object.entries(WORDS).map(([cuisine, words]) => [cuisine, patternOf(words)]);
const BY_LABEL = new Map(
    CUISINES.flatMap((id) => [id, ...Object.values(CUISINE_LABELS[id])].map((label) => [wordKey(label), id])),
);

/**
 * The cuisine that a cell names, or `other`. A bare number is a source's own code, and names none.
 * @param {string | undefined} text One name or several, in Chinese or English
 */
export const readCuisine = (text) => {
    if (text === undefined || /^[\d,.]+$/.test(text)) return undefined;
    const folded = foldText(text.slice(0, MAX_CUISINE_LENGTH)).replaceAll("_", " ");
    return BY_LABEL.get(wordKey(folded)) ?? PATTERNS.find(([, pattern]) => pattern.test(folded))?.[0] ?? "other";
};
