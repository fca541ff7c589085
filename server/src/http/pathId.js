import { id } from "../../../core/src/fields.js";
import { noSuchRecord } from "../errors.js";

/**
 * The `:id` in a request's path. One that no record could have is a 404, like any other unknown id.
 * @param {import("fastify").FastifyRequest} request
 * @param {import("zod").ZodType} [schema]
 */
export const readPathId = (request, schema = id) => {
    const { data } = schema.safeParse(request.params.id);
    if (!data) throw noSuchRecord();
    return data;
};
