import { oneAtATime } from "@foodmap/core/oneAtATime";
import { useQuery } from "@tanstack/react-query";
import { api } from "./api";
import { createDeviceValue } from "./deviceValue";
import { randomId } from "./randomId";

const MAX_WAITING = 50;
const RETRY_MS = 60_000;
// The server will never take a report that it has refused in one of these ways.
const FINAL_REFUSALS = ["invalid", "notFound", "tooLarge"];

const waiting = createDeviceValue("reports", { items: [] });
const inTurn = oneAtATime();

const sendWaiting = () =>
    inTurn(async () => {
        await waiting.restore();
        for (const report of waiting.get().items) {
            await api.post("/reports", report).catch((error) => {
                if (!FINAL_REFUSALS.includes(error.kind)) throw error;
            });
            await waiting.update(({ items }) => ({ items: items.filter(({ id }) => id !== report.id) }));
        }
        return true;
    });

/**
 * Keeps a report about a place's hours on the device until the server has it. Its random id keeps a resend from
 * counting twice.
 * @param {{ placeId: string, kind: string, text?: string }} report
 * @returns {Promise<"sent" | "waiting">}
 */
export const sendReport = async (report) => {
    const item = { ...report, id: randomId() };
    await waiting.update(({ items }) => ({ items: [...items, item].slice(-MAX_WAITING) }));
    return sendWaiting().then(
        () => "sent",
        () => "waiting",
    );
};

/** Sends waiting reports at launch, on return to the foreground, when the network returns, and every minute. */
export const useReportSending = () => {
    const isAnyWaiting = waiting.useValue(({ items }) => items.length > 0);
    useQuery({
        queryKey: ["reports"],
        queryFn: sendWaiting,
        refetchInterval: isAnyWaiting && RETRY_MS,
        notifyOnChangeProps: [],
    });
};
