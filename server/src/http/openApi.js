import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";
import { VERSION } from "../release.js";

const ERROR = z
    .object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
        params: z.looseObject({}),
    })
    .describe("An error");
const ANY_REPLY = { 200: z.unknown() };
const FILE_FORM = z.object({ file: z.string().meta({ format: "binary" }) });

/** Part of the `schema` of a route that reads `uploadedFile`. */
export const TAKES_FILE = { consumes: ["multipart/form-data"] };

// The form is only described here. As a route's own `body`, it would be checked before the file had been read.
const transform = ({ schema, ...route }) => {
    const form = schema.consumes === TAKES_FILE.consumes && { body: FILE_FORM };
    const response = { ...(schema.response ?? ANY_REPLY), default: ERROR };
    return jsonSchemaTransform({ ...route, schema: { ...schema, ...form, response } });
};

/** The options of @fastify/swagger. */
export const OPEN_API = {
    transform,
    openapi: {
        openapi: "3.1.0",
        info: { title: "Food Map Guide", version: VERSION },
        components: { securitySchemes: { curator: { type: "http", scheme: "bearer" } } },
    },
};
