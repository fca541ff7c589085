import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Banner from "../../../components/molecules/Banner/Banner";
import SectionCard from "../../../components/molecules/SectionCard/SectionCard";
import { useConnection } from "../../../data/useConnection";
import ErrorBanner from "../../components/ErrorBanner";
import { refreshAfterWrite, useReply, useWrite } from "../../queries";
import { RUN_PATH, setRunning } from "./requests";

const POLL_MS = 1000;

const describeProgress = (t, progress) => {
    if (!progress) return t("links.starting");
    const { total, linked, unsure, notFound } = progress;
    return total === 0
        ? t("links.nothingToDo")
        : t("links.progress", { ...progress, done: linked + unsure + notFound });
};

/** Starts and stops the search of the places service, and shows how far it has come. */
const LinkRun = () => {
    const { t } = useTranslation("geography");
    const { isOnline } = useConnection();
    const refetchInterval = (query) => query.state.data?.isRunning && POLL_MS;
    const { data: run, error, refetch } = useReply(RUN_PATH, {}, { refetchInterval });
    const switching = useWrite(setRunning);
    const isRunning = Boolean(run?.isRunning);
    const wasRunning = useRef(false);

    useEffect(() => {
        if (wasRunning.current && !isRunning) refreshAfterWrite();
        wasRunning.current = isRunning;
    }, [isRunning]);

    if (!run) return <ErrorBanner error={error} onRetry={refetch} />;
    if (!run.hasProvider) return <Banner isInset icon="information-circle-outline" message={t("links.noProvider")} />;
    return (
        <SectionCard>
            <AppText variant="small" color="muted">
                {t("links.about")}
            </AppText>
            {(isRunning || run.progress) && <AppText role="status">{describeProgress(t, run.progress)}</AppText>}
            {run.progress?.failed > 0 && <Banner isInset tone="warning" message={t("links.failed", run.progress)} />}
            <ErrorBanner error={switching.error} />
            <Button
                variant={isRunning ? "quiet" : "primary"}
                title={t(isRunning ? "links.stop" : "links.start")}
                isBusy={switching.isPending}
                disabled={!isOnline}
                onPress={() => switching.mutate(!isRunning)}
            />
        </SectionCard>
    );
};

export default LinkRun;
