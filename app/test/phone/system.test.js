import { Linking, Platform } from "react-native";
import { openConsole } from "../support/curatorApp";
import { renderMap } from "../support/mapApp";
import { diskWithSaved, NOODLES, PUDDING, renderSaved } from "../support/savedApp";

describe("the permission dialog", () => {
    const NEVER_ASKED = { permission: "undetermined", refusalsLeft: Platform.OS === "android" ? 2 : 1 };
    const NOT_FOUND = /could not be found/;

    test("comes once at first launch, and may be read for as long as the diner likes", async () => {
        const { screen, phone, pass, layOutMap, pressId, closeDialog } = await renderMap({ phone: NEVER_ASKED });
        await layOutMap();
        await pressId("list-toggle");
        await pass(20_000);
        expect(phone.dialog.name).toBe("permission");
        expect(screen.queryByText(NOT_FOUND)).toBeNull();

        await closeDialog(true);
        await screen.findByText("~5 min walk");
        await pressId("list-toggle");
        await screen.findByTestId("pin-open");
        expect(screen.getByTestId("native-map")).toHaveProp("showsUserLocation", true);
        expect(require("expo-location").requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    });

    test("once refused, does not come back by itself, and Locate leads to the system's settings", async () => {
        const app = await renderMap({ phone: NEVER_ASKED });
        const { screen, phone, pressButton, closeDialog } = app;
        await app.layOutMap();
        await closeDialog(false);
        await app.setAppState("background");
        await app.setAppState("active");
        expect(phone.dialog).toBeNull();
        expect(screen.getByTestId("native-map")).toHaveProp("showsUserLocation", false);

        await pressButton("Go to my location");
        // Android asks a second time.
        if (Platform.OS === "android") await closeDialog(false);
        await screen.findByText("Location is off for this app");
        await app.fireEventAsync.press(screen.getByText("Settings"));
        expect(require("expo-linking").openSettings).toHaveBeenCalled();
    });
});

describe("the pickers", () => {
    const openSettings = (disk) => renderSaved({ url: "foodmap://settings", disk });

    test("saves go through the share sheet to another phone's document picker, despite double taps", async () => {
        const old = await openSettings(diskWithSaved(NOODLES, PUDDING));
        for (let time = 0; time < 2; time++) {
            await old.pressButton(/^Export to a file/);
            await old.pressButton(/^Export to a file/);
            expect(old.phone.dialog.options).toMatchObject({ mimeType: "application/json", UTI: "public.json" });
            await old.closeDialog();
        }
        expect(old.screen.queryByText(/could not be/)).toBeNull();
        const content = old.phone.files["file:///cache/food-map-guide-saves.json"];

        const { screen, disk, pressButton, closeDialog } = await openSettings({});
        await pressButton(/^Import from a file/);
        await pressButton(/^Import from a file/);
        await closeDialog();
        expect(screen.queryByText(/could not be|That file/)).toBeNull();

        await pressButton(/^Import from a file/);
        await closeDialog({ name: "menu.pdf", content: "%PDF-1.7" });
        await screen.findByText(/^That file (was not exported|is damaged)/);
        await pressButton(/^Import from a file/);
        await closeDialog({ name: "saves.bin", mimeType: "application/octet-stream", content });
        await screen.findByText("Added 2 from the file");
        expect(JSON.parse(disk.saved).items).toHaveLength(2);
    });

    test("a list is sent by its uri and its own name, and a cancelled pick keeps it", async () => {
        const refuse = () => Promise.reject({ status: 503 });
        const { screen, press, sent, closeDialog } = await openConsole("import", {
            routes: { "POST /curator/import/restaurants": refuse },
        });
        await press("Choose a file");
        await closeDialog({ name: "台南小吃.kml", content: "<kml/>" });
        await screen.findByText(/台南小吃\.kml/);
        await press(/^Choose/);
        await closeDialog();

        await press("Preview");
        const [{ body }] = sent("POST /curator/import/restaurants");
        expect(body.getAll("file")).toEqual([
            { uri: "file:///cache/DocumentPicker/copy", name: "台南小吃.kml", type: "application/octet-stream" },
        ]);
    });

    test("a cancelled or damaged photo sends nothing, and a PNG stays one", async () => {
        const { screen, press, type, sent, closeDialog } = await openConsole("products", {
            routes: { "POST /curator/images": () => ({ url: "/images/one.webp" }) },
        });
        await press("New");
        await type("Name", "Typed before");
        await press("Upload a photo");
        await closeDialog();
        await press("Upload a photo");
        await closeDialog({ fileName: "cut-off.jpg", mimeType: "image/jpeg" });
        await screen.findByText(/Must be a JPEG/);
        expect(sent("POST /curator/images")).toEqual([]);

        await press("Upload a photo");
        await closeDialog({ fileName: "logo.png", mimeType: "image/png", width: 300, height: 200 });
        await screen.findByDisplayValue("/images/one.webp");
        expect(sent("POST /curator/images")[0].body.getAll("file")).toMatchObject([{ uri: "file:///300x200.png" }]);
        expect(screen.getByDisplayValue("Typed before")).toBeTruthy();
    });
});

describe("other apps", () => {
    const videoUrl = "https://www.youtube.com/watch?v=abcdefghijk";
    const recommendation = { id: "m1", restaurantId: "r1", channelId: "c1", videoUrl, startSeconds: 252 };
    const catalogue = {
        channels: [{ id: "c1", name: "Snack Channel" }],
        restaurants: [NOODLES],
        recommendations: [{ ...recommendation, videoTitle: "Five bowls", videoDate: "2026-05-01" }],
    };

    test("take the directions and the video at its minute, and the diner is told when none does", async () => {
        const { screen, phone, pressButton, layOutMap, pressId, setAppState } = await renderMap({ catalogue });
        await layOutMap();
        await pressId("pin-open");
        await pressButton("Directions");
        await setAppState("background");
        await setAppState("active");
        await pressButton(/4:12/);
        expect(phone.opened).toEqual([
            Platform.OS === "ios" ? "maps://?daddr=25.04,121.51" : "geo:0,0?q=25.04,121.51(Corner%20Noodles)",
            `${videoUrl}&t=252s`,
        ]);

        phone.schemes = ["https"];
        await pressButton("Directions");
        await screen.findByText("No app on this device could open that.");
    });

    test("can open a link in the app while it is running", async () => {
        const { screen, act } = await renderMap();
        await screen.findByTestId("list-toggle");
        const [, openLink] = Linking.addEventListener.mock.lastCall;
        await act(async () => openLink({ url: "foodmap://restaurant/r2" }));
        expect(await screen.findByTestId("restaurant-detail")).toHaveTextContent(/Bean Café/);
    });
});
