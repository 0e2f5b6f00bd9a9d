import type { Primitives } from "@ems/crypto";
import type { ChannelRecord, Charter, StoredRecord } from "@ems/protocol";

import { openPost, pack, sealPost, unlessRefused } from "@ems/crypto";
import {
    displayNameSchema,
    keySchema,
    openRecord,
    parsePacked,
} from "@ems/protocol";
import { z } from "zod";

import type { MessageContent } from "../timeline/content.ts";

import { mapInSteps } from "../support/steps.ts";
import { sentContentSchema } from "../timeline/content.ts";
import { keysBackFrom } from "./sealed-keys.ts";

const bodySchema = z.object({
    authorName: displayNameSchema.optional().catch(undefined),
    content: z.unknown(),
    reactionKey: keySchema,
});

/** What is sealed inside a post, and again inside each edit. */
export interface PostBody {
    authorName?: string | undefined;
    content: MessageContent;
    reactionKey?: Uint8Array | undefined;
}

export interface ReceivedRecord extends ChannelRecord, StoredRecord {}

/** Drops any record that is not what its signer signed. */
export async function checkSignatures(
    crypto: Primitives,
    channelId: string,
    records: readonly StoredRecord[],
): Promise<ReceivedRecord[]> {
    const checked = await mapInSteps(records, (stored) => {
        const record = unlessRefused(() =>
            openRecord(crypto, channelId, stored),
        );
        return record ? [{ ...stored, ...record }] : [];
    });
    return checked.flat();
}

/** The bodies of those records that still have one. */
export function openBodies(
    crypto: Primitives,
    charter: Charter,
    newest: { key: Uint8Array; number: number },
    records: readonly ReceivedRecord[],
): Map<ReceivedRecord, PostBody> {
    const oldest = records.reduce(
        (least, { epoch }) => Math.min(least, epoch),
        newest.number,
    );
    const keys = keysBackFrom(crypto, charter, newest, oldest);
    const bodies = new Map<ReceivedRecord, PostBody>();
    for (const record of records) {
        const { body, epoch, postId, revision } = record;
        const epochKey = keys.get(epoch);
        if (!body) continue;
        const opened =
            epochKey &&
            unlessRefused(() => {
                const scope = {
                    channelId: charter.id,
                    epochKey,
                    postId,
                    revision,
                };
                return parsePacked(bodySchema, openPost(crypto, scope, body));
            });
        const content = sentContentSchema.safeParse(opened?.content).data ?? {
            kind: opened ? "unsupported" : "undecryptable",
        };
        bodies.set(record, { ...opened, content });
    }
    return bodies;
}

export function sealBody(
    crypto: Primitives,
    scope: Parameters<typeof sealPost>[1],
    { authorName, content, reactionKey }: PostBody,
): Uint8Array {
    return sealPost(crypto, scope, pack({ authorName, content, reactionKey }));
}
