import { makeStyles } from "../../../theme/makeStyles";
import { sizes, spacing } from "../../../theme/theme";

export const useStyles = makeStyles(({ colors }) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    fill: { flex: 1 },
    column: { width: "100%", maxWidth: sizes.content, alignSelf: "center" },
    padded: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
    footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.sm },
}));
