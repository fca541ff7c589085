import { useState } from "react";
import { absoluteUrl } from "../data/api";
import { useConnection } from "../data/useConnection";

/**
 * Props for an `Image` of a picture on the network, or null while there is none that loads. One that has failed is
 * tried again when the connection changes.
 * @param {string | null | undefined} url
 */
export const useRemoteImage = (url) => {
    const { isOnline } = useConnection();
    const [failure, setFailure] = useState(null);
    if (failure && failure.isOnline !== isOnline) setFailure(null);
    if (!url || failure?.url === url) return null;
    return { source: absoluteUrl(url), recyclingKey: url, onError: () => setFailure({ url, isOnline }) };
};
