import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { isHolidayNow } from "../../domain/status/hoursFacts";

/**
 * The reasons to doubt today's hours.
 * @param {object} props
 * @param {import("@foodmap/core/status").OpenStatus} props.status
 * @param {number} props.now Unix milliseconds
 */
const HoursWarnings = ({ status, now }) => {
    const { t } = useTranslation("restaurant");
    if (status.state === "permanently_closed") return null;
    return (
        <>
            {status.hoursKind === "caveat" && (
                <Banner isInset tone="warning" icon="alert-circle-outline" message={t("caveat")} />
            )}
            {isHolidayNow(status, now) && (
                <Banner isInset tone="warning" icon="calendar-outline" message={t("holiday")} />
            )}
        </>
    );
};

export default HoursWarnings;
