import { oneAtATime } from "@foodmap/core/oneAtATime";
import { create } from "zustand";
import { storage } from "./storage";

/**
 * A small JSON object that is kept on the device.
 *
 * `update(change)` shows the change at once, then applies it again to what is stored, so that two browser tabs
 * do not undo each other. It resolves to whether the write succeeded; either way the change holds for this run.
 * `restore()` reads the stored value, and never rejects.
 *
 * @template T
 * @param {string} key
 * @param {T} initial Also fills in what an older or damaged copy lacks
 */
export const createDeviceValue = (key, initial) => {
    const useValue = create(() => initial);
    const inTurn = oneAtATime();
    let unwritten = [];

    const read = async () => {
        const text = await storage.getItem(key);
        try {
            return { ...initial, ...JSON.parse(text) };
        } catch {
            return initial;
        }
    };

    const withChanges = (value, changes) => changes.reduce((each, change) => ({ ...each, ...change(each) }), value);

    const restore = () =>
        inTurn(async () => {
            const value = withChanges(await read(), unwritten);
            if (JSON.stringify(value) !== JSON.stringify(useValue.getState())) useValue.setState(value, true);
        }).catch(() => {});

    const write = async () => {
        const changes = unwritten;
        if (changes.length === 0) return;
        await storage.setItem(key, JSON.stringify(withChanges(await read(), changes)));
        unwritten = unwritten.slice(changes.length);
    };

    const update = (change) => {
        useValue.setState(change);
        unwritten = [...unwritten, change];
        return inTurn(write).then(
            () => true,
            () => false,
        );
    };

    return { useValue, get: useValue.getState, restore, update };
};
