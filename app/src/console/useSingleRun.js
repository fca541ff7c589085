import { useRef } from "react";

/**
 * A function that starts a mutation, unless it is under way. A double click comes before the button is drawn as busy.
 * @param {{ mutateAsync: (input?: unknown) => Promise<unknown> }} mutation It keeps its own error
 */
export const useSingleRun = ({ mutateAsync }) => {
    const isRunning = useRef(false);
    return async (input) => {
        if (isRunning.current) return;
        isRunning.current = true;
        await mutateAsync(input).catch(() => {});
        isRunning.current = false;
    };
};
