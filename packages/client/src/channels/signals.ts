import { reactionToken } from "@ems/crypto";
import {
    channelResults,
    charterRoutes,
    demand,
    emojiSchema,
    parseInput,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Timeline } from "../timeline/timeline.ts";
import type { Replicas } from "./replicas.ts";
import type { Posts } from "./types.ts";

import { ask } from "../charters/asking.ts";
import {
    findMessage,
    saveMessages,
    updateMessages,
} from "../timeline/messages.ts";
import { requireMember } from "./host.ts";
import { allowsReaction, takesReactions } from "./post-view.ts";
import { isPost } from "./publishing.ts";
import { isMember } from "./replicas.ts";
import { storeTallies } from "./tallies.ts";

/** What a subscriber tells the relay. It queues offline. */
export interface Signals {
    queueViews(
        tx: Transaction,
        channelId: string,
        postIds: string[],
    ): Promise<void>;
    react: Posts["react"];
}

interface Reaction {
    emoji: null | string;
    postId: string;
    token: null | Uint8Array;
    type: "react";
}

type Signal = (
    | Reaction
    | { mutedUntil: null | number; type: "mute" }
    | { postIds: string[]; type: "view" }
    | { readSeq: number; type: "read" }
) & { channelId: string };

export function createSignals(
    core: Core,
    replicas: Replicas,
    timeline: Timeline,
): Signals {
    const { clock, connection, http, outbox, storage } = core;

    /** Stops showing a reaction in advance, unless a later one has taken its place. */
    const settle = (
        tx: Transaction,
        channelId: string,
        { emoji, postId }: Reaction,
    ): Promise<void> =>
        updateMessages(tx, channelId, [postId], ({ post }) =>
            post?.queuedReaction?.emoji === emoji
                ? { post: { ...post, queuedReaction: undefined } }
                : undefined,
        );

    async function send({ channelId, ...signal }: Signal): Promise<unknown> {
        if (signal.type === "view") {
            const { postIds } = signal;
            return connection.request({
                channelId,
                postIds,
                type: "channel.view",
            });
        }
        if (signal.type !== "react") {
            const { type, ...change } = signal;
            return http.call(charterRoutes.setPreferences, {
                ...change,
                conversationId: channelId,
            });
        }
        // In turn, so that totals which the relay sends after its answer are stored after it.
        return replicas.inTurn(channelId, async () => {
            const tally = await ask(core, channelResults["channel.react"], {
                channelId,
                postId: signal.postId,
                token: signal.token,
                type: "channel.react",
            });
            await storage.write(async (tx) => {
                await storeTallies(tx, channelId, [tally]);
                await settle(tx, channelId, signal);
            });
        });
    }

    const enqueue = outbox.register<Signal>({
        async deliver([{ payload: first }, ...rest]) {
            if (!rest.some(({ payload }) => replaces(payload, first)))
                await send(first);
            return { count: 1 };
        },
        name: "channel-signal",
        async onFailed(tx, { payload }) {
            if (payload.type === "react")
                await settle(tx, payload.channelId, payload);
        },
    });

    // A lane of their own, so that they neither wait for a held post nor hold one up.
    const queue = (tx: Transaction, payload: Signal): Promise<void> =>
        enqueue(tx, {
            conversationId: `${payload.channelId}/signals`,
            payload,
        });

    timeline.onMute(async (tx, channelId, mutedUntil) => {
        if (isMember(replicas.get(channelId)))
            await queue(tx, { channelId, mutedUntil, type: "mute" });
    });
    timeline.onRead("channel", async (tx, channelId, posts) => {
        const readSeq = posts.reduce(
            (most, { position }) => Math.max(most, position),
            0,
        );
        if (isMember(replicas.get(channelId)))
            await queue(tx, { channelId, readSeq, type: "read" });
    });

    return {
        queueViews: (tx, channelId, postIds) =>
            queue(tx, { channelId, postIds, type: "view" }),
        async react(channelId, postId, typed) {
            const emoji = parseInput(emojiSchema.nullable(), typed);
            const { settings } = requireMember(replicas, channelId).charter;
            await storage.write(async (tx) => {
                const message = await findMessage(tx, channelId, postId);
                demand(isPost(message), "There is no such post", "not_found");
                const { reactionKey } = message.post;
                demand(
                    reactionKey &&
                        takesReactions(message, clock.now()) &&
                        (emoji === null || allowsReaction(settings, emoji)),
                    "The post does not take this reaction",
                    "reactions_closed",
                );
                const scope = { channelId, postId, reactionKey };
                const token =
                    emoji === null ? null : reactionToken(scope, emoji);
                const post = { ...message.post, queuedReaction: { emoji } };
                await saveMessages(tx, [{ ...message, post }]);
                await queue(tx, {
                    channelId,
                    emoji,
                    postId,
                    token,
                    type: "react",
                });
            });
        },
    };
}

function replaces(later: Signal, earlier: Signal): boolean {
    if (later.type === "react" && earlier.type === "react")
        return later.postId === earlier.postId;
    return later.type === earlier.type && later.type !== "view";
}
