import { fakeServer } from "../../support/fakeServer";
import { CATALOGUE, diskWithSaved, NOODLES, renderSaved } from "../../support/savedApp";

const MINUTE = 60_000;
const NOON = Date.parse("2027-01-11T12:00:00+08:00");
const STATUS = "POST /status";

beforeEach(() => jest.setSystemTime(NOON));

const openSince = (ms, fields) => ({ p1: { state: "open", fetchedAt: new Date(ms).toISOString(), ...fields } });

test("a status is reused across a relaunch, and asked for again once it is 15 minutes old", async () => {
    const first = await renderSaved();
    await first.screen.findByText("Open now");
    await first.pass(2000);
    jest.setSystemTime(NOON + 14 * MINUTE);

    const { screen, pass, requestsTo } = await renderSaved({ disk: first.disk });
    await screen.findByText("Open now");
    await pass(50_000);
    expect(requestsTo(STATUS)).toHaveLength(0);

    await pass(15_000);
    expect(requestsTo(STATUS).map(({ body }) => body)).toEqual([{ placeIds: ["p1"] }]);
    expect(screen.getByText("Open now")).toBeTruthy();
});

test("a sync drops the statuses that it outdates and no others, on return and on relaunch", async () => {
    const rice = { ...NOODLES, id: "r2", name: "Pork Rice", placeId: "p2" };
    const catalogue = { restaurants: [NOODLES, rice] };
    const statuses = { p1: { state: "open" }, p2: { state: "open" }, p3: { state: "closed" } };
    const asked = (app) => app.requestsTo(STATUS).map(({ body }) => body.placeIds.toSorted().join());
    const first = await renderSaved({ catalogue, statuses, disk: diskWithSaved(NOODLES, rice) });
    await first.pass(2000);

    catalogue.restaurants = [
        { ...NOODLES, statusChangedAt: "2027-01-11T04:00:01.000Z" },
        { ...rice, name: "Rice" },
    ];
    statuses.p1 = { state: "permanently_closed" };
    await first.setAppState("background");
    await first.setAppState("active");
    await first.screen.findByText("Permanently closed");
    await first.pass(2000);
    expect(asked(first)).toEqual(["p1,p2", "p1"]);

    catalogue.restaurants = [{ ...NOODLES, statusChangedAt: "2027-01-11T04:00:05.000Z" }, rice];
    statuses.p1 = { state: "closed", closure: "temporary", closedUntil: null };
    const second = await renderSaved({ catalogue, statuses, disk: first.disk });
    await second.screen.findByText("Temporarily closed");
    await second.pass(2000);
    expect(asked(second)).toEqual(["p1"]);

    catalogue.restaurants = [catalogue.restaurants[0], { ...rice, placeId: "p3" }];
    await second.setAppState("background");
    await second.setAppState("active");
    await second.screen.findByText("Closed now");
    expect(asked(second)).toEqual(["p1", "p3"]);
});

test("a status that was on its way when a sync outdated it is not kept", async () => {
    const catalogue = { restaurants: [NOODLES] };
    const statuses = { p1: { state: "open" } };
    const server = fakeServer({ catalogue, statuses });
    const answer = server.routes[STATUS];
    server.routes[STATUS] = (request) => {
        const data = answer(request);
        return new Promise((resolve) => setTimeout(resolve, 3000, data));
    };
    const { screen, pass, setAppState } = await renderSaved({ server });
    await pass(1000);

    catalogue.restaurants = [{ ...NOODLES, statusChangedAt: "2027-01-11T04:00:01.000Z" }];
    statuses.p1 = { state: "closed" };
    await setAppState("background");
    await setAppState("active");
    await pass(3000);
    expect(screen.queryByText("Open now")).toBeNull();
    await pass(3000);
    expect(screen.getByText("Closed now")).toBeTruthy();
});

test("a status that arrives nearly stale stops showing on time, and is not asked for again within a minute", async () => {
    const { screen, pass, requestsTo } = await renderSaved({ statuses: openSince(NOON - 15 * MINUTE + 10_000) });
    await screen.findByText("Open now");

    await pass(12_000);
    expect(screen.queryByText("Open now")).toBeNull();
    await pass(45_000);
    expect(requestsTo(STATUS)).toHaveLength(1);
    await pass(10_000);
    expect(requestsTo(STATUS)).toHaveLength(2);
});

test("a status that went stale in the background is not shown on return", async () => {
    const { screen, server, setAppState } = await renderSaved();
    await screen.findByText("Open now");
    await setAppState("background");
    jest.setSystemTime(NOON + 60 * MINUTE);
    server.routes[STATUS] = () => new Promise(() => {});

    await setAppState("active");

    expect(screen.queryByText("Open now")).toBeNull();
});

