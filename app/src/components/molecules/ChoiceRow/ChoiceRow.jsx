import AppText from "../../atoms/AppText/AppText";
import Icon from "../../atoms/Icon/Icon";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

/**
 * One line of a sheet's menu: a radio button when it has `isOn`, and else a button. Other props go to `Touchable`.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {boolean} [props.isOn]
 */
const ChoiceRow = ({ icon, title, isOn, ...rest }) => (
    <Touchable role={isOn === undefined ? "button" : "radio"} aria-checked={isOn} style={styles.row} {...rest}>
        <Icon name={icon} color="action" />
        <AppText variant="subtitle" weight={isOn ? "bold" : "regular"} style={styles.title}>
            {title}
        </AppText>
        {isOn && <Icon name="checkmark" color="action" />}
    </Touchable>
);

export default ChoiceRow;
