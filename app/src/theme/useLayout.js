import { useWindowDimensions } from "react-native";
import { sizes } from "./theme";

/** The window's size and what follows from it, kept current through rotation and resizing. */
export const useLayout = () => {
    const { width, height } = useWindowDimensions();
    const isWide = width >= sizes.wideFrom;
    // A phone on its side.
    const isShort = height < sizes.shortBelow && width > height;
    // A small phone, held upright.
    const isSmall = !isWide && height < sizes.smallBelow;
    return { width, height, isWide, isShort, isSmall, columns: isWide ? 2 : 1 };
};
