import { REQUEST_TIMEOUT_MS } from "@foodmap/core/limits";
import { create } from "axios";
import { onlineManager } from "@tanstack/react-query";

/** The server's address. Empty in the web build, which that same server serves. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");

const KIND_BY_STATUS = {
    400: "invalid",
    401: "unauthorized",
    404: "notFound",
    409: "conflict",
    413: "tooLarge",
    415: "invalid",
    422: "invalid",
    429: "rateLimited",
};

/** How every request fails. */
export class ApiError extends Error {
    /**
     * @param {"offline" | "timeout" | "unauthorized" | "invalid" | "conflict" | "notFound" | "rateLimited" | "tooLarge" | "server"} kind
     * @param {{ code?: string, message?: string, fields?: Record<string, string>, params?: object }} [body] What the server said
     */
    constructor(kind, body) {
        super(body?.message ?? kind);
        this.name = "ApiError";
        this.kind = kind;
        this.code = body?.code;
        this.fields = body?.fields;
        this.params = body?.params;
    }
}

const apiErrorOf = (error) => {
    if (error.response) return new ApiError(KIND_BY_STATUS[error.response.status] ?? "server", error.response.data);
    return new ApiError(error.code === "ERR_NETWORK" ? "offline" : "timeout");
};

/** The one HTTP client. Its replies and failures also tell the app whether the server can be reached. */
export const api = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

api.interceptors.response.use(
    (response) => {
        onlineManager.setOnline(true);
        return response;
    },
    (error) => {
        const failure = apiErrorOf(error);
        if (failure.kind === "offline") onlineManager.setOnline(false);
        throw failure;
    },
);

/**
 * A full address for a path on our server, such as an uploaded image's. A full address is left as it is.
 * @param {string} path
 */
export const absoluteUrl = (path) => (path.startsWith("/") ? API_URL + path : path);
