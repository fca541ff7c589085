import { linkToSecond } from "@foodmap/core/videoLinks";
import { showToast } from "../components/molecules/Toast/Toast";
import { track } from "../data/analytics";
import { absoluteUrl } from "../data/api";
import { dialNumber } from "../domain/catalogue/dialNumber";
import i18n from "../i18n/i18n";
import { directionsUrl } from "../platform/directionsUrl";
import { openOutside } from "../platform/openOutside";
import { showShareSheet } from "../platform/shareSheet";

// None of these rejects: a hand-off that fails says so in a toast.

const say = (key) => showToast({ message: i18n.t(`settings:links.${key}`) });
const open = (url) => openOutside(url).catch(() => say("notOpened"));

/**
 * Opens a web page outside the app. Anything but an https link is refused.
 * @param {string} url
 */
export const openWebPage = async (url) => (/^https:\/\//i.test(url) ? open(url) : say("notOpened"));

/** @param {string} path Of a page that our own server has, outside the app */
export const openServerPage = (path) => open(absoluteUrl(path));

/** @param {string} url */
export const openVideo = (url) => {
    track("open_video");
    return openWebPage(url);
};

/**
 * Opens a recommendation's video where it comes to the restaurant.
 * @param {{ videoUrl: string, startSeconds?: number | null }} recommendation
 */
export const openRecommendation = ({ videoUrl, startSeconds = null }) =>
    openVideo(linkToSecond(videoUrl, startSeconds));

/** @param {{ lat: number, lng: number, name: string }} place */
export const openDirections = (place) => {
    track("directions");
    return open(directionsUrl(place));
};

/** @param {string} phone As the record has it */
export const callPhone = (phone) => {
    track("call");
    return open(`tel:${dialNumber(phone)}`);
};

/** @param {{ title: string, path: string }} page A path of the web app, such as `/restaurant/ID` */
export const shareLink = ({ title, path }) => {
    track("share");
    return showShareSheet({ title, url: absoluteUrl(path) }).then(
        (outcome) => outcome === "copied" && say("copied"),
        () => say("notShared"),
    );
};
