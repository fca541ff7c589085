// Loaded only when the server has a streets file, and only after the pins. The layers are OpenMapTiles'.
import {
    exp,
    leafletLayer,
    LineLabelPlacement,
    LineLabelSymbolizer,
    LineSymbolizer,
    PolygonSymbolizer,
} from "protomaps-leaflet";

const CLOSEST_DATA_ZOOM = 14;
const GROWTH = 1.5;

// From the narrowest. Each `widths` entry is a zoom and the width there, in points.
const ROADS = [
    {
        classes: ["path", "pedestrian", "track", "service"],
        color: "road",
        widths: [
            [15, 0.5],
            [16, 1.5],
            [19, 8],
        ],
    },
    {
        classes: ["minor"],
        color: "road",
        edgedFrom: 16,
        widths: [
            [12, 0.4],
            [14, 1.2],
            [16, 4],
            [19, 18],
        ],
    },
    {
        classes: ["tertiary", "secondary"],
        color: "mainRoad",
        edgedFrom: 13,
        widths: [
            [10, 0.6],
            [14, 3],
            [16, 8],
            [19, 30],
        ],
    },
    {
        classes: ["primary"],
        color: "mainRoad",
        edgedFrom: 11,
        widths: [
            [8, 0.6],
            [14, 4.5],
            [16, 12],
            [19, 40],
        ],
    },
    {
        classes: ["trunk", "motorway"],
        color: "highway",
        edgedFrom: 11,
        widths: [
            [6, 0.6],
            [14, 4.5],
            [16, 11],
            [19, 36],
        ],
    },
];
const NAMED_ROADS = [
    { classes: ["trunk", "primary", "secondary"], minzoom: 14 },
    { classes: ["tertiary"], minzoom: 15 },
    { classes: ["minor"], minzoom: 17 },
];
// A fresh build has the first two, and older files only the last.
const NAME_FIELDS = { zh: ["name", "name:latin"], en: ["name:en", "name", "name:latin"] };

const isOneOf =
    (classes) =>
    (_zoom, { props }) =>
        classes.includes(props.class) && props.brunnel !== "tunnel";

const fill = (dataLayer, color, filter) => ({ dataLayer, filter, symbolizer: new PolygonSymbolizer({ fill: color }) });

const line = (dataLayer, classes, minzoom, options) => ({
    dataLayer,
    minzoom,
    filter: isOneOf(classes),
    symbolizer: new LineSymbolizer({ lineCap: "round", lineJoin: "round", ...options }),
});

const listPaintRules = (colors) => [
    { ...fill("landcover", colors.park, isOneOf(["grass", "wood"])), minzoom: 11 },
    fill("water", colors.sea),
    line("waterway", ["river", "canal"], 11, {
        color: colors.sea,
        width: exp(GROWTH, [
            [11, 0.8],
            [19, 14],
        ]),
    }),
    ...ROADS.filter(({ edgedFrom }) => edgedFrom).map(({ classes, edgedFrom, widths }) =>
        line("transportation", classes, edgedFrom, {
            color: colors.roadEdge,
            width: exp(
                GROWTH,
                widths.map(([zoom, width]) => [zoom, width + 1.4]),
            ),
        }),
    ),
    ...ROADS.map(({ classes, color, widths }) =>
        line("transportation", classes, widths[0][0], { color: colors[color], width: exp(GROWTH, widths) }),
    ),
    line("transportation", ["rail"], 11, { color: colors.countyBorder, width: 1 }),
];

const listLabelRules = (colors, language, font) =>
    NAMED_ROADS.map(({ classes, minzoom }) => ({
        dataLayer: "transportation_name",
        minzoom,
        filter: isOneOf(classes),
        symbolizer: new LineLabelSymbolizer({
            labelProps: NAME_FIELDS[language],
            font: `400 11px ${font}`,
            fill: colors.mapLabel,
            stroke: colors.mainRoad,
            width: 2,
            position: LineLabelPlacement.Center,
            repeatDistance: 400,
        }),
    }));

/**
 * A Leaflet layer of streets, water and parks, on a clear ground.
 * @param {{ url: string, colors: Record<string, string>, language: string, font: string }} options
 */
export const createStreets = ({ url, colors, language, font }) =>
    leafletLayer({
        url,
        maxDataZoom: CLOSEST_DATA_ZOOM,
        paintRules: listPaintRules(colors),
        labelRules: listLabelRules(colors, language, font),
        lang: language === "zh" ? "zh-Hant" : language,
        // Beyond this the eye sees no difference, and the processor does.
        devicePixelRatio: Math.min(2, devicePixelRatio),
        updateWhenZooming: false,
        attribution: "",
    });
