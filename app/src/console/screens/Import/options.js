import { CUISINE_FIELD, PRICE_FIELD } from "../../kinds";

/** What can be imported and exported, each with the options that only it takes. */
const OPTIONS_BY_KIND = {
    restaurants: ["price", "cuisine", "channel", "publish"],
    awards: ["year", "price", "cuisine", "publish"],
    products: ["channel", "publish"],
    places: [],
};

export const TRANSFER_KINDS = Object.keys(OPTIONS_BY_KIND);

/** The options that are a choice, by the record's field that they stand in for. */
export const CHOICE_FIELDS = { price: PRICE_FIELD, cuisine: CUISINE_FIELD };

export const ENCODINGS = { "utf-8": "UTF-8", big5: "Big5", "utf-16le": "UTF-16" };

export const FIRST_OPTIONS = {
    kind: "restaurants",
    year: "",
    price: "",
    cuisine: "",
    channel: "",
    sheet: "",
    encoding: "",
    publish: false,
};

/** The names of every option that an import of this kind takes. */
export const optionNamesOf = (kind) => [...OPTIONS_BY_KIND[kind], "sheet", "encoding"];

/** The query of an import: the options that its kind takes, without those left empty. */
export const queryOf = (options) =>
    Object.fromEntries(
        optionNamesOf(options.kind)
            .map((name) => [name, name === "year" ? options.year.normalize("NFKC").trim() : options[name]])
            .filter(([, value]) => value),
    );
