/** Why a request cannot be answered, whatever its route. */
export default {
    not_found: "Not found",
    internal: "Something went wrong on the server",
    unauthorized: "Sign in to continue",
    bad_credentials: "Wrong username or password",
    too_many_attempts: "Too many failed attempts. Try again in {{minutes}} minutes",
    rate_limited: "Too many requests. Try again in a minute",
    requestTooLarge: "The request is too large",
    requestTooDeep: "JSON may nest at most {{max}} levels deep",
    uploadTooLarge: "The file must be at most {{megabytes}} MB",
    databaseUnavailable: "The database is unavailable. Try again shortly",
    databaseBusy: "The database is busy with a large import, and nothing was saved. Try again shortly",
    notWord: "Must be a word of at most {{max}} letters, digits or _ . -",
    notEvents: "Must be a list of events",
    tooManyEvents: "Send at most {{max}} events",
};
