import { SHARED_PAGES } from "../../../core/src/appPaths.js";
import { notFound } from "../errors.js";
import { PUBLIC } from "../http/access.js";

const APPLE = { summary: "Lets iOS open shared links in the installed app. Needs APPLE_TEAM_ID" };
const ANDROID = { summary: "Lets Android open shared links in the installed app. Needs ANDROID_CERT_SHA256" };

const LINK_PATTERNS = [...SHARED_PAGES.map((kind) => `/${kind}/*`), "/list"];

const appLinkRoutes = async (app, { settings: { phoneApp } }) => {
    const { id, appleTeamId, androidFingerprints } = phoneApp;

    app.get("/.well-known/apple-app-site-association", { config: PUBLIC, schema: APPLE }, () => {
        if (!appleTeamId) throw notFound();
        const components = LINK_PATTERNS.map((pattern) => ({ "/": pattern }));
        return { applinks: { details: [{ appIDs: [`${appleTeamId}.${id}`], components }] } };
    });

    app.get("/.well-known/assetlinks.json", { config: PUBLIC, schema: ANDROID }, () => {
        if (androidFingerprints.length === 0) throw notFound();
        const target = { namespace: "android_app", package_name: id, sha256_cert_fingerprints: androidFingerprints };
        return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
    });
};

export default appLinkRoutes;
