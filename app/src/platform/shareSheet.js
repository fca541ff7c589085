import { Platform, Share } from "react-native";
import { absoluteUrl } from "../data/api";

/**
 * Offers a page of the web app, which anyone can open, through the system's share sheet.
 * @param {{ title: string, path: string }} page
 * @returns {Promise<"offered" | "copied">}
 */
export const showShareSheet = async ({ title, path }) => {
    const url = absoluteUrl(path);
    await Share.share(Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` });
    return "offered";
};
