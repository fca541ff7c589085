import { useDebounced } from "../../../hooks/useDebounced";
import { useReply } from "../../queries";

const MAX_ADDRESS_LENGTH = 300;

/**
 * Where the server finds an address: null for nowhere, and undefined until it has answered for this very text.
 * @param {string} address
 * @param {string} [county] For an address that names none
 * @returns {import("@foodmap/core/geocoding").Geocoded | null | undefined}
 */
export const useGeocode = (address, county) => {
    const typed = address.trim().slice(0, MAX_ADDRESS_LENGTH);
    const settled = useDebounced(typed);
    const params = { address: settled, county: county || undefined };
    const { data } = useReply("/curator/geocode", params, { enabled: settled !== "", placeholderData: undefined });
    return settled === typed ? data : undefined;
};
