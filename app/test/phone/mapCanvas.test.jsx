import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { AccessibilityInfo, Image, Platform } from "react-native";
import IMAGES from "../../assets/pins";
import "../../src/i18n/i18n";
import MapCanvas from "../../src/map/canvas/MapCanvas";
import { nameImage, STATUS_LOOKS } from "../../src/map/canvas/markerLooks";
import { MARKER_SIZES } from "../../src/map/domain/markerSizes";
import { CUISINE_LOOKS } from "../../src/theme/cuisineLooks";
import { dark } from "../../src/theme/dark";
import { ThemeContext } from "../../src/theme/useTheme";

const PIN = {
    key: "pin",
    lat: 25.04,
    lng: 121.51,
    count: 1,
    label: "Noodles, Open now",
    state: "open",
    cuisine: "noodles",
};
const CLUSTER = { key: "cluster", lat: 23, lng: 120.2, count: 12, size: MARKER_SIZES.cluster };

const layOut = () =>
    fireEvent(screen.getByTestId("map"), "layout", { nativeEvent: { layout: { width: 390, height: 620 } } });

const renderCanvas = (props) => render(<MapCanvas markers={[]} initialView={{ bounds: TAIWAN_BOUNDS }} {...props} />);

test("all of Taiwan takes in Kinmen, Matsu and Kenting", () => {
    const onViewChange = jest.fn();
    renderCanvas({ onViewChange });
    layOut();
    const { bounds } = onViewChange.mock.lastCall[0];
    expect(bounds.west).toBeLessThan(118.2);
    expect(bounds.north).toBeGreaterThan(26.4);
    expect(bounds.south).toBeLessThan(21.9);
    expect(bounds.east - bounds.west).toBeLessThan(6);
});

test("a move asked for before the map is ready still happens, and reports the zoom asked for", () => {
    const [ref, onViewChange] = [createRef(), jest.fn()];
    renderCanvas({ ref, onViewChange });
    act(() => ref.current.moveTo({ lat: 23, lng: 120.2, zoom: 16 }));
    layOut();
    expect(onViewChange).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 23, lng: 120.2, zoom: 16 }));
});

test("a far jump is reported, although MapKit says nothing of it", () => {
    const [ref, onViewChange] = [createRef(), jest.fn()];
    renderCanvas({ ref, onViewChange, initialView: { lat: 25.04, lng: 121.51, zoom: 16 } });
    layOut();
    act(() => ref.current.moveTo({ lat: 23, lng: 120.2, zoom: 16 }));
    expect(onViewChange).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 23, lng: 120.2, zoom: 16 }));
});

const drawnImages = () =>
    Platform.OS === "ios"
        ? screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)
        : screen.UNSAFE_root.findAll(({ type, props }) => type === "View" && props.image).map(
              ({ props }) => props.image,
          );

test("a pin is a ring under its cuisine's picture, in a view only on iOS, and its tap does not reach the map", () => {
    const onMarkerPress = jest.fn();
    const marker = { ...PIN, isWinner: true };
    renderCanvas({ markers: [marker], onMarkerPress });
    layOut();
    const pin = screen.getByTestId("pin-open");
    expect(drawnImages()).toEqual([IMAGES.ring_open_winner, IMAGES["steaming-bowl"]]);
    expect(pin.children).toHaveLength(Platform.OS === "ios" ? 1 : 0);
    expect(pin.props.stopPropagation).toBe(true);
    fireEvent.press(pin);
    expect(onMarkerPress).toHaveBeenCalledWith(marker);
});

test("a dot is one image, and a name opens its pin", () => {
    const onMarkerPress = jest.fn();
    const { rerender } = renderCanvas({
        markers: [{ ...PIN, state: "closed", isSaved: true, size: MARKER_SIZES.dot }],
    });
    layOut();
    expect(drawnImages()).toEqual([IMAGES.dot_closed_saved]);

    const named = { ...PIN, name: "Noodles", nameWidth: 56 };
    rerender(<MapCanvas markers={[named]} initialView={{ bounds: TAIWAN_BOUNDS }} onMarkerPress={onMarkerPress} />);
    fireEvent.press(screen.getByTestId("pin-name"));
    expect(onMarkerPress).toHaveBeenCalledWith(named);
});

test("a screen reader finds a button over each marker in view, and nobody else meets them", async () => {
    const onMarkerPress = jest.fn();
    renderCanvas({ markers: [PIN, CLUSTER], initialView: { ...PIN, zoom: 16 }, onMarkerPress });
    layOut();
    await act(async () => {});
    expect(screen.queryAllByRole("button")).toEqual([]);

    const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.findLast(
        ([name]) => name === "screenReaderChanged",
    );
    act(() => onChange(true));
    const button = screen.getByRole("button");
    expect(button).toHaveAccessibleName("Noodles, Open now");
    expect(button).toHaveStyle({ left: 390 / 2 - 22, top: 620 / 2 - 22 });
    fireEvent.press(button);
    expect(onMarkerPress).toHaveBeenCalledWith(PIN);
});

test("the map is dark in the dark theme: Apple's by its own style, and Google's by ours", () => {
    render(
        <ThemeContext value={dark}>
            <MapCanvas markers={[]} initialView={{ bounds: TAIWAN_BOUNDS }} />
        </ThemeContext>,
    );
    layOut();
    const { userInterfaceStyle, customMapStyle } = screen.getByTestId("native-map").props;
    expect(userInterfaceStyle).toBe(Platform.OS === "ios" ? "dark" : "light");
    expect(customMapStyle[0].stylers).toEqual([{ color: dark.colors.land }]);
});

test("a cluster is tracked until its count has been drawn", () => {
    renderCanvas({ markers: [CLUSTER] });
    layOut();
    expect(screen.getByTestId("cluster").props.tracksViewChanges).toBe(true);
    fireEvent(screen.getByText("12"), "layout");
    expect(screen.getByTestId("cluster").props.tracksViewChanges).toBe(false);
});

test("every kind of pin, and every cuisine, has an image", () => {
    const either = [false, true];
    const looks = Object.keys(STATUS_LOOKS).flatMap((status) =>
        either.flatMap((isDot) =>
            either.flatMap((isWinner) => either.map((isSaved) => ({ status, isDot, isWinner, isSaved }))),
        ),
    );
    const names = new Set(["halo", ...looks.map(nameImage), ...Object.values(CUISINE_LOOKS).map(({ emoji }) => emoji)]);
    expect(Object.keys(IMAGES).sort()).toEqual([...names].sort());
});
