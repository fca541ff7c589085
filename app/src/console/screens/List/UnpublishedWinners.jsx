import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import { showToast } from "../../../components/molecules/Toast/Toast";
import { useConnection } from "../../../data/useConnection";
import ErrorBanner from "../../components/ErrorBanner";
import { useWrite } from "../../queries";
import { publishRecords, readAll } from "../../requests";

/**
 * Offers to publish the winners that diners cannot see in each published edition.
 * @param {{ editions: object[] }} props As their list gives them
 */
const UnpublishedWinners = ({ editions }) => {
    const { t } = useTranslation("console");
    const { isOnline } = useConnection();

    const publishing = useWrite(async (editionId) => {
        const entries = await readAll("awardEntries", { editionId });
        const ids = entries.filter((entry) => !entry.restaurantPublished).map(({ restaurantId }) => restaurantId);
        await publishRecords("restaurants", ids, true);
        showToast({ message: t("publish.published", { count: ids.length }) });
    });

    const offer = ({ id, title, unpublishedWinnerCount: count }) => (
        <Banner
            key={id}
            isInset
            tone="warning"
            message={t("winners.unpublished", { title, count })}
            action={{
                title: t("winners.publish"),
                isBusy: publishing.isPending && publishing.variables === id,
                disabled: !isOnline || publishing.isPending,
                onPress: () => publishing.mutate(id),
            }}
        />
    );

    return (
        <>
            {editions.filter((edition) => edition.published && edition.unpublishedWinnerCount > 0).map(offer)}
            <ErrorBanner error={publishing.error} />
        </>
    );
};

export default UnpublishedWinners;
