/** Built into the app by `app.config.js`. Chinese falls through to the phone's own font. */
export const fontFamily = "Inter";
