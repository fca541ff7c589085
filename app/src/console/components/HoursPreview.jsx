import { MAX_HOURS_LENGTH } from "@foodmap/core/limits";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import AppText from "../../components/atoms/AppText/AppText";
import Banner from "../../components/molecules/Banner/Banner";
import SectionCard from "../../components/molecules/SectionCard/SectionCard";
import StatusLine from "../../components/molecules/StatusLine/StatusLine";
import WeeklyHours from "../../components/molecules/WeeklyHours/WeeklyHours";
import ErrorBanner from "./ErrorBanner";
import { previewHours } from "../requests";
import { useDebounced } from "../../hooks/useDebounced";
import { serverNow, useNow } from "../../data/clock";

/**
 * How the server reads the hours that are being typed, as diners would see them.
 * @param {object} props
 * @param {string} props.hours
 */
const HoursPreview = ({ hours }) => {
    const { t } = useTranslation("console");
    const now = useNow();
    const text = useDebounced(hours.trim());
    const enabled = text !== "" && text.length <= MAX_HOURS_LENGTH;
    const { data, error, refetch } = useQuery({
        queryKey: ["hoursPreview", text],
        queryFn: () => previewHours(text, serverNow()),
        placeholderData: keepPreviousData,
        enabled,
    });

    if (!enabled) return null;
    if (!data) return <ErrorBanner error={error} onRetry={refetch} />;
    const isGone = data.state === "permanently_closed";

    return (
        <SectionCard testID="hours-preview" icon="eye-outline" title={t("hours.preview")}>
            <StatusLine status={data} now={now} />
            {!data.understood && <Banner isInset tone="warning" message={t("hours.notUnderstood")} />}
            {!isGone && <WeeklyHours status={data} now={now} />}
            {Boolean(data.note) && (
                <AppText variant="caption" color="muted">
                    {data.note}
                </AppText>
            )}
        </SectionCard>
    );
};

export default HoursPreview;
