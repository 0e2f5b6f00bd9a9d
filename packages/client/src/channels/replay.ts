import type { Message } from "../timeline/messages.ts";
import type { PostBody, ReceivedRecord } from "./opening.ts";
import type { PostDetails } from "./types.ts";

export const NO_TALLY: PostDetails["tally"] = {
    mine: null,
    reactions: [],
    views: 0,
};

interface Viewer {
    channelId: string;
    memberKey: string | undefined;
    now: number;
    readSeq: number;
}

/** Whether a post's body was replaced by a record that comes after these. */
export function awaitsBody(records: readonly ReceivedRecord[]): boolean {
    const waiting = new Set<string>();
    for (const { body, bodyHash, kind, postId } of records) {
        if (body ?? kind === "delete") waiting.delete(postId);
        else if (bodyHash) waiting.add(postId);
    }
    return waiting.size > 0;
}

/** The posts that these vetted records add or change, given those that the device has. */
export function replayRecords(
    viewer: Viewer,
    known: readonly Message[],
    records: readonly ReceivedRecord[],
    bodies: ReadonlyMap<ReceivedRecord, PostBody>,
): Message[] {
    const before = new Map(known.map((message) => [message.id, message]));
    const changed = new Map<string, Message>();
    for (const record of records) {
        const post = changed.get(record.postId) ?? before.get(record.postId);
        const body = bodies.get(record);
        const next =
            record.kind === "post"
                ? published(viewer, post, record, body)
                : post && revised(post, record, body);
        if (next) changed.set(record.postId, next);
    }
    // A post that was gone before the device ever showed it leaves no placeholder.
    return [...changed.values()].filter(
        ({ content, id }) => content.kind !== "deleted" || before.has(id),
    );
}

function published(
    { channelId, memberKey, now, readSeq }: Viewer,
    queued: Message | undefined,
    record: ReceivedRecord,
    body: PostBody | undefined,
): Message | undefined {
    if (queued?.post?.chainLength !== undefined) return undefined;
    const own = record.author === memberKey;
    return {
        ...queued,
        authorId: record.author,
        content: body?.content ?? { kind: "undecryptable" },
        conversationId: channelId,
        failure: undefined,
        id: record.postId,
        position: record.seq,
        post: {
            authorName: body?.authorName,
            chainLength: record.mark.length,
            nonce: record.nonce,
            reactionKey: body?.reactionKey,
            receivedAt: now,
            revision: 0,
            silent: record.silent,
            tally: NO_TALLY,
        },
        sentAt: record.at,
        state: own ? "sent" : "received",
        unread: !own && record.seq > readSeq,
    };
}

function revised(
    message: Message,
    { at, kind, revision }: ReceivedRecord,
    body: PostBody | undefined,
): Message | undefined {
    const { post } = message;
    if (!post || message.content.kind === "deleted") return undefined;
    if (kind === "delete") {
        const {
            authorName,
            editedAt,
            pinned,
            queuedReaction,
            reactionKey,
            ...rest
        } = post;
        return {
            ...message,
            content: { kind: "deleted" },
            post: { ...rest, revision, tally: NO_TALLY },
            translation: undefined,
            unread: false,
        };
    }
    if (revision <= post.revision) return undefined;
    if (kind !== "edit") {
        return {
            ...message,
            post: { ...post, pinned: kind === "pin", revision },
        };
    }
    if (!body) return { ...message, post: { ...post, revision } };
    const { authorName, content, reactionKey = post.reactionKey } = body;
    return {
        ...message,
        content,
        post: { ...post, authorName, editedAt: at, reactionKey, revision },
        translation: undefined,
    };
}
