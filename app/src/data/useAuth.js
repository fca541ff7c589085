import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { api } from "./api";
import { secretStorage } from "./secretStorage";

const SESSION_KEY = "curatorSession";
// Diners' requests never carry the token, so a curator's own browsing is not tied to their name.
const CURATOR_PATH = /^\/(curator|places)\//;

export const AuthContext = createContext(null);

/**
 * The curator's session, `{ username, token, expiresAt }`, or null. `isRestoring` is true while secure storage is
 * being read. `signIn({ username, password })` rejects with an ApiError.
 * @returns {{ session: object | null, isRestoring: boolean, signIn: Function, signOut: Function }}
 */
export const useAuth = () => useContext(AuthContext);

// Whether it has expired is for the server to say, since the phone's clock may be wrong.
const readSession = async () => JSON.parse(await secretStorage.getItem(SESSION_KEY));

const createSessionKeeper = (onChange) => {
    let current = null;

    const adopt = (session) => {
        current = session;
        onChange(session);
    };

    // A session that cannot be stored still lasts for this run.
    const keep = (session) => {
        adopt(session);
        const write = session
            ? secretStorage.setItem(SESSION_KEY, JSON.stringify(session))
            : secretStorage.removeItem(SESSION_KEY);
        return write.catch(() => {});
    };

    const start = () => {
        readSession().then(adopt, () => adopt(null));
        const signing = api.interceptors.request.use(
            (config) => {
                if (current && CURATOR_PATH.test(config.url)) config.headers.Authorization = `Bearer ${current.token}`;
                return config;
            },
            null,
            { synchronous: true },
        );
        const watching = api.interceptors.response.use(null, (error) => {
            if (error.kind === "unauthorized" && error.code !== "bad_credentials") keep(null);
            throw error;
        });
        return () => {
            api.interceptors.request.eject(signing);
            api.interceptors.response.eject(watching);
        };
    };

    const signIn = async ({ username, password }) => {
        const { data } = await api.post("/auth/login", { username, password });
        await keep({ username, token: data.token, expiresAt: data.expiresAt });
    };

    // The device forgets the token whether or not the server hears of it.
    const signOut = async () => {
        api.post("/auth/logout", {}, { headers: { Authorization: `Bearer ${current?.token}` } }).catch(() => {});
        await keep(null);
    };

    return { start, signIn, signOut };
};

/** The value of `AuthContext`. While it is mounted, curator requests carry the token and a 401 ends the session. */
export const useAuthValue = () => {
    const [session, setSession] = useState(undefined);
    const [{ start, signIn, signOut }] = useState(() => createSessionKeeper(setSession));
    useEffect(start, [start]);
    return useMemo(
        () => ({ session: session ?? null, isRestoring: session === undefined, signIn, signOut }),
        [session, signIn, signOut],
    );
};
