import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import DeleteAction from "../../components/DeleteAction";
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
    const ids = selection.records.map(({ id }) => id);

    return (
        <>
            <SelectionCount selection={selection} />
            <DeleteAction
                question={t("remove.manyQuestion", { count: ids.length })}
                remove={() => deleteRecords(kind, ids)}
                onDeleted={selection.clear}
                renderButton={(props) => <Button variant="danger" title={t("remove.selected")} {...props} />}
            />
        </>
    );
};

export default DeleteBar;
