import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";

/**
 * Asks before a form with unsaved changes is left, by any button or gesture.
 * @param {object} props
 * @param {boolean} props.isDirty
 * @param {() => void} props.onDiscard
 */
const LeaveGuard = ({ isDirty, onDiscard }) => {
    const { t } = useTranslation("console");
    const navigation = useNavigation();
    const [heldAction, setHeldAction] = useState(null);
    usePreventRemove(isDirty, ({ data }) => setHeldAction(data.action));

    const discard = () => {
        setHeldAction(null);
        onDiscard();
        navigation.dispatch(heldAction);
    };

    return (
        <ConfirmDialog
            isOpen={heldAction !== null}
            icon="create-outline"
            title={t("form.discardQuestion")}
            message={t("form.discardMessage")}
            confirmTitle={t("form.discard")}
            cancelTitle={t("form.keepEditing")}
            onConfirm={discard}
            onCancel={() => setHeldAction(null)}
        />
    );
};

export default LeaveGuard;
