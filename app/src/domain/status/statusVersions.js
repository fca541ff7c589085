/**
 * For each of some places, a text that changes whenever the catalogue outdates its status.
 * @param {{ placeId: string, statusChangedAt?: string | null }[]} restaurants
 * @param {Iterable<string>} placeIds
 * @returns {Map<string, string | null>} Null for a place that no restaurant has
 */
export const findStatusVersions = (restaurants, placeIds) => {
    const versions = new Map(Array.from(placeIds, (placeId) => [placeId, null]));
    if (versions.size === 0) return versions;
    for (const { placeId, statusChangedAt } of restaurants) {
        const [version, latest] = [statusChangedAt ?? "", versions.get(placeId)];
        if (latest === null || version > latest) versions.set(placeId, version);
    }
    return versions;
};
