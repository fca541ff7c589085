import { Keyboard } from "react-native";
import { CATALOGUE, NOODLES, renderSaved } from "../support/savedApp";

const recommendation = {
    id: "v1",
    restaurantId: NOODLES.id,
    channelId: "c1",
    videoTitle: "Late noodles",
    videoUrl: "https://youtu.be/aB3_dE6-gH9",
    startSeconds: 252,
};

test("search reads simplified characters, a pasted link opens its video, and saves leave through the share sheet", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    const { screen, fireEventAsync, act, phone } = await renderSaved({
        url: "foodmap://search",
        disk: {},
        catalogue: { ...CATALOGUE, recommendations: [{ ...recommendation, dish: "小籠湯包" }] },
    });
    const box = await screen.findByLabelText("Search");
    await fireEventAsync.changeText(box, "台北小笼汤包");
    expect(await screen.findByTestId("restaurant-row")).toHaveTextContent(/Corner Noodles/);
    expect(dismissKeyboard).not.toHaveBeenCalled();

    await fireEventAsync.changeText(box, "https://www.youtube.com/shorts/aB3_dE6-gH9");
    expect(await screen.findByTestId("video-page")).toHaveTextContent(/Late noodles.*1 Corner Noodles.*4:12/s);
    expect(dismissKeyboard).toHaveBeenCalled();
    await fireEventAsync.press(screen.getByRole("button", { name: "Save all" }));

    await act(async () => void require("../../src/actions/savesFile").exportSaves());
    const { uri, mimeType } = phone.dialog.options;
    expect(JSON.parse(phone.files[uri]).saved).toMatchObject([{ refId: NOODLES.id }]);
    expect(mimeType).toBe("application/json");
});
