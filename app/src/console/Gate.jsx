import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Spinner from "../components/atoms/Spinner/Spinner";
import EmptyState from "../components/molecules/EmptyState/EmptyState";
import ConsolePage from "./components/ConsolePage";
import { KINDS } from "./kinds";
import { useAuth } from "../data/useAuth";
import SignIn from "./screens/SignIn";

/**
 * Shows a page only to a signed-in curator. Sign-in takes the page's place and leaves the stack as it is, so after a
 * 401 the curator is back where they were.
 * @param {object} props
 * @param {string} [props.kind] From the page's address, which anyone can type
 * @param {boolean} props.isReady
 * @param {() => void} props.onLeave Leaves the console
 */
const Gate = ({ kind, isReady, onLeave, children }) => {
    const { t } = useTranslation("console");
    const { session, isRestoring } = useAuth();
    const isFocused = useIsFocused();

    if (isRestoring || !isReady) return <Spinner />;
    if (!session) return isFocused && <SignIn onLeave={onLeave} />;
    if (kind === undefined || Object.hasOwn(KINDS, kind)) return children;
    return (
        <ConsolePage title={t("title")}>
            <EmptyState icon="help-circle-outline" message={t("unknownPage")} />
        </ConsolePage>
    );
};

export default Gate;
