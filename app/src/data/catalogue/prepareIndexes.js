import { recordsById } from "../../domain/catalogue/lookups";
import { restaurantSource } from "../../domain/catalogue/sources";
import { valuesOf } from "../../domain/filters/filters";
import { useCatalogueStore } from "./catalogueStore";

/** Builds the indexes that the first filter and the first detail would wait for, a task each so that taps get in. */
export const prepareIndexes = async () => {
    const { catalogue } = useCatalogueStore.getState();
    const source = restaurantSource(catalogue);
    recordsById(catalogue.restaurants);
    for (const group of source.groups) {
        await new Promise((resolve) => setTimeout(resolve));
        valuesOf(source, group);
    }
};
