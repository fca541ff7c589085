import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

const PAUSE_MS = 300;

/**
 * A value as it was when it last stood still. A text box keeps the live value, so Zhuyin input is never disturbed.
 * @template {string | number} T
 * @param {T} value
 */
export const useDebounced = (value) => {
    const [settled, setSettled] = useState(value);
    const settle = useMemo(() => debounce(setSettled, PAUSE_MS), []);
    useEffect(() => {
        settle(value);
        return settle.cancel;
    }, [settle, value]);
    return settled;
};
