import { CURATOR_ROUTES, openConsole, TOKEN } from "../support/curatorApp";
import { fakeServer } from "../support/fakeServer";
import { renderMap } from "../support/mapApp";
import { renderApp } from "../support/renderApp";
import { CATALOGUE, NOODLES, renderSaved } from "../support/savedApp";

const unreachableServer = () => Object.assign(fakeServer(), { isReachable: false });

test("a save, a tick and a filter are stored by the time that the tap ends", async () => {
    const first = await renderMap();
    await first.layOutMap();
    await first.pressId("price-1");
    await first.pressId("pin-open");
    await first.fireEventAsync.press(first.screen.getByText(/^Noodles · /), { nativeEvent: {} });
    await first.pressButton("Save");
    await first.fireEventAsync.press(first.screen.getByText("Been there"));

    const { screen, press } = await renderMap({ disk: first.disk, server: unreachableServer() });
    expect(await screen.findByTestId("price-1")).toBeChecked();
    await press("tab", /Saved/);
    expect(await screen.findByTestId("restaurant-row")).toHaveTextContent(/Corner Noodles/);
    expect(JSON.parse(first.disk.visits).items).toMatchObject([{ refId: NOODLES.id }]);
});

test("killed at any write of its first sync, the app starts again with its saves and a whole catalogue", async () => {
    let wasCutShort = true;
    for (let writes = 0; wasCutShort; writes++) {
        const prepare = () => (require("../support/phone").phone.storage.writesLeft = writes);
        const first = await renderSaved({ prepare });
        await first.screen.findByTestId("product-row");
        wasCutShort = !first.disk.catalogue;

        const server = wasCutShort ? fakeServer({ catalogue: CATALOGUE }) : unreachableServer();
        const { screen } = await renderSaved({ disk: first.disk, server });
        expect(await screen.findByTestId("product-row")).toBeTruthy();
        expect(screen.getByTestId("restaurant-row")).toBeTruthy();
    }
});

describe("secure storage", () => {
    const relaunch = (options) => renderApp({ url: "foodmap://console/channels", routes: CURATOR_ROUTES, ...options });

    test("keeps a curator signed in across a kill, until they sign out", async () => {
        const { phone, disk } = await openConsole("channels");
        const { keychain } = phone;
        const second = await relaunch({ disk, phone: { keychain } });
        await second.screen.findByText("No channels yet");
        expect(second.requestsTo("GET /curator/channels")[0].headers.Authorization).toBe(`Bearer ${TOKEN}`);

        second.server.isReachable = false;
        await second.pressButton("Back");
        await second.pressButton(/^Sign out/);
        await second.screen.findByLabelText("Password");
        expect(keychain).toEqual({});
    });

    test("that can be neither read nor written asks for a sign-in, which lasts for the run", async () => {
        const prepare = () => {
            const { getItemAsync, setItemAsync } = require("expo-secure-store");
            getItemAsync.mockRejectedValue(new Error("Could not decrypt the value"));
            setItemAsync.mockRejectedValue(new Error("Could not encrypt the value"));
        };
        const { screen, disk } = await openConsole("channels", { prepare });
        await screen.findByText("No channels yet");
        expect(JSON.stringify(disk)).not.toContain(TOKEN);
    });
});
