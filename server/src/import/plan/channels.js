import { nameKey } from "../../places/names.js";
import { refusal } from "./problems.js";

/**
 * Makes `stageChannel(values, videoChannelId)`, which gives the channel that a row names, and stages it when it is new.
 * `videoChannelId` is the channel under which we already have the row's video.
 * @param {import("./plan.js").Plan} plan
 */
export const channelStager = ({ draft, options }) => {
    const { channels } = draft.records;
    const idsByName = new Map([
        ...[...channels.values()].map(({ id, name }) => [nameKey(name), id]),
        ...[...channels.values()].map(({ id, name }) => [name, id]),
    ]);

    const findChannel = (name, channelId) => {
        const own = channels.get(channelId);
        if (own?.name === name) return own;
        const named = channels.get(idsByName.get(name) ?? idsByName.get(nameKey(name)));
        // An export tells two channels of one name apart by their ids.
        return channelId && !own && draft.createdIds.channels.has(named?.id) ? undefined : named;
    };

    return ({ channel: name = options.channel, channelUrl: videoPlatformUrl, channelId }, videoChannelId) => {
        if (!name) throw refusal("channelMissing");
        const stored = findChannel(name, channelId);
        if (stored) return stored.videoPlatformUrl ? stored : draft.update("channels", stored, { videoPlatformUrl });
        // A name that we no longer know, on a video whose channel was edited, is that channel's old name.
        const edited = channels.get(videoChannelId);
        if (edited && edited.updatedAt !== edited.createdAt) return edited;
        const id = channels.has(channelId) ? undefined : channelId;
        const channel = draft.create("channels", { id, name, videoPlatformUrl, hiddenUntilUsed: !options.publish });
        draft.whenKept(() => idsByName.set(name, channel.id).set(nameKey(name), channel.id));
        return channel;
    };
};
