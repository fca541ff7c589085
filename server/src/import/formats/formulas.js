// A spreadsheet runs a CSV cell that starts with one of these signs, unless an apostrophe comes first.
// Apostrophes that were already there count too, so that defusing can be undone exactly.
const FORMULA = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;
const TEXT_FORMULA = /^="([^"]*)"$/;

/**
 * Text that a spreadsheet shows and never runs.
 * @param {string} text
 */
export const defuseFormula = (text) => (FORMULA.test(text) ? `'${text}` : text);

/**
 * Undoes `defuseFormula`, and unwraps the `="0123"` with which other programs protect a leading zero.
 * @param {string} text
 */
export const restoreFormula = (text) => {
    if (text[0] === "'") return FORMULA.test(text) ? text.slice(1) : text;
    return text[0] === "=" ? text.replace(TEXT_FORMULA, "$1") : text;
};
