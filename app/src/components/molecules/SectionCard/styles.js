import { StyleSheet } from "react-native";
import { colors, radii, shadows, spacing } from "../../../theme/theme";

export const styles = StyleSheet.create({
    card: { overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.card },
    band: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.md,
        backgroundColor: colors.action,
    },
    title: { flex: 1 },
    body: { padding: spacing.xl, gap: spacing.sm },
});
