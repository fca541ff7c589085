// Open data that must be credited, known by headers that only its files have.
const MARKS = [
    ["tourism", ["Opentime", "Picdescribe1", "Parkinginfo"]],
    ["tourism", ["RestaurantID", "RestaurantName"]],
    ["tainan", ["open_time", "district", "consume"]],
    ["openStreetMap", ["osm_node"]],
    ["openStreetMap", ["osm_id"]],
    ["openStreetMap", ["name", "class", "subclass"]],
];

/**
 * Whose open data a table is, when that is known.
 * @param {import("./formats/readTable.js").Table} table
 * @returns {"tourism" | "tainan" | "openStreetMap" | undefined}
 */
export const findCredit = ({ headers, credit }) =>
    credit ?? MARKS.find(([, marks]) => marks.every((header) => headers.includes(header)))?.[0];
