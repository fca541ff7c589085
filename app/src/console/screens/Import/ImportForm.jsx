import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import FormField from "../../../components/molecules/FormField/FormField";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import Choices from "../../components/Choices";
import ErrorBanner from "../../components/ErrorBanner";
import { useConnection } from "../../../data/useConnection";
import { readFieldProblems } from "../../wording";
import ImportOptions from "./ImportOptions";
import { TRANSFER_KINDS } from "./options";
import { styles } from "./styles";

/**
 * The file to import, and how to read it.
 * @param {{ job: ReturnType<typeof import("./useImport").useImport> }} props
 */
const ImportForm = ({ job: { options, setOption, file, picking, preview } }) => {
    const { t } = useTranslation("console");
    const { isOnline } = useConnection();
    return (
        <SectionCard icon="cloud-upload-outline" title={t("transfer.import")}>
            <View style={styles.fields}>
                <FormField label={t("transfer.kind")} help={t(`transfer.columnsOf.${options.kind}`)}>
                    <Choices
                        label={t("transfer.kind")}
                        options={TRANSFER_KINDS}
                        titleOf={(kind) => t(`transfer.kinds.${kind}`)}
                        value={options.kind}
                        onChange={(kind) => setOption("kind", kind)}
                    />
                </FormField>
                <FormField label={t("transfer.file")} help={t("transfer.formats")}>
                    {file && <AppText weight="bold">{file.name}</AppText>}
                    <Button
                        variant="quiet"
                        icon="document-outline"
                        title={t(file ? "transfer.chooseAnother" : "transfer.choose")}
                        onPress={() => picking.mutate()}
                    />
                    <ErrorBanner error={picking.error} />
                </FormField>
                <ImportOptions options={options} onChange={setOption} problems={readFieldProblems(preview.error)} />
                <ErrorBanner error={preview.error} />
                <Button
                    title={t("transfer.preview")}
                    isBusy={preview.isPending}
                    disabled={!file || !isOnline}
                    onPress={() => preview.mutate()}
                />
            </View>
        </SectionCard>
    );
};

export default ImportForm;
