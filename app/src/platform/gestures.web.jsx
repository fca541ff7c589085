// These libraries are a third of the app's JavaScript, and the first pins need none of it. They load as one file,
// because Expo puts whatever two lazy files share back into the first load.
import { createElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const useParts = create(() => ({}));
const styles = StyleSheet.create({ root: { flex: 1 } });

/** Fetches the sheets and the swipe. After a failure, the next one to be shown tries again. */
export const loadGestures = () =>
    import("./gestureParts").then(
        ({ BottomSheet, BottomSheetView, Swipeable }) => useParts.setState({ BottomSheet, BottomSheetView, Swipeable }),
        () => {},
    );

const onceLoaded = (name, renderMeanwhile) => {
    const Loaded = (props) => {
        const Part = useParts((parts) => parts[name]);
        useEffect(() => void (Part || loadGestures()), [Part]);
        return Part ? createElement(Part, props) : renderMeanwhile?.(props);
    };
    return Loaded;
};

export const BottomSheet = onceLoaded("BottomSheet");
export const BottomSheetView = onceLoaded("BottomSheetView");
export const Swipeable = onceLoaded("Swipeable", ({ children }) => children);

/** A browser delivers gestures without the library's root view. */
export const GestureRoot = ({ style = styles.root, children }) => <View style={style}>{children}</View>;
