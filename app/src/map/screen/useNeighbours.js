import { useState } from "react";
import { byDistance } from "../../domain/catalogue/sorting";
import { itemsOf } from "../../domain/filters/filters";

const MOST_STOPS = 50;

/**
 * Gives a function from a step, 1 or -1, to the place that a swipe of the pin's sheet leads to. The order is by distance
 * from the pin that was tapped, so that swiping on never turns back.
 * @param {import("../../domain/filters/filters").Selection} shown
 * @param {object} [selected]
 * @returns {(step: number) => object | undefined}
 */
export const useNeighbours = (shown, selected) => {
    const [tour, setTour] = useState({ ids: [], atId: null });

    return (step) => {
        const stops =
            tour.atId === selected.id
                ? tour.ids
                : byDistance(shown, selected)
                      .slice(0, MOST_STOPS)
                      .map(({ id }) => id);
        const wanted = new Set(stops);
        // A filter or a closing time may have taken some away since.
        const left = new Map(
            itemsOf(shown)
                .filter(({ id }) => wanted.has(id))
                .map((item) => [item.id, item]),
        );
        const ids = stops.filter((id) => left.has(id));
        const next = left.get(ids.at((ids.indexOf(selected.id) + step) % ids.length));
        setTour({ ids, atId: next?.id });
        return next;
    };
};
