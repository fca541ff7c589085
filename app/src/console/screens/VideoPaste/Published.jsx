import { videoKey } from "@foodmap/core/videoLinks";
import { useLinkTo } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Banner from "../../../components/molecules/Banner/Banner";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { importerText, problemText } from "../../wording";

/**
 * What publishing a video did.
 * @param {object} props
 * @param {{ title: string, videoUrl: string, shops: object[], warnings: object[] }} props.result
 * @param {() => void} props.onNext Starts on another video
 */
const Published = ({ result: { title, videoUrl, shops, warnings }, onNext }) => {
    const { t } = useTranslation("videoPaste");
    const linkTo = useLinkTo();
    return (
        <SectionCard icon="checkmark-circle-outline" title={t("published")}>
            <AppText weight="bold">{title}</AppText>
            <AppText role="status">{t("publishedShops", { total: shops.length })}</AppText>
            {warnings.map((warning, index) => (
                <Banner
                    key={index}
                    isInset
                    tone="warning"
                    message={[warning.name, importerText(problemText(t, warning))].filter(Boolean).join(" · ")}
                />
            ))}
            <AppText variant="caption" color="muted">
                {t("undoHelp")}
            </AppText>
            <Button title={t("next")} onPress={onNext} />
            <Button variant="quiet" title={t("see")} onPress={() => linkTo(`/video/${videoKey(videoUrl)}`)} />
        </SectionCard>
    );
};

export default Published;
