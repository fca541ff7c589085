import { Platform, Share } from "react-native";

/**
 * Offers a page of the web app, which anyone can open, through the system's share sheet.
 * @param {{ title: string, url: string }} page
 * @returns {Promise<"offered" | "copied">}
 */
export const showShareSheet = async ({ title, url }) => {
    await Share.share(Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` });
    return "offered";
};
