import { useLayoutEffect, useRef } from "react";

/** A ref to the newest value, for listeners that must not be attached again at each render. */
export const useLatest = (value) => {
    const latest = useRef(value);
    useLayoutEffect(() => {
        latest.current = value;
    });
    return latest;
};
