/** A phone's screen reader goes by position, so the list's cells need nothing more. */
export { View as default } from "react-native";
