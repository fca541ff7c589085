import { listCurators } from "../auth/curators.js";
import { readSettings } from "../settings.js";

const serve = async () => {
    // Loaded here so that the other commands start without the web framework.
    const { startServer } = await import("../start.js");
    const { db, url } = await startServer({ settings: readSettings(process.env) });
    const curators = await listCurators(db);
    console.log(`Food Map Guide is at ${url}`);
    if (curators.length > 0) return;
    console.log(`There is no curator yet. Add one with "npx foodmap curator add NAME", then sign in at ${url}/console`);
};

const addServeCommand = (program) =>
    program.command("serve").description("serve the API and the web app").action(serve);

export default addServeCommand;
