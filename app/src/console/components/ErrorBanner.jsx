import { useTranslation } from "react-i18next";
import Banner from "../../components/molecules/Banner/Banner";
import { errorText } from "../wording";

/**
 * Says why something failed, and nothing while there is no error.
 * @param {object} props
 * @param {Error | null} [props.error]
 * @param {() => void} [props.onRetry]
 */
const ErrorBanner = ({ error, onRetry }) => {
    const { t } = useTranslation();
    if (!error) return null;
    const action = onRetry && error.kind !== "notFound" ? { title: t("retry"), onPress: () => onRetry() } : undefined;
    return <Banner isInset tone="danger" icon="alert-circle-outline" message={errorText(t, error)} action={action} />;
};

export default ErrorBanner;
