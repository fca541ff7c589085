const MAX_WARNINGS_SHOWN = 20;

const number = (count) => count.toLocaleString("en");
const rowLine = ({ row, name, reason }) => `  ${row > 0 ? `Row ${row}` : "Sheet"}${name && ` (${name})`}: ${reason}`;
const share = ({ withStatus, published }) => `${number(withStatus)} of ${number(published)}`;

const warningLines = (warnings) => {
    const hidden = warnings.length - MAX_WARNINGS_SHOWN;
    return [
        warnings.length > 0 && "Accepted, but check:",
        ...warnings.slice(0, MAX_WARNINGS_SHOWN).map(rowLine),
        hidden > 0 && `  …and ${number(hidden)} more, which --json lists.`,
    ];
};

/**
 * An import's summary as text for a terminal, with the totals last.
 * @param {ReturnType<typeof import("./summary.js").summarise>} summary
 * @param {{ kind: string, publish: boolean, refusedFile?: string }} request
 */
export const reportOf = (summary, { kind, publish, refusedFile }) => {
    const { created, updated, unchanged, refused, linked, withoutRecommendation, coverage, ignoredColumns } = summary;
    const columns = Object.entries(summary.columns).map(([field, header]) =>
        field === header ? field : `${header} as ${field}`,
    );
    return [
        refused.length > 0 && "Refused:",
        ...refused.map(rowLine),
        ...warningLines(summary.warnings),
        `Columns read: ${columns.join(", ")}`,
        ignoredColumns.length > 0 && `Columns left out: ${ignoredColumns.join(", ")}`,
        `${number(created)} created, ${number(updated)} updated, ${number(unchanged)} unchanged, ${number(refused.length)} refused`,
        linked > 0 && `Linked to a place that we already had: ${number(linked)}`,
        kind !== "products" && `Hours texts not understood: ${number(summary.hoursNotUnderstood)}`,
        withoutRecommendation > 0 && `Published without a recommendation: ${number(withoutRecommendation)}`,
        `With a status: ${share(coverage.restaurants)} published restaurants, ${share(coverage.winners)} published winners`,
        kind !== "places" &&
            !publish &&
            created > 0 &&
            "What is new is not published. Run again with --publish to publish it.",
        refused.length > 0 &&
            (refusedFile
                ? `The refused rows are in ${refusedFile}. Complete them, and import that file.`
                : "To complete the refused rows in a spreadsheet, add --refused FILE."),
        summary.dryRun && "This was a dry run: nothing was written.",
    ]
        .filter(Boolean)
        .join("\n");
};
