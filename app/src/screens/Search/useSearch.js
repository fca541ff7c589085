import { useMemo, useState } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { useLocationStore } from "../../data/useLocation";
import { search } from "../../domain/search/search";
import { useDebounced } from "../../hooks/useDebounced";
import { everyMap } from "../../map/screen/useShowOnMap";

const PAUSE_MS = 150;
const TRAILING_ZHUYIN = /[\u3105-\u312fˊˇˋ˙]+$/;

const searchEveryMap = (catalogue, mode, query, position) => {
    const sources = new Set(everyMap(catalogue, mode).map(({ source }) => source));
    return [...new Set([...sources].flatMap((source) => search(source, query, { position })))];
};

/**
 * Searches both maps once the typing pauses, with the given mode's results first.
 * Only the query waits: the box keeps its own text, so that an input method is never interrupted.
 * @param {import("../../map/screen/mapState").Mode} mode
 */
export const useSearch = (mode) => {
    const { catalogue } = useCatalogue();
    const position = useLocationStore((location) => location.position) ?? undefined;
    const [typed, onChangeText] = useState("");
    const settled = useDebounced(typed.trim(), PAUSE_MS);
    const wanted = typed === "" ? "" : settled;

    const { query, found } = useMemo(() => {
        const outcomeOf = (text) => ({ query: text, found: searchEveryMap(catalogue, mode, text, position) });
        const whole = outcomeOf(wanted);
        // A few names do end in Zhuyin, but mostly it is a character that has not been chosen yet.
        return whole.found.length > 0 ? whole : outcomeOf(whole.query.replace(TRAILING_ZHUYIN, ""));
    }, [catalogue, mode, wanted, position]);

    return { hasText: typed !== "", query, found, onChangeText };
};
