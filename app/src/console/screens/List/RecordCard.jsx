import { useNavigation } from "@react-navigation/native";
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
 * A record in its list: tap to open it, tick it, or delete it.
 * @param {object} props
 * @param {string} props.kind
 * @param {object} props.record
 * @param {ReturnType<typeof import("./useSelection").useSelection>} props.selection
 * @param {{ editionId?: string }} props.filters The list's
 */
const RecordCard = ({ kind, record, selection, filters }) => {
    const shared = useSharedStyles();
    const { t } = useTranslation("console");
    const navigation = useNavigation();
    const { edit } = useOpenForm();
    const { icon, title, publishable, byEdition } = KINDS[kind];
    const isTicked = selection.has(record.id);

    const open = () =>
        kind === "unplacedWinners"
            ? navigation.navigate("ConsolePlaceWinner", { id: record.id, editionId: filters.editionId })
            : edit(kind, record);

    const tick = (publishable || byEdition) && (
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
            icon={tick ? undefined : icon}
            leading={tick}
            trailing={<DeleteButton kind={kind} record={record} onDeleted={() => selection.remove(record.id)} />}
            isSelected={isTicked}
            onPress={open}
            style={shared.card}
        >
            <RecordSummary kind={kind} record={record} />
        </ListCard>
    );
};

export default RecordCard;
