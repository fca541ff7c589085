import { StyleSheet } from "react-native";
import { fontFamily } from "../../../theme/fonts";
import { makeStyles } from "../../../theme/makeStyles";
import { scaleText } from "../../../theme/scaleText";
import { fontSizes } from "../../../theme/theme";

// Tall enough that Chinese characters are not clipped.
const LINE_HEIGHT = 1.4;

/** The most that text grows in a header, the tab bar or a toast, which cannot scroll. */
export const BAR_TEXT_SCALE = 1.5;

const type = (size, fontWeight, most) => ({
    fontFamily,
    fontSize: scaleText(size, most),
    fontWeight,
    lineHeight: scaleText(Math.round(size * LINE_HEIGHT), most),
});

export const styles = StyleSheet.create({
    display: type(fontSizes.display, "700"),
    title: type(fontSizes.title, "700"),
    subtitle: type(fontSizes.subtitle, "700"),
    heading: { ...type(fontSizes.label, "700"), textTransform: "uppercase" },
    body: type(fontSizes.body, "400"),
    small: type(fontSizes.label, "400"),
    caption: type(fontSizes.caption, "400"),
    tag: type(fontSizes.tag, "600"),
    header: type(fontSizes.title, "700", BAR_TEXT_SCALE),
    toast: type(fontSizes.body, "400", BAR_TEXT_SCALE),
    tab: type(fontSizes.tag, "600", BAR_TEXT_SCALE),
    pill: { ...type(fontSizes.label, "700", BAR_TEXT_SCALE), letterSpacing: -0.3 },
    field: type(fontSizes.body, "400", BAR_TEXT_SCALE),
});

export const weightStyles = StyleSheet.create({
    regular: { fontWeight: "400" },
    semibold: { fontWeight: "600" },
    bold: { fontWeight: "700" },
});

export const useColorStyles = makeStyles(({ colors }) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
