export const ExecutionEnvironment = { Bare: "bare", Standalone: "standalone", StoreClient: "storeClient" };

export default { executionEnvironment: "standalone", expoConfig: { extra: { hasAndroidMapsKey: true } } };
