import { dayOf } from "@foodmap/core/taipeiTime";
import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { closureAt, findHoliday } from "../../domain/status/hoursFacts";

/**
 * The reasons to doubt the hours of today, or of the day that the diner chose.
 * @param {object} props
 * @param {import("@foodmap/core/status").OpenStatus} props.status
 * @param {number} props.now Unix milliseconds
 * @param {number | null} [props.at] The time that the diner chose in place of now
 */
const HoursWarnings = ({ status, now, at = null }) => {
    const { t } = useTranslation("restaurant");
    if (status.state === "permanently_closed" || closureAt(status, at ?? now)) return null;
    const day = dayOf(at ?? now);
    return (
        <>
            {status.hoursKind === "caveat" && (
                <Banner isInset tone="warning" icon="alert-circle-outline" message={t("caveat")} />
            )}
            {findHoliday(status, day) && (
                <Banner
                    isInset
                    tone="warning"
                    icon="calendar-outline"
                    message={t(day === dayOf(now) ? "holiday" : "holidayThen")}
                />
            )}
        </>
    );
};

export default HoursWarnings;
