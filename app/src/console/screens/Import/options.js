import { CUISINE_FIELD, PRICE_FIELD } from "../../kinds";
import { READERS } from "../../values";

/** What can be imported, each with the options that only it takes. */
const OPTIONS_BY_KIND = {
    restaurants: ["price", "cuisine", "channel", "publish", "asOf"],
    videos: ["price", "cuisine", "channel", "publish"],
    awards: ["year", "guide", "price", "cuisine", "publish", "asOf"],
    products: ["channel", "publish"],
    places: ["asOf"],
};

export const IMPORT_KINDS = Object.keys(OPTIONS_BY_KIND);
export const EXPORT_KINDS = IMPORT_KINDS.filter((kind) => kind !== "videos");

/** The options that are a choice, by the record's field that they stand in for. */
export const CHOICE_FIELDS = { price: PRICE_FIELD, cuisine: CUISINE_FIELD };

export const ENCODINGS = { "utf-8": "UTF-8", big5: "Big5", "utf-16le": "UTF-16" };

/** What the server may ask about one file. Another file starts without these answers. */
export const FILE_ANSWERS = { nameColumn: "", replaceCategories: false };

export const FIRST_OPTIONS = {
    kind: "restaurants",
    year: "",
    guide: "",
    asOf: "",
    price: "",
    cuisine: "",
    channel: "",
    sheet: "",
    encoding: "",
    publish: false,
    ...FILE_ANSWERS,
};

/** The names of every option that an import of this kind takes. */
export const optionNamesOf = (kind) => [...OPTIONS_BY_KIND[kind], "sheet", "encoding"];

const TYPED = { year: READERS.whole, asOf: READERS.date };

/** The query of an import: the options that its kind takes, without those left empty. */
export const toQuery = (options) => {
    const given = optionNamesOf(options.kind).map((name) => [name, TYPED[name]?.(options[name]) ?? options[name]]);
    const { nameColumn, replaceCategories } = options;
    const answers = Object.entries({ column: nameColumn && `name=${nameColumn}`, replaceCategories });
    return Object.fromEntries([...given, ...answers].filter(([, value]) => value));
};
