// PLACES_PROVIDER=./provider.mjs PLACES_SERVICE_URL=https://places.example.com foodmap serve
const ask = async (path, query, signal) => {
    const response = await fetch(`${process.env.PLACES_SERVICE_URL}${path}?${new URLSearchParams(query)}`, { signal });
    if (!response.ok) throw new Error(`The places service answered ${response.status}`);
    return response.json();
};

export const search = async (q, { signal }) =>
    (await ask("/find", { text: q }, signal)).map((shop) => ({
        placeId: shop.id,
        name: shop.title,
        lat: shop.latitude,
        lng: shop.longitude,
        address: shop.address,
    }));

export const hours = async (placeIds, { signal }) =>
    (await ask("/shops", { ids: placeIds.join(",") }, signal)).map((shop) => ({
        placeId: shop.id,
        openNow: shop.open_now,
        permanentlyClosed: shop.business_status === "gone",
    }));
