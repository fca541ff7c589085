// What the gesture library's Swipeable takes from Reanimated. Every animation ends at once, and everything is measured
// at the row's left edge. The library's own mock loads all of it, and forgets a shared value at each render.
import { useRef, useState } from "react";
import { View } from "react-native";

const same = (value) => value;

export const ReduceMotion = { System: "system" };
export const interpolate = same;
export const measure = () => ({ pageX: 0 });
export const runOnJS = same;
export const runOnUI = same;
export const useAnimatedRef = () => useRef(null);
export const useAnimatedStyle = (getStyle) => getStyle();
export const useEvent = () => null;
export const useSharedValue = (value) => useState({ value })[0];

export const withSpring = (target, _, onEnd) => {
    onEnd?.(true);
    return target;
};

export default { View, createAnimatedComponent: same };
