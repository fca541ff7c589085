import { memo, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Spinner from "../../components/atoms/Spinner/Spinner";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import RestaurantList from "../../components/organisms/RestaurantList/RestaurantList";
import { useLocation } from "../../data/useLocation";
import { byDistance, byName } from "../../domain/catalogue/sorting";
import LocationNote from "../screen/LocationNote";
import OpenLine from "../screen/OpenLine";
import { useStyles } from "../screen/styles";
import { useOpenRows } from "../screen/useOpenRows";

/**
 * The results from the nearest, or by name when the diner's position is not known.
 * @param {object} props
 * @param {import("../../domain/filters/filters").Selection} props.selection
 * @param {import("../../domain/filters/filters").Filters} props.filters Those of the selection; a change goes back to the top
 * @param {boolean} props.isOpenOnly
 * @param {number | null} props.at The time that the diner chose in place of now
 * @param {boolean} props.isBesideMap
 * @param {(restaurant: object) => void} props.onOpenDetail
 */
const ResultList = ({ selection, filters, isOpenOnly, at, isBesideMap, onOpenDetail }) => {
    const styles = useStyles();
    const { t } = useTranslation("map");
    const { position } = useLocation();
    const sorted = useMemo(
        () => (position ? byDistance(selection, position) : byName(selection)),
        [selection, position],
    );
    const { rows, tally, isChecking, loadMore } = useOpenRows(sorted, { isOn: isOpenOnly, at });

    const list = useRef(null);
    const isByDistance = position !== null;
    useEffect(() => {
        list.current.scrollToOffset({ offset: 0, animated: false });
    }, [filters, isByDistance]);

    return (
        <>
            <LocationNote />
            {tally && !isBesideMap && <OpenLine tally={tally} at={at} />}
            <RestaurantList
                ref={list}
                restaurants={rows}
                at={at}
                onPress={onOpenDetail}
                onEndReached={loadMore}
                onEndReachedThreshold={1}
                ListEmptyComponent={
                    isOpenOnly && !isChecking ? <EmptyState icon="moon-outline" message={t("open.allClosed")} /> : null
                }
                ListFooterComponent={<View style={styles.listEnd}>{isChecking && <Spinner />}</View>}
                {...(isBesideMap && { numColumns: 1 })}
            />
        </>
    );
};

export default memo(ResultList);
