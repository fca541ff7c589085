// The words that say what follows them, as 地址： does. Every text here has half-width digits and signs.

const WHOSE = "(?:店家|餐廳|店[舖鋪]|門市|商家|攤位|詳細)?";
// 挑戰店家 and 今天介紹的餐廳 are labels too, but only before a colon or 是.
const ANY_SHOP = String.raw`\p{Script=Han}{0,8}?(?:店名|店家|餐廳)(?:資訊| ?[\d①-⑳一二三四五六七八九十a-f]{1,2})?(?= ?:|是(?![在位])|叫)`;
const PLACE_WORDS = "地址|住址|店址|新址|現址|地點|位置";
const HOURS_WORDS = "(?:營業|開放|供餐|供應|開店|開賣|販售|出攤|擺攤)時[間段]|用餐時段|營業日?|時間";

const WORDS = {
    name: `${WHOSE}(?:店名|名稱)|(?:今日|本集)?店家|餐廳|${ANY_SHOP}|(?:shop |store )?name|shop|store|restaurant`,
    address: `${WHOSE}(?:${PLACE_WORDS})|address|addr?|location|a(?= ?:)`,
    hours: `${WHOSE}(?:${HOURS_WORDS})|(?:opening |business |open )?hours|open(?: time)?|time|h(?= ?:)`,
    phone: `${WHOSE}(?:聯絡|連絡|訂位|預約)?(?:電話|專線)|手機|tel|phone|t(?= ?:)`,
    daysOff: "公休(?:日|時間)?|店休日?|休息日|休假日|closed(?: on)?",
};
const TRANSLATION = "(?: ?/? ?[a-z]{3,8}(?: hours| time)?)?";
const ENDING = String.raw`(?: ?[】\]] ?:?| ?[:|│︱/>→⇒➜➔➤►▶▷▸▹»]|(?<=[a-z])\.(?: |$)|[是為]|叫做?| +|$) *`;

/** Each kind of label, with the pattern that matches it at the start of a text. */
export const LABELS = Object.entries(WORDS).map(([type, words]) => [
    type,
    new RegExp(`^[【[]?(?:${words})${TRANSLATION}${ENDING}`, "iu"),
]);

/** Matches where another label starts within a line. */
export const NEXT_LABEL =
    /(?<![\p{Script=Han}a-z])(?=(?:店名|地址|(?:聯絡|訂位)?電話|(?:營業)?時間|tel|add(?:ress)?) ?:)|(?<=[號樓])(?=(?:電話|營業時間) ?:)|(?<=[,。])(?=地址|營業時間)/giu;

/** Whether the words before an address say that it is somewhere else: the old shop, a car park or a night's lodging. */
export const labelsOtherPlace = (text) => /[舊原](?:地?址|店址)|停車|住宿|入住|經紀|集合/.test(text);
