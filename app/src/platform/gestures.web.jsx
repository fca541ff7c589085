// The gesture and animation libraries are large, and only a saved row's swipe needs them here, so they load later.
import { createElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";

const useParts = create(() => ({}));
const styles = StyleSheet.create({ root: { flex: 1 } });

/** Fetches the swipe. After a failure, the next row to be shown tries again. */
export const loadGestures = () =>
    import("./gestureParts").then(
        (parts) => useParts.setState({ Swipeable: parts.Swipeable }),
        () => {},
    );

/** The library's own once that has loaded, and until then just its children. */
export const Swipeable = (props) => {
    const Loaded = useParts((parts) => parts.Swipeable);
    useEffect(() => void (Loaded || loadGestures()), [Loaded]);
    return Loaded ? createElement(Loaded, props) : props.children;
};

/** A browser delivers gestures without the library's root view. */
export const GestureRoot = ({ style = styles.root, children }) => <View style={style}>{children}</View>;
