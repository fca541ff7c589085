import { useState } from "react";
import { useTranslation } from "react-i18next";
import Choices from "../../components/Choices";
import ConsolePage from "../../components/ConsolePage";
import PagedCards from "../../components/PagedCards";
import SearchBox from "../../components/SearchBox";
import { usePagedList } from "../../usePagedList";
import LinkCard from "./LinkCard";
import LinkRun from "./LinkRun";
import { LINKS_PATH } from "./requests";

const STATES = ["unsure", "linked", "notFound", "declined"];

/** Links restaurants to the operator's places service, and lets a curator settle the unsure matches. */
const ConsoleProviderLinks = () => {
    const { t } = useTranslation("geography");
    const [state, setState] = useState(STATES[0]);
    const list = usePagedList(LINKS_PATH, { state });
    const { scrollRef, search, setSearch, params } = list;

    return (
        <ConsolePage title={t("links.title")} scrollRef={scrollRef}>
            <LinkRun />
            <Choices
                label={t("links.show")}
                options={STATES}
                titleOf={(option) => t(`links.states.${option}`)}
                value={state}
                onChange={setState}
            />
            <SearchBox label={t("console:kinds.restaurants.search")} value={search} onChange={setSearch} />
            <PagedCards
                list={{ ...list, isNarrowed: params.q !== "" }}
                keyOf={({ restaurantId }) => restaurantId}
                renderCard={(link) => <LinkCard link={link} />}
                empty={{ icon: "link-outline", message: t(`links.empty.${state}`) }}
            />
        </ConsolePage>
    );
};

export default ConsoleProviderLinks;
