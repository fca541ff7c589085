import { readFile } from "node:fs/promises";

/**
 * What a curator does on the console's pages, in English. Pages lower in the stack are hidden, and so are never matched.
 * @param {import("playwright-core").Page} page
 */
export const consoleOn = (page) => {
    const named = (role) => (name) => page.getByRole(role, { name, exact: typeof name === "string" });
    const [button, box, heading] = ["button", "textbox", "heading"].map(named);
    const text = (content) => page.getByText(content).filter({ visible: true });
    const press = (name) => button(name).first().click();

    return {
        button,
        box,
        text,
        press,
        see: (content) => text(content).first().waitFor(),
        arriveAt: (title) => heading(title).waitFor(),
        field: (name) => page.getByTestId(`field-${name}`).filter({ visible: true }),
        rows: page.getByRole("listitem"),
        choose: (name) => named("radio")(name).click(),
        tick: (name) => named("checkbox")(name).click(),
        flip: (name) => named("switch")(name).click(),
        search: (name, query) => named("searchbox")(name).fill(query),
        answer: (name) => page.getByRole("dialog").getByRole("button", { name, exact: true }).click(),
        fill: async (textsByLabel) => {
            for (const [label, value] of Object.entries(textsByLabel)) await box(label).fill(value);
        },
        signIn: async ({ username, password }) => {
            await box("Username").fill(username);
            await box("Password").fill(password);
            await box("Password").press("Enter");
            await box("Password").waitFor({ state: "detached" });
        },
        pickFile: async (buttonName, name, content, mimeType = "text/csv") => {
            const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(buttonName)]);
            await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
        },
        download: async (buttonName) => {
            const [download] = await Promise.all([page.waitForEvent("download"), press(buttonName)]);
            return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
        },
    };
};

/**
 * Opens a page of the console, and signs in there as a new curator.
 * @param {Awaited<ReturnType<typeof import("./app.js").startApp>>} app
 * @param {string} [pagePath]
 */
export const openConsole = async (app, pagePath = "/console") => {
    const credentials = await app.addCurator();
    const device = await app.open(pagePath);
    const ui = consoleOn(device.page);
    await ui.signIn(credentials);
    return { ...device, ui, credentials };
};

/** The stored records of a kind, the last one changed first. */
export const storedRecords = async (app, kind) => (await app.curator.get(app.urlOf(kind))).body.items;
