import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import AppText from "../../../components/atoms/AppText/AppText";
import ConsolePage from "../../components/ConsolePage";
import PagedCards from "../../components/PagedCards";
import SearchBox from "../../components/SearchBox";
import { usePagedList } from "../../usePagedList";
import HoursEntry from "./HoursEntry";
import QueueCard from "./QueueCard";

// Outside the screen, since the sign-in after a 401 takes the screen's place.
const useTypedByPlace = create(() => ({}));

const percent = ({ withStatus, total }) => Math.floor((100 * withStatus) / total);

const Coverage = ({ coverage = {} }) => {
    const { t } = useTranslation("hoursQueue");
    return Object.entries(coverage)
        .filter(([, { total }]) => total > 0)
        .map(([group, counts]) => (
            <AppText key={group} weight="bold">
                {t(`coverage.${group}`, { ...counts, percent: percent(counts) })}
            </AppText>
        ));
};

/** The restaurants whose hours need a curator. One card at a time takes hours, and the next one follows by itself. */
const ConsoleNeedsHours = () => {
    const { t } = useTranslation("hoursQueue");
    const list = usePagedList("/curator/needs-hours");
    const { scrollRef, search, setSearch, query } = list;
    const [chosenId, setChosenId] = useState();
    const typedByPlace = useTypedByPlace();

    const items = query.data?.items ?? [];
    const current = items.find(({ restaurantId }) => restaurantId === chosenId) ?? items[0];
    const position = items.indexOf(current);
    const goToNext = () => setChosenId(items[position + 1]?.restaurantId);

    // The chosen card goes to the top, so that its week is in sight. It moves again when a saved one leaves the list.
    const chosenCard = useRef(null);
    useEffect(() => {
        const scroller = scrollRef.current;
        chosenCard.current?.measureLayout(scroller.getInnerViewRef(), (_x, y) =>
            scroller.scrollTo({ y, animated: false }),
        );
    }, [scrollRef, chosenId, position]);

    const renderCard = (item) => (
        <QueueCard
            ref={item.restaurantId === chosenId && search === "" ? chosenCard : undefined}
            item={item}
            onChoose={item === current ? undefined : () => setChosenId(item.restaurantId)}
        >
            {item === current && (
                <HoursEntry
                    item={item}
                    text={typedByPlace[item.placeId] ?? ""}
                    // While a search is being typed, the keys stay with its box.
                    takesFocus={item.restaurantId === chosenId || search === ""}
                    onChangeText={(text) => useTypedByPlace.setState({ [item.placeId]: text })}
                    onDone={goToNext}
                />
            )}
        </QueueCard>
    );

    return (
        <ConsolePage title={t("console:needsHours.title")} scrollRef={scrollRef}>
            <Coverage coverage={query.data?.coverage} />
            <SearchBox label={t("console:kinds.restaurants.search")} value={search} onChange={setSearch} />
            <PagedCards
                isOneColumn
                list={list}
                keyOf={({ restaurantId }) => restaurantId}
                renderCard={renderCard}
                empty={{ icon: "checkmark-circle-outline", message: t("console:needsHours.empty") }}
            />
        </ConsolePage>
    );
};

export default ConsoleNeedsHours;
