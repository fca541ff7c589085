import { renderSaved } from "../../support/savedApp";

const TAIPEI = { lat: 25.041234, lng: 121.517654 };

const fix = ({ lat, lng }, accuracy = 20) => ({ coords: { latitude: lat, longitude: lng, accuracy } });

/** Starts the app with location granted, and asks where the phone is. */
const locateWith = async (getPosition, position = TAIPEI) => {
    const prepare = () => require("expo-location").getCurrentPositionAsync.mockImplementation(getPosition);
    const app = await renderSaved({ position, prepare });
    const { locate, useLocationStore } = require("../../../src/data/useLocation");
    await app.act(async () => void locate());
    await app.pass(100);
    return { ...app, location: useLocationStore.getState };
};

test.each([
    ["an exact fix", async () => fix(TAIPEI), { phase: "found", position: TAIPEI, isApproximate: false }],
    ["an approximate one", async () => fix(TAIPEI, 3000), { phase: "found", position: TAIPEI, isApproximate: true }],
    ["one in Tokyo", async () => fix({ lat: 35.68, lng: 139.76 }), { phase: "outside", position: null }],
    [
        "location services that are off",
        () => Promise.reject(new Error("Off")),
        { phase: "unavailable", position: null },
    ],
])("%s", async (_, getPosition, expected) => {
    const { location } = await locateWith(getPosition);
    expect(location()).toMatchObject(expected);
});

test("a fix that does not come ends in our own timeout, and is still taken if it comes later", async () => {
    let deliver;
    const { location, pass, act } = await locateWith(() => new Promise((resolve) => (deliver = resolve)));
    await pass(7000);
    expect(location().phase).toBe("locating");
    await pass(1500);
    expect(location()).toMatchObject({ phase: "unavailable", position: null });

    await act(async () => deliver(fix(TAIPEI)));
    expect(location()).toMatchObject({ phase: "found", position: TAIPEI });
});

test("permission given in the system's settings is noticed on return, without asking again", async () => {
    const { location, phone, setAppState } = await locateWith(async () => fix(TAIPEI), null);
    expect(location().phase).toBe("denied");
    phone.permission = "granted";

    await setAppState("background");
    await setAppState("active");

    expect(location().phase).toBe("found");
    expect(require("expo-location").requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("only the diner's own county leaves the phone, and nothing of the position is stored", async () => {
    const { pass, server, disk, requestsTo } = await locateWith(async () => fix({ lat: 22.993, lng: 120.203 }));
    await pass(20_000);

    const events = requestsTo("POST /events").flatMap(({ body }) => body.events);
    expect(events).toContainEqual({ name: "located", at: expect.any(String), county: "tainan" });
    expect(JSON.stringify([server.requests, disk])).not.toMatch(/22\.993|120\.203/);
});
