import { useCatalogue } from "../../data/useCatalogue";
import { findEdition, useMapStore } from "../screen/mapState";

/** The edition that the Awards tab shows, if there is any. */
export const useShownEdition = () => {
    const editionId = useMapStore(({ awards }) => awards.editionId);
    return findEdition(useCatalogue().catalogue, editionId);
};
