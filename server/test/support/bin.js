const STAMPS = /^(updatedAt|statusChangedAt|cursor)$/;

/** The bin's items that match a search. */
export const listBin = async (curator, q = "") =>
    (await curator.get(`/curator/bin?q=${encodeURIComponent(q)}`)).body.items;

/** Restores what was deleted last, and gives the reply. */
export const restoreLast = async (curator) => curator.post(`/curator/bin/${(await listBin(curator))[0]?.id}/restore`);

/** A reply without the times that every write changes. */
export const withoutStamps = (reply) =>
    JSON.parse(JSON.stringify(reply, (key, value) => (STAMPS.test(key) ? undefined : value)));
