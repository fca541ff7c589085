import { dayOf, weekdayOf } from "@foodmap/core/taipeiTime";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { dayHoursText } from "../../../i18n/statusText";
import AppText from "../../atoms/AppText/AppText";
import { useStyles } from "./styles";

/**
 * The week's hours from Monday, with today in Taipei marked.
 * @param {object} props
 * @param {import("@foodmap/core/status").OpenStatus} props.status
 * @param {number} props.now Unix milliseconds
 */
const WeeklyHours = ({ status, now }) => {
    const styles = useStyles();
    const { t } = useTranslation("status");
    const today = weekdayOf(dayOf(now));
    return (
        <View role="list">
            {status.weeklyHours.map((hours, weekday) => {
                const isToday = weekday === today;
                const ink = isToday ? { color: "action", weight: "bold" } : null;
                const day = t(`weekdayShort.${weekday}`);
                return (
                    <View key={weekday} accessible role="listitem" style={[styles.day, isToday && styles.today]}>
                        <AppText {...ink}>{isToday ? `${day} · ${t("today")}` : day}</AppText>
                        <AppText {...ink} style={styles.hours}>
                            {dayHoursText(t, hours)}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
};

export default WeeklyHours;
