import NetInfo from "@react-native-community/netinfo";

/**
 * Reports whether the device has a network, until the function that it returns is called.
 * @param {(isConnected: boolean) => void} onChange
 * @param {string} healthUrl Polled in place of NetInfo's default, which is another company's address
 */
export const watchNetwork = (onChange, healthUrl) => {
    NetInfo.configure({
        reachabilityUrl: healthUrl,
        reachabilityMethod: "GET",
        reachabilityTest: async (response) => response.status === 200,
    });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
};
