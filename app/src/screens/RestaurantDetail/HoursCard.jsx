import { useTranslation } from "react-i18next";
import AppText from "../../components/atoms/AppText/AppText";
import SectionCard from "../../components/molecules/SectionCard/SectionCard";
import WeeklyHours from "../../components/molecules/WeeklyHours/WeeklyHours";
import { useNow } from "../../data/clock";
import { useStatuses } from "../../data/useStatuses";
import { ageOfHours, hasAnyHours } from "../../domain/status/hoursFacts";

/**
 * The week's hours, what the shop adds to them, and how old they are.
 * @param {object} props
 * @param {object} props.restaurant
 * @param {React.ReactNode} [props.children] Shown last, and alone for a place that has closed for good
 */
const HoursCard = ({ restaurant: { placeId, phone }, children }) => {
    const { t } = useTranslation("restaurant");
    const now = useNow();
    const statusOf = useStatuses([placeId]);
    const status = statusOf(placeId);
    if (status?.state === "permanently_closed") return children;

    const hasHours = hasAnyHours(status);
    const age = hasHours || status?.note ? ageOfHours(status.hoursUpdatedAt, now) : null;
    const whyNoHours = () => {
        if (statusOf.isPending(placeId)) return t("status:checking");
        if (!status) return t("hoursOffline");
        return t(phone ? "phoneFirst" : "noHours");
    };

    return (
        <SectionCard icon="time" title={t("hours")}>
            {hasHours ? <WeeklyHours status={status} now={now} /> : <AppText color="muted">{whyNoHours()}</AppText>}
            {Boolean(status?.note) && <AppText selectable>{t("shopNote", { note: status.note })}</AppText>}
            {age && (
                <AppText variant="caption" color="muted">
                    {t(`updated.${age.unit}`, { count: age.count })}
                </AppText>
            )}
            {children}
        </SectionCard>
    );
};

export default HoursCard;
