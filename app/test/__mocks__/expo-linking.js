import { phone } from "../support/phone";

export const createURL = (path) => `foodmap:/${path}`;

/** Rejects when no app takes the link, as React Native's IntentModule.kt and RCTLinkingManager.mm do. */
export const openURL = jest.fn(async (url) => {
    if (!phone.schemes.includes(url.split(":")[0])) throw new Error(`Unable to open URL: ${url}`);
    phone.opened.push(url);
    return true;
});

export const openSettings = jest.fn(async () => {});
