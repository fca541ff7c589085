import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import ConsolePage from "../../components/ConsolePage";
import ErrorBanner from "../../components/ErrorBanner";
import { useDraftStore } from "../../drafts";
import Editor from "./Editor";
import { firstDraft } from "./firstDraft";

/**
 * The form of the route's `kind` and `id`. With `isNew` it starts blank, or with the `name` and `restaurantId` given.
 * `asker` names the field of another form that is waiting for this record.
 */
const ConsoleForm = ({ route: { key, params } }) => {
    const { t } = useTranslation("console");
    const draftStore = useDraftStore();
    // Read once for each opening: from then on the editor holds the values.
    const { data, error, refetch } = useQuery({
        queryKey: ["firstDraft", key, params.kind, params.id],
        queryFn: () => firstDraft(params, draftStore),
        staleTime: Infinity,
        gcTime: 0,
    });

    if (data) return <Editor key={params.id} start={data} asker={params.asker} />;
    return (
        <ConsolePage title={t(`kinds.${params.kind}.${params.isNew ? "new" : "edit"}`)}>
            {error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />}
        </ConsolePage>
    );
};

export default ConsoleForm;
