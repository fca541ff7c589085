import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
    // As tall as its neighbour, in two columns.
    row: { flexGrow: 1 },
});
