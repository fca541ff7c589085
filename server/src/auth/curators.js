import { characterCount } from "../../../core/src/text.js";
import { conflict, invalid, notFound } from "../errors.js";
import { clearAttempts } from "./attempts.js";
import { hashPassword } from "./passwords.js";

export const MAX_NAME_LENGTH = 64;
export const MAX_PASSWORD_LENGTH = 200;
const MIN_PASSWORD_LENGTH = 8;
const NAME = new RegExp(`^[\\p{L}\\p{N}._@+-]{1,${MAX_NAME_LENGTH}}$`, "u");

/** A name as it is stored. Phone keyboards add capitals and spaces, so neither counts. */
export const curatorName = (typed) => typed.normalize("NFKC").trim().toLowerCase();

const checkedHash = (password) => {
    const length = characterCount(password);
    if (length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH) {
        throw invalid({ password: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters` });
    }
    return hashPassword(password);
};

const noSuchCurator = (name) => notFound(`There is no curator named ${name}`);

/** Adds a curator. Throws a `Refusal` for a name that is taken, or a name or password that will not do. */
export const addCurator = async (db, typedName, password) => {
    const name = curatorName(typedName);
    if (!NAME.test(name)) throw invalid({ name: `Use 1 to ${MAX_NAME_LENGTH} letters, digits or . _ @ + -` });
    const added = await db
        .insertInto("curators")
        .values({ name, passwordHash: await checkedHash(password), createdAt: Date.now() })
        .onConflict((taken) => taken.doNothing())
        .returning("name")
        .executeTakeFirst();
    if (!added) throw conflict("duplicate_id", `There is already a curator named ${name}`);
};

/** Sets a curator's password, ends their tokens and lifts any lock-out. */
export const changePassword = async (db, typedName, password) => {
    const name = curatorName(typedName);
    const passwordHash = await checkedHash(password);
    await db.transaction().execute(async (transaction) => {
        const { numUpdatedRows } = await transaction
            .updateTable("curators")
            .set({ passwordHash })
            .where("name", "=", name)
            .executeTakeFirst();
        if (!numUpdatedRows) throw noSuchCurator(name);
        await transaction.deleteFrom("tokens").where("curator", "=", name).execute();
        await clearAttempts(transaction, { name });
    });
};

/** Removes a curator. Their tokens go with them. */
export const removeCurator = async (db, typedName) => {
    const name = curatorName(typedName);
    const { numDeletedRows } = await db.deleteFrom("curators").where("name", "=", name).executeTakeFirst();
    if (!numDeletedRows) throw noSuchCurator(name);
};

/** The curators' names, in order. */
export const listCurators = async (db) => {
    const rows = await db.selectFrom("curators").select("name").orderBy("name").execute();
    return rows.map(({ name }) => name);
};
