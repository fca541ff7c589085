import { parseCoordinates, parseDegrees, pointOf } from "../../../../core/src/coordinates.js";
import { countiesNamed, countyFromAddress } from "../../../../core/src/counties.js";
import { isInTaiwan } from "../../../../core/src/geo.js";
import { quoted, RowRefusal } from "../errors.js";

const MAX_ADDRESS_LENGTH = 1000;
const FIX = "Give WGS84 degrees, such as 25.0330, 121.5654";

const pointInTwoCells = (lat, lng) => {
    if (!lat || !lng) throw new RowRefusal(`The ${lat ? "longitude" : "latitude"} is missing. ${FIX}.`);
    const degrees = [lat, lng].map(parseDegrees);
    return degrees.includes(null) ? null : pointOf(...degrees);
};

const readPoint = ({ text }) => {
    const [lat, lng, both] = [text("lat"), text("lng"), text("point")];
    const isSplit = both === undefined ? lat || lng : lat && lng;
    const loose = () => ["location", "mapLink", "url"].map((field) => parseCoordinates(text(field) ?? ""));
    if (!isSplit && both === undefined) return loose().find((point) => point && isInTaiwan(point));
    const point = isSplit ? pointInTwoCells(lat, lng) : parseCoordinates(both);
    if (point && isInTaiwan(point)) return point;
    const written = quoted(isSplit ? `${lat}, ${lng}` : both.replace("\n", ", "));
    throw new RowRefusal(`The coordinates ${written} ${point ? "are outside Taiwan" : "cannot be read"}. ${FIX}.`);
};

/**
 * Where a row says that its place is: `lat` and `lng`, `address`, and the `counties` that its words allow.
 * @param {import("../rows.js").Row} row
 */
export const readLocation = (row) => {
    const location = row.line("location");
    const isAddress = location && !parseCoordinates(location) && !location.includes("://");
    const address = row.line("address") ?? (isAddress ? location : undefined);
    const county = row.text("county")?.slice(0, MAX_ADDRESS_LENGTH) ?? "";
    const named = countiesNamed(county);
    const inWords =
        named.length === 1
            ? named[0]
            : (countyFromAddress(county) ?? countyFromAddress(address?.slice(0, MAX_ADDRESS_LENGTH) ?? ""));
    return { ...readPoint(row), address, counties: inWords ? [inWords] : named };
};
