import { useTranslation } from "react-i18next";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import ConsolePage from "../../components/ConsolePage";
import DraftList from "../../components/DraftList";
import { KINDS, LISTED_KINDS } from "../../kinds";
import SignOut from "./SignOut";

/** The console's menu. */
const ConsoleHome = ({ navigation }) => {
    const { t } = useTranslation("console");
    return (
        <ConsolePage title={t("title")}>
            <DraftList />
            <SectionCard isFlush icon="albums-outline" title={t("home.catalogue")}>
                <SettingsRow
                    icon="clipboard-outline"
                    title={t("videoPaste:title")}
                    help={t("videoPaste:help")}
                    onPress={() => navigation.navigate("ConsoleVideoPaste")}
                />
                {LISTED_KINDS.map((kind) => (
                    <SettingsRow
                        key={kind}
                        icon={KINDS[kind].icon}
                        title={t(`kinds.${kind}.title`)}
                        help={t(`kinds.${kind}.help`)}
                        onPress={() => navigation.navigate("ConsoleList", { kind })}
                    />
                ))}
            </SectionCard>
            <SectionCard isFlush icon="construct-outline" title={t("home.tools")}>
                <SettingsRow
                    icon="time-outline"
                    title={t("needsHours.title")}
                    help={t("needsHours.help")}
                    onPress={() => navigation.navigate("ConsoleNeedsHours")}
                />
                <SettingsRow
                    icon="link-outline"
                    title={t("geography:links.title")}
                    help={t("geography:links.help")}
                    onPress={() => navigation.navigate("ConsoleProviderLinks")}
                />
                <SettingsRow
                    icon="swap-vertical-outline"
                    title={t("transfer.title")}
                    help={t("transfer.help")}
                    onPress={() => navigation.navigate("ConsoleImport")}
                />
                <SettingsRow
                    icon="arrow-undo-outline"
                    title={t("sources:imports.title")}
                    help={t("sources:imports.help")}
                    onPress={() => navigation.navigate("ConsoleImports")}
                />
                <SettingsRow
                    icon="git-merge-outline"
                    title={t("merge.title")}
                    help={t("merge.help")}
                    onPress={() => navigation.navigate("ConsoleMerge")}
                />
                <SettingsRow
                    icon="trash-outline"
                    title={t("bin.title")}
                    help={t("bin.help")}
                    onPress={() => navigation.navigate("ConsoleBin")}
                />
            </SectionCard>
            <SignOut />
        </ConsolePage>
    );
};

export default ConsoleHome;
