const ROLES = Object.entries({
    day: /^(day|days|weekday|day_?of_?week|service_?days|星期)$/i,
    from: /^((open|start)s?(_?(time|at))?|from|min|開始(時間)?)$/i,
    to: /^((close|end)s?(_?(time|at))?|to|max|結束(時間)?)$/i,
    whole: /^(hours|times?|(營業)?時間)$/i,
    isClosed: /^(is_?)?closed$/i,
    isOpen: /^is_?open$/i,
    aside: /^(@type|currency|is_?overnight)$/i,
});

const isPlain = (value) => typeof value !== "object" || value === null;

/**
 * An object such as `{ day: "Monday", open: "11:00", close: "21:00" }` or `{ min: 200, max: 400 }` as one line, or
 * undefined for any other. In columns of their own, its parts would no longer belong together.
 * @param {object} object
 * @returns {{ text: string, hasNumberedDay: boolean } | undefined} Sources number the days from Sunday or from Monday
 */
export const rangeIn = (object) => {
    const parts = {};
    for (const [key, value] of Object.entries(object)) {
        const role = ROLES.find(([, pattern]) => pattern.test(key))?.[0];
        if (!role || ![value].flat().every(isPlain)) return undefined;
        parts[role] = String(value ?? "");
    }
    const { day = "", from, to, whole = "", isClosed, isOpen } = parts;
    if (!day && (from === undefined || to === undefined)) return undefined;
    const times = from || to ? `${from ?? ""}-${to ?? ""}` : whole;
    const isShut = isClosed === "true" || isOpen === "false";
    const text = day ? `${day} ${(!isShut && times) || "公休"}` : isShut ? "" : times;
    return { text, hasNumberedDay: /^\d/.test(day) };
};
