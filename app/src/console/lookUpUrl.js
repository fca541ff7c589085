/** A web search for a shop, where a curator can find its address and hours. */
export const lookUpUrl = ({ name, address }) =>
    `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(`${name} ${address}`.trim())}`;
