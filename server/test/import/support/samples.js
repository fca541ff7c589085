import iconv from "iconv-lite";
import { kmlOf, workbookOf, zipOf } from "./files.js";

/** The two places that every sample file holds. */
export const PLACES = [
    {
        name: "巷口牛肉麵",
        address: "臺北市大安區範例路1號",
        lat: 25.033,
        lng: 121.529,
        hours: "11:00-14:00, 17:00-21:00",
    },
    { name: "廟前豆花", address: "臺南市中西區範例街2號", lat: 22.995, lng: 120.197, hours: "週二至週日 09:00-17:00" },
];

const HEADERS = ["店名", "地址", "緯度", "經度", "營業時間"];
const ROWS = [HEADERS, ...PLACES.map(Object.values)];

const delimited = (delimiter, rows = ROWS) =>
    rows
        .map((row) => row.map((cell) => (String(cell).includes(",") ? `"${cell}"` : cell)).join(delimiter))
        .join("\r\n");

const featuresOf = (propertiesOf) =>
    JSON.stringify({
        type: "FeatureCollection",
        features: PLACES.map((place) => ({
            type: "Feature",
            geometry: { type: "Point", coordinates: [place.lng, place.lat] },
            properties: propertiesOf(place),
        })),
    });

const placemark = ({ name, address, lat, lng, hours }) => `<Placemark><name>${name}</name>
    <description><![CDATA[很好吃<br>地址：${address}]]></description>
    <ExtendedData><Data name="營業時間"><value>${hours}</value></Data></ExtendedData>
    <Point><coordinates> ${lng},${lat},0 </coordinates></Point></Placemark>`;

const KML = kmlOf(`<name>口袋名單</name><Folder><name>小吃</name>${PLACES.map(placemark).join("")}</Folder>`);

const element = ({ name, address, lat, lng: lon, hours }, index) => ({
    id: 7,
    ...(index === 0 ? { type: "node", lat, lon } : { type: "way", center: { lat, lon }, nodes: [1] }),
    tags: { name, "addr:full": address, opening_hours: hours },
});

/** `PLACES`, as each program would write them. */
export const SAMPLE_FILES = {
    CSV: delimited(","),
    "CSV with a BOM": `\ufeff${delimited(",")}`,
    "CSV in Big5": iconv.encode(delimited(","), "big5"),
    "TSV in UTF-16": iconv.encode(delimited("\t"), "utf-16"),
    "CSV with semicolons and decimal commas": delimited(";").replace(/(\d)\.(\d)/g, "$1,$2"),
    "CSV with a space after each comma": delimited(", "),
    "CSV under a title": `美食名單,,,,\n\n製表：編輯部\n${delimited(",")}\n,,,,\n`,
    "CSV with a header in each language": delimited(",", [Object.keys(PLACES[0]), ...ROWS]),
    "CSV in a code block": `\`\`\`csv\n${delimited(",")}\n\`\`\`\n`,
    "CSV in a zip file": zipOf({ "list.csv": delimited(","), "readme.txt": "Open data" }),
    "a workbook with a cover sheet": workbookOf({ 說明: [["名稱"], ["美食名單"]], 名單: [["美食名單"], [], ...ROWS] }),
    "a JSON list": JSON.stringify(PLACES),
    "a JSON list deep in an object": JSON.stringify({ head: { fields: [{ type: "text" }], infos: { info: PLACES } } }),
    "JSON rows": JSON.stringify(ROWS),
    "JSON Lines": PLACES.map((place) => JSON.stringify(place)).join("\n"),
    "JSON with nested fields": JSON.stringify(
        PLACES.map(({ name, address, lat, lng, hours }) => ({
            RestaurantName: name,
            Address: address,
            Position: { PositionLat: lat, PositionLon: lng },
            OpenTime: hours,
        })),
    ),
    GeoJSON: featuresOf(({ name, address, hours }) => ({ name, address, hours })),
    "Google Takeout": featuresOf(({ name, address, hours }) => ({ location: { name, address }, hours })),
    KML,
    KMZ: zipOf({ "doc.kml": KML, "images/icon.png": "png" }),
    Overpass: JSON.stringify({
        osm3s: {},
        elements: [...PLACES.map(element), { type: "node", id: 1, lat: 23, lon: 120 }],
    }),
};
