// Links are read with patterns, because not every phone's engine has a complete `URL`.
const LINK_PARTS = /^(?:https?:\/\/)?(?:(?:www|m|mobile|music|player)\.)?([^/?#\s]*)([^?#]*)(?:\?([^#]*))?/i;
const LINK_IN_TEXT = /(?:https?:\/\/|\b(?:[a-z]+\.)?youtu(?:\.be|be\.com)\/)[\x21\x23-\x3b\x3d\x3f-\x7e]+/i;

const YOUTUBE_HOSTS = ["youtube.com", "youtube-nocookie.com"];
const YOUTUBE_PATH = /^\/(?:shorts|embed|live|v|watch)\/(?!videoseries)([\w-]+)/;

/** Where other sites put a video's id in its path. */
const ID_IN_PATH = {
    "instagram.com": /\/(?:p|reels?|tv)\/([\w-]+)/,
    "tiktok.com": /\/video\/(\d+)/,
    "facebook.com": /\/(?:videos(?:\/[^/]+)?|reel)\/(\d+)/,
    "vimeo.com": /^(?:\/video)?\/(\d+)/,
};

/** Parameters that say who shared a link or where to start, and not which video it is. */
const INCIDENTAL_PARAMETER =
    /^(?:t|start|si|feature|ref|fbclid|gclid|igsh|igshid|mibextid|vd_source|spm_id_from|(?:utm|share)_\w+)(?:=|$)/;
const TIME_PARAMETER = /^(?:t|start|time_continue)=/;

const splitLink = (link) => {
    const [, host, path, query = ""] = LINK_PARTS.exec(link.trim());
    return { host: host.toLowerCase(), path: path.replace(/\/+$/, ""), parameters: query.split("&").filter(Boolean) };
};

const readIdParameter = (parameters) => /(?:^|&)v=([\w-]+)/.exec(parameters.join("&"))?.[1];

/** Two 32-bit hashes side by side, which is enough to keep a million links apart. */
const hashText = (text) => {
    let first = 0x811c9dc5;
    let second = text.length;
    for (let at = 0; at < text.length; at++) {
        first = Math.imul(first ^ text.charCodeAt(at), 0x01000193);
        second = Math.imul(second ^ text.charCodeAt(at), 0x5bd1e995);
        second ^= second >>> 15;
    }
    return [first, second].map((half) => (half >>> 0).toString(36).padStart(7, "0")).join("");
};

/**
 * YouTube's id of the video that a link leads to, or null for any other link.
 * @param {string} link
 */
export const readYouTubeId = (link) => {
    const { host, path, parameters } = splitLink(link);
    if (host === "youtu.be") return /^\/([\w-]+)/.exec(path)?.[1] ?? null;
    if (!YOUTUBE_HOSTS.includes(host)) return null;
    return YOUTUBE_PATH.exec(path)?.[1] ?? readIdParameter(parameters) ?? null;
};

/**
 * What every spelling of a video's link has in common, and the ID of `/video/ID`: YouTube's id where there is one,
 * and otherwise 14 letters and digits.
 * @param {string} link
 */
export const videoKey = (link) => {
    const youTubeId = readYouTubeId(link);
    if (youTubeId) return youTubeId;
    const { host, path, parameters } = splitLink(link);
    const id = Object.hasOwn(ID_IN_PATH, host) && (ID_IN_PATH[host].exec(path)?.[1] ?? readIdParameter(parameters));
    const telling = parameters.filter((parameter) => !INCIDENTAL_PARAMETER.test(parameter)).sort();
    return hashText(id ? `${host}/${id}` : `${host}${path}?${telling.join("&")}`);
};

/**
 * The second at which a link starts its video (`t=252`, `t=4m12s`), or null.
 * @param {string} link
 */
export const readStartSeconds = (link) => {
    const [, hours, minutes, seconds] =
        /[?&#](?:t|start)=(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?(?:[&#]|$)/.exec(link.trim()) ?? [];
    return (hours ?? minutes ?? seconds) ? (hours ?? 0) * 3600 + (minutes ?? 0) * 60 + Number(seconds ?? 0) : null;
};

/**
 * A link that starts its video at a second. It is the link as given when the second is unknown, or when the site
 * cannot start partway.
 * @param {string} link
 * @param {number | null} [seconds]
 */
export const linkToSecond = (link, seconds) => {
    if (seconds === null || seconds === undefined) return link;
    const youTubeId = readYouTubeId(link);
    // A Shorts address ignores the time, and the ordinary one plays Shorts too.
    if (youTubeId) return `https://www.youtube.com/watch?v=${youTubeId}${seconds > 0 ? `&t=${seconds}s` : ""}`;

    const { host, parameters } = splitLink(link);
    if (host === "vimeo.com") return `${link.split("#")[0]}#t=${seconds}s`;
    if (host !== "bilibili.com" && host !== "facebook.com") return link;
    const others = parameters.filter((parameter) => !TIME_PARAMETER.test(parameter));
    return `${link.split(/[?#]/)[0]}?${[...others, `t=${seconds}`].join("&")}`;
};

/**
 * The first link in some pasted text, such as a share sheet's "title, then link", or null.
 * @param {string} text
 */
export const findLink = (text) => LINK_IN_TEXT.exec(text)?.[0].replace(/[).,;!?]+$/, "") ?? null;

/**
 * A second of a video as its player shows it: `4:12`, or `1:04:12`.
 * @param {number} seconds
 */
export const formatVideoTime = (seconds) => {
    const twoDigits = (number) => String(number).padStart(2, "0");
    const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
    return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
};
