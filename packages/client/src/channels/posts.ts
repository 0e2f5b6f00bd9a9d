import type { Action, ChannelRecord } from "@ems/protocol";

import { randomId, randomKey } from "@ems/crypto";
import { demand, parseInput, postIdOf, requirePermission } from "@ems/protocol";

import type { CharterHost } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { OwnProfile } from "../profiles/own-profile.ts";
import type { SentContent } from "../timeline/content.ts";
import type { Post, Publish } from "./publishing.ts";
import type { Replicas } from "./replicas.ts";
import type { PostOptions, Posts } from "./types.ts";

import { cleanText, sentContentSchema, textOf } from "../timeline/content.ts";
import { clearDraft } from "../timeline/conversations.ts";
import {
    appendMessage,
    findMessage,
    saveMessages,
} from "../timeline/messages.ts";
import { requireMember } from "./host.ts";
import { createPostCourier } from "./post-courier.ts";
import { isPost } from "./publishing.ts";
import { NO_TALLY } from "./replay.ts";

/** A published post's position is its seq. Those that wait stay below them all, from here on. */
const FIRST_QUEUED_POSITION = 2 ** 48;

interface PostParts {
    host: CharterHost;
    profile: OwnProfile;
    publish: Publish;
    refresh: (channelId: string) => Promise<void>;
    replicas: Replicas;
}

export function createPosts(
    core: Core,
    { host, profile, publish, refresh, replicas }: PostParts,
): Omit<Posts, "react"> {
    const { clock, crypto, outbox, storage } = core;
    const enqueue = outbox.register(createPostCourier(core, host, publish));

    replicas.onChange(({ after, before, id: channelId }) => {
        const wasHeld = before?.charter.keyring?.reseeding;
        if (wasHeld && (after?.charter !== before.charter || after.ending))
            outbox.wake(channelId);
    });

    /** `change` gives the post as it should be published, or nothing if it already is so. */
    const revise = (
        channelId: string,
        postId: string,
        kind: Exclude<ChannelRecord["kind"], "post">,
        change: (post: Post) => Post | undefined,
    ): Promise<void> =>
        host.act(channelId, undefined, async (acting) => {
            const post = await storage.read((reader) =>
                findMessage(reader, channelId, postId),
            );
            demand(
                isPost(post) && post.post.chainLength !== undefined,
                "There is no such post",
                "not_found",
            );
            const own = post.authorId === acting.me.memberKey;
            const action: Action =
                kind === "pin" || kind === "unpin"
                    ? { type: "pin" }
                    : { own, type: `${kind}Post` };
            requirePermission(acting.charter, acting.me.memberKey, action);
            if (post.content.kind === "deleted") {
                demand(
                    kind === "delete",
                    "The post is deleted",
                    "post_deleted",
                );
                return;
            }
            const changed = change(post);
            if (changed) await publish(acting, kind, [changed]);
        });

    // Only the relay knows whether a discarded post reached it. If so, catching up brings it back.
    const retract = outbox.register<string>({
        async deliver([{ conversationId: channelId, payload: postId }]) {
            await refresh(channelId);
            const isPublished = await storage.read((reader) =>
                findMessage(reader, channelId, postId),
            );
            if (isPublished)
                await revise(channelId, postId, "delete", (post) => post);
            return { count: 1 };
        },
        name: "channel-retraction",
    });
    outbox.onDiscard(async (tx, { conversationId, id }) => {
        if (replicas.get(conversationId))
            await retract(tx, { conversationId, payload: id });
    });

    async function send(
        channelId: string,
        typed: SentContent,
        { silent = false }: PostOptions = {},
        fromDraft = false,
    ): Promise<string> {
        const content = parseInput(sentContentSchema, typed);
        const { charter, membership } = requireMember(replicas, channelId);
        const author = membership.memberKey;
        requirePermission(charter, author, { type: "post" });
        const nonce = randomId(crypto);
        const id = postIdOf(crypto, channelId, { author, nonce });
        const ownName =
            profile.state.getState().account?.displayName ?? undefined;
        const authorName = charter.settings.showAuthors ? ownName : undefined;
        const reactionKey = randomKey(crypto);
        await storage.writeShared(async (tx) => {
            const message = await appendMessage(tx, {
                authorId: author,
                content,
                conversationId: channelId,
                id,
                post: {
                    authorName,
                    nonce,
                    reactionKey,
                    revision: 0,
                    silent,
                    tally: NO_TALLY,
                },
                sentAt: clock.now(),
                state: "sending",
                unread: false,
            });
            if (message.position < FIRST_QUEUED_POSITION) {
                await saveMessages(tx, [
                    { ...message, position: FIRST_QUEUED_POSITION },
                ]);
            }
            await enqueue(tx, {
                conversationId: channelId,
                messageId: id,
                payload: null,
            });
            if (fromDraft) await clearDraft(tx, channelId);
        });
        return id;
    }

    return {
        delete: (channelId, postId) =>
            revise(channelId, postId, "delete", (post) => post),
        edit: (channelId, postId, typed) =>
            revise(channelId, postId, "edit", (post) => {
                const text = cleanText(typed);
                const content = parseInput(sentContentSchema, {
                    ...post.content,
                    text,
                });
                return text === textOf(post.content)
                    ? undefined
                    : { ...post, content };
            }),
        pin: (channelId, postId, pinned) =>
            revise(channelId, postId, pinned ? "pin" : "unpin", (post) =>
                pinned === (post.post.pinned ?? false) ? undefined : post,
            ),
        send: (channelId, content, options) =>
            send(channelId, content, options),
        sendText: async (channelId, text, options) =>
            send(
                channelId,
                { kind: "text", text: cleanText(text) },
                options,
                true,
            ),
    };
}
