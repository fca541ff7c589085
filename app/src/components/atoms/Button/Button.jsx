import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../../../theme/useTheme";
import AppText from "../AppText/AppText";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import { useStyles } from "./styles";

const INKS = { primary: "onAction", quiet: "action", plain: "action", danger: "onAction", floating: "onAction" };

/**
 * Other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.title
 * @param {"primary" | "quiet" | "plain" | "danger" | "floating"} [props.variant] `floating` sits over a map or list
 * @param {string} [props.icon]
 * @param {boolean} [props.isBusy] Shows a spinner and ignores taps
 * @param {React.ReactNode} [props.children] Shown after the title
 */
const Button = ({ title, variant = "primary", icon, isBusy = false, disabled, style, children, ...rest }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const ink = INKS[variant];
    return (
        <Touchable
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, styles[variant], style]}
            {...rest}
        >
            {variant === "primary" && <Gradient style={[StyleSheet.absoluteFill, styles.gradient]} />}
            {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
            {!isBusy && Boolean(icon) && <Icon name={icon} color={ink} style={styles.icon} />}
            <AppText variant={variant === "floating" ? "field" : "body"} weight="bold" color={ink} style={styles.title}>
                {title}
            </AppText>
            {children}
        </Touchable>
    );
};

export default Button;
