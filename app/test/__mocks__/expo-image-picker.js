// The picker closes with `{ fileName, mimeType, width, height }`, or with nothing. A photo with no size is damaged.
import { phone, showDialog } from "../support/phone";

export const launchImageLibraryAsync = async (options) => {
    const photo = await showDialog("photos", options);
    if (!photo) return { canceled: true, assets: null };

    const uri = `file:///cache/ImagePicker/${photo.fileName}`;
    phone.files[uri] = photo;
    // The library's types warn that these can be 0.
    return { canceled: false, assets: [{ ...photo, uri, width: 0, height: 0 }] };
};
