import { useTranslation } from "react-i18next";
import { exportSaves, importSaves } from "../../actions/savesFile";
import SectionCard from "../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../components/molecules/SettingsRow/SettingsRow";

/** Moves saves, ticks and follows between devices. */
const SavesCard = () => {
    const { t } = useTranslation("discover");
    return (
        <SectionCard isFlush icon="heart" title={t("file.title")}>
            <SettingsRow
                icon="share-outline"
                title={t("file.export")}
                help={t("file.exportHelp")}
                onPress={exportSaves}
            />
            <SettingsRow
                icon="download-outline"
                title={t("file.import")}
                help={t("file.importHelp")}
                onPress={importSaves}
            />
        </SectionCard>
    );
};

export default SavesCard;
