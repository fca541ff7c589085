import { CATALOGUE_KINDS } from "@foodmap/core/enums";

const noRecords = () => Object.fromEntries(CATALOGUE_KINDS.map((kind) => [kind, []]));

const statusOf = (placeId, overrides) => ({
    placeId,
    state: "unknown",
    todayHours: "unknown",
    weeklyHours: Array(7).fill("unknown"),
    changes: null,
    note: null,
    hoursKind: "exact",
    hoursUpdatedAt: null,
    holiday: false,
    fetchedAt: new Date().toISOString(),
    ...overrides,
});

/**
 * Answers the app's requests as an axios adapter. The browser tests use the real server.
 * @param {object} [options]
 * @param {object} [options.catalogue] Any of its lists, and `merged`
 * @param {Record<string, object>} [options.statuses] Fields of a status, by place id
 * @param {Record<string, Function>} [options.routes] By "METHOD /path": given `{ params, body }`, each returns the
 *     reply's data, or throws `{ status, data }`
 */
export const fakeServer = ({ catalogue, statuses = {}, routes } = {}) => {
    const server = {
        isReachable: true,
        requests: [],
        routes: {
            "GET /health": () => ({}),
            "GET /catalogue": () => ({
                cursor: "2027-01-01T00:00:00.000Z",
                epoch: "test",
                full: true,
                ...noRecords(),
                ...catalogue,
                deleted: noRecords(),
            }),
            "GET /landmarks": () => ({ items: [] }),
            "POST /status": ({ body }) => body.placeIds.map((placeId) => statusOf(placeId, statuses[placeId])),
            "POST /events": () => ({}),
            ...routes,
        },
        adapter: async (config) => {
            if (!server.isReachable) throw { code: "ERR_NETWORK", config };
            const route = `${config.method.toUpperCase()} ${config.url}`;
            const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
            const request = { route, params: config.params, body, headers: config.headers };
            server.requests.push(request);
            try {
                const data = await server.routes[route](request);
                return { status: 200, data, headers: { date: new Date().toUTCString() }, config };
            } catch (refusal) {
                throw { response: { status: refusal.status ?? 404, data: refusal.data }, config };
            }
        },
    };
    return server;
};
