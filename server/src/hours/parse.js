const RANGE = /^(\d\d?):(\d\d) ?[-~–] ?(\d\d?):(\d\d)$/;

/** What a name or a text says of a closure: "permanent", "temporary" or null. */
export const closureOf = (text) => {
    if (/暫停營業|暫時歇業|搬遷/.test(text)) return "temporary";
    return /歇業|結束營業/.test(text) ? "permanent" : null;
};

/** Reads an hours text into a schedule. */
export const parseHours = (text) => {
    const [, ...parts] = RANGE.exec(text ?? "") ?? [];
    const [from, to] = [parts[0] * 60 + Number(parts[1]), parts[2] * 60 + Number(parts[3])];
    const understood = from < to && to < 1440;
    return { understood, span: understood ? { from, to } : null, closure: closureOf(text ?? ""), text };
};
