import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { useChosenTime } from "./useChosenTime";

/**
 * Says what the Open filter has found and hidden. Other props go to `Banner`.
 * @param {object} props
 * @param {{ open: number, unknown: number, closed: number } | "checking" | "tooMany"} props.tally
 * @param {number | null} props.at The time that the diner chose in place of now
 * @param {() => void} [props.onZoomIn]
 */
const OpenLine = ({ tally, at, onZoomIn, ...rest }) => {
    const { t } = useTranslation("map");
    const when = useChosenTime(at);
    const counts = () => [when && t("open.when", when), t("open.tally", tally)].filter(Boolean).join(" · ");
    const content =
        tally === "tooMany"
            ? { message: t("open.zoomIn"), action: { title: t("open.closer"), onPress: onZoomIn } }
            : { message: tally === "checking" ? t("status:checking") : counts() };
    return <Banner testID="open-line" icon="time-outline" {...content} {...rest} />;
};

export default OpenLine;
