import { useTranslation } from "react-i18next";
import IconButton from "../../components/atoms/IconButton/IconButton";
import { useDraftStore } from "../drafts";
import { idOf, KINDS } from "../kinds";
import { deleteRecord } from "../requests";
import DeleteAction from "./DeleteAction";

/**
 * Deletes a record and its draft once the curator confirms it.
 * @param {object} props
 * @param {string} props.kind
 * @param {object} props.record
 * @param {() => void} [props.onDeleted]
 */
const DeleteButton = ({ kind, record, onDeleted }) => {
    const { t } = useTranslation("console");
    const draftStore = useDraftStore();
    const id = idOf(kind, record);
    const name = KINDS[kind].title(record);

    const remove = async () => {
        await deleteRecord(kind, id);
        draftStore.drop(kind, id);
    };

    return (
        <DeleteAction
            question={t(`kinds.${kind}.deleteQuestion`)}
            details={[name, t(`remove.effects.${kind}`, { defaultValue: "" })]}
            remove={remove}
            onDeleted={onDeleted}
            renderButton={(props) => <IconButton icon="trash-outline" label={t("remove.label", { name })} {...props} />}
        />
    );
};

export default DeleteButton;
