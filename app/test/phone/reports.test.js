import { renderApp } from "../support/renderApp";
import { NOODLES } from "../support/savedApp";

const LINK = { url: "foodmap://restaurant/r1", catalogue: { restaurants: [NOODLES] } };
const refuseWith = (status) => ({
    "POST /reports": () => {
        throw { status };
    },
});
const reportsTo = (server) => server.requests.filter(({ route }) => route === "POST /reports").map(({ body }) => body);

test("a report waits through a busy server and a restart with one id, and a refused one is dropped", async () => {
    const first = await renderApp({ ...LINK, routes: refuseWith(503) });
    await first.fireEventAsync.press(await first.screen.findByRole("button", { name: "Wrong hours? Tell us" }));
    await first.fireEventAsync.press(await first.screen.findByRole("button", { name: "It was closed" }));
    await first.screen.findByText(/kept on this device/);
    const [report] = reportsTo(first.server);
    expect(report).toEqual({ placeId: "p1", kind: "was_closed", id: expect.stringMatching(/^[\da-f-]{36}$/) });
    expect(JSON.stringify(first.disk)).toContain(report.id);

    const { server, waitFor, disk } = await renderApp({ ...LINK, disk: first.disk, routes: refuseWith(422) });
    await waitFor(() => expect(JSON.stringify(disk)).not.toContain(report.id));
    expect(reportsTo(server)).toEqual([report]);
});
