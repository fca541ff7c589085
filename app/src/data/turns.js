/**
 * Makes a queue for asynchronous tasks: each starts when the one before it has settled.
 * @returns {<T>(task: () => Promise<T>) => Promise<T>}
 */
export const createTurns = () => {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.catch(() => {});
        return result;
    };
};
