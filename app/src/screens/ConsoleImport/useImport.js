import { MAX_IMPORT_BYTES } from "@foodmap/core/limits";
import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { formPartOf } from "../../console/files";
import { useWrite } from "../../console/queries";
import { upload } from "../../console/requests";
import { ApiError } from "../../data/api";
import { FIRST_OPTIONS, queryOf } from "./options";

// Any type is offered, since phones label CSV and KML files in many ways. The server goes by the content.
const pickFile = async () => {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (asset?.size > MAX_IMPORT_BYTES) throw new ApiError("tooLarge");
    return asset ? { name: asset.name, part: await formPartOf(asset) } : null;
};

/** An import, from its file to its result. Any change drops the preview, so what is written is what was shown. */
export const useImport = () => {
    const [options, setOptions] = useState(FIRST_OPTIONS);
    const [file, setFile] = useState(null);
    const send = (extra) => upload(`/curator/import/${options.kind}`, file.part, { ...queryOf(options), ...extra });
    const preview = useMutation({ mutationFn: () => send({ dryRun: true }) });
    const write = useWrite(() => send());

    const startOver = () => {
        preview.reset();
        write.reset();
    };

    const picking = useMutation({
        mutationFn: pickFile,
        onSuccess: (picked) => {
            if (!picked) return;
            setFile(picked);
            startOver();
        },
    });

    const setOption = (name, value) => {
        setOptions({ ...options, [name]: value });
        startOver();
    };

    return { options, setOption, file, picking, preview, write, startOver };
};
