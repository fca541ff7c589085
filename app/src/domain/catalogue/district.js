import { COUNTY_LABELS } from "@foodmap/core/labels";

const FORMER_COUNTIES = ["臺北縣", "桃園縣", "臺中縣", "臺南縣", "高雄縣"];
const COUNTY_NAMES = [...Object.values(COUNTY_LABELS).map(({ zh }) => zh), ...FORMER_COUNTIES];

const HAN = "[\\u4e00-\\u9fff]";
// Postcodes stand before, after and between county names.
const BEFORE = `^(?:[^\\u4e00-\\u9fff]|臺灣省?|${COUNTY_NAMES.join("|")})*`.replace(/[臺台]/g, "[臺台]");
// 區 is tried first, for 前鎮區 and 新市區.
const IN_CHINESE = new RegExp(`${BEFORE}((?:[東西南北中]|那瑪夏|${HAN}{2})區|${HAN}{2,3}?[鄉鎮市])?`);
const IN_ENGLISH = /(?:West Central|[A-Z][a-z'’]+) (?:District|Dist\.|Township)/;

/**
 * The district or township that an address names, as it is written there, or null.
 * @param {string | null | undefined} address
 */
export const readDistrict = (address) =>
    address ? (IN_CHINESE.exec(address)[1] ?? IN_ENGLISH.exec(address)?.[0] ?? null) : null;
