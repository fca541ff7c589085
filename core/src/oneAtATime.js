const ignore = () => {};

/**
 * Makes a queue: each task given to it starts when the one before has ended, well or badly.
 * @returns {<T>(task: () => T | Promise<T>) => Promise<T>}
 */
export const oneAtATime = () => {
    let last = Promise.resolve();
    return (task) => {
        const result = last.then(task);
        last = result.then(ignore, ignore);
        return result;
    };
};
