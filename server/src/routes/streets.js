import { open } from "node:fs/promises";
import path from "node:path";
import fastifyStatic from "@fastify/static";
import { invalid, notFound } from "../errors.js";
import { PUBLIC } from "../http/access.js";

/** Where the web map reads its streets. */
export const STREETS_PATH = "/streets.pmtiles";

const SIGNATURE = Buffer.from("PMTiles");
const STREETS = { summary: "The operator's STREETS_FILE, in byte ranges" };

const checkSignature = async (file) => {
    const handle = await open(file);
    const { buffer } = await handle.read({ buffer: Buffer.alloc(SIGNATURE.length) }).finally(() => handle.close());
    if (!buffer.equals(SIGNATURE)) throw invalid({ STREETS_FILE: "Must be the path of a PMTiles file" });
};

const streetRoutes = async (app, { settings: { streetsFile } }) => {
    if (streetsFile) await checkSignature(streetsFile);
    await app.register(fastifyStatic, { serve: false, dotfiles: "allow", maxAge: "1h" });

    // The tiles are compressed already, and a range must count the file's own bytes.
    app.get(STREETS_PATH, { config: PUBLIC, schema: STREETS, compress: false }, (_request, reply) => {
        if (!streetsFile) throw notFound();
        return reply.sendFile(path.basename(streetsFile), path.dirname(streetsFile));
    });
};

export default streetRoutes;
