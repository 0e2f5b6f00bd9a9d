import type { OwnTally, Tally } from "@ems/protocol";

import { CHANNEL_LIMITS, channelResults } from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Replicas } from "./replicas.ts";
import type { Signals } from "./signals.ts";
import type { ChannelWatch } from "./types.ts";

import { ask } from "../charters/asking.ts";
import { triggerFor } from "../charters/retrying.ts";
import { findMessages, saveMessages } from "../timeline/messages.ts";
import { takesReactions } from "./post-view.ts";
import { isPost } from "./publishing.ts";
import { isMember } from "./replicas.ts";
import { storeTallies } from "./tallies.ts";

export interface Watching {
    /** Totals for any channel. The socket then goes back to the one on screen. */
    lookUp(channelId: string, postIds: string[]): Promise<OwnTally[]>;
    watch(channelId: string): ChannelWatch;
}

interface Watcher {
    channelId: string;
    /** Posts whose totals were fetched, and have been kept live since. */
    live: Set<string>;
    shown: readonly string[];
}

export function createWatching(
    core: Core,
    replicas: Replicas,
    signals: Signals,
): Watching {
    const { clock, connection, lifetime, storage } = core;
    /** The relay follows one channel for each socket: the last of these. */
    const watchers: Watcher[] = [];

    const request = (channelId: string, postIds: string[]) =>
        ask(core, channelResults["channel.watch"], {
            channelId,
            postIds,
            type: "channel.watch",
        });

    async function store(
        channelId: string,
        counted: { memberCount?: number; tallies: (OwnTally | Tally)[] },
    ): Promise<void> {
        const replica = replicas.get(channelId);
        if (!isMember(replica)) return;
        const { memberCount = replica.membership.memberCount, tallies } =
            counted;
        await storage.write(async (tx) => {
            await storeTallies(tx, channelId, tallies);
            if (memberCount === replica.membership.memberCount) return;
            await replicas.save(tx, {
                ...replica,
                membership: { ...replica.membership, memberCount },
            });
        });
    }

    async function countViews(
        channelId: string,
        postIds: readonly string[],
    ): Promise<void> {
        if (postIds.length === 0 || !isMember(replicas.get(channelId))) return;
        await storage.write(async (tx) => {
            const fresh = (await findMessages(tx, channelId, postIds))
                .filter(isPost)
                .filter(
                    (message) =>
                        !message.post.viewed &&
                        takesReactions(message, clock.now()),
                );
            await saveMessages(
                tx,
                fresh.map((message) => ({
                    ...message,
                    post: { ...message.post, viewed: true },
                })),
            );
            for (const some of chunk(fresh, CHANNEL_LIMITS.talliesPerRequest)) {
                await signals.queueViews(
                    tx,
                    channelId,
                    some.map(({ id }) => id),
                );
            }
        });
    }

    // In turn, so that totals which the relay sends after its answer are stored after it.
    const fetchSoon = triggerFor(core, (channelId) =>
        replicas.inTurn(channelId, async () => {
            const watcher = watchers.at(-1);
            if (
                watcher?.channelId !== channelId ||
                !isMember(replicas.get(channelId))
            )
                return;
            const { live } = watcher;
            const wanted = watcher.shown.filter((id) => !live.has(id));
            for (const postIds of chunk(
                wanted,
                CHANNEL_LIMITS.talliesPerRequest,
            )) {
                const counted = await request(channelId, postIds);
                await store(channelId, counted);
                for (const { postId } of counted.tallies) live.add(postId);
            }
        }),
    );

    function resume(): void {
        const watcher = watchers.at(-1);
        if (!watcher) {
            connection.send({ type: "channel.unwatch" });
            return;
        }
        watcher.live = new Set();
        fetchSoon(watcher.channelId);
    }

    function refresh({ channelId, live, shown }: Watcher): void {
        const fresh = shown.filter((id) => !live.has(id));
        if (fresh.length === 0) return;
        lifetime.background(() => countViews(channelId, fresh));
        fetchSoon(channelId);
    }

    // A post of your own is on screen before the relay has it.
    replicas.onChange(({ after, before, id: channelId }) => {
        const watcher = watchers.at(-1);
        if (watcher?.channelId === channelId && after?.seq !== before?.seq)
            refresh(watcher);
    });
    lifetime.onEnd(
        connection.onOpen(() => {
            if (watchers.length > 0) resume();
        }),
    );
    lifetime.onEnd(
        connection.onEvent((event) => {
            if (
                event.type !== "channel.tallies" &&
                event.type !== "channel.reacted"
            )
                return;
            const { channelId } = event;
            lifetime.background(() =>
                replicas.inTurn(channelId, async () => {
                    if (event.type === "channel.tallies")
                        return store(channelId, event);
                    // This device may have reacted since, so only the relay knows which stands.
                    return store(channelId, {
                        tallies: await lookUp(channelId, [event.tally.postId]),
                    });
                }),
            );
        }),
    );

    async function lookUp(
        channelId: string,
        postIds: string[],
    ): Promise<OwnTally[]> {
        try {
            return (await request(channelId, postIds)).tallies;
        } finally {
            if (watchers.at(-1)?.channelId !== channelId) resume();
        }
    }

    return {
        lookUp,
        watch(channelId) {
            const watcher: Watcher = { channelId, live: new Set(), shown: [] };
            watchers.push(watcher);
            return {
                close() {
                    const index = watchers.indexOf(watcher);
                    if (index === -1) return;
                    watchers.splice(index, 1);
                    if (index === watchers.length) resume();
                },
                show(postIds) {
                    const isNews = postIds.some(
                        (id) => !watcher.shown.includes(id),
                    );
                    watcher.shown = postIds;
                    if (isNews) refresh(watcher);
                },
            };
        },
    };
}
