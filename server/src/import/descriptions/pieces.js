import { parseCoordinates } from "../../../../core/src/coordinates.js";
import { isInTaiwan } from "../../../../core/src/geo.js";
import { tidyText } from "../../../../core/src/text.js";
import { withoutMarkup } from "../../hours/markup.js";
import { readSeconds } from "../cells/dates.js";
import { findAddress } from "./findAddress.js";
import { LABELS, labelsOtherPlace, NEXT_LABEL } from "./labels.js";
import {
    couldBeName,
    findChatter,
    findTimeRange,
    hasTimeRange,
    isArea,
    isHeading,
    isHours,
    isPartOfHours,
    soundsLikeShop,
} from "./words.js";

/**
 * @typedef {object} Piece A line of a description, or a part of one.
 * @property {"address" | "hours" | "nearHours" | "phone" | "name" | "area" | "heading" | "chapter" | "pin" | "other"} type
 *     `nearHours` counts only beside hours, and a `name` is only something that could be one
 * @property {string} text As written, without its label
 * @property {number} line
 * @property {number} block Blank lines and rules separate the blocks
 * @property {string} lineText
 * @property {number} start Where `text` is in its line
 * @property {boolean} [isLabelled]
 * @property {boolean} [isListed] Whether it has a number or a time before it
 * @property {boolean} [isMarked] Whether it is in brackets, or a hashtag by itself
 * @property {string} [marker] The pictures or signs before it
 * @property {number} [seconds] Of a chapter
 */

/** The types of piece that tell of a shop, and do not name it. */
export const DETAILS = new Set(["hours", "nearHours", "phone", "pin", "address"]);

const MAX_LINE_LENGTH = 1000;
const PICTURE = String.raw`[\p{Extended_Pictographic}\p{Emoji_Modifier}\ufe0f\u200d]`;
// A bar or a picture starts a new piece, unless it follows a label.
const SEPARATOR = new RegExp(
    String.raw`(?<!(?:店名|地址|電話|時間|公休日?) ?)[|│︱\t]|(?<!${PICTURE} *|: *)(?=\p{Extended_Pictographic})|(?<=\S) [/-] (?=\D)(?!\S{1,6}店(?: |$))(?<!\d [/-] )`,
    "gu",
);
// People borrow letters of far-off scripts, such as 𖤐 and ꕤ, as bullets.
const ORNAMENT = String.raw`[^\P{Letter}\p{sc=Han}\p{sc=Latin}\p{sc=Common}\p{sc=Hira}\p{sc=Kana}\p{sc=Hang}\p{sc=Bopo}](?=[ \p{sc=Han}\d])`;
const MARKER = new RegExp(
    String.raw`^(?:${PICTURE}|${ORNAMENT}|(?!\+\d)[\s\p{S}\p{Pd}*•·・‧※_.,;/:)\]】]|#(?=\s))*`,
    "u",
);
const TRAILING = /[\s\p{Extended_Pictographic}\ufe0f\p{Pd},;/:|>(*▼▲◆■★☆=]*$/u;
const ITEM_NUMBER =
    /^(?:\d{1,2}\ufe0f?\u20e3|[①-⑳❶-❿➀-➓]|\(\d{1,2}\)|[【[]\d{1,2}[】\]]|(?:\d{1,2}|[一二三四五六七八九十]{1,2})(?:[、)]|\.(?!\d+(?:$|[ 元倍%:~-])))|0\d (?=\D)|[a-h](?:[、)]|\.(?= |\p{Script=Han}))|(?:no\.?|top|stop|spot|part|shop) ?\d{1,2}(?![\d,號-])|#\d{1,2}(?=[ .])|第 ?[\d一二三四五六七八九十]{1,2} ?[家間站名攤]店?)[\s.:、-]*/iu;
