import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

const useHandovers = create(() => ({}));

/**
 * Gives a record that was just saved to the field that asked for it.
 * @param {string} asker
 * @param {object} record
 */
export const handOver = (asker, record) => useHandovers.setState({ [asker]: record });

/**
 * Receives what `handOver` gives, even if it came while the field was not on screen.
 * @param {string} asker
 * @param {(record: object) => void} onRecord
 */
export const useHandover = (asker, onRecord) => {
    const record = useHandovers((records) => records[asker]);
    const receive = useEffectEvent(onRecord);
    useEffect(() => {
        if (!record) return;
        handOver(asker, undefined);
        receive(record);
    }, [asker, record]);
};
