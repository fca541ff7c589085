/**
 * Works out a value once for each object, and keeps it for as long as the object lives.
 * @template {object} Owner, Value
 * @param {(owner: Owner) => Value} derive
 * @returns {(owner: Owner) => Value}
 */
export const oncePer = (derive) => {
    const values = new WeakMap();
    return (owner) => {
        let value = values.get(owner);
        if (value === undefined) values.set(owner, (value = derive(owner)));
        return value;
    };
};

/**
 * Gives the last result again while the arguments stay the same.
 * @template {Function} Derive
 * @param {Derive} derive
 * @returns {Derive}
 */
export const untilChanged = (derive) => {
    let last;
    return (...inputs) => {
        if (!last?.inputs.every((input, at) => input === inputs[at])) last = { inputs, value: derive(...inputs) };
        return last.value;
    };
};
