import { useCatalogue } from "../../data/useCatalogue";
import { editionOf, useMapStore } from "../screen/mapState";

/** The edition that the Awards tab shows, if there is any. */
export const useShownEdition = () => {
    const editionId = useMapStore(({ awards }) => awards.editionId);
    return editionOf(useCatalogue().catalogue, editionId);
};
