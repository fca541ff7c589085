import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmDialog from "../../../components/molecules/ConfirmDialog/ConfirmDialog";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import SettingsRow from "../../../components/molecules/SettingsRow/SettingsRow";
import { useDrafts, useDraftStore } from "../../drafts";
import { forgetRecords } from "../../queries";
import { useAuth } from "../../../data/useAuth";

/** Signs out and leaves none of the curator's work on the device, so it asks first while there are drafts. */
const SignOut = () => {
    const { t } = useTranslation("console");
    const { session, signOut } = useAuth();
    const draftStore = useDraftStore();
    const count = useDrafts().length;
    const [isAsking, setIsAsking] = useState(false);

    const leave = async () => {
        await draftStore.dropAll();
        await signOut();
        forgetRecords();
    };

    return (
        <SectionCard isFlush>
            <SettingsRow
                icon="log-out-outline"
                title={t("home.signOut")}
                help={t("home.signedInAs", { name: session.username })}
                onPress={count > 0 ? () => setIsAsking(true) : leave}
            />
            <ConfirmDialog
                isOpen={isAsking && count > 0}
                icon="log-out-outline"
                title={t("drafts.discardQuestion", { count })}
                message={t("drafts.discardMessage")}
                confirmTitle={t("home.signOut")}
                onConfirm={leave}
                onCancel={() => setIsAsking(false)}
            />
        </SectionCard>
    );
};

export default SignOut;
