import { View } from "react-native";
import { sizes } from "../../../theme/theme";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import { useStyles } from "./styles";

/**
 * A filter under a header's title. It is a checkbox unless given another `role`. Other props go to `Touchable`.
 * @param {object} props
 * @param {string} [props.title]
 * @param {boolean} [props.isOn]
 * @param {string} [props.icon] Before the title
 * @param {string} [props.trailingIcon] After the title, such as "close" or "chevron-down"
 */
const Pill = ({ title, isOn = false, icon, trailingIcon, role = "checkbox", ...rest }) => {
    const styles = useStyles();
    const ink = isOn ? "actionFill" : "onAction";
    return (
        <Touchable role={role} aria-checked={role === "button" ? undefined : isOn} {...rest}>
            <View style={[styles.pill, isOn && styles.on]}>
                {Boolean(icon) && <Icon name={icon} color={ink} />}
                {Boolean(title) && (
                    <AppText variant="small" weight="bold" color={ink} numberOfLines={1}>
                        {title}
                    </AppText>
                )}
                {Boolean(trailingIcon) && <Icon name={trailingIcon} size={sizes.iconSmall} color={ink} />}
            </View>
        </Touchable>
    );
};

export default Pill;
