import { useMemo } from "react";
import { useCatalogue } from "../../data/useCatalogue";
import { useFilters } from "../../data/useFilters";
import { listUnplacedWinners } from "../../domain/catalogue/awards";
import { useShownEdition } from "./useShownEdition";

/** The shown edition's winners with no place that pass the filters. */
export const useUnplacedWinners = () => {
    const { catalogue } = useCatalogue();
    const edition = useShownEdition();
    const [filters] = useFilters("awards");
    return useMemo(
        () => (edition ? listUnplacedWinners(catalogue, edition, filters) : []),
        [catalogue, edition, filters],
    );
};
