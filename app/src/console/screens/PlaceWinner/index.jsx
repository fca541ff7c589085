import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import Spinner from "../../../components/atoms/Spinner/Spinner";
import { useGoBack } from "../../../hooks/useGoBack";
import ConsolePage from "../../components/ConsolePage";
import ErrorBanner from "../../components/ErrorBanner";
import { useReply, useStoredRecord } from "../../queries";
import { LARGEST_PAGE, pathOf } from "../../requests";
import WinnerForm from "./WinnerForm";

const KIND = "unplacedWinners";

/** Places the route's unplaced winner, and then moves on to the next one of the route's `editionId`, or of all. */
const ConsolePlaceWinner = ({ navigation, route }) => {
    const { id, editionId } = route.params;
    const { t } = useTranslation("console");
    const goBack = useGoBack();
    const { data: stored, error, refetch } = useStoredRecord(KIND, id);
    const queue = useReply(pathOf(KIND), { editionId, limit: LARGEST_PAGE }).data;
    // The last price that was chosen is the likeliest for the next winner of a list.
    const [lastPrice, setLastPrice] = useState(null);

    const items = queue?.items ?? [];
    const position = items.findIndex((item) => item.id === id);
    const next = items[position + 1] ?? items.find((item) => item.id !== id);
    const moveOn = () => (next ? navigation.setParams({ id: next.id }) : goBack());
    const winner = items[position] ?? stored;

    return (
        <ConsolePage key={id} title={t("placeWinner.title")}>
            {winner && (
                <WinnerForm
                    winner={winner}
                    startPrice={winner.priceLevel ?? lastPrice}
                    onPriceChosen={setLastPrice}
                    onPlaced={moveOn}
                />
            )}
            {!winner && (error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />)}
            {next && <Button variant="plain" title={t("placeWinner.skip", { count: queue.total })} onPress={moveOn} />}
        </ConsolePage>
    );
};

export default ConsolePlaceWinner;
