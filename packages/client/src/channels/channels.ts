import { charterRoutes, demand, handleSchema, parseInput } from "@ems/protocol";
import { isEqual } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { Timeline } from "../timeline/timeline.ts";
import type { Channels } from "./types.ts";

import { changeProfile } from "../charters/acting.ts";
import { createInvites } from "../charters/invites.ts";
import { createMembers } from "../charters/members.ts";
import { createRoles, dismissAdmin } from "../charters/roles.ts";
import { isTransient } from "../errors.ts";
import { noteActivity } from "../timeline/messages.ts";
import { createFeed } from "./feed.ts";
import { foundChannel } from "./founding.ts";
import { createHost } from "./host.ts";
import { createIntake } from "./intake.ts";
import { joinChannel, previewChannel } from "./joining.ts";
import { createPosts } from "./posts.ts";
import { createPublish } from "./publishing.ts";
import { createRekey } from "./rekeying.ts";
import { isMember, loadReplicas } from "./replicas.ts";
import { createRosters } from "./roster.ts";
import { createSeating } from "./seating.ts";
import { createSignals } from "./signals.ts";
import { createSubscribers } from "./subscribers.ts";
import { followRelay } from "./sync.ts";
import { keepUp } from "./upkeep.ts";
import { createViews } from "./views.ts";
import { createWatching } from "./watching.ts";

const CHANGE_SETTINGS = { type: "changeSettings" } as const;

export async function loadChannels(
    core: Core,
    directory: Directory,
    profile: OwnProfile,
    timeline: Timeline,
): Promise<Channels> {
    const { clock, http, storage } = core;
    const replicas = await loadReplicas(core);
    const views = createViews(core, replicas);
    const intake = createIntake(core, replicas);
    const feed = createFeed(core, replicas, intake);
    const rosters = createRosters(core);
    const seating = createSeating(core, replicas, rosters);
    const host = createHost(core, replicas, feed, seating);
    const members = createMembers(core, directory);
    const signals = createSignals(core, replicas, timeline);
    const watching = createWatching(core, replicas, signals);
    const publish = createPublish(core, replicas, feed);
    const keeping = {
        host,
        rekey: createRekey(core, replicas, feed, rosters),
        replicas,
        seating,
    };
    const tend = keepUp(core, { ...keeping, onProgress: views.showProgress });

    followRelay(core, replicas, intake, feed);
    replicas.onChange(({ after, id: channelId }) => {
        if (!isMember(after)) rosters.forget(channelId);
    });

    const refresh = (channelId: string): Promise<void> =>
        replicas.inTurn(channelId, () => feed.catchUp(channelId));

    /** The relay has said yes. If the socket is down, the next sync brings the channel here. */
    async function enter(channelId: string): Promise<void> {
        await refresh(channelId).catch((error: unknown) => {
            if (!isTransient(error)) throw error;
        });
        await storage.write(async (tx) => {
            await noteActivity(tx, channelId, clock.now());
            tx.touch(channelId);
        });
    }

    return {
        async create(channel) {
            const channelId = await foundChannel(core, channel);
            await enter(channelId);
            return channelId;
        },
        delete: (conversationId) => replicas.end(conversationId, "deleted"),
        discover: (query, offset) =>
            http.call(charterRoutes.discover, {
                offset,
                query: query.trim() || undefined,
            }),
        invites: createInvites(core, host),
        async isHandleFree(typed) {
            const handle = parseInput(handleSchema, typed);
            const isOwn = handle === profile.state.getState().account?.handle;
            return !isOwn && profile.isHandleFree(handle);
        },
        async join(idOrLink) {
            const joined = await joinChannel(core, idOrLink);
            await enter(joined.id);
            return joined;
        },
        async leave(conversationId) {
            const channel = views.state.getState().byId.get(conversationId);
            demand(
                channel?.can({ type: "leave" }) ?? true,
                "Transfer the ownership or delete the channel",
                "owner_cannot_leave",
            );
            if (channel?.role === "admin") {
                await host.act(conversationId, undefined, (acting) =>
                    dismissAdmin(core, host, acting, acting.me.memberKey),
                );
            }
            await replicas.end(conversationId, "left");
        },
        posts: {
            ...createPosts(core, { host, profile, publish, refresh, replicas }),
            react: signals.react,
        },
        preview: (idOrLink) => previewChannel(core, watching, idOrLink),
        refresh,
        async report(conversationId, reason, note) {
            await http.call(charterRoutes.report, {
                conversationId,
                note,
                reason,
            });
        },
        roles: createRoles(core, host, members),
        setProfile: (channelId, change) =>
            changeProfile(host, channelId, change),
        setSettings: (channelId, change) =>
            host.act(channelId, CHANGE_SETTINGS, async (acting) => {
                const before = acting.charter.settings;
                const after = { ...before, ...change };
                if (!isEqual(after, before))
                    await acting.append({ settings: after, type: "settings" });
            }),
        state: views.state,
        subscribers: createSubscribers(core, {
            ...keeping,
            members,
            rosters,
            tend,
        }),
        watch: (channelId) => watching.watch(channelId),
    };
}
