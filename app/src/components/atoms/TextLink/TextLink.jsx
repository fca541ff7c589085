import { sizes } from "../../../theme/theme";
import AppText from "../AppText/AppText";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

/**
 * A few words that lead to another page. Other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.icon]
 */
const TextLink = ({ title, icon, style, ...rest }) => (
    <Touchable role="link" style={[styles.link, style]} {...rest}>
        {Boolean(icon) && <Icon name={icon} color="action" />}
        <AppText variant="small" weight="bold" color="action" numberOfLines={2} style={styles.title}>
            {title}
        </AppText>
        <Icon name="chevron-forward" size={sizes.iconSmall} color="action" />
    </Touchable>
);

export default TextLink;
