import { STATUS_TTL_MS } from "@foodmap/core/limits";
import { isFresh } from "@foodmap/core/status";
import { MINUTE_MS } from "@foodmap/core/taipeiTime";
import debounce from "lodash.debounce";
import { create } from "zustand";
import { findStatusVersions } from "../../domain/status/statusVersions";
import { useCatalogueStore } from "../catalogue/catalogueStore";
import { EXCERPT } from "../catalogue/excerpt";
import { serverNow } from "../clock";
import { storage } from "../storage";

const STORAGE_KEY = "statuses";
const MAX_STORED_CHARACTERS = 500_000;
const SAVE_EVERY_MS = 1000;

/**
 * `answers` maps a place id to `{ status, answeredAt, version }`, oldest answer first. Times are by the server's clock,
 * and `version` is what the catalogue said of the place when it was asked about.
 */
export const useStatusCache = create(() => ({ answers: new Map() }));

// An answer from the future means that the phone's clock has been put back, and its true age is not known.
const isFromFuture = ({ answeredAt }, now) => answeredAt > now + MINUTE_MS;

/** Whether an answer's status may be shown. */
export const isUsable = (answer, now) => isFresh(answer.status, now) && !isFromFuture(answer, now);

const staleAt = ({ status, answeredAt }) =>
    isFresh(status, answeredAt) ? Date.parse(status.fetchedAt) + STATUS_TTL_MS : answeredAt;

/** When a place is to be asked about again: once its status is stale, but never within a minute of an answer. */
const dueAt = (answer) => Math.max(staleAt(answer), answer.answeredAt + MINUTE_MS);

const save = async () => {
    const texts = [];
    let room = MAX_STORED_CHARACTERS;
    for (const answer of Array.from(useStatusCache.getState().answers.values()).reverse()) {
        const text = JSON.stringify(answer);
        room -= text.length + 1;
        if (room < 0) break;
        texts.push(text);
    }
    // If this fails, the next launch just asks again.
    await storage.setItem(STORAGE_KEY, `[${texts.reverse().join()}]`).catch(() => {});
};

const saveSoon = debounce(save, SAVE_EVERY_MS, { leading: true, maxWait: SAVE_EVERY_MS });

/** @param {Iterable<string>} placeIds */
export const readStatusVersions = (placeIds) => {
    const { catalogue, kinds } = useCatalogueStore.getState();
    return findStatusVersions((kinds.includes("restaurants") ? catalogue : EXCERPT).restaurants, placeIds);
};

/** The places whose hours, closure or restaurant have changed since they were asked about. */
const listOutdated = (answers) => {
    if (!useCatalogueStore.getState().kinds.includes("restaurants")) return [];
    const versions = readStatusVersions(answers.map(({ status }) => status.placeId));
    return answers
        .filter(({ status, version = "" }) => version !== versions.get(status.placeId))
        .map(({ status }) => status.placeId);
};

const addAnswers = (added) => {
    const now = serverNow();
    const answers = new Map(useStatusCache.getState().answers);
    for (const answer of added) {
        answers.delete(answer.status.placeId);
        answers.set(answer.status.placeId, answer);
    }
    for (const placeId of listOutdated(added)) answers.delete(placeId);
    for (const [placeId, answer] of answers) {
        if (now >= dueAt(answer) || isFromFuture(answer, now)) answers.delete(placeId);
    }
    useStatusCache.setState({ answers });
};

/** Reads the statuses that an earlier run kept. Unreadable ones are asked for again. */
export const restoreStatuses = () =>
    storage
        .getItem(STORAGE_KEY)
        .then((text) => addAnswers(JSON.parse(text) ?? []))
        .catch(() => {});

/**
 * Keeps a reply of `POST /status`.
 * @param {import("@foodmap/core/status").OpenStatus[]} statuses
 * @param {Map<string, string | null>} versions From `readStatusVersions`, just before the request
 */
export const rememberStatuses = (statuses, versions) => {
    const answeredAt = serverNow();
    addAnswers(statuses.map((status) => ({ status, answeredAt, version: versions.get(status.placeId) })));
    saveSoon();
};

/** Drops the statuses that the catalogue now outdates, and no others. */
export const dropOutdatedStatuses = () => {
    const answers = new Map(useStatusCache.getState().answers);
    const outdated = listOutdated(Array.from(answers.values()));
    if (outdated.length === 0) return;
    for (const placeId of outdated) answers.delete(placeId);
    useStatusCache.setState({ answers });
    saveSoon();
};

/** Drops the answers that are due to be asked for again, and has screens drop any status that has gone stale. */
export const expireStatuses = () => {
    const now = serverNow();
    if (!Array.from(useStatusCache.getState().answers.values()).every((answer) => isUsable(answer, now)))
        addAnswers([]);
};

/**
 * The next instant at which one of these places goes stale or falls due. One with no answer is due now.
 * @param {string[]} placeIds
 */
export const nextExpiry = (placeIds) => {
    const [{ answers }, now] = [useStatusCache.getState(), serverNow()];
    return placeIds.reduce((soonest, placeId) => {
        const answer = answers.get(placeId);
        if (!answer || isFromFuture(answer, now)) return Math.min(soonest, now);
        return Math.min(soonest, isUsable(answer, now) ? staleAt(answer) : dueAt(answer));
    }, Infinity);
};
