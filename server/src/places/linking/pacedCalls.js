import { setTimeout as sleep } from "node:timers/promises";
import { oneAtATime } from "../../../../core/src/oneAtATime.js";

const MAX_ATTEMPTS = 5;
const FIRST_PAUSE_MS = 500;
const MAX_PAUSES_IN_A_ROW = 6;
// A failure may mean "too fast", so it slows the pace, and each success wins a little back.
const SLOW_DOWN = 1.5;
const SPEED_UP = 0.97;
const MAX_SLOWED_GAP_MS = 2000;

/** The provider kept failing, through pauses of half a minute in all. */
export class ProviderDown extends Error {}

/**
 * Makes `call(work)`, which starts at most `rate` calls a second, and tries a failed one again after a pause that all
 * calls share. It throws the last failure when a call's attempts run out, and `ProviderDown` when nothing succeeds.
 * @param {{ rate: number, signal: AbortSignal, firstPauseMs?: number }} options
 * @returns {<T>(work: () => Promise<T>) => Promise<T>}
 */
export const pacedCalls = ({ rate, signal, firstPauseMs = FIRST_PAUSE_MS }) => {
    const inTurn = oneAtATime();
    const leastGapMs = 1000 / rate;
    let [gapMs, nextStart, lastPauseAt, pausesInARow] = [leastGapMs, 0, -Infinity, 0];

    const waitForTurn = () =>
        inTurn(async () => {
            while (performance.now() < nextStart) await sleep(nextStart - performance.now(), undefined, { signal });
            signal.throwIfAborted();
            const now = performance.now();
            nextStart = now + gapMs;
            return now;
        });

    const pause = (error) => {
        if (pausesInARow === MAX_PAUSES_IN_A_ROW) throw new ProviderDown(error?.message);
        lastPauseAt = performance.now();
        nextStart = Math.max(nextStart, lastPauseAt + firstPauseMs * 2 ** pausesInARow++);
        gapMs = Math.max(leastGapMs, Math.min(gapMs * SLOW_DOWN, MAX_SLOWED_GAP_MS));
    };

    return async (work) => {
        for (let attempt = 1; ; attempt++) {
            const startedAt = await waitForTurn();
            try {
                const result = await work();
                [gapMs, pausesInARow] = [Math.max(leastGapMs, gapMs * SPEED_UP), 0];
                return result;
            } catch (error) {
                signal.throwIfAborted();
                // Calls that were already under way fail for the same reason, and earn one pause together.
                if (startedAt > lastPauseAt) pause(error);
                if (attempt === MAX_ATTEMPTS) throw error;
            }
        }
    };
};
