// In Chromium, NetInfo listens only for changes of connection type, and so misses some outages.
export const watchNetwork = (onChange) => {
    const report = () => onChange(navigator.onLine);
    const events = ["online", "offline"];
    events.forEach((name) => window.addEventListener(name, report));
    report();
    return () => events.forEach((name) => window.removeEventListener(name, report));
};
