import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "../../atoms/AppText/AppText";
import ListCard from "../../molecules/ListCard/ListCard";

/**
 * A channel's card, which opens its page.
 * @param {{ channel: { id: string, name: string } }} props
 */
const ChannelRow = ({ channel: { id, name } }) => {
    const { t } = useTranslation("discover");
    const navigation = useNavigation();
    return (
        <ListCard testID="channel-row" icon="person" onPress={() => navigation.navigate("Channel", { id })}>
            <AppText variant="subtitle">{name}</AppText>
            <AppText variant="caption" color="muted">
                {t("search.channel")}
            </AppText>
        </ListCard>
    );
};

export default ChannelRow;
