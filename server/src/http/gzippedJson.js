import { createGunzip } from "node:zlib";

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/**
 * Answers with JSON that was compressed beforehand, or with 304 when the caller already has it. The route must set
 * `compress: false`.
 * @param {import("fastify").FastifyRequest} request
 * @param {import("fastify").FastifyReply} reply
 * @param {{ gzipped: Buffer, etag?: string }} json
 */
export const sendGzippedJson = (request, reply, { gzipped, etag }) => {
    reply.header("content-type", "application/json; charset=utf-8").header("cache-control", "no-cache");
    reply.header("vary", "accept-encoding");
    if (etag) reply.header("etag", etag);
    if (etag && request.headers["if-none-match"]?.includes(etag)) return reply.code(304).send();
    if (!ACCEPTS_GZIP.test(request.headers["accept-encoding"] ?? "")) return createGunzip().end(gzipped);
    reply.header("content-encoding", "gzip");
    return gzipped;
};
