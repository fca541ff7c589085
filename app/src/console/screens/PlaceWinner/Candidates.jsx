import { useTranslation } from "react-i18next";
import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import ErrorBanner from "../../components/ErrorBanner";
import RecordLine from "../../components/RecordLine";
import { useStyles } from "../../components/styles";
import { useReply } from "../../queries";
import { recordPathOf } from "../../requests";

/**
 * The restaurants and places that an unplaced winner may be.
 * @param {object} props
 * @param {string} props.winnerId
 * @param {boolean} props.disabled
 * @param {(ids: { restaurantId: string | null, placeId: string }) => void} props.onPick
 */
const Candidates = ({ winnerId, disabled, onPick }) => {
    const styles = useStyles();
    const { t, i18n } = useTranslation("console");
    const { data, error, refetch } = useReply(`${recordPathOf("unplacedWinners", winnerId)}/candidates`);

    const describeArea = (county, district) =>
        [county && t(`common:county.${county}`), district?.[i18n.language]].filter(Boolean).join(" ");

    if (!data) return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />;
    if (data.items.length === 0) return <AppText color="muted">{t("placeWinner.noCandidates")}</AppText>;
    return (
        <SectionCard isFlush icon="location-outline" title={t("placeWinner.candidates")}>
            {data.items.map(({ restaurantId, placeId, name, address, county, district }) => (
                <RecordLine
                    key={restaurantId ?? placeId}
                    kind="places"
                    record={{ name, address: address || describeArea(county, district) }}
                >
                    <Button
                        variant="quiet"
                        title={t("placeWinner.pick")}
                        label={t("placeWinner.pickNamed", { name })}
                        disabled={disabled}
                        onPress={() => onPick({ restaurantId, placeId })}
                        style={styles.lineAction}
                    />
                </RecordLine>
            ))}
        </SectionCard>
    );
};

export default Candidates;
