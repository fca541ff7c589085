import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/atoms/Button/Button";
import ReportSheet from "./ReportSheet";
import { styles } from "./styles";

/**
 * "Wrong hours? Tell us", and the sheet that it raises.
 * @param {{ restaurant: object }} props
 */
const ReportLink = ({ restaurant }) => {
    const { t } = useTranslation("report");
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button
                variant="plain"
                icon="flag-outline"
                title={t("link")}
                style={styles.link}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <ReportSheet restaurant={restaurant} onClose={() => setIsOpen(false)} />}
        </>
    );
};

export default ReportLink;
