import { useTranslation } from "react-i18next";
import { useSaved } from "../../../hooks/useSaved";
import IconButton from "../../atoms/IconButton/IconButton";

/**
 * The heart that saves a record on this device, or unsaves it. Other props go to `IconButton`.
 * @param {object} props
 * @param {"restaurant" | "product"} props.kind
 * @param {{ id: string, name: string }} props.record
 */
const SaveButton = ({ kind, record, ...rest }) => {
    const { t } = useTranslation("saved");
    const { isSaved, toggle } = useSaved();
    const isOn = isSaved(kind, record.id);
    return (
        <IconButton
            testID="save-toggle"
            icon={isOn ? "heart" : "heart-outline"}
            color="action"
            label={t(isOn ? "unsave" : "save")}
            onPress={() => toggle(kind, record)}
            {...rest}
        />
    );
};

export default SaveButton;
