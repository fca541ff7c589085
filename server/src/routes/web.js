import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { notFound } from "../errors.js";
import { PUBLIC } from "../http/access.js";
import { CACHE_FOR_GOOD } from "../http/caching.js";
import { webHeaders } from "../http/webHeaders.js";

const BUILT_APP = fileURLToPath(new URL("../../../app/dist", import.meta.url));
const PAGE = "index.html";

const APP_PATH = /^(|awards|products|saved|settings|search|(restaurant|product)\/[^/]+|console(\/.*)?)\/?$/;
const FILE_PATH = /^([\w@+-][\w@+.-]{0,200}\/){0,20}[\w@+-][\w@+.-]{0,200}\.\w{1,20}$/;
const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\.\w+$/;

const webRoutes = async (app, { settings, webRoot = BUILT_APP }) => {
    const root = path.resolve(webRoot);
    await app.register(helmet, webHeaders(settings));
    await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

    app.get("/*", { config: PUBLIC, schema: { hide: true }, compress: false }, (request, reply) => {
        const requested = request.params["*"];
        const file = APP_PATH.test(requested) ? PAGE : requested;
        if (!FILE_PATH.test(file)) throw notFound();
        if (!existsSync(path.join(root, file))) {
            throw file === PAGE ? notFound('The web app is not built. Run "npm run build"') : notFound();
        }
        reply.header("cache-control", HASHED_NAME.test(file) ? CACHE_FOR_GOOD : "no-cache");
        return reply.header("vary", "accept-encoding").sendFile(file, root);
    });
};

export default webRoutes;
