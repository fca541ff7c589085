import { QueryClient } from "@tanstack/react-query";

/** How long to wait before a retry, counted from 0: soon at first, and then twice a minute. */
export const retryDelay = (retries) => Math.min(3000 * 2 ** retries, 30_000);

// By default, work asked for offline is paused and replayed later. Here it fails at once, and the screen says so.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
        mutations: { networkMode: "always" },
    },
});