const STAMP = String.raw`(?:\d{1,2}:)?\d{1,2}:[0-5]\d`;
const LEADING_STAMP = new RegExp(String.raw`^[([]?(${STAMP})(?: ?[-~–] ?(${STAMP}))?[)\]]?(?!\d)[\s\-–:]*`);
const TRAILING_STAMP = new RegExp(String.raw`[\s([]+(${STAMP})(?:~?[)\]])?$`);
const LINK = /https?:\/\/\S+|\S+@\S+\.\S+/g;
const PHONE =
    /(?<!\d:?)(?:\+?886[ -]?\(?0?|\(?0 ?)[2-9](?:[ )-]{0,3}\d){7,8}(?![\d:])(?: ?(?:#|分機|ext\.?) ?\d{1,5})?/;
const CLOCK_PICTURE = /[⏰⌚⏱⏲🕐-🕧🕰]/u;
// A length of time, a date, or words that have nothing of hours in them.
const NO_HOURS = /\d+ ?分鐘|\d{4}[/年]|^[\d.]+ ?小時$|^[^\d休營業約售賣點午晚早週周a-z]*$/i;
const BRACKETED = /^[【《「『〈[]([^】》」』〉\]]+)[】》」』〉\]]? *(.*)$/;
// A branch, a closure or a translation in brackets is part of a name.
const REMARK_IN_NAME =
    /(?<=.) ?\((?![^()]*(?:[店館街路場站]\)|歇業|停業|暫停|搬|[週周]|\d:))[^()]*\p{Script=Han}[^()]*\)?$/u;
const BEFORE_ADDRESS = /(?:的?地址[是在]?|就?位[於在]|就在|(?<=[台臺新][北中南]|高雄)在)$/;

// The same length as the text, so that a match in it can be cut from the text as written.
const toHalfWidth = (text) =>
    text
        .replace(/[！-～]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) - 0xfee0))
        .replace(/[\u3000\u00a0]/g, " ");

/** A stretch of one line. */
class Span {
    constructor(line, start, end) {
        Object.assign(this, { line, start, end, plain: line.plain.slice(start, end) });
    }

    slice(from, to = this.plain.length) {
        return new Span(this.line, this.start + from, this.start + Math.max(from, to));
    }

    /** Without what `pattern` matches at its start. */
    skip(pattern) {
        return this.slice(this.plain.match(pattern)?.[0].length ?? 0);
    }

    trim() {
        const rest = this.skip(MARKER);
        return rest.slice(0, rest.plain.search(TRAILING));
    }

    toPiece(type, more) {
        const { number: line, block, text: lineText } = this.line;
        return {
            type,
            text: lineText.slice(this.start, this.end).trim(),
            line,
            block,
            lineText,
            start: this.start,
            ...more,
        };
    }
}

