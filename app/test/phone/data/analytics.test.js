import { renderSaved } from "../../support/savedApp";

const start = async (options) => {
    const app = await renderSaved(options);
    const batches = () => app.requestsTo("POST /events").map(({ body }) => body.events);
    return { ...app, batches, track: require("../../../src/data/analytics").track };
};

test("events go in batches of at most 50, with only their declared properties", async () => {
    const { track, pass, batches } = await start();
    for (let count = 0; count < 70; count++) track("search", { mode: "awards", query: "beef noodles" });
    await pass(16_000);

    expect(batches().map(({ length }) => length <= 50)).toEqual([true, true]);
    const searches = batches()
        .flat()
        .filter(({ name }) => name === "search");
    expect(searches).toEqual(Array(70).fill({ name: "search", at: expect.any(String), mode: "awards" }));
});

test("events wait out a lost connection, and are sent once", async () => {
    const { track, pass, batches, server } = await start();
    await pass(1000);
    server.isReachable = false;
    track("share");
    await pass(20_000);
    server.isReachable = true;
    await pass(40_000);

    expect(
        batches()
            .flat()
            .filter(({ name }) => name === "share"),
    ).toHaveLength(1);
});

test("a batch whose reply was lost is sent again whole, under the same id", async () => {
    const { track, pass, requestsTo } = await start();
    const { api } = require("../../../src/data/api");
    const { post } = api;
    const loseReply = async (...request) => {
        await post(...request);
        throw new Error("The reply was lost");
    };
    await pass(6000);
    jest.spyOn(api, "post").mockImplementationOnce(loseReply);
    track("share");
    await pass(6000);
    track("call");
    await pass(6000);

    const [lost, again, next] = requestsTo("POST /events")
        .slice(-3)
        .map(({ body }) => body);
    expect(again).toEqual(lost);
    expect([lost, next].map(({ events }) => events.map(({ name }) => name))).toEqual([["share"], ["call"]]);
    expect(next.id).not.toBe(lost.id);
});

test("opting out drops the queue, even if the diner opts in again", async () => {
    const { screen, fireEventAsync, track, pass, batches } = await start({ url: "foodmap://settings" });
    const toggle = await screen.findByRole("switch", { name: "Share usage analytics" });
    track("share");

    await fireEventAsync.press(toggle);
    track("call");
    await fireEventAsync.press(toggle);
    track("directions");
    await pass(20_000);

    expect(
        batches()
            .flat()
            .map(({ name }) => name),
    ).toEqual(["directions"]);
});
