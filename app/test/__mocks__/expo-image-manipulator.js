// A saved image's uri gives its size.
import { codedError, phone } from "../support/phone";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

const createImage = ({ width, height }) => ({
    width,
    height,
    saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
    release() {},
});

const manipulate = (uri) => {
    let size = phone.files[uri];
    const context = {
        resize: (to) => {
            size = to;
            return context;
        },
        renderAsync: async () => {
            if (!size.width) throw codedError("ERR_IMAGE_LOADING_FAILED");
            return createImage(size);
        },
        release() {},
    };
    return context;
};

export const ImageManipulator = { manipulate };
