import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { SCREEN_PATHS, SHARED_PAGES } from "../../../core/src/appPaths.js";
import { notFound } from "../errors.js";
import { PUBLIC } from "../http/access.js";
import { CACHE_FOR_GOOD } from "../http/caching.js";
import { webHeaders } from "../http/webHeaders.js";
import { addPreview, previewFinder } from "../web/linkPreviews.js";
import { addExcerpt, findExcerpt } from "../web/pageExcerpt.js";
import { privacyPage } from "../web/privacyPage.js";

const BUILT_APP = fileURLToPath(new URL("../../../app/dist", import.meta.url));
const PAGE = "index.html";
const HTML = "text/html; charset=utf-8";

const APP_PATH = new RegExp(`^(|${SCREEN_PATHS.join("|")}|(${SHARED_PAGES.join("|")})/[^/]+|console(/.*)?)/?$`);
// The id ends before any punctuation that a chat app took for part of the link.
const SHARED_PATH = new RegExp(`^(?<kind>${SHARED_PAGES.join("|")})/(?<id>[\\w-]+)`);
const FILE_PATH = /^([\w@+-][\w@+.-]{0,200}\/){0,20}[\w@+-][\w@+.-]{0,200}\.\w{1,20}$/;
const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\.\w+$/;

const PRIVACY = { summary: "The privacy policy, in Chinese and English" };

const webRoutes = async (app, context) => {
    const { db, settings, webRoot = BUILT_APP } = context;
    const root = path.resolve(webRoot);
    const findPreview = previewFinder(context);
    const privacyHtml = privacyPage(settings);
    await app.register(helmet, webHeaders(settings));
    await app.register(fastifyStatic, { serve: false, preCompressed: true, cacheControl: false });

    const isBuiltFile = (file) => FILE_PATH.test(file) && existsSync(path.join(root, file));

    const sendPage = async (reply, status, sharedPage) => {
        if (!isBuiltFile(PAGE)) throw notFound('The web app is not built. Run "npm run build"');
        const html = await readFile(path.join(root, PAGE), "utf8");
        // The app works from the device's copy, so the page is sent even while the database is away.
        const preview = sharedPage && (await findPreview(sharedPage).catch(() => undefined));
        const isRestaurant = preview && sharedPage.kind === "restaurant";
        const excerpt = isRestaurant && (await findExcerpt(db, sharedPage.id).catch(() => undefined));
        const page = excerpt ? addExcerpt(html, excerpt) : html;
        reply.code(status).type(HTML).header("cache-control", "no-cache");
        return preview ? addPreview(page, preview) : page;
    };

    app.get("/privacy", { config: PUBLIC, schema: PRIVACY }, (_request, reply) =>
        reply.type(HTML).header("cache-control", "no-cache").send(privacyHtml),
    );

    app.get("/*", { config: PUBLIC, schema: { hide: true }, compress: false }, (request, reply) => {
        const requested = request.params["*"];
        if (APP_PATH.test(requested)) return sendPage(reply, 200, SHARED_PATH.exec(requested)?.groups);
        if (isBuiltFile(requested)) {
            reply.header("cache-control", HASHED_NAME.test(requested) ? CACHE_FOR_GOOD : "no-cache");
            return reply.header("vary", "accept-encoding").sendFile(requested, root);
        }
        if (request.headers.accept?.includes("text/html")) return sendPage(reply, 404);
        throw notFound();
    });
};

export default webRoutes;
