import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: "hidden" } });

/** On the web the other tabs are only stacked behind this one, where the keyboard would still reach them. */
const TabScene = ({ children }) => <View style={[styles.scene, !useIsFocused() && styles.behind]}>{children}</View>;

export default TabScene;
