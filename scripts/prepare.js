// npm runs this after every install in a checkout, and for an install from git. It builds the web app only if there is none.
import { existsSync } from "node:fs";
import path from "node:path";
import { runNode, WEB_BUILD } from "./run.js";

// Whatever called install.js builds by itself. And an install with --omit=dev has left out the build tools.
const isNeeded = !process.env.FOODMAP_INSTALLING && !existsSync(path.join(WEB_BUILD, "index.html"));
if (isNeeded && !(runNode(["scripts/install.js"]) && runNode(["scripts/build.js"]))) process.exitCode = 1;
