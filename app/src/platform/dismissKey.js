import { BackHandler } from "react-native";

/**
 * Takes over Android's Back, until the function that it returns is called.
 * @param {() => void} listener
 */
export const onDismissKey = (listener) => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
    });
    return () => subscription.remove();
};
