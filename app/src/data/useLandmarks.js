import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";
import { api, ApiError } from "./api";
import { createStoredCopy } from "./catalogue/storedCopy";
import { queryClient } from "./queryClient";
import { storage } from "./storage";

const NOT_MODIFIED = 304;
const FRESH_MS = 60 * 60_000;
const TIMEOUT_MS = 60_000;

/** `etag` is undefined until the stored copy has been looked for, and null when there is none. */
export const useLandmarkStore = create(() => ({ landmarks: [], etag: undefined }));

const { getState, setState } = useLandmarkStore;
const copy = createStoredCopy(storage, { manifestKey: "landmarks", kinds: ["landmarks"] });

const restoreLandmarks = async () => {
    const { cursor: etag } = await copy.open();
    return { etag, landmarks: await copy.read("landmarks") };
};

const syncLandmarks = async () => {
    if (getState().etag === undefined) setState(await restoreLandmarks().catch(() => ({ etag: null })));
    const { status, data, headers } = await api.get("/landmarks", {
        headers: getState().etag ? { "If-None-Match": getState().etag } : {},
        validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
        timeout: TIMEOUT_MS,
    });
    if (status === NOT_MODIFIED) return true;
    // A Wi-Fi sign-in page also answers with 200.
    if (!Array.isArray(data?.items)) throw new ApiError("server");

    const etag = headers.etag ?? null;
    setState({ landmarks: data.items, etag });
    await copy.save({ landmarks: data.items }, { cursor: etag }, true);
    return true;
};

const QUERY = { queryKey: ["landmarks"], queryFn: syncLandmarks, staleTime: FRESH_MS };

/** Reads the stored landmarks, then asks the server for newer ones. Never rejects. */
export const loadLandmarks = () => queryClient.prefetchQuery(QUERY);

/**
 * The stations, night markets and sights that the device keeps. Empty at first, and when the operator imported none.
 * @param {{ isUrgent?: boolean }} [options] Unless it is urgent, they are loaded a moment after the first pins
 * @returns {{ id: string, name: string, nameEn: string | null, kind: "station" | "night_market" | "sight", lat: number, lng: number }[]}
 */
export const useLandmarks = ({ isUrgent = false } = {}) => {
    useQuery({ ...QUERY, enabled: isUrgent, notifyOnChangeProps: [] });
    return useLandmarkStore((state) => state.landmarks);
};
