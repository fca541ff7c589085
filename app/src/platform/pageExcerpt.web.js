/** The records of a linked restaurant, which the server put in the page. Null on any other page. */
export const pageExcerpt = JSON.parse(document.getElementById("excerpt")?.textContent ?? "null");
