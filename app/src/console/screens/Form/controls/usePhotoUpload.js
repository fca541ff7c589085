import { useMutation } from "@tanstack/react-query";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useEffect } from "react";
import { ApiError } from "../../../../data/api";
import { upload } from "../../../requests";
import { shrinkPhoto } from "../../../shrinkPhoto";
import { handOver, useHandover } from "../handover";

/** The key of an upload under way. Saving waits for it. */
export const IMAGE_UPLOAD = ["imageUpload"];

// Sign-in takes the form's place after a 401, so a photo waits here, by field, until the form is back.
const awaitingSignIn = new Map();

const pickPhoto = async () => (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0];

const refuseUnreadable = ({ mimeType, fileName }) => {
    const isHeic = /hei[cf]$/i.test(mimeType) || /\.hei[cf]$/i.test(fileName);
    throw new ApiError("invalid", { code: isHeic ? "heicImage" : "notImage" });
};

const uploadPhoto = async (asset) =>
    upload("/curator/images", await shrinkPhoto(asset).catch(() => refuseUnreadable(asset)));

/**
 * Picks a photo and uploads it.
 * @param {string} asker Names the form and the field
 * @param {(url: string) => void} onUploaded
 */
export const usePhotoUpload = (asker, onUploaded) => {
    const sending = useMutation({
        mutationKey: IMAGE_UPLOAD,
        mutationFn: uploadPhoto,
        onSuccess: (image) => handOver(asker, image),
        onError: (error, asset) => error.kind === "unauthorized" && awaitingSignIn.set(asker, asset),
    });
    const { mutate: send } = sending;
    const picking = useMutation({ mutationFn: pickPhoto, onSuccess: (asset) => asset && send(asset) });
    useHandover(asker, ({ url }) => onUploaded(url));

    useEffect(() => {
        const asset = awaitingSignIn.get(asker);
        if (awaitingSignIn.delete(asker)) send(asset);
    }, [asker, send]);

    const canRetry = ["offline", "timeout", "server", "rateLimited"].includes(sending.error?.kind);
    return {
        pick: () => picking.mutate(),
        retry: canRetry ? () => send(sending.variables) : undefined,
        isPending: sending.isPending,
        error: picking.error ?? sending.error,
    };
};
