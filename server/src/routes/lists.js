import { MAX_IMPORT_BYTES } from "../../../core/src/limits.js";
import { TAKES_FILE } from "../http/openApi.js";
import { uploadedFile } from "../http/uploadedFile.js";
import { IMPORT_OPTIONS, LIST_KINDS } from "../import/options.js";
import { jobRunner } from "../jobs/runner.js";

// A reply lists this many refused rows, warnings and changes. Its counts and its CSV cover them all.
const MAX_LISTED = 500;

const IMPORT = {
    ...TAKES_FILE,
    tags: ["lists"],
    summary: "Import the multipart field `file`, or preview it with dryRun, for a summary",
    querystring: IMPORT_OPTIONS,
};
const EXPORT = { tags: ["lists"], summary: "Every record as CSV" };

const listRoutes = async (app, context) => {
    const runJob = jobRunner(context);
    for (const kind of LIST_KINDS) {
        app.post(`/curator/import/${kind}`, { schema: IMPORT }, async (request) => {
            const { bytes, filename } = await uploadedFile(request, MAX_IMPORT_BYTES);
            return runJob("import", {
                kind,
                bytes,
                fileName: filename ?? "",
                options: { ...request.query, maxListed: MAX_LISTED },
            });
        });

        app.get(`/curator/export/${kind}`, { schema: EXPORT }, async (_request, reply) => {
            const { csv } = await runJob("export", kind);
            reply.type("text/csv; charset=utf-8").header("content-disposition", `attachment; filename="${kind}.csv"`);
            return reply.send(csv);
        });
    }
};

export default listRoutes;
