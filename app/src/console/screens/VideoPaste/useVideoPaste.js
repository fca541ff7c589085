import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { create } from "zustand";
import { useWrite } from "../../queries";
import { act } from "../../requests";
import { useSingleRun } from "../../useSingleRun";
import { readFieldProblems } from "../../wording";
import { editCard, readPaste, toCard } from "./shops";

const EMPTY_VIDEO = { videoUrl: "", title: "", description: "", videoDate: "", channel: "", priceLevel: null };

// Kept outside the page, which sign-in replaces after a 401.
const usePaste = create(() => ({ video: EMPTY_VIDEO, cards: null, previewed: null }));
const forgetPaste = () => usePaste.setState(usePaste.getInitialState());
const changeCards = (change) => usePaste.setState(({ cards }) => ({ cards: change(cards) }));

// The server numbers the shops that were sent, which leaves out the unticked ones.
const listRefusals = (cards, error) => {
    const refusals = readFieldProblems(error);
    const sent = cards.filter(({ isTicked }) => isTicked);
    return cards.map((card) => refusals[`shops.${sent.indexOf(card)}`]);
};

/** A video, from its pasted text to its published shops. */
export const useVideoPaste = () => {
    const { video, cards, previewed } = usePaste();
    const [showsProblems, setShowsProblems] = useState(false);
    const { request, videoProblems, cardProblems, isValid } = readPaste(video, cards ?? []);

    const preview = useMutation({
        mutationFn: ({ title, description }) => act("/curator/video-preview", { title, description }),
        onSuccess: ({ shops }, { description }) =>
            usePaste.setState({ cards: shops.map(toCard), previewed: description }),
    });
    const publishing = useWrite(async () => {
        const result = await act("/curator/videos", request);
        // The next video is most often from the same channel.
        usePaste.setState({ ...usePaste.getInitialState(), video: { ...EMPTY_VIDEO, channel: video.channel } });
        setShowsProblems(false);
        return { ...result, ...request };
    });
    const [runPreview, runPublishing] = [useSingleRun(preview), useSingleRun(publishing)];

    const publish = () => {
        setShowsProblems(true);
        const needsBoxes = (index) => Object.keys(cardProblems[index]).some((name) => name !== "priceLevel");
        if (isValid) runPublishing();
        else changeCards((all) => all.map((card, index) => (needsBoxes(index) ? { ...card, isOpen: true } : card)));
    };

    return {
        video,
        cards,
        preview,
        publishing,
        publish,
        shopCount: request.shops.length,
        isPreviewCurrent: previewed === video.description,
        hasProblems: showsProblems && !isValid,
        videoProblems: { ...readFieldProblems(preview.error), ...(showsProblems && videoProblems) },
        cardProblems: showsProblems ? cardProblems : [],
        refusals: listRefusals(cards ?? [], publishing.error),
        forget: forgetPaste,
        findShops: () => runPreview(video),
        setVideo: (changes) => usePaste.setState((paste) => ({ video: { ...paste.video, ...changes } })),
        addCard: () => changeCards((all) => [...all, toCard()]),
        setCard: (at, changes) => {
            if (publishing.isError) publishing.reset();
            changeCards((all) => all.map((card, index) => (index === at ? editCard(card, changes) : card)));
        },
    };
};
