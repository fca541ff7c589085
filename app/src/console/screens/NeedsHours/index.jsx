import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Tag from "../../../components/atoms/Tag/Tag";
import ListCard from "../../../components/molecules/ListCard/ListCard";
import ConsolePage from "../../components/ConsolePage";
import PagedCards from "../../components/PagedCards";
import RecordSummary from "../../components/RecordSummary";
import SearchBox from "../../components/SearchBox";
import { useStyles } from "../../components/styles";
import { useOpenForm } from "../../useOpenForm";
import { usePagedList } from "../../usePagedList";

/** The published restaurants whose status is unknown, winners first. Each opens its place's form. */
const ConsoleNeedsHours = () => {
    const styles = useStyles();
    const { t } = useTranslation("console");
    const { open } = useOpenForm();
    const list = usePagedList("/curator/needs-hours");
    const { scrollRef, search, setSearch } = list;

    const renderCard = ({ restaurantId, placeId, isWinner, ...place }) => (
        <ListCard icon="time-outline" onPress={() => open("places", placeId, { restaurantId })} style={styles.card}>
            <RecordSummary kind="places" record={place} />
            {isWinner && (
                <View style={styles.tags}>
                    <Tag icon="trophy" title={t("tags.winner")} />
                </View>
            )}
        </ListCard>
    );

    return (
        <ConsolePage title={t("needsHours.title")} scrollRef={scrollRef}>
            <AppText variant="small" color="muted">
                {t("needsHours.help")}
            </AppText>
            <SearchBox label={t("kinds.restaurants.search")} value={search} onChange={setSearch} />
            <PagedCards
                list={list}
                keyOf={({ restaurantId }) => restaurantId}
                renderCard={renderCard}
                empty={{ icon: "checkmark-circle-outline", message: t("needsHours.empty") }}
            />
        </ConsolePage>
    );
};

export default ConsoleNeedsHours;
