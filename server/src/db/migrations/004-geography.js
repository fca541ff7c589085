const required = (definition) => definition.notNull();
const key = (definition) => definition.notNull().primaryKey();

/** Creates the tables of house numbers, landmarks, and links to a places provider. */
export const up = async ({ schema }) => {
    await schema
        .createTable("addressLoads")
        .addColumn("loadId", "text", key)
        .addColumn("county", "text", required)
        .addColumn("state", "text", required)
        .addColumn("writtenAt", "bigint", required)
        .execute();
    await schema
        .createTable("streets")
        .addColumn("loadId", "text", required)
        .addColumn("name", "text", required)
        .addColumn("district", "text", required)
        .addColumn("doors", "text", required)
        .execute();
    await schema.createIndex("streets_loadId_name").on("streets").columns(["loadId", "name"]).execute();

    await schema
        .createTable("landmarks")
        .addColumn("id", "text", key)
        .addColumn("name", "text", required)
        .addColumn("nameEn", "text")
        .addColumn("kind", "text", required)
        .addColumn("lat", "double precision", required)
        .addColumn("lng", "double precision", required)
        .execute();

    await schema
        .createTable("providerLinks")
        .addColumn("placeId", "text", key)
        .addColumn("state", "text", required)
        .addColumn("providerPlaceId", "text")
        .addColumn("candidates", "text")
        .addColumn("checkedAt", "bigint", required)
        .execute();
    await schema.createIndex("providerLinks_providerPlaceId").on("providerLinks").column("providerPlaceId").execute();
};
