import { MAX_DESCRIPTION_LENGTH, MAX_SHOPS_IN_VIDEO } from "../../../../core/src/limits.js";
import { doorKey } from "../../addresses/doorKey.js";
import { nameKey } from "../../places/names.js";
import { findCuisineInName } from "../cells/cuisines.js";
import { addChapters, findOwnChapter } from "./chapters.js";
import { guessName } from "./guessName.js";
import { findName, nameBranch } from "./names.js";
import { DETAILS, readPieces } from "./pieces.js";
import { hasTimeRange } from "./words.js";

/**
 * @typedef {object} Shop What a description says of one shop, as written.
 * @property {string} [name]
 * @property {boolean} [isNameGuessed] Whether it came from the title or a sentence
 * @property {string} [address]
 * @property {string} [hours]
 * @property {string} [phone]
 * @property {number} [startSeconds]
 * @property {number} [lat] From a full map link
 * @property {number} [lng]
 */

const MAX_BARE_BRANCHES = 3;
const POSTAL =
    /寄[送信件到至來]|[郵請可]寄|收件|來信地址|公關品|獎品|粉絲信|郵政|郵局.*信箱|(?:通訊|公司|聯絡|合作|工作室)地址|總部|總公司|辦公室|p\.? ?o\.? box|fan ?mail|\s收$/i;
const SPONSOR =
    /(?<![無非沒][有任何]{0,3})(?:贊助|業配|廣告)|本(?:集|影?片)由.{1,20}提供|sponsor|有限公司|[折優][扣惠]碼|展示中心|體驗館|見面會|簽[書名]會/i;

const isHoursPiece = (piece) => piece?.type === "hours" || piece?.type === "nearHours";

// A shop is anchored by its address, or by a map link that holds its spot. An English address repeats a Chinese one.
const findAnchors = (pieces) =>
    [...pieces.keys()].filter((index) => {
        const { type, isEnglish, block, line } = pieces[index];
        const isBeside = (other) =>
            other.type === "address" && other.block === block && Math.abs(other.line - line) <= 4;
        if (type === "address") return !isEnglish || !pieces.some((other) => isBeside(other) && !other.isEnglish);
        return type === "pin" && !pieces.some(isBeside) && pieces[index - 1]?.block === block;
    });

// A shop's lines start at its name, or at the details that lead up to its address in a block of their own.
const findGroupStart = (pieces, { anchor, name }, from) => {
    let start = Math.min(anchor, name ?? anchor);
    let lead = start;
    while (
        lead > from &&
        pieces[lead - 1].block === pieces[start].block &&
        (DETAILS.has(pieces[lead - 1].type) || pieces[lead - 1].type === "chapter")
    )
        lead--;
    if (from === 0 || pieces[lead - 1].block !== pieces[start].block) start = lead;
    return start;
};

// They end at the next shop, at a name like its own, which has no address, or at a block that is about something else.
const findGroupEnd = (pieces, { anchor, name }, limit) => {
    const own = pieces[name];
    const startsAnother = (piece) =>
        piece.type === "chapter" ||
        (piece !== own &&
            piece.type === "name" &&
            (piece.isLabelled ||
                piece.isListed ||
                (piece.marker && piece.marker === own?.marker && piece.marker !== pieces[anchor].marker)));
    let end = anchor + 1;
    for (; end < limit && !startsAnother(pieces[end]); end++) {
        if (pieces[end].block !== pieces[end - 1].block && !DETAILS.has(pieces[end].type)) break;
    }
    return end;
};

const joinHours = (run) =>
    run.reduce((text, piece, index) => {
        const previous = run[index - 1];
        if (previous?.line !== piece.line) return index === 0 ? piece.text : `${text}\n${piece.text}`;
        return text + piece.lineText.slice(previous.start + previous.text.length, piece.start) + piece.text;
    }, "");

// The run of hours nearest to the address, and any days off that stand apart from it.
const readHours = (group, anchor) => {
    const runs = [];
    group.forEach((piece, index) => {
        if (!isHoursPiece(piece)) return;
        if (isHoursPiece(group[index - 1])) runs.at(-1).push(piece);
        else runs.push([piece]);
    });
    const sure = runs.filter((run) => run.some(({ type }) => type === "hours"));
    const hasTimes = (run) => run.some(({ text }) => hasTimeRange(text.normalize("NFKC")));
    const distance = ([{ line }]) => Math.abs(line - anchor.line);
    const [main] = sure.toSorted((a, b) => hasTimes(b) - hasTimes(a) || distance(a) - distance(b));
    return joinHours(sure.filter((run) => run === main || !hasTimes(run)).flat()) || undefined;
};

