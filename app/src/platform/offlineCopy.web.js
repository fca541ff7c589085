// Browsers offer service workers only over https and on localhost. Without one, the app still works online.
export const keepAppOffline = () => {
    if (!__DEV__) navigator.serviceWorker?.register("/sw.js").catch(() => {});
};
