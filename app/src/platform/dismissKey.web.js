/**
 * Listens for Escape, until the function that it returns is called.
 * @param {() => void} listener
 */
export const onDismissKey = (listener) => {
    const onKey = ({ key }) => key === "Escape" && listener();
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
};