const isShopAddress = (pieces, { anchor, name }, from, shop) => {
    const { block, line } = pieces[anchor];
    const lead = pieces.slice(from, anchor + 1).filter((piece) => piece.block === block && line - piece.line <= 3);
    const next =
        pieces[anchor + 1]?.block === block && pieces[anchor + 1].line <= line + 1 ? pieces[anchor + 1].lineText : "";
    // A line with an e-mail address is about that address.
    const lines = lead
        .filter((piece) => piece.line === line || !/\S@\S/.test(piece.lineText))
        .map(({ lineText }) => lineText);
    if (POSTAL.test(pieces[anchor].lineText) || /收件人|\s收$/.test(next)) return false;
    // The sponsor may be the restaurant itself.
    const sellsFood = shop.name && (findCuisineInName(shop.name) || /餐廳|食堂|餐館/.test(shop.name));
    const isEatingPlace =
        sellsFood && !SPONSOR.test(pieces[name]?.lineText ?? "") && (shop.hours || pieces[name]?.isLabelled);
    return Boolean(isEatingPlace) || !lines.some((text) => POSTAL.test(text) || SPONSOR.test(text));
};

// A long list of bare addresses is a chain's directory, and the host ate at one of them.
const withoutDirectories = (shops) =>
    shops.filter((shop) => {
        const chain = shops.filter(({ brand, hours }) => brand && brand === shop.brand && !hours);
        return chain.length <= MAX_BARE_BRANCHES || !chain.includes(shop, 1);
    });

const withoutRepeats = (shops) => {
    const isSame = (a, b) =>
        a.address && doorKey(a.address) === doorKey(b.address) && doorKey(a.address) && (!b.name || a.name === b.name);
    return shops.filter((shop, index) => !shops.slice(0, index).some((earlier) => isSame(earlier, shop)));
};

/**
 * The shops in a video's description: each address in Taiwan that is not a sponsor's or a postal one, with the lines
 * that group with it.
 * @param {{ title?: string | null, description: string }} video
 * @returns {Shop[]}
 */
export const readShops = ({ title: givenTitle, description }) => {
    const title = givenTitle ?? "";
    const text = description.slice(0, MAX_DESCRIPTION_LENGTH);
    const [pieces, titleKey] = [readPieces(text), nameKey(title)];
    const groups = [];
    for (const anchor of findAnchors(pieces).slice(0, MAX_SHOPS_IN_VIDEO)) {
        const last = groups.at(-1);
        const from = last ? Math.max(last.anchor, last.name ?? 0) + 1 : 0;
        const group = { anchor, from, name: findName(pieces, from, anchor, titleKey) };
        groups.push({ ...group, start: findGroupStart(pieces, group, from) });
    }
    const found = [];
    groups.forEach((group, index) => {
        const own = pieces.slice(group.start, findGroupEnd(pieces, group, groups[index + 1]?.start ?? pieces.length));
        const anchor = pieces[group.anchor];
        const shop = {
            ...nameBranch(pieces, group, group.from, found.at(-1), titleKey),
            address: anchor.type === "address" ? anchor.text : undefined,
            hours: readHours(own, anchor),
            phone: own.find(({ type }) => type === "phone")?.text,
            startSeconds: findOwnChapter(pieces, group.start, group)?.seconds,
            ...own.find(({ type }) => type === "pin")?.point,
        };
        if ((shop.address || shop.name) && isShopAddress(pieces, group, group.from, shop)) found.push(shop);
    });
    const shops = withoutDirectories(withoutRepeats(found)).map(({ brand: _brand, ...shop }) => shop);
    if (shops.length === 1 && !shops[0].name)
        Object.assign(shops[0], { name: guessName(title, text), isNameGuessed: true });
    addChapters(shops, pieces);
    return shops;
};

/**
 * The address, hours and phone in a text that is about one shop, such as a placemark's description.
 * @param {string} text
 * @returns {{ address?: string, hours?: string, phone?: string, others: string[] }} With the lines that are not hours
 */
export const readShopDetails = (text) => {
    const pieces = readPieces(text.slice(0, MAX_DESCRIPTION_LENGTH));
    const [address, phone] = ["address", "phone"].map((type) => pieces.find((piece) => piece.type === type));
    const hours = readHours(pieces, address ?? { line: 0 });
    const hasTimes = hours !== undefined && hasTimeRange(hours.normalize("NFKC"));
    const lines = new Set(pieces.filter((piece) => hasTimes && isHoursPiece(piece)).map(({ line }) => line));
    const others = text.split("\n").filter((_, line) => !lines.has(line));
    return { address: address?.text, hours: hasTimes ? hours : undefined, phone: phone?.text, others };
};
