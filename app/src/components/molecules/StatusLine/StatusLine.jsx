import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { statusPhrase } from "../../../domain/status/statusPhrase";
import { statusText } from "../../../i18n/statusText";
import AppText from "../../atoms/AppText/AppText";
import Tag from "../../atoms/Tag/Tag";
import { styles } from "./styles";

const TONES = { open: "open", closed: "closed", unknown: "unknown", permanently_closed: "danger" };

/**
 * A place's status in words, such as "Open now · until 21:00".
 * @param {object} props
 * @param {import("@foodmap/core/status").OpenStatus} [props.status]
 * @param {number} props.now Unix milliseconds
 * @param {number | null} [props.at] The time that the diner chose in place of now
 * @param {boolean} [props.isPending] The status has been asked for and has not come yet
 */
const StatusLine = ({ status, now, at = null, isPending = false }) => {
    const { t } = useTranslation("status");
    const phrase = statusPhrase(status, now, at);
    const { headline, detail } = statusText(t, phrase);
    return (
        <View style={styles.line}>
            <Tag tone={TONES[phrase.state]} title={isPending ? t("checking") : headline} />
            {detail !== null && (
                <AppText variant="caption" color="muted" style={styles.detail}>
                    {phrase.closingSoon ? " " : ` · ${detail}`}
                </AppText>
            )}
            {phrase.closingSoon && <Tag tone="warning" title={detail} />}
        </View>
    );
};

export default StatusLine;
