import { useState } from "react";
import { Animated, PanResponder, Platform } from "react-native";
import { useLatest } from "../canvas/useLatest";

/** A drag this far sideways is a swipe, and no longer a tap or a pull on the sheet. */
export const SWIPE_START = 12;
const SWIPE_DISTANCE = 56;
const FLICK_SPEED = 0.4;
const SLIDE_IN_FROM = 120;
const SLIDE_MS = 180;

const createSwipe = (latest) => {
    const offset = new Animated.Value(0);
    const settle = () =>
        Animated.timing(offset, { toValue: 0, duration: SLIDE_MS, useNativeDriver: Platform.OS !== "web" }).start();

    const { panHandlers } = PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
            Boolean(latest.current) && Math.abs(dx) > SWIPE_START && Math.abs(dx) > Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => offset.setValue(dx),
        onPanResponderRelease: (_, { dx, vx }) => {
            if (Math.abs(dx) > SWIPE_DISTANCE || Math.abs(vx) > FLICK_SPEED) {
                const step = dx < 0 ? 1 : -1;
                offset.setValue(step * SLIDE_IN_FROM);
                latest.current?.(step);
            }
            settle();
        },
        onPanResponderTerminate: settle,
    });
    return { ...panHandlers, style: { transform: [{ translateX: offset }], userSelect: "none" } };
};

/**
 * Props for an `Animated.View` that follows a sideways drag.
 * @param {((step: number) => void) | undefined} onStep Gets 1 for a swipe to the left, and -1 for one to the right
 */
export const useSwipe = (onStep) => {
    const latest = useLatest(onStep);
    return useState(() => createSwipe(latest))[0];
};
