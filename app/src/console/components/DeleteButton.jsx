import { BIN_DAYS } from "@foodmap/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import IconButton from "../../components/atoms/IconButton/IconButton";
import ConfirmDialog from "../../components/molecules/ConfirmDialog/ConfirmDialog";
import { showToast } from "../../components/molecules/Toast/Toast";
import { useConnection } from "../../data/useConnection";
import { useDraftStore } from "../drafts";
import { idOf, KINDS } from "../kinds";
import { useWrite } from "../queries";
import { deleteRecord } from "../requests";
import ErrorBanner from "./ErrorBanner";

/**
 * Deletes a record once the curator confirms it. A refusal shows in the dialog.
 * @param {object} props
 * @param {string} props.kind
 * @param {object} props.record
 * @param {() => void} [props.onDeleted]
 */
const DeleteButton = ({ kind, record, onDeleted }) => {
    const { t } = useTranslation("console");
    const { isOnline } = useConnection();
    const draftStore = useDraftStore();
    const [isAsking, setIsAsking] = useState(false);
    const id = idOf(kind, record);
    const name = KINDS[kind].title(record);
    const effect = t(`remove.effects.${kind}`, { defaultValue: "" });

    const removal = useWrite(async () => {
        await deleteRecord(kind, id);
        draftStore.drop(kind, id);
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
            <IconButton icon="trash-outline" label={t("remove.label", { name })} disabled={!isOnline} onPress={ask} />
            <ConfirmDialog
                isOpen={isAsking}
                title={t(`kinds.${kind}.deleteQuestion`)}
                message={[name, effect, t("remove.restorable", { days: BIN_DAYS })].filter(Boolean).join("\n")}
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

export default DeleteButton;
