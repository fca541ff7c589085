// expo-linking would leave the map for the link. A phone number needs no tab of its own.
export const openOutside = async (url) => {
    window.open(url, url.startsWith("tel:") ? "_self" : "_blank", "noopener,noreferrer");
};