const readName = (whole, notes) => {
    let span = whole.trim();
    const [, inside, after] = span.plain.match(BRACKETED) ?? [];
    if (inside && after && (isArea(inside) || isHeading(inside)))
        return readName(span.slice(span.plain.length - after.length), notes);
    const isHashtag = /^#[^\s#]+$/.test(span.plain);
    span = inside ? span.slice(1, 1 + inside.length) : span.skip(/^#(?!.*#)/);
    // What follows a name on its line is often a dish, a price or a remark.
    const cut = span.plain.search(/ ?[:—]| [-–] (?!\S{1,6}店$)|[,!]| (?:nt)?\$| (?:推薦|必[點吃])/i);
    if (cut > 0 && (notes.isListed || notes.isLabelled)) span = span.slice(0, cut).trim();
    const remark = span.plain.match(REMARK_IN_NAME);
    if (remark && !soundsLikeShop(remark[0])) span = span.slice(0, remark.index);
    if (span.plain === "") return [];
    if (isHeading(span.plain)) return [span.toPiece("heading")];
    if (notes.isLabelled) return [span.toPiece("name", notes)];
    if (isArea(span.plain)) return [span.toPiece("area", notes)];
    const isName =
        couldBeName(inside ? span.plain.replace(/[!?,]/g, "") : span.plain, {
            isSetApart: Boolean(inside || notes.isListed || notes.marker),
        }) &&
        (!span.plain.includes(":") || (notes.marker && soundsLikeShop(span.plain.split(":")[0])));
    return [span.toPiece(isName ? "name" : "other", { ...notes, isMarked: Boolean(inside) || isHashtag })];
};

const trimHours = (span) => span.slice(0, span.plain.search(/[\s\p{Extended_Pictographic}\ufe0f,;/|*]*$/u));

// Whatever is left of a piece once its address and phone are out.
const readWords = (whole, notes) => {
    const span = whole.skip(MARKER);
    if (!/[\p{Letter}\d]/u.test(span.plain)) return [];
    const [label, pattern] = LABELS.find(([, each]) => each.test(span.plain)) ?? [];
    const value = label ? span.skip(pattern).skip(MARKER) : span;
    if (label === "name")
        return value.plain ? readName(value, { ...notes, isLabelled: true }) : [span.toPiece("heading")];
    if (label === "phone") return [];
    if (label === "address") return value.plain ? [value.toPiece("other")] : [];
    if (label === "daysOff") return [trimHours(span).toPiece("hours")];
    const isSaidToBeHours = label === "hours" || CLOCK_PICTURE.test(notes.marker);
    if (isSaidToBeHours && value.plain === "") return [];
    const isOtherTime = !hasTimeRange(value.plain) && NO_HOURS.test(value.plain);
    if (isSaidToBeHours && !isOtherTime && !isHeading(value.trim().plain))
        return [trimHours(value.slice(0, findChatter(value.plain))).toPiece("hours")];
    const isOtherLabel = /^[^\d:]*(?:活動|優惠|用餐|拍攝|直播|客服|服務|上片|更新)[^\d:]*:/.test(span.plain);
    if (isOtherLabel) return [span.toPiece("other")];
    // 阿明豆花 11:00-20:00 is a name and its hours.
    const gap = span.plain.slice(0, Math.max(0, findTimeRange(span.plain))).search(/[ (](?:[週周每平假]|星期|營業|$)/);
    const first = gap > 0 ? span.slice(0, gap) : undefined;
    if (first && !isPartOfHours(`${first.plain} 0:00`) && couldBeName(first.plain) && isHours(span.plain.slice(gap))) {
        return [...readName(first, notes), ...readWords(span.slice(gap), {})];
    }
    if (isHours(span.plain)) return [trimHours(span).toPiece("hours")];
    return isPartOfHours(span.plain) ? [trimHours(span).toPiece("nearHours")] : readName(span, notes);
};

const readDetails = (span, notes) => {
    const phone = span.plain.match(PHONE);
    if (phone) {
        const [start, end] = [phone.index, phone.index + phone[0].length];
        const before = span.slice(0, span.plain.slice(0, start).search(/(?:(?:聯絡|訂位)?電話|tel)?[ :]*$/i));
        return [
            ...readDetails(before, notes),
            span.slice(start, end).toPiece("phone"),
            ...readDetails(span.slice(end), {}),
        ];
    }
    const address = findAddress(span.plain);
    if (!address) return readWords(span, notes);
    const before = span.slice(0, address.start).trim();
    if (
        labelsOtherPlace(
            span.line.plain
                .slice(0, span.start + address.start)
                .split(/[號,;]/)
                .at(-1),
        )
    )
        return [span.toPiece("other")];
    return [
        ...readWords(before.slice(0, before.plain.match(BEFORE_ADDRESS)?.index).skip(/^#$/), notes),
        span.slice(address.start, address.end).toPiece("address", { isEnglish: address.isEnglish }),
        ...readDetails(span.slice(address.end), {}),
    ];
};

// 04:12 starts a chapter. So does 04:12-06:30 before a name, where a shop would not keep such hours.
const readChapter = (span) => {
    const [stamp, from, to] = span.plain.match(LEADING_STAMP) ?? [];
    if (stamp) {
        const rest = span.slice(stamp.length);
        const areOddTimes = to && (/^0?0:00/.test(from) || /[^05]$/.test(from) || /[^05]$/.test(to));
        const isTimeOfDay = to ? !areOddTimes || isPartOfHours(span.plain) : findTimeRange(span.plain) === 0;
        return isTimeOfDay ? undefined : { seconds: readSeconds(from), rest };
    }
    const trailing = span.plain.trimEnd().match(TRAILING_STAMP);
    const rest = trailing && span.slice(0, trailing.index);
    const isChapter =
        rest && !/\d:\d\d|[-~]$/.test(rest.plain) && !isPartOfHours(span.plain) && !/時間|hours|open/i.test(rest.plain);
    return isChapter ? { seconds: readSeconds(trailing[1]), rest } : undefined;
};

const readPart = (whole, lineNotes) => {
    const marker = whole.plain.match(MARKER)[0].trim();
    let span = whole.skip(MARKER);
    const notes = { ...lineNotes, marker };
    const skipNumber = () => {
        if (
            !ITEM_NUMBER.test(span.plain) ||
            findAddress(span.plain)?.start === 0 ||
            isHours(span.plain) ||
            span.plain.search(PHONE) === 0
        )
            return;
        span = span.skip(ITEM_NUMBER).skip(MARKER);
        notes.isListed = true;
    };
    skipNumber();
    const chapter = CLOCK_PICTURE.test(marker) && !/^0?\d:\d\d \S/.test(span.plain) ? undefined : readChapter(span);
    if (chapter) {
        [span, notes.isListed, notes.marker] = [chapter.rest.skip(MARKER), true, ""];
        skipNumber();
    }
    const pieces = readDetails(span, notes);
    // A number or a time that stands alone lists the next part of its line.
    lineNotes.isListed = pieces.length === 0 && notes.isListed;
    return chapter ? [span.toPiece("chapter", { seconds: chapter.seconds }), ...pieces] : pieces;
};

const readLine = (text, number, block) => {
    const pins = [];
    const plain = toHalfWidth(text).replace(LINK, (link) => {
        const point = parseCoordinates(link);
        if (point && isInTaiwan(point)) pins.push(point);
        return " ".repeat(link.length);
    });
    const whole = new Span({ text, plain, number, block }, 0, text.length);
    const cuts = [SEPARATOR, NEXT_LABEL].flatMap((pattern) => [...plain.matchAll(pattern)].map(({ index }) => index));
    // A cut must not part a label from the picture before it.
    const starts = [0, ...new Set(cuts.filter((at) => /[\p{Letter}\p{Number}]/u.test(plain.slice(0, at))))].sort(
        (a, b) => a - b,
    );
    const notes = {};
    const pieces = starts.flatMap((start, index) => readPart(whole.slice(start, starts[index + 1]), notes));
    const hasLink = plain !== toHalfWidth(text);
    // What stands beside a link only says where it leads, unless it is in a list.
    const isCaption = ({ type, isListed, isLabelled }) =>
        type === "name" && hasLink && !isListed && !isLabelled && /:|map|地圖|官網|ig|fb/i.test(plain);
    return [
        ...pieces.map((piece) => (isCaption(piece) ? { ...piece, type: "other" } : piece)),
        ...pins.map((point) => whole.toPiece("pin", { point })),
    ];
};

/**
 * A description as pieces, each known by what it is.
 * @param {string} description
 * @returns {Piece[]}
 */
export const readPieces = (description) => {
    let block = 0;
    return withoutMarkup(description)
        .split(/\r\n|[\n\r\u2028]/)
        .flatMap((written, number) => {
            const text = tidyText(written.slice(0, MAX_LINE_LENGTH).replace(/[^\P{Control}\t]/gu, " "));
            if (/[\p{Letter}\p{Number}]/u.test(text)) return readLine(text, number, block);
            block += 1;
            return [];
        });
};
