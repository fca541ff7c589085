import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import Spinner from "../components/atoms/Spinner/Spinner";
import EmptyState from "../components/molecules/EmptyState/EmptyState";
import Header from "../components/molecules/Header/Header";
import Screen from "../components/molecules/Screen/Screen";
import { useGoBack } from "../hooks/useGoBack";

const Crashed = ({ resetErrorBoundary }) => {
    const { t } = useTranslation();
    return (
        <Screen header={<Header title={t("appName")} onBack={useGoBack()} />}>
            <EmptyState
                icon="alert-circle-outline"
                message={t("crashed")}
                action={{ title: t("retry"), onPress: () => resetErrorBoundary() }}
            />
        </Screen>
    );
};

/** Keeps a screen that is still loading, or has failed, from blanking the whole app. */
const ScreenBoundary = ({ children }) => (
    <ErrorBoundary FallbackComponent={Crashed}>
        <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
);

export default ScreenBoundary;
