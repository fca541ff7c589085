import { getDocumentAsync } from "expo-document-picker";

/**
 * Asks for a file of any type, since phones, chat apps and cloud drives label one kind of file in many ways.
 * @returns {Promise<import("expo-document-picker").DocumentPickerAsset | undefined>} Nothing if none was picked
 */
export const pickFile = () =>
    getDocumentAsync({ base64: false }).then(
        ({ assets }) => assets?.[0],
        (error) => {
            // The second tap of a double tap.
            if (error.code !== "ERR_PICKING_IN_PROGRESS") throw error;
        },
    );
