import { writeCsv } from "./formats/csv.js";

/** The last header of a file of refused rows. */
export const REASON_HEADER = "refusedBecause";

// Shown in a terminal, these could retitle it or rewrite its lines.
const CONTROLS = /[^\P{Control}\t\r\n]|\r(?!\n)/gu;
const LOCATION = ["placeId", "lat", "lng"];

// The columns that a refused row most often lacks. Each field's name is also a header for it.
const TO_COMPLETE = {
    places: LOCATION,
    restaurants: [...LOCATION, "price", "channel"],
    awards: [...LOCATION, "price"],
    products: ["chain", "channel", "month", "quote", "videoUrl"],
};

/**
 * The refused rows as CSV, with their reasons and with empty columns to complete. Null when there are none.
 * @param {keyof typeof TO_COMPLETE} kind
 * @param {{ table: { headers: string[] }, columns: Record<string, number[]>, items: import("./rows.js").Item[] }} file
 */
export const refusedRowsCsv = (kind, { table: { headers }, columns, items }) => {
    const refused = items.filter(({ refusal }) => refusal);
    if (refused.length === 0) return null;
    const kept = [...headers.keys()].filter((column) => headers[column] !== REASON_HEADER);
    const added = TO_COMPLETE[kind].filter(
        (field) => !columns[field] && !(columns.point && ["lat", "lng"].includes(field)),
    );
    const line = ({ cells, refusal }) => [
        ...kept.map((column) => cells[column]),
        ...added.map(() => ""),
        refusal.message,
        // Cells that a stray comma pushed out stay past the header, so the row is refused until they are put right.
        ...cells.slice(headers.length),
    ];
    const rows = [[...kept.map((column) => headers[column]), ...added, REASON_HEADER], ...refused.map(line)];
    return writeCsv(rows.map((cells) => cells.map((cell) => cell?.replace(CONTROLS, " "))));
};
