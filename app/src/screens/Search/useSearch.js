import { findLink, videoKey } from "@foodmap/core/videoLinks";
import { useEffect, useMemo, useState } from "react";
import { create } from "zustand";
import { useCatalogue } from "../../data/useCatalogue";
import { useLandmarks } from "../../data/useLandmarks";
import { useLocationStore } from "../../data/useLocation";
import { useSearchFunction } from "../../data/useSearchFunction";
import { NO_RESULTS } from "../../domain/search/search";
import { useDebounced } from "../../hooks/useDebounced";

const PAUSE_MS = 120;
const INDEX_AFTER_MS = 400;
const TRAILING_ZHUYIN = /[\u3105-\u312fˊˇˋ˙]+$/;

/** The last words searched for, until the app closes. */
const useLastQuery = create(() => ({ text: "" }));

const isEmpty = (results) => Object.keys(NO_RESULTS).every((kind) => results[kind].length === 0);

/**
 * Searches once the typing pauses. Only the query waits: the box keeps its own text, so that an input method is never
 * interrupted. `results` is null when nothing was found, and `videoId` is set when the text has a link.
 */
export const useSearch = () => {
    const { catalogue } = useCatalogue({ withProducts: true });
    const search = useSearchFunction();
    const landmarks = useLandmarks({ isUrgent: true });
    const position = useLocationStore((location) => location.position) ?? undefined;
    const [firstText] = useState(useLastQuery.getState().text);
    const [typed, setTyped] = useState(firstText);
    const settled = useDebounced(typed.trim(), PAUSE_MS);
    const wanted = typed === "" ? "" : settled;
    const link = findLink(wanted);

    // The first query builds the index, so one is made while the diner is still typing.
    useEffect(() => {
        const timer = setTimeout(() => search?.(catalogue, "0", { landmarks }), INDEX_AFTER_MS);
        return () => clearTimeout(timer);
    }, [search, catalogue, landmarks]);

    const { query, results } = useMemo(() => {
        if (link || !search) return { query: wanted, results: null };
        const run = (text) => {
            const found = search(catalogue, text, { landmarks, position });
            return { query: text, results: isEmpty(found) ? null : found };
        };
        const whole = run(wanted);
        // A few names do end in Zhuyin, but mostly it is a character that has not been chosen yet.
        return whole.results || !TRAILING_ZHUYIN.test(wanted) ? whole : run(wanted.replace(TRAILING_ZHUYIN, ""));
    }, [search, catalogue, landmarks, position, wanted, link]);

    const onChangeText = (text) => {
        setTyped(text);
        useLastQuery.setState({ text: findLink(text) ? "" : text });
    };

    return {
        firstText,
        hasText: typed !== "",
        isReady: Boolean(search),
        query,
        results,
        videoId: link && videoKey(link),
        onChangeText,
    };
};
