import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme/theme";

export const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        marginTop: -spacing.sm,
        marginBottom: -spacing.xxs,
    },
    summary: { flex: 1, paddingVertical: spacing.xxs },
    order: { maxWidth: "50%", flexDirection: "row", alignItems: "center", gap: spacing.hair },
    orderName: { flexShrink: 1 },
    progress: { margin: spacing.xxs, marginBottom: spacing.md },
    unplaced: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.lg },
    unplacedAlone: { padding: spacing.lg },
    // Lets the last row scroll clear of the floating button.
    end: { paddingBottom: sizes.target + spacing.xxxl },
});
