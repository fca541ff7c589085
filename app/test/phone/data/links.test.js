import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";
import { showToast } from "../../../src/components/molecules/Toast/Toast";
import { callPhone, openDirections, openVideo, shareLink } from "../../../src/actions/links";

jest.mock("../../../src/components/molecules/Toast/Toast", () => ({ showToast: jest.fn() }));
jest.mock("../../../src/data/analytics", () => ({ track: jest.fn() }));
jest.mock("../../../src/data/api", () => ({ absoluteUrl: (path) => `https://food.example${path}` }));

beforeEach(() => jest.clearAllMocks());

test("directions lead to the branch's coordinates, whatever its name holds", async () => {
    await openDirections({ lat: 25.04, lng: 121.51, name: "A&B (2) #1" });
    expect(openURL).toHaveBeenCalledWith(
        Platform.select({
            ios: "maps://?daddr=25.04,121.51",
            android: "geo:0,0?q=25.04,121.51(A%26B%20%282%29%20%231)",
        }),
    );
});

test("a video opens outside the app", async () => {
    await openVideo("https://video.example/watch?v=1");
    expect(openURL).toHaveBeenCalledWith("https://video.example/watch?v=1");
});

test.each(["http://video.example", "javascript:alert(1)", "foodmap://console", " https://video.example", ""])(
    "%j is not opened as a video",
    async (url) => {
        await openVideo(url);
        expect(openURL).not.toHaveBeenCalled();
        expect(showToast).toHaveBeenCalled();
    },
);

test("a phone with no maps app says so", async () => {
    openURL.mockRejectedValueOnce(new Error("No Activity found to handle Intent"));
    await openDirections({ lat: 25, lng: 121, name: "Stall" });
    expect(showToast).toHaveBeenCalledWith({ message: "No app on this device could open that." });
});

test("Call dials the number without its extension", async () => {
    await callPhone("(06) 222-3333 #12");
    expect(openURL).toHaveBeenCalledWith("tel:062223333");
});

test("a shared link is the web app's, so it opens for someone without the app", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await shareLink({ title: "Stall", path: "/restaurant/1" });
    const [[{ url, message }]] = share.mock.calls;
    expect(Platform.OS === "ios" ? url : message).toContain("https://food.example/restaurant/1");
});
