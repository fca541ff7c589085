import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import * as z from "zod";
import { COUNTIES } from "../../../core/src/enums.js";
import { optionalText } from "../../../core/src/fields.js";
import { oneAtATime } from "../../../core/src/oneAtATime.js";
import { geocode } from "../addresses/geocode.js";
import { inSnapshot } from "../db/batches.js";
import { PUBLIC } from "../http/access.js";
import { sendGzippedJson } from "../http/gzippedJson.js";
import { optionalParameter } from "../http/queries.js";
import { allLandmarks } from "../landmarks/store.js";

const SPOT = { lat: z.number(), lng: z.number() };

const GEOCODE = {
    summary: "Where an address is: at its door, near its neighbours, or only in an area",
    querystring: z.object({
        address: optionalText(300).default(""),
        county: optionalParameter(z.enum(COUNTIES).optional()),
    }),
    response: { 200: z.object({ ...SPOT, precision: z.enum(["door", "near", "area"]) }).nullable() },
};

const LANDMARKS = {
    summary: "Stations, night markets and sights",
    response: {
        200: z.object({
            items: z.array(
                z.object({
                    id: z.string(),
                    name: z.string(),
                    nameEn: z.string().nullable(),
                    kind: z.enum(["station", "night_market", "sight"]),
                    ...SPOT,
                }),
            ),
        }),
    },
};

// The ETag is the content's, so an edit to the catalogue does not make phones fetch the landmarks again.
const landmarkReplies = ({ db, currentVersion }) => {
    const inTurn = oneAtATime();
    let kept;
    return () =>
        inTurn(async () => {
            const { stamp, epoch } = await currentVersion();
            if (kept?.stamp === stamp && kept.epoch === epoch) return kept;
            const text = JSON.stringify({ items: await inSnapshot(db, allLandmarks) });
            const etag = `W/"${createHash("sha256").update(text).digest("base64url")}"`;
            const gzipped = kept?.etag === etag ? kept.gzipped : await promisify(gzip)(text);
            return (kept = { stamp, epoch, etag, gzipped });
        });
};

const geographyRoutes = async (app, context) => {
    const currentLandmarks = landmarkReplies(context);

    app.get("/curator/geocode", { schema: GEOCODE }, async ({ query: { address, county } }) => {
        const [found] = await geocode(context.db, [{ address, counties: county ? [county] : [] }]);
        return found;
    });

    app.get("/landmarks", { config: PUBLIC, schema: LANDMARKS, compress: false }, async (request, reply) =>
        sendGzippedJson(request, reply, await currentLandmarks()),
    );
};

export default geographyRoutes;
