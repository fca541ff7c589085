import { useTranslation } from "react-i18next";
import { useRecord } from "../../data/useRecord";
import MissingPage from "../../map/page/MissingPage";
import ChannelPage from "./ChannelPage";

/** One channel's videos and shops. */
const Channel = ({ route }) => {
    const { t } = useTranslation("discover");
    const linked = useRecord("channels", route.params.id);
    if (linked.record) return <ChannelPage channel={linked.record} />;
    return (
        <MissingPage
            heading={t("channel.title")}
            linked={linked}
            icon="person-circle-outline"
            message={t("channel.removed")}
        />
    );
};

export default Channel;
