import { renderApp } from "../../support/renderApp";

const SESSION = { token: "a-secret-token", expiresAt: "2099-01-01T00:00:00.000Z" };

const signedIn = async (routes) => {
    const prepare = () =>
        require("expo-secure-store").setItemAsync("curatorSession", JSON.stringify({ username: "editor", ...SESSION }));
    const app = await renderApp({ url: "foodmap://settings", prepare, routes });
    await app.screen.findByText("Signed in as editor");
    return { ...app, api: require("../../../src/data/api").api };
};

test("the token goes with curators' requests only", async () => {
    const { api, server, disk } = await signedIn({ "GET /curator/channels": () => ({}) });
    await api.get("/curator/channels");
    await api.post("/events", { events: [] });

    const signed = server.requests.filter(({ headers }) => headers.Authorization);
    expect(signed.map(({ route, headers }) => [route, headers.Authorization])).toEqual([
        ["GET /curator/channels", "Bearer a-secret-token"],
    ]);
    expect(JSON.stringify(disk)).not.toContain(SESSION.token);
});

test("a 401 ends the session", async () => {
    const refuse = () => Promise.reject({ status: 401, data: { code: "unauthorized" } });
    const { api, screen, act } = await signedIn({ "GET /curator/channels": refuse });

    await act(() => expect(api.get("/curator/channels")).rejects.toMatchObject({ kind: "unauthorized" }));

    expect(screen.getByText("Curator sign-in")).toBeTruthy();
    expect(await require("expo-secure-store").getItemAsync("curatorSession")).toBeNull();
});
