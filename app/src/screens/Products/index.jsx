import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/atoms/AppText/AppText";
import CardList from "../../components/organisms/CardList/CardList";
import CatalogueWait from "../../components/molecules/CatalogueWait/CatalogueWait";
import EmptyState from "../../components/molecules/EmptyState/EmptyState";
import FilterBar from "../../components/organisms/FilterBar/FilterBar";
import FilterSheet from "../../components/organisms/FilterSheet/FilterSheet";
import Header from "../../components/molecules/Header/Header";
import NoMatches from "../../components/organisms/NoMatches/NoMatches";
import OfflineBanner from "../../components/organisms/OfflineBanner/OfflineBanner";
import ProductRow from "../../components/organisms/ProductRow/ProductRow";
import Screen from "../../components/molecules/Screen/Screen";
import { useCatalogue } from "../../data/useCatalogue";
import { useFilters } from "../../data/useFilters";
import { itemsOf, select } from "../../domain/filters/filters";
import { productSource } from "../../domain/catalogue/sources";
import { styles } from "./styles";

const QUICK_GROUPS = ["chain"];
const idOf = ({ id }) => id;

/** The products that channels have featured, newest first. */
const Products = () => {
    const { t } = useTranslation("products");
    const navigation = useNavigation();
    const { catalogue, phase, refresh, isRefreshing } = useCatalogue({ withProducts: true });
    const [filters, setFilters] = useFilters("products");
    const [isFiltering, setIsFiltering] = useState(false);

    const source = productSource(catalogue);
    const products = useMemo(() => itemsOf(select(source, filters)), [source, filters]);
    const open = useCallback(({ id }) => navigation.navigate("ProductDetail", { id }), [navigation]);

    const isEmpty = phase === "ready" && source.items.length === 0;

    const header = (
        <>
            <Header title={t("common:tabs.products")} hasSettings>
                {!isEmpty && (
                    <FilterBar
                        source={source}
                        filters={filters}
                        quickGroups={QUICK_GROUPS}
                        onChange={setFilters}
                        onOpenSheet={() => setIsFiltering(true)}
                    />
                )}
            </Header>
            {phase === "ready" && <OfflineBanner />}
        </>
    );

    const content = () => {
        if (phase !== "ready") return <CatalogueWait phase={phase} onRetry={refresh} />;
        if (isEmpty) {
            const action = { title: t("checkAgain"), onPress: refresh, isBusy: isRefreshing };
            return <EmptyState icon="basket-outline" message={t("empty")} action={action} />;
        }
        if (products.length === 0) return <NoMatches source={source} filters={filters} onChange={setFilters} />;
        return (
            <CardList
                // A new choice of filters starts again from the top.
                key={JSON.stringify(filters)}
                data={products}
                keyExtractor={idOf}
                renderCard={(product) => <ProductRow product={product} onPress={open} style={styles.card} />}
                ListHeaderComponent={
                    <AppText variant="caption" style={styles.count}>
                        {t("count", { count: products.length })}
                    </AppText>
                }
            />
        );
    };

    return (
        <Screen layout={phase === "ready" && products.length > 0 ? "list" : "scroll"} header={header}>
            {content()}
            <FilterSheet
                isOpen={isFiltering}
                source={source}
                filters={filters}
                onApply={setFilters}
                onClose={() => setIsFiltering(false)}
            />
        </Screen>
    );
};

export default Products;
