import type { ChannelRecord, Mark, SealedRecord } from "@ems/protocol";

import { channelResults, demand, LIMITS, signRecord } from "@ems/protocol";

import type { Acting } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Message } from "../timeline/messages.ts";
import type { Feed } from "./feed.ts";
import type { Replicas } from "./replicas.ts";
import type { PostDetails } from "./types.ts";

import { ask } from "../charters/asking.ts";
import { isTransient } from "../errors.ts";
import { currentKey } from "./epoch-keys.ts";
import { requireMember } from "./host.ts";
import { sealBody } from "./opening.ts";

export type Post = Message & { post: PostDetails };

/** Seals and signs a record about each post, for the charter and key of this moment. */
export type Publish = (
    acting: Acting,
    kind: ChannelRecord["kind"],
    posts: readonly Post[],
) => Promise<void>;

export function createPublish(
    core: Core,
    replicas: Replicas,
    feed: Feed,
): Publish {
    const { crypto } = core;

    return async ({ charter, me }, kind, posts) => {
        const channelId = charter.id;
        const hasBody = kind === "post" || kind === "edit";
        demand(
            !(hasBody && charter.keyring?.reseeding),
            "New keys are on their way",
            "rekey_pending",
        );
        const epochKey =
            hasBody && (await currentKey(core, replicas, charter)).key;
        let previous: Mark = requireMember(replicas, channelId).membership
            .lastRecord;

        const records = posts.map(
            ({ authorId, content, id: postId, post }): SealedRecord => {
                const revision =
                    kind === "post"
                        ? 0
                        : Math.min(post.revision + 1, Number.MAX_SAFE_INTEGER);
                const body = epochKey
                    ? sealBody(
                          crypto,
                          { channelId, epochKey, postId, revision },
                          { ...post, content },
                      )
                    : null;
                demand(
                    (body?.length ?? 0) <= LIMITS.ciphertextBytes,
                    "The post is too large",
                    "too_large",
                );
                const { nonce, silent } = post;
                const draft = {
                    author: authorId,
                    kind,
                    nonce,
                    previous,
                    revision,
                    silent,
                };
                const { header, mark } = signRecord(
                    crypto,
                    me.signing,
                    charter,
                    draft,
                    body,
                );
                previous = mark;
                return { body, header };
            },
        );
        const { at, seq } = await ask(core, channelResults["channel.publish"], {
            channelId,
            records,
            type: "channel.publish",
        });
        const stored = records.map((record, offset) => ({
            ...record,
            at,
            seq: seq + offset,
        }));
        await feed.takeRecords(channelId, stored).catch((error: unknown) => {
            // The relay has them, so this has succeeded: the next sync brings them here.
            if (!isTransient(error)) throw error;
        });
    };
}

export function isPost(message: Message | undefined): message is Post {
    return message?.post !== undefined;
}
