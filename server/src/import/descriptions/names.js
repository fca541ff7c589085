import { nameKey } from "../../places/names.js";
import { findCuisineInName } from "../cells/cuisines.js";
import { DETAILS } from "./pieces.js";
import { hasPraise, isTopic, soundsLikeShop } from "./words.js";

const MIN_NAME_SCORE = 3;
const BRANCH = /^.{1,5}[店館]$/;
const DETAILS_HEADING = /資[訊料]|info/i;

const isNameLike = ({ type }) => type === "name" || type === "area";

// Where 店家資訊 announces a name, a numbered line above it is the headline of that shop's story.
const announcesName = (piece, index, pieces) =>
    piece.type === "heading" && DETAILS_HEADING.test(piece.text) && pieces[index + 1]?.type === "name";

const scoreName = (pieces, index, anchor, titleKey) => {
    const [piece, previous, target] = [pieces[index], pieces[index - 1], pieces[anchor]];
    const between = pieces.slice(index + 1, anchor);
    const isInBlock = piece.block === target.block;
    const isInChapterList =
        !isInBlock && [pieces[index - 3], pieces[index + 1]].some((each) => each?.type === "chapter");
    const startsBlock = previous?.block !== piece.block;
    const isAdjacent = between.every(({ type }) => DETAILS.has(type)) && (isInBlock || startsBlock);
    const startsItem = piece.isListed && !isInChapterList && between.every(({ isListed }) => !isListed);
    const isHeadline = between.some(({ type }) => type === "other") && between.some(announcesName);
    const isHashtag = piece.lineText.includes("#");
    return (
        (piece.isLabelled ? 10 : 0) +
        (piece.line === target.line ? 5 : 0) +
        (startsItem && !isHeadline ? 5 : 0) +
        (isInBlock ? 1 : 0) +
        (isAdjacent ? 3 : Number(isInBlock && !between.some(isNameLike))) +
        (startsBlock && isInBlock && between.length < 8
            ? 3 - Number(between.some(({ type }) => type === "other"))
            : 0) +
        (!startsBlock && DETAILS.has(previous.type) && previous.line < piece.line ? 2 : 0) +
        ((previous?.type === "area" || previous?.type === "heading") &&
        (previous.block === piece.block || pieces[index + 1].block !== piece.block)
            ? 4
            : 0) +
        (piece.isMarked ? 2 : 0) +
        (soundsLikeShop(piece.text) ? 1 : 0) +
        (titleKey.includes(nameKey(piece.text)) ? 1 : 0) -
        (piece.type === "area" ? (piece.line === target.line && !piece.isListed ? 10 : 5) : 0) -
        (hasPraise(piece.text) ? 3 : 0) -
        (isHashtag && isTopic(piece.text) ? 6 : 0)
    );
};

/**
 * The best name between the last shop and this address, or else one right after the address.
 * @param {import("./pieces.js").Piece[]} pieces
 * @param {number} from The first piece after the last shop
 * @param {number} anchor The address
 * @param {string} titleKey The video's title, as `nameKey` folds it
 * @returns {number | undefined} An index into `pieces`
 */
export const findName = (pieces, from, anchor, titleKey) => {
    let best = { score: MIN_NAME_SCORE - 1 };
    for (let index = from; index < anchor; index++) {
        const score = isNameLike(pieces[index]) ? scoreName(pieces, index, anchor, titleKey) : -Infinity;
        // Of two in one block the first is the name, and the second its translation or a dish.
        const isNearer = score === best.score && best.index >= 0 && pieces[index].block > pieces[best.index].block;
        if (score > best.score || isNearer) best = { score, index };
    }
    const after = pieces.findIndex((piece, index) => index > anchor && !DETAILS.has(piece.type));
    const next = pieces[after];
    // A numbered name starts the next shop.
    const follows = next?.type === "name" && !next.isListed && next.block === pieces[anchor].block;
    const isLast = follows && pieces.slice(anchor + 1, after).every(({ type }) => type !== "address");
    const startsBlock = !pieces
        .slice(from, anchor)
        .some((piece) => piece.block === pieces[anchor].block && isNameLike(piece));
    const isSure = isLast && startsBlock && (best.index === undefined || (next.isLabelled && best.score < 10));
    return isSure && !(next.lineText.includes("#") && isTopic(next.text)) ? after : best.index;
};

/**
 * A shop's `name` and its `brand`. 信義店：… under a name is one of that brand's branches.
 * @param {import("./pieces.js").Piece[]} pieces
 * @param {{ anchor: number, name?: number }} group Indexes into `pieces`
 */
export const nameBranch = (pieces, { anchor, name }, from, previous, titleKey) => {
    const own = pieces[name]?.text;
    const isBranch =
        own && BRANCH.test(own) && !findCuisineInName(own) && !pieces[name].isLabelled && !pieces[name].isListed;
    const sharesBlock = from > 0 && pieces[from - 1].block === pieces[anchor].block;
    if (!own) {
        const isNextDoor = sharesBlock && pieces.slice(from, anchor).every(({ type }) => DETAILS.has(type));
        return isNextDoor ? { brand: previous?.brand, name: previous?.brand } : {};
    }
    const isBesideAddress = isBranch && pieces[name].line === pieces[anchor].line;
    const heading = isBesideAddress ? pieces[findName(pieces.slice(0, name + 1), from, name, titleKey)] : undefined;
    const brand = heading?.text ?? (isBesideAddress && previous?.name !== previous?.brand ? previous.brand : undefined);
    return brand ? { brand, name: `${brand} ${own}` } : { brand: own, name: own };
};
