import { InvalidArgumentError } from "commander";
import { problem } from "../../../core/src/problems.js";
import { conflict } from "../errors.js";
import { withExistingDatabase } from "./withDatabase.js";

const LOGGED_EVERY = 100;

const parseRate = (text) => {
    const rate = Number(text);
    if (!(rate >= 0.001 && Number.isFinite(rate)))
        throw new InvalidArgumentError("Give a number above 0, such as 10 or 0.5.");
    return rate;
};

const countDone = ({ linked, unsure, notFound, failed }) => linked + unsure + notFound + failed;

// A terminal gets one line that is rewritten, and a log gets a line now and then.
const showProgress = (progress) => {
    const done = countDone(progress);
    const line = `Searching: ${done} of ${progress.total}`;
    if (process.stderr.isTTY) process.stderr.write(`\r\x1b[K${done < progress.total ? line : ""}`);
    else if (done > 0 && done % LOGGED_EVERY === 0) console.error(line);
};

const runLink = async ({ rate, json }) => {
    const { loadProvider } = await import("../places/provider.js");
    const { linkPlaces } = await import("../places/linking/linkPlaces.js");
    const stopper = new AbortController();
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => stopper.abort());

    const progress = await withExistingDatabase(async (context) => {
        const provider = await loadProvider(context);
        if (!provider) throw conflict("no_provider", problem("noProvider"));
        return linkPlaces(context, provider, { rate, signal: stopper.signal, onProgress: showProgress });
    });
    const { total, linked, unsure, notFound, failed, failure } = progress;
    const report = `Linked ${linked}, unsure ${unsure}, not found ${notFound}.`;
    const advice = unsure > 0 ? " A curator settles the unsure ones in the console, under Places service." : "";
    console.log(json ? JSON.stringify({ linked, unsure, notFound }) : report + advice);

    const left = total - linked - unsure - notFound;
    if (left === 0) return;
    const cause = failed > 0 ? `The provider failed (${failure})` : "Stopped";
    console.error(`foodmap: ${cause}. ${left} of ${total} are left. Run the command again to carry on`);
    process.exitCode = 1;
};

const addPlacesCommand = (program) =>
    program
        .command("places")
        .description("work with the places provider")
        .command("link")
        .description("find each published restaurant that has no status at the provider, and link it")
        .option("--rate <calls>", "calls a second, at most (default: 10)", parseRate)
        .option("--json", "print the counts as JSON")
        .action(runLink);

export default addPlacesCommand;