test.each([
    ["sleeps for an hour", 60 * MINUTE],
    ["has its clock put back", -60 * MINUTE],
])("a device that %s with the app in front asks again within a minute", async (_, jump) => {
    const { screen, pass, requestsTo } = await renderSaved();
    await screen.findByText("Open now");
    jest.setSystemTime(NOON + jump);
    await pass(MINUTE + 2000);
    expect(requestsTo(STATUS)).toHaveLength(2);
    expect(screen.getByText("Open now")).toBeTruthy();
});

test("a shop closes on the minute, with no request", async () => {
    const changes = [[(NOON + MINUTE) / 1000, "closed"]];
    const { screen, pass, requestsTo } = await renderSaved({ statuses: openSince(NOON, { changes }) });
    await screen.findByText("Open now");
    await pass(MINUTE);
    expect(screen.getByText("Closed now")).toBeTruthy();
    expect(requestsTo(STATUS)).toHaveLength(1);
});

test.each([
    ["ahead", 5 * 60 * MINUTE],
    ["behind", -5 * 60 * MINUTE],
])("a phone whose clock is hours %s goes by the server's", async (_, error) => {
    jest.setSystemTime(NOON + error);
    const changes = [
        [(NOON - MINUTE) / 1000, "open"],
        [(NOON + 120 * MINUTE) / 1000, "closed"],
    ];
    const server = fakeServer({
        catalogue: CATALOGUE,
        statuses: openSince(NOON - 2 * MINUTE, { state: "closed", changes }),
    });
    const { adapter } = server;
    server.adapter = async (config) => ({
        ...(await adapter(config)),
        headers: { date: new Date(Date.now() - error).toUTCString() },
    });

    const first = await renderSaved({ server });
    await first.screen.findByText("Open now");
    await first.pass(2000);
    const second = await renderSaved({ server, disk: first.disk });
    await second.screen.findByText("Open now");

    expect(second.requestsTo(STATUS)).toHaveLength(1);
});

test("a status is not trusted after the phone's clock is put back", async () => {
    const first = await renderSaved();
    await first.screen.findByText("Open now");
    await first.pass(2000);
    jest.setSystemTime(NOON - 60 * MINUTE);

    const { screen } = await renderSaved({ disk: first.disk, statuses: { p1: { state: "closed" } } });

    expect(await screen.findByText("Closed now")).toBeTruthy();
});

test("a failed request makes even cached statuses unknown, until a retry succeeds", async () => {
    const rice = { ...NOODLES, id: "r2", name: "Pork Rice", placeId: "p2" };
    const catalogue = { restaurants: [NOODLES, rice] };
    const first = await renderSaved({ catalogue });
    await first.screen.findByText("Open now");
    await first.pass(2000);

    const server = fakeServer({ catalogue });
    const answer = server.routes[STATUS];
    server.routes[STATUS] = () => Promise.reject({ status: 503 });
    const { screen, pass } = await renderSaved({ server, disk: { ...first.disk, ...diskWithSaved(NOODLES, rice) } });
    await screen.findByTestId("offline-banner");
    expect(screen.getAllByText("Hours unavailable")).toHaveLength(2);

    server.routes[STATUS] = answer;
    await pass(5000);
    expect(screen.queryByTestId("offline-banner")).toBeNull();
    expect(screen.getByText("Open now")).toBeTruthy();
});

test("places are asked for 50 at a time, once each, and no more than fit are stored", async () => {
    const placeIds = Array.from({ length: 420 }, (_, number) => `place${number}`);
    const statuses = Object.fromEntries(placeIds.map((placeId) => [placeId, { note: "休".repeat(2000) }]));
    const { act, pass, requestsTo, disk } = await renderSaved({ statuses, disk: {} });
    const { watchPlaces } = require("../../../src/data/status/useStatusSync");

    await act(async () => [watchPlaces(placeIds), watchPlaces(placeIds.slice(10, 70))]);
    await pass(3000);

    const batches = requestsTo(STATUS).map(({ body }) => body.placeIds);
    expect(batches.flat()).toEqual(placeIds);
    expect(Math.max(...batches.map(({ length }) => length))).toBe(50);
    expect(Buffer.byteLength(disk.statuses)).toBeLessThan(2 * 1024 * 1024);
    expect(disk.statuses).toContain("place419");
});

test("rows that scroll into view just after an answer share one request", async () => {
    const { act, pass, requestsTo } = await renderSaved({ disk: {} });
    const { watchPlaces } = require("../../../src/data/status/useStatusSync");

    for (const placeId of ["a", "b", "c", "d"]) {
        await act(async () => watchPlaces([placeId]));
        await pass(50);
    }
    await pass(1000);

    expect(requestsTo(STATUS).map(({ body }) => body.placeIds)).toEqual([["a"], ["b", "c", "d"]]);
});

test("a screen that is out of sight asks for nothing", async () => {
    const { screen, fireEventAsync, pass, requestsTo } = await renderSaved();
    await screen.findByText("Open now");
    await fireEventAsync.press(screen.getByRole("tab", { name: "Products" }));

    jest.setSystemTime(NOON + 14 * MINUTE);
    await pass(2 * MINUTE);

    expect(requestsTo(STATUS)).toHaveLength(1);
});
