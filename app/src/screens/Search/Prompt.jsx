import { useTranslation } from "react-i18next";
import AppText from "../../components/atoms/AppText/AppText";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import ChannelRow from "../../components/organisms/ChannelRow/ChannelRow";
import { useCatalogue } from "../../data/useCatalogue";
import { guideOf } from "../../domain/catalogue/guide";
import { useFollows } from "../../hooks/useSaved";

/** What shows before anything is typed: the channels that the diner follows, and what can be searched for. */
const Prompt = () => {
    const { t } = useTranslation("discover");
    const { channelById } = guideOf(useCatalogue().catalogue);
    const channels = useFollows()
        .items.map(({ refId }) => channelById(refId))
        .filter(Boolean);
    return (
        <>
            {channels.length > 0 && (
                <AppText role="heading" aria-level={2} variant="heading">
                    {t("search.following")}
                </AppText>
            )}
            {channels.map((channel) => (
                <ChannelRow key={channel.id} channel={channel} />
            ))}
            <EmptyState icon="search-outline" message={t("search.prompt")} hint={t("search.promptHint")} />
        </>
    );
};

export default Prompt;
