import { CATALOGUE, NOODLES, renderSaved } from "../support/savedApp";

const mockWrite = jest.fn();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: {}, File: jest.fn(() => ({ create: jest.fn(), write: mockWrite })) }));

const recommendation = {
    id: "v1",
    restaurantId: NOODLES.id,
    channelId: "c1",
    videoTitle: "Late noodles",
    videoUrl: "https://youtu.be/aB3_dE6-gH9",
    startSeconds: 252,
};

test("search reads simplified characters, a pasted link opens its video, and saves leave through the share sheet", async () => {
    const { screen, fireEventAsync } = await renderSaved({
        url: "foodmap://search",
        disk: {},
        catalogue: { ...CATALOGUE, recommendations: [{ ...recommendation, dish: "小籠湯包" }] },
    });
    const box = await screen.findByLabelText("Search");
    await fireEventAsync.changeText(box, "台北小笼汤包");
    expect(await screen.findByTestId("restaurant-row")).toHaveTextContent(/Corner Noodles/);

    await fireEventAsync.changeText(box, "https://www.youtube.com/shorts/aB3_dE6-gH9");
    expect(await screen.findByTestId("video-page")).toHaveTextContent(/Late noodles.*1 Corner Noodles.*4:12/s);
    await fireEventAsync.press(screen.getByRole("button", { name: "Save all" }));

    await require("../../src/actions/savesFile").exportSaves();
    expect(JSON.parse(mockWrite.mock.lastCall[0]).saved).toMatchObject([{ refId: NOODLES.id }]);
    expect(require("expo-sharing").shareAsync.mock.lastCall[1].mimeType).toBe("application/json");
});
