import { RowRefusal } from "../errors.js";
import { nameKey } from "../../places/names.js";

/**
 * Makes `stageChannel(values, videoChannelId)`, which gives the channel that a row names, and stages it when it is new.
 * `videoChannelId` is the channel under which we already have the row's video.
 * @param {import("./plan.js").Plan} plan
 */
export const channelStager = ({ draft, options }) => {
    const channels = [...draft.records.channels.values()];
    const idsByName = new Map([
        ...channels.map(({ id, name }) => [nameKey(name), id]),
        ...channels.map(({ id, name }) => [name, id]),
    ]);

    return ({ channel: name = options.channel, channelUrl: videoPlatformUrl }, videoChannelId) => {
        if (!name)
            throw new RowRefusal(
                "The channel is missing. Fill in a channel column, or name one for rows that lack it (--channel).",
            );
        const stored = draft.records.channels.get(idsByName.get(name) ?? idsByName.get(nameKey(name)));
        if (stored) return stored.videoPlatformUrl ? stored : draft.update("channels", stored, { videoPlatformUrl });
        // A name that we no longer know, on a video whose channel was edited, is that channel's old name.
        const edited = draft.records.channels.get(videoChannelId);
        if (edited && edited.updatedAt !== edited.createdAt) return edited;
        const channel = draft.create("channels", { name, videoPlatformUrl });
        draft.whenKept(() => idsByName.set(nameKey(name), channel.id));
        return channel;
    };
};
