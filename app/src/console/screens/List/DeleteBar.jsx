import { BIN_DAYS } from "@foodmap/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import { showToast } from "../../../components/molecules/Toast/Toast";
import { useConnection } from "../../../data/useConnection";
import ErrorBanner from "../../components/ErrorBanner";
import { useWrite } from "../../queries";
import { deleteRecords } from "../../requests";
import SelectionCount from "./SelectionCount";

/**
 * Deletes the ticked records once the curator confirms it.
 * @param {object} props
 * @param {string} props.kind
 * @param {ReturnType<typeof import("./useSelection").useSelection>} props.selection
 */
const DeleteBar = ({ kind, selection }) => {
    const { t } = useTranslation("console");
    const { isOnline } = useConnection();
    const [isAsking, setIsAsking] = useState(false);
    const ids = selection.records.map(({ id }) => id);

    const removal = useWrite(async () => {
        await deleteRecords(kind, ids);
        showToast({ message: t("remove.done") });
        selection.clear();
    });

    return (
        <>
            <SelectionCount selection={selection} />
            <Button
                variant="danger"
                title={t("remove.selected")}
                disabled={!isOnline}
                onPress={() => setIsAsking(true)}
            />
            <ConfirmDialog
                isOpen={isAsking}
                title={t("remove.manyQuestion", { count: ids.length })}
                message={t("remove.restorable", { days: BIN_DAYS })}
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

export default DeleteBar;
