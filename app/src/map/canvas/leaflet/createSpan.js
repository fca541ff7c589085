/**
 * An element that shows some text. Leaflet would read a plain string as HTML.
 * @param {string} className
 * @param {string} [text]
 */
export const createSpan = (className, text = "") =>
    Object.assign(document.createElement("span"), { className, textContent: text });
