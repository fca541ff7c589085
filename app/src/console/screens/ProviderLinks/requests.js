import { api } from "../../../data/api";

export const RUN_PATH = "/curator/link-run";
export const LINKS_PATH = "/curator/provider-links";

const linkPath = (placeId) => `${LINKS_PATH}/${encodeURIComponent(placeId)}`;

/** Starts or stops the search of the places service. */
export const setRunning = (isRunning) => (isRunning ? api.post(RUN_PATH, {}) : api.delete(RUN_PATH));

/** Links a place to one of the service's, or with null leaves it unlinked. */
export const decideLink = (placeId, providerPlaceId) => api.put(linkPath(placeId), { providerPlaceId });

/** Forgets what was decided, so that the next run searches again. */
export const forgetLink = (placeId) => api.delete(linkPath(placeId));
