import { PUBLIC } from "../http/access.js";

const serviceRoutes = async (app, { settings, currentVersion }) => {
    const get = (url, summary, answer) =>
        app.get(url, { config: PUBLIC, schema: { summary } }, (_request, reply) => {
            reply.header("cache-control", "no-cache");
            return answer();
        });

    get("/health", "200 while the database answers, else 503", async () => {
        await currentVersion();
        return { status: "ok" };
    });
    get("/config", "The operator's map tiles for the web app, if any", () => ({ tiles: settings.tiles }));
    get("/openapi.json", "This description", () => app.swagger());
};

export default serviceRoutes;
