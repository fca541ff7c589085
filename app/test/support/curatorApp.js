import { renderApp } from "./renderApp";

export const TOKEN = "a-test-token";

const emptyList = () => ({ items: [], total: 0 });

/** A route that saves whatever it is sent. */
export const echo = ({ body }) => ({ ...body, updatedAt: "2027-01-01T00:00:00.000Z" });

export const CURATOR_ROUTES = {
    "POST /auth/login": () => ({ token: TOKEN, expiresAt: "2099-01-01T00:00:00.000Z" }),
    "GET /curator/channels": emptyList,
    "GET /curator/products": emptyList,
    "GET /curator/places": emptyList,
    "POST /curator/channels": echo,
};

/**
 * Starts the app on a page of the console, and signs in.
 * @param {string} path
 * @param {object} [options] For `renderApp`, and `words`: the sign-in form's two labels and its button
 */
export const openConsole = async (path, { routes, ...options } = {}) => {
    const app = await renderApp({
        url: `foodmap://console/${path}`,
        routes: { ...CURATOR_ROUTES, ...routes },
        ...options,
    });
    const { screen, fireEventAsync, pressButton: press, requestsTo: sent } = app;
    const type = async (label, text) => fireEventAsync.changeText(await screen.findByLabelText(label), text);
    const signIn = async (words = ["Username", "Password", "Sign in"]) => {
        await type(words[0], "editor");
        await type(words[1], "a long test password");
        await app.pass(100);
        await press(words[2]);
    };
    await signIn(options.words);
    return { ...app, press, type, signIn, sent };
};
