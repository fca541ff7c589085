import { useColorScheme } from "react-native";
import { dark } from "./dark";
import { light } from "./light";
import { ThemeContext } from "./useTheme";

/**
 * Gives its children the theme that the device is set to.
 * @param {{ children: import("react").ReactNode }} props
 */
const ThemeProvider = ({ children }) => (
    <ThemeContext value={useColorScheme() === "dark" ? dark : light}>{children}</ThemeContext>
);

export default ThemeProvider;
