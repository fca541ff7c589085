import { BIN_DAYS } from "@foodmap/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../components/molecules/ConfirmDialog/ConfirmDialog";
import { showToast } from "../../components/molecules/Toast/Toast";
import { useConnection } from "../../data/useConnection";
import { useWrite } from "../queries";
import ErrorBanner from "./ErrorBanner";

/**
 * A button that deletes something once the curator confirms it. A refusal shows in the dialog.
 * @param {object} props
 * @param {string} props.question
 * @param {string[]} [props.details] Lines above the one about the bin
 * @param {() => Promise<unknown>} props.remove
 * @param {() => void} [props.onDeleted]
 * @param {(props: { disabled: boolean, onPress: () => void }) => React.ReactNode} props.renderButton
 */
const DeleteAction = ({ question, details = [], remove, onDeleted, renderButton }) => {
    const { t } = useTranslation("console");
    const { isOnline } = useConnection();
    const [isAsking, setIsAsking] = useState(false);

    const removal = useWrite(async () => {
        await remove();
        setIsAsking(false);
        showToast({ message: t("remove.done") });
        onDeleted?.();
    });

    const ask = () => {
        removal.reset();
        setIsAsking(true);
    };

    return (
        <>
            {renderButton({ disabled: !isOnline, onPress: ask })}
            <ConfirmDialog
                isOpen={isAsking}
                title={question}
                message={[...details, t("remove.restorable", { days: BIN_DAYS })].filter(Boolean).join("\n")}
                confirmTitle={t("remove.confirm")}
                isBusy={removal.isPending}
                onConfirm={() => removal.mutate()}
                onCancel={() => setIsAsking(false)}
            >
                <ErrorBanner error={removal.error} />
            </ConfirmDialog>
        </>
    );
};

export default DeleteAction;
