import { useRef, useState } from "react";
import { useReply } from "./queries";
import { useDebounced } from "../hooks/useDebounced";

export const PAGE_SIZE = 30;

/**
 * A list that the server searches and pages. A new search or filter starts again from the first page.
 * @param {string} path
 * @param {object} [filters]
 */
export const usePagedList = (path, filters) => {
    const [search, setSearch] = useState("");
    const params = { ...filters, q: useDebounced(search.trim()) };
    const subject = JSON.stringify(params);
    const [place, setPlace] = useState({ subject, offset: 0 });
    const offset = place.subject === subject ? place.offset : 0;
    const query = useReply(path, { ...params, limit: PAGE_SIZE, offset });
    const scrollRef = useRef(null);

    if (place.subject !== subject) setPlace({ subject, offset: 0 });
    // The last record of the last page has gone.
    else if (offset > 0 && offset >= query.data?.total) setPlace({ subject, offset: offset - PAGE_SIZE });

    const turnPage = (pages) => {
        setPlace({ subject, offset: offset + pages * PAGE_SIZE });
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    };

    const isNarrowed = Object.values(params).some((value) => value !== undefined && value !== "");
    return { search, setSearch, params, isNarrowed, offset, turnPage, query, scrollRef };
};
