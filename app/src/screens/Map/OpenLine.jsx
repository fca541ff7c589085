import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";

/**
 * Says what the Open filter has found and hidden. Other props go to `Banner`.
 * @param {object} props
 * @param {{ open: number, unknown: number, closed: number } | "checking" | "tooMany"} props.tally
 * @param {() => void} [props.onZoomIn]
 */
const OpenLine = ({ tally, onZoomIn, ...rest }) => {
    const { t } = useTranslation("map");
    const content =
        tally === "tooMany"
            ? { message: t("open.zoomIn"), action: { title: t("open.closer"), onPress: onZoomIn } }
            : { message: tally === "checking" ? t("status:checking") : t("open.tally", tally) };
    return <Banner testID="open-line" icon="time-outline" {...content} {...rest} />;
};

export default OpenLine;
