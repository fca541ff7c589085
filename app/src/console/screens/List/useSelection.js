import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { readAll } from "../../requests";

/**
 * The records that are ticked. They stay ticked across pages and searches.
 * @param {string} kind
 */
export const useSelection = (kind) => {
    const [byId, setById] = useState(() => new Map());
    const add = (records) => setById((old) => new Map([...old, ...records.map((record) => [record.id, record])]));
    const remove = (id) => setById((old) => new Map([...old].filter(([each]) => each !== id)));
    const addingAll = useMutation({ mutationFn: (filters) => readAll(kind, filters), onSuccess: add });

    return {
        records: [...byId.values()],
        has: (id) => byId.has(id),
        toggle: (record) => (byId.has(record.id) ? remove(record.id) : add([record])),
        remove,
        addingAll,
        clear: () => setById(new Map()),
    };
};
