import type { ChannelRecord, SealedRecord } from "@ems/protocol";

import { admitRecord, demand, KIB, LIMITS, openRecord } from "@ems/protocol";
import { sumBy } from "es-toolkit";

import type { Edit } from "../charters/editing.ts";
import type { Services } from "../services.ts";

import { requireMember, requireOwnSignature } from "../charters/access.ts";
import { editConversation, recordDeed } from "../charters/editing.ts";
import { lastRecordOf } from "../charters/roster.ts";
import { RATES } from "../limits/rates.ts";
import { expireBlobs } from "../media/purging.ts";
import { findPost } from "./tallies.ts";

/** Stores every record or none. Nothing here depends on the size of the audience. */
export function publish(
    services: Services,
    userId: string,
    { channelId, records }: { channelId: string; records: SealedRecord[] },
): Promise<{ at: number; seq: number }> {
    const { crypto, limiter } = services;
    const sizeKiB = sumBy(records, ({ body }) =>
        Math.ceil((body?.length ?? 1) / KIB),
    );
    return editConversation(
        services,
        { conversationId: channelId, userId },
        async (edit) => {
            requireMember(edit);
            await limiter.take(RATES.recordKiB, userId, sizeKiB);
            const seq = edit.conversation.lastSeq + 1;
            for (const sealed of records)
                await store(
                    edit,
                    sealed,
                    openRecord(crypto, channelId, sealed),
                );
            return { at: edit.now, seq };
        },
    );
}

async function revisePost(
    { conversation, now, sql }: Edit,
    { kind, postId, revision }: ChannelRecord,
): Promise<void> {
    const change = {
        revision,
        touchedAt: now,
        ...(kind === "delete" && { deleted: 1, openUntil: 0, views: 0 }),
    };
    const openUntil = kind === "post" ? now + LIMITS.relayRetentionMs : 0;
    await sql
        .insertInto("posts")
        .values({
            conversationId: conversation.id,
            deleted: 0,
            id: postId,
            openUntil,
            talliedAt: 0,
            views: 0,
            ...change,
        })
        .onConflict((conflict) => conflict.column("id").doUpdateSet(change))
        .execute();
    if (kind === "edit" || kind === "delete") {
        // The headers stay, since they link the signer's chain.
        await sql
            .updateTable("records")
            .set({ body: null })
            .where("postId", "=", postId)
            .where("body", "is not", null)
            .execute();
    }
    if (kind !== "delete") return;
    await sql
        .deleteFrom("reactionCounts")
        .where("postId", "=", postId)
        .execute();
    await expireBlobs(sql, {
        conversationId: conversation.id,
        messageId: postId,
    });
}

async function store(
    edit: Edit,
    sealed: SealedRecord,
    record: ChannelRecord,
): Promise<void> {
    const { charter, conversation, now, sql, userId } = edit;
    const { bodyHash, kind, mark, postId, signer, silent } = record;
    requireOwnSignature(edit, signer);
    const post = await findPost(sql, charter.id, postId);
    admitRecord(charter, record, {
        lastRecord: await lastRecordOf(sql, charter.id, signer),
        post: post && { deleted: post.deleted === 1, revision: post.revision },
    });
    demand(
        (sealed.body === null) === (bodyHash === null),
        "A post or an edit comes with its body",
    );

    await revisePost(edit, record);
    conversation.lastSeq += 1;
    const announcerId = kind === "post" && !silent ? userId : null;
    await sql
        .insertInto("records")
        .values({
            ...sealed,
            announcerId,
            at: now,
            conversationId: charter.id,
            postId,
            seq: conversation.lastSeq,
        })
        .execute();
    await sql
        .updateTable("admins")
        .set({ recordCount: mark.length, recordHash: mark.hash })
        .where("conversationId", "=", charter.id)
        .where("memberKey", "=", signer)
        .execute();
    if (kind !== "post") await recordDeed(edit, kind, { postId });
}
