import { parseCoordinates, parseDegrees, pointOf } from "../../../../core/src/coordinates.js";
import { countiesNamed, countyFromAddress } from "../../../../core/src/counties.js";
import { isInTaiwan } from "../../../../core/src/geo.js";
import { problem } from "../../../../core/src/problems.js";
import { excerpt, RowRefusal } from "../errors.js";

const MAX_ADDRESS_LENGTH = 1000;

const pointInTwoCells = (lat, lng) => {
    if (!lat || !lng) throw new RowRefusal(problem(lat ? "noLongitude" : "noLatitude"));
    const degrees = [lat, lng].map(parseDegrees);
    return degrees.includes(null) ? null : pointOf(...degrees);
};

const readPoint = ({ text, texts }) => {
    const [lat, lng, both] = [text("lat"), text("lng"), text("point")];
    const isSplit = both === undefined ? lat || lng : lat && lng;
    const loose = () => ["location", "mapLink", "url"].flatMap(texts).map(parseCoordinates);
    if (!isSplit && both === undefined) return loose().find((point) => point && isInTaiwan(point));
    const point = isSplit ? pointInTwoCells(lat, lng) : parseCoordinates(both);
    if (point && isInTaiwan(point)) return point;
    const value = excerpt(isSplit ? `${lat}, ${lng}` : both.replace("\n", ", "));
    throw new RowRefusal(problem(point ? "outsideTaiwan" : "unreadableCoordinates", { value }));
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
    const named = county ? countiesNamed(county) : [];
    const inWords =
        named.length === 1
            ? named[0]
            : (county && countyFromAddress(county)) ||
              (address && countyFromAddress(address.slice(0, MAX_ADDRESS_LENGTH)));
    const { lat, lng } = readPoint(row) ?? {};
    return { lat, lng, address, counties: inWords ? [inWords] : named };
};
