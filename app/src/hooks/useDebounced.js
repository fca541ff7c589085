import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const PAUSE_MS = 300;

/**
 * A value as it was when it last stood still. A text box keeps the live value, so Zhuyin input is never disturbed.
 * @template {string | number} T
 * @param {T} value
 * @param {number} [pauseMs]
 */
export const useDebounced = (value, pauseMs = PAUSE_MS) => {
    const [settled, setSettled] = useState(value);
    const settle = useMemo(() => debounce(setSettled, pauseMs), [pauseMs]);
    useEffect(() => {
        settle(value);
        return settle.cancel;
    }, [settle, value]);
    return settled;
};
