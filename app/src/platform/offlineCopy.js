/** Keeps the app itself for use offline. An installed app already is, so only the web has work to do. */
export const keepAppOffline = () => {};
