export default {
    providerUnavailable: "地點服務暫時無法使用，請稍後再試",
};
