import { StyleSheet } from "react-native";
import { oncePer } from "../domain/collections/memo";
import { useTheme } from "./useTheme";

/**
 * A hook that gives a style sheet in the current theme. Each theme's sheet is made once.
 * @template Styles
 * @param {(theme: ReturnType<typeof useTheme>) => Styles} describe
 * @returns {() => Styles}
 */
export const makeStyles = (describe) => {
    const sheetFor = oncePer((theme) => StyleSheet.create(describe(theme)));
    const useStyles = () => sheetFor(useTheme());
    return useStyles;
};
