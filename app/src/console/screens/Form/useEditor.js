import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useDraftStore } from "../../drafts";
import { KINDS } from "../../kinds";
import { fetchRecord, useWrite } from "../../queries";
import { draftOfRecord, rebaseDraft, saveDraft, withAttempt } from "../../saveDraft";
import { checkValues, isShown, sameValues, toFormProblems } from "../../values";
import { readFieldProblems } from "../../wording";
import { handOver } from "./handover";

const toErrors = (problems = {}) =>
    Object.fromEntries(Object.entries(problems).map(([name, problem]) => [name, { type: "rule", ...problem }]));

/**
 * The state of a record's form. Every change is kept on the device as a draft, until it is saved or discarded.
 * @param {import("../../drafts").Draft} start
 * @param {string} [asker] The field of another form that is given the saved record
 */
export const useEditor = (start, asker) => {
    const { kind, id } = start;
    const navigation = useNavigation();
    const draftStore = useDraftStore();
    const [origin, setOrigin] = useState(start);
    const form = useForm({
        defaultValues: start.values,
        resolver: (values) => ({ values, errors: toErrors(checkValues(kind, values).problems) }),
        shouldFocusError: false,
    });
    const values = useWatch({ control: form.control });
    const fields = KINDS[kind].fields.filter((field) => isShown(field, values));
    const clashes = Object.fromEntries(
        fields.filter(({ name }) => name in origin.clashes).map(({ name }) => [name, origin.clashes[name]]),
    );
    const isNew = origin.updatedAt === null;
    const isDirty = !sameValues(values, origin.base);
    const saving = useWrite(saveDraft);

    useEffect(() => {
        if (isDirty) draftStore.keep({ ...origin, values });
        else draftStore.drop(kind, id);
    }, [isDirty, origin, values, kind, id, draftStore]);

    const discard = () => draftStore.drop(kind, id);

    const revealFirst = (byName) => {
        const first = fields.find(({ name }) => name in byName);
        if (first) form.setFocus(first.name);
    };

    const fill = (changes) => {
        for (const [name, value] of Object.entries(changes)) {
            form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });
        }
    };

    const catchUp = useEffectEvent((record) => {
        if (!record || saving.isPending || record.updatedAt <= origin.updatedAt) return;
        const merged = rebaseDraft(origin, form.getValues(), record);
        setOrigin({ ...merged, clashes: { ...origin.clashes, ...merged.clashes } });
        fill(merged.values);
        revealFirst(merged.clashes);
    });

    // A page opened from this form may change its record, as a place moves its restaurant. Should the read fail,
    // saving still merges.
    useEffect(() => {
        if (isNew) return;
        return navigation.addListener("focus", () => fetchRecord(kind, id).then(catchUp));
    }, [navigation, isNew, kind, id]);

    const showRefusal = (error) => {
        const errors = toErrors(toFormProblems(readFieldProblems(error)));
        for (const [name, problem] of Object.entries(errors)) form.setError(name, problem);
        revealFirst(errors);
    };

    /** Checks and saves, then calls `onSaved` with what `saveDraft` gave, unless the curator has more to do. */
    const save = (onSaved) => {
        const onSuccess = (result) => {
            const next = result.draft ?? draftOfRecord(kind, id, result.record);
            setOrigin(next);
            fill(next.values);
            if (result.draft) return revealFirst(result.draft.clashes);
            discard();
            if (asker) handOver(asker, result.record);
            onSaved(result);
        };
        const send = (checked) => {
            const draft = { ...origin, values: checked };
            setOrigin(withAttempt(draft));
            saving.mutate(draft, { onSuccess, onError: showRefusal });
        };
        saving.reset();
        return form.handleSubmit(send, revealFirst)();
    };

    const settleClash = (name, value) => {
        const { [name]: _settled, ...rest } = origin.clashes;
        setOrigin({ ...origin, clashes: rest });
        fill({ [name]: value });
    };

    const isResumed = isDirty && origin === start && !sameValues(start.values, start.base);
    return {
        kind,
        id,
        form,
        values,
        base: origin.base,
        fields,
        clashes,
        isDirty,
        isNew,
        isResumed,
        saving,
        fill,
        save,
        settleClash,
        discard,
    };
};
