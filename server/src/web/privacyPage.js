import { escapeUTF8 } from "entities";
import { PRIVACY_TEXT } from "./privacyText.js";

const STYLE = `
:root { color-scheme: light dark }
body { font: 1rem/1.6 system-ui, sans-serif; margin: 0 auto; max-width: 40rem; padding: 1rem }
h1 { font-size: 1.5rem }
h2 { font-size: 1.1rem; margin-bottom: 0 }
p { margin-top: 0.25rem }
nav a { display: inline-block; padding: 0.6rem 1rem 0.6rem 0 }`;

const element = (tag, text) => `<${tag}>${escapeUTF8(text)}</${tag}>`;

const article = ([language, { title, lead, sections, contact }], privacyContact) => {
    const all = Object.entries({ ...sections, ...(privacyContact && { [contact]: privacyContact }) });
    const body = all.map(([heading, text]) => element("h2", heading) + element("p", text)).join("\n");
    return `<article id="${language}" lang="${language}">${element("h1", title)}${element("p", lead)}${body}</article>`;
};

/**
 * The privacy policy in both languages, as a page that needs no script: the stores' reviewers and crawlers read it.
 * @param {{ privacyContact?: string }} settings
 */
export const privacyPage = ({ privacyContact }) => {
    const languages = Object.entries(PRIVACY_TEXT);
    const links = languages.map(([language, { title }]) => `<a href="#${language}" lang="${language}">${title}</a>`);
    return `<!doctype html>
<html lang="zh-Hant">
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
${element("title", languages.map(([, { title }]) => title).join(" · "))}
<style>${STYLE}</style>
<nav>${links.join("")}</nav>
<main>${languages.map((language) => article(language, privacyContact)).join("\n")}</main>
</html>`;
};
