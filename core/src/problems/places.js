/** What can go wrong with addresses and the places service. */
export default {
    providerUnavailable: "The places service is unavailable. Try again shortly",
    noProvider: "No places provider is set. The operator names one in PLACES_PROVIDER",
};
