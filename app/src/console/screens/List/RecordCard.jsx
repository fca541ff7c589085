import { useTranslation } from "react-i18next";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ListCard from "../../../components/molecules/ListCard/ListCard";
import DeleteButton from "../../components/DeleteButton";
import RecordSummary from "../../components/RecordSummary";
import { useStyles as useSharedStyles } from "../../components/styles";
import { KINDS } from "../../kinds";
import { useOpenForm } from "../../useOpenForm";
import { styles } from "./styles";

/**
 * A record in its list: tap to edit, tick to publish, or delete.
 * @param {object} props
 * @param {string} props.kind
 * @param {object} props.record
 * @param {ReturnType<typeof import("./useSelection").useSelection>} props.selection
 */
const RecordCard = ({ kind, record, selection }) => {
    const shared = useSharedStyles();
    const { t } = useTranslation("console");
    const { edit } = useOpenForm();
    const { icon, title, publishable } = KINDS[kind];
    const isTicked = selection.has(record.id);

    const tick = publishable && (
        <IconButton
            role="checkbox"
            aria-checked={isTicked}
            icon={isTicked ? "checkbox" : "square-outline"}
            color={isTicked ? "action" : "muted"}
            label={t("publish.select", { name: title(record) })}
            onPress={() => selection.toggle(record)}
            style={styles.tick}
        />
    );

    return (
        <ListCard
            icon={publishable ? undefined : icon}
            leading={tick}
            trailing={<DeleteButton kind={kind} record={record} onDeleted={() => selection.remove(record.id)} />}
            isSelected={isTicked}
            onPress={() => edit(kind, record)}
            style={shared.card}
        >
            <RecordSummary kind={kind} record={record} />
        </ListCard>
    );
};

export default RecordCard;
