// Most desktop browsers have no share sheet.
export const showShareSheet = async ({ title, url: link }) => {
    const url = new URL(link, window.location.origin).href;
    if (!navigator.share) return navigator.clipboard.writeText(url).then(() => "copied");
    await navigator.share({ title, url }).catch((error) => {
        if (error.name !== "AbortError") throw error;
    });
    return "offered";
};
