import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { useChosenTime } from "../screen/useChosenTime";
import { useChosenAt, useClearChosenAt } from "./useChosenAt";

/** Names the chosen time on a screen whose statuses are for it. Other props go to `Banner`. */
const ChosenTimeBanner = (props) => {
    const { t } = useTranslation("list");
    const when = useChosenTime(useChosenAt());
    const clear = useClearChosenAt();
    if (!when) return null;
    return (
        <Banner
            testID="chosen-time"
            icon="time-outline"
            message={t("chosenTime", when)}
            action={{ title: t("showNow"), onPress: clear }}
            {...props}
        />
    );
};

export default ChosenTimeBanner;
