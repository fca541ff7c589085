import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../../components/molecules/Banner/Banner";
import { useReply } from "../../queries";
import { pathOf } from "../../requests";
import { isNewestYear, NEWEST_EDITION } from "./newestEdition";

/**
 * Turns a new edition's Latest on or off as its year becomes, or stops being, the newest.
 * @param {{ editor: ReturnType<typeof import("./useEditor").useEditor> }} props
 */
export const FollowYear = ({ editor: { form, isNew, fill } }) => {
    const { data } = useReply(pathOf("editions"), NEWEST_EDITION, { enabled: isNew });
    const follow = useEffectEvent((year) => isNew && data && fill({ isLatest: isNewestYear(year, data) }));

    useEffect(() => {
        const { unsubscribe } = form.watch(({ year }, { name, type }) => name === "year" && type && follow(year));
        return unsubscribe;
    }, [form]);
    return null;
};

/**
 * Says what publishing a draft edition does to its winners.
 * @param {{ editor: ReturnType<typeof import("./useEditor").useEditor> }} props
 */
export const PublishNote = ({ editor: { values, base } }) => {
    const { t } = useTranslation("console");
    return values.published && !base.published && <Banner isInset message={t("winners.publishedToo")} />;
};
