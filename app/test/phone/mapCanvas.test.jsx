import { TAIWAN_BOUNDS } from "@foodmap/core/geo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Image, Platform } from "react-native";
import MapCanvas from "../../src/map/canvas/MapCanvas";
import { PIN_LOOKS } from "../../src/map/canvas/markerLooks";
import { PIN_IMAGES } from "../../src/map/canvas/pinImages";
import "../../src/i18n/i18n";
import { nativeMap } from "../support/mapsMock";

const PIN = { key: "pin", lat: 25.04, lng: 121.51, count: 1, label: "Noodles", state: "open" };
const CLUSTER = { key: "cluster", lat: 23, lng: 120.2, count: 12 };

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

test("a map that is ready again, as Android's is after another screen, keeps its view and finishes its move", () => {
    const [ref, onViewChange] = [createRef(), jest.fn()];
    renderCanvas({ ref, onViewChange });
    layOut();
    act(() => ref.current.moveTo({ lat: 23, lng: 120.2, zoom: 16 }));
    fireEvent(screen.getByTestId("native-map"), "mapReady");
    expect(onViewChange).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 23, zoom: 16 }));

    nativeMap.isDetached = true;
    act(() => ref.current.moveTo({ lat: 24, lng: 120.6, zoom: 15 }));
    nativeMap.isDetached = false;
    fireEvent(screen.getByTestId("native-map"), "mapReady");
    expect(onViewChange).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 24, zoom: 15 }));
});

test("a pin is an image, in a view on iOS, whose tap does not reach the map", () => {
    const onMarkerPress = jest.fn();
    renderCanvas({ markers: [PIN], onMarkerPress });
    layOut();
    const pin = screen.getByTestId("pin-open");
    const drawn = { asProp: pin.props.image, asView: screen.UNSAFE_queryByType(Image)?.props.source };
    expect(drawn).toEqual({ [Platform.OS === "ios" ? "asView" : "asProp"]: PIN_IMAGES.restaurantOpen });
    expect(pin.props.stopPropagation).toBe(true);
    fireEvent.press(pin);
    expect(onMarkerPress).toHaveBeenCalledWith(PIN);
});

test("a cluster is tracked until its count has been drawn", () => {
    renderCanvas({ markers: [CLUSTER] });
    layOut();
    expect(screen.getByTestId("cluster").props.tracksViewChanges).toBe(true);
    fireEvent(screen.getByText("12"), "layout");
    expect(screen.getByTestId("cluster").props.tracksViewChanges).toBe(false);
});

test("every kind of pin has an image", () => {
    expect(Object.keys(PIN_IMAGES).sort()).toEqual(Object.keys(PIN_LOOKS).sort());
});
