import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { queryClient } from "../data/queryClient";
import { refreshCatalogue } from "../data/useCatalogue";
import { idOf } from "./kinds";
import { read, readRecord, recordPathOf } from "./requests";

const ROOT = "console";

const recordKey = (kind, id) => [ROOT, recordPathOf(kind, id)];

const replyQuery = (path, params) => ({ queryKey: [ROOT, path, params], queryFn: () => read(path, params) });

/**
 * A GET that is repeated after every write. The last reply stays on show while `params` change.
 * @param {string} path
 * @param {object} params
 * @param {object} [options] For `useQuery`
 */
export const useReply = (path, params, options) =>
    useQuery({ ...replyQuery(path, params), placeholderData: keepPreviousData, ...options });

/** The reply to a GET as it is now, which `useReply` then has at once. Undefined when it cannot be read. */
export const fetchReply = (path, params) =>
    queryClient.fetchQuery({ ...replyQuery(path, params), staleTime: 0 }).catch(() => undefined);

const recordQuery = (kind, id) => ({ queryKey: recordKey(kind, id), queryFn: () => readRecord(kind, id) });

/** The record that a field refers to. It asks for nothing while `id` is empty. */
export const useStoredRecord = (kind, id) => useQuery({ ...recordQuery(kind, id), enabled: id !== "" });

/** A record as it is stored now, or undefined when it cannot be read. */
export const fetchRecord = (kind, id) =>
    queryClient.fetchQuery({ ...recordQuery(kind, id), staleTime: 0 }).catch(() => undefined);

/** Keeps a record that came in a list, so that it shows at once and opens offline. */
export const rememberRecord = (kind, record) => queryClient.setQueryData(recordKey(kind, idOf(kind, record)), record);

/** What `rememberRecord` kept, or a later copy. */
export const recallRecord = (kind, id) => queryClient.getQueryData(recordKey(kind, id));

/** Forgets all that the curator has read. */
export const forgetRecords = () => queryClient.removeQueries({ queryKey: [ROOT] });

/** Reads the console's lists and the diner's catalogue again. */
export const refreshAfterWrite = () => {
    queryClient.invalidateQueries({ queryKey: [ROOT] });
    refreshCatalogue();
};

/**
 * A write, after which all is read again. That follows a failure too, since a request that timed out may still have
 * been carried out.
 * @param {(input: unknown) => Promise<unknown>} write
 */
export const useWrite = (write) =>
    useMutation({
        mutationFn: write,
        onSettled: refreshAfterWrite,
    });
