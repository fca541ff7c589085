import * as z from "zod";
import { KIND_PATHS } from "../../../core/src/enums.js";
import { failsWith, flag, id, numberIn, optionalText } from "../../../core/src/fields.js";
import { placeId, RECORD_SCHEMAS } from "../../../core/src/records.js";
import { notFound } from "../errors.js";
import { LIST_QUERY, numeric, optionalParameter } from "../http/queries.js";
import { possibleDuplicates } from "../records/duplicates.js";
import { createRecord, deleteRecord, existingRecord, publishRecords, updateRecord } from "../records/edits.js";
import { forApi, KINDS } from "../records/kinds.js";
import { filtersOf, listRecords } from "../records/list.js";
import { write } from "../records/write.js";

const MAX_PUBLISHED_AT_ONCE = 5000;

const PUBLISH_BODY = z.object({ ids: z.array(id).max(MAX_PUBLISHED_AT_ONCE), published: flag });

const DUPLICATES = {
    tags: ["restaurants"],
    summary: "Restaurants that may be the same as this one, as {items}",
    querystring: z.object({
        name: optionalText(200).default(""),
        lat: numeric(numberIn(-90, 90).optional()),
        lng: numeric(numberIn(-180, 180).optional()),
        placeId: optionalParameter(placeId.optional()),
    }),
};

const idSchemaOf = (field) => (field === "placeId" ? placeId : id);

const filterSchemaOf = (field) =>
    field === "published" ? z.stringbool(failsWith("notBoolean")).transform(Number) : idSchemaOf(field);

const addRoutes = (app, context, kind) => {
    const url = `/curator/${KIND_PATHS[kind]}`;
    const { apiSchema, isPublishable } = KINDS[kind];
    const body = RECORD_SCHEMAS[kind];
    // A default here would publish a draft edition, or withdraw a restaurant, for a caller who said nothing of it.
    const replacement = isPublishable ? body.extend({ published: flag.optional() }) : body;
    const filters = filtersOf(kind).map((field) => [field, optionalParameter(filterSchemaOf(field).optional())]);
    const querystring = LIST_QUERY.extend(Object.fromEntries(filters));
    const page = z.object({ items: z.array(apiSchema.loose()), total: z.int() });
    const described = (summary, parts) => ({ schema: { tags: [kind], summary, ...parts } });

    const idOf = (request) => {
        const { data } = idSchemaOf(KINDS[kind].key).safeParse(request.params.id);
        if (!data) throw notFound("There is no such record");
        return data;
    };

    app.get(url, described("List", { querystring, response: { 200: page } }), (request) =>
        listRecords(context.db, kind, request.query),
    );

    app.post(
        url,
        described("Create", { body, response: { 200: apiSchema, 201: apiSchema } }),
        async (request, reply) => {
            const { record, isNew } = await write(context, (writing) => createRecord(writing, kind, request.body));
            return reply.code(isNew ? 201 : 200).send(forApi(record));
        },
    );

    app.get(`${url}/:id`, described("Read", { response: { 200: apiSchema } }), (request) =>
        existingRecord(context.db, kind, idOf(request)).then(forApi),
    );

    app.put(`${url}/:id`, described("Replace", { body: replacement, response: { 200: apiSchema } }), (request) =>
        write(context, (writing) => updateRecord(writing, kind, idOf(request), request.body)).then(forApi),
    );

    app.delete(`${url}/:id`, described("Delete", { response: { 204: z.null() } }), async (request, reply) => {
        await write(context, (writing) => deleteRecord(writing, kind, idOf(request)));
        return reply.code(204).send();
    });

    if (!isPublishable) return;
    app.post(`${url}/publish`, described("Publish or unpublish many", { body: PUBLISH_BODY }), async (request) => {
        const { ids, published } = request.body;
        return { updated: await write(context, (writing) => publishRecords(writing, kind, ids, published)) };
    });
};

const recordRoutes = async (app, context) => {
    for (const kind of Object.keys(KINDS)) addRoutes(app, context, kind);

    app.get("/curator/restaurant-duplicates", { schema: DUPLICATES }, async (request) => ({
        items: (await possibleDuplicates(context.db, request.query)).map(forApi),
    }));
};

export default recordRoutes;
