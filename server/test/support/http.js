/** `get`, `post`, `put` and `delete` on a listening server, each giving `{status, body}` as `clientOf` does. */
export const httpClient = (url, token) => {
    const send = (method) => async (path, payload) => {
        const isForm = payload instanceof FormData;
        const response = await fetch(url + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(payload && !isForm && { "content-type": "application/json" }),
            },
            body: isForm ? payload : JSON.stringify(payload),
        });
        const isJson = response.headers.get("content-type")?.includes("json");
        const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        return { status: response.status, body };
    };
    return { get: send("GET"), post: send("POST"), put: send("PUT"), delete: send("DELETE") };
};
