import { MAX_IMPORT_BYTES } from "@foodmap/core/limits";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { create } from "zustand";
import { saveFile } from "../../../platform/files";
import { formPartOf } from "../../files";
import { useWrite } from "../../queries";
import { upload } from "../../requests";
import { useSingleRun } from "../../useSingleRun";
import { ApiError } from "../../../data/api";
import { pickFile } from "../../../platform/pickFile";
import { FILE_ANSWERS, FIRST_OPTIONS, toQuery } from "./options";

// Kept outside the page, which sign-in replaces after a 401.
const useChoices = create(() => ({ options: FIRST_OPTIONS, file: null }));
const forgetChoices = () => useChoices.setState(useChoices.getInitialState());

const pickList = async () => {
    const asset = await pickFile();
    if (asset?.size > MAX_IMPORT_BYTES) throw new ApiError("tooLarge");
    return asset ? { name: asset.name, part: await formPartOf(asset) } : null;
};

const send = (query, config) => {
    const { options, file } = useChoices.getState();
    return upload(`/curator/import/${options.kind}`, file.part, { ...toQuery(options), ...query }, config);
};

// A summary holds its refused rows only while they are few.
const saveRefusedRows = async ({ refusedCsv }) =>
    saveFile(
        "refused.csv",
        refusedCsv ?? new Uint8Array(await send({ refusedOnly: true }, { responseType: "arraybuffer" })),
        "text/csv",
    );

/** An import, from its file to its result. Any change drops the preview, so what is written is what was shown. */
export const useImport = () => {
    const navigation = useNavigation();
    const { options, file } = useChoices();
    const preview = useMutation({ mutationFn: () => send({ dryRun: true }) });
    const write = useWrite(() => send());
    const savingRefused = useMutation({ mutationFn: saveRefusedRows });
    const [runPreview, runWrite] = [useSingleRun(preview), useSingleRun(write)];

    useEffect(() => navigation.addListener("beforeRemove", forgetChoices), [navigation]);

    const startOver = () => {
        preview.reset();
        write.reset();
    };

    const picking = useMutation({
        mutationFn: pickList,
        onSuccess: (picked) => {
            if (!picked) return;
            useChoices.setState((choices) => ({ file: picked, options: { ...choices.options, ...FILE_ANSWERS } }));
            startOver();
        },
    });

    const setOption = (name, value) => {
        useChoices.setState({ options: { ...options, [name]: value } });
        startOver();
    };

    const answer = (answers) => {
        useChoices.setState({ options: { ...options, ...answers } });
        runPreview();
    };

    return {
        options,
        setOption,
        answer,
        file,
        picking,
        preview,
        runPreview,
        write,
        runWrite,
        savingRefused,
        startOver,
    };
};
