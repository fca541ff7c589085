import { InvalidArgumentError } from "commander";
import { RETENTION_DAYS, sumEvents } from "../events/store.js";
import { withDatabase } from "./withDatabase.js";

const parseDays = (text) => {
    const days = Number(text);
    if (Number.isInteger(days) && days >= 1 && days <= RETENTION_DAYS) return days;
    throw new InvalidArgumentError(`Use a whole number from 1 to ${RETENTION_DAYS}.`);
};

const breakdown = ([property, counts]) => {
    const values = Object.entries(counts).sort(([, a], [, b]) => b - a);
    return `    ${property}: ${values.map(([value, count]) => `${value} ${count}`).join(", ")}`;
};

const report = (sums, days) => {
    const total = sums.reduce((sum, { count }) => sum + count, 0);
    const lines = sums.flatMap(({ name, count, by }) => [`${name} ${count}`, ...Object.entries(by).map(breakdown)]);
    return [`Events in the last ${days === 1 ? "day" : `${days} days`}: ${total}`, ...lines].join("\n");
};

const stats = ({ days, json }) =>
    withDatabase(async (context) => {
        const sums = await sumEvents(context, days);
        console.log(json ? JSON.stringify(sums) : report(sums, days));
    });

const addStatsCommand = (program) =>
    program
        .command("stats")
        .description("sum the usage events")
        .option("--days <number>", "how far back to count", parseDays, RETENTION_DAYS)
        .option("--json", "print JSON")
        .action(stats);

export default addStatsCommand;
