// The widths of bold characters, in ems: Inter's, rounded up.
const LATIN_EMS = Float32Array.from({ length: 128 }, (_, code) => {
    const character = String.fromCharCode(code);
    if (" !'(),.:;Ifijlrt".includes(character)) return 0.38;
    if ("%&@MWmw".includes(character)) return 0.98;
    return character === character.toUpperCase() ? 0.7 : 0.61;
});

/**
 * About how wide a line of bold text is, without drawing it. Anything outside ASCII counts as a Chinese character.
 * @param {string} text
 * @param {number} fontSize
 */
export const estimateTextWidth = (text, fontSize) => {
    let ems = 0;
    for (let at = 0, { length } = text; at < length; at++) {
        const code = text.charCodeAt(at);
        ems += code < 128 ? LATIN_EMS[code] : 1;
    }
    return Math.ceil(ems * fontSize);
};
