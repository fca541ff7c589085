import { addCurator, changePassword, listCurators, removeCurator } from "../auth/curators.js";
import { readPassword } from "./readPassword.js";
import { withDatabase } from "./withDatabase.js";

const add = (name) =>
    withDatabase(async ({ db }) => {
        await addCurator(db, name, await readPassword());
        console.log(`Added the curator ${name}`);
    });

const password = (name) =>
    withDatabase(async ({ db }) => {
        await changePassword(db, name, await readPassword());
        console.log(`Changed the password of ${name}, who is now signed out everywhere`);
    });

const remove = (name) =>
    withDatabase(async ({ db }) => {
        await removeCurator(db, name);
        console.log(`Removed the curator ${name}`);
    });

const list = () =>
    withDatabase(async ({ db }) => {
        for (const name of await listCurators(db)) console.log(name);
    });

const addCuratorCommand = (program) => {
    const curator = program.command("curator").description("manage who can sign in to the console");
    curator
        .command("add <name>")
        .description("add a curator; asks for a password, or reads it from a pipe")
        .action(add);
    curator.command("password <name>").description("set a new password and end the curator's tokens").action(password);
    curator.command("remove <name>").description("remove a curator").action(remove);
    curator.command("list").description("list the curators").action(list);
};

export default addCuratorCommand;
