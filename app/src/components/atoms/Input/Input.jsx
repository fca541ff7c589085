import { TextInput } from "react-native";
import { useTheme } from "../../../theme/useTheme";
import { useStyles } from "./styles";

/**
 * A text box. Other props, `ref` among them, go to `TextInput`.
 * @param {object} props
 * @param {string} props.label What a screen reader says
 * @param {boolean} [props.isInvalid]
 */
const Input = ({ label, isInvalid = false, multiline, style, ...rest }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <TextInput
            aria-label={label}
            aria-invalid={isInvalid}
            multiline={multiline}
            placeholderTextColor={colors.muted}
            style={[styles.input, multiline && styles.multiline, isInvalid && styles.invalid, style]}
            {...rest}
        />
    );
};

export default Input;
