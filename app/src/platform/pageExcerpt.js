/** A phone's app is not sent in a page. */
export const pageExcerpt = null;
