import { createContext, useContext } from "react";
import { light } from "./light";

export const ThemeContext = createContext(light);

/**
 * The colours, gradients and shadows of the current theme.
 * @returns {typeof light}
 */
export const useTheme = () => useContext(ThemeContext);
