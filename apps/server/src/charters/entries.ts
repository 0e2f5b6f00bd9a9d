import type { ChangeOf, Charter, Entry, Primitives } from "@ems/protocol";

import {
    demand,
    documentHash,
    foldEntry,
    readEntry,
    sameMark,
} from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Edit } from "./editing.ts";

import { prepared } from "../database/prepared.ts";
import { indexable } from "../database/search.ts";
import { requireWholeJoinLog } from "../groups/joins.ts";
import { setAvatar } from "../profiles/avatars.ts";
import { setHandle } from "../profiles/handles.ts";
import { requireMember, requireOwnSignature } from "./access.ts";
import { BATCH_ROWS, type Budget, readWithin } from "./paging.ts";
import { findByKey, lastRecordOf, noSuchMember } from "./roster.ts";

const selectEntries = prepared(
    (
        sql,
        { after, id, through }: { after: number; id: string; through: number },
    ) =>
        sql
            .selectFrom("charterEntries")
            .select(["version as position", "bytes"])
            .where("conversationId", "=", id)
            .where("version", ">", after)
            .where("version", "<=", through)
            .orderBy("version")
            .limit(BATCH_ROWS),
);

/** Folds the entry in, and brings everything that is kept beside the charter in line with it. */
export async function appendEntry(
    edit: Edit,
    crypto: Primitives,
    bytes: Uint8Array,
    linkName = "",
): Promise<void> {
    const before = edit.charter;
    const { change } = readEntry(bytes);
    edit.charter = foldEntry(crypto, before, bytes);
    await requireWholeJoinLog(edit, crypto, before);
    await storeEntry(edit, bytes);
    if (change.type === "role") await applyRole(edit, before, change);
    if (change.type === "profile") await applyProfile(edit);
    if (change.type === "link") await addLink(edit, change, linkName);
    if (change.type === "accept") moveOwnership(edit);
    await revokeLinks(
        edit,
        Object.keys(before.links).filter((key) => !(key in edit.charter.links)),
    );
}

export async function applyProfile({ charter, sql }: Edit): Promise<void> {
    const { id, profile, visibility } = charter;
    await setHandle(sql, id, profile.handle);
    await setAvatar(sql, id, profile.avatarId);
    if (visibility === "private") return;
    const searchText = indexable(
        `${profile.handle ?? ""} ${profile.name} ${profile.description}`,
    );
    await sql
        .updateTable("conversations")
        .set({ listing: JSON.stringify(profile), searchText })
        .where("id", "=", id)
        .execute();
}

/** The caller's own entry, or nothing if it is the head already and only its reply was lost. */
export function newEntryOf(
    edit: Edit,
    crypto: Primitives,
    bytes: Uint8Array,
): Entry | undefined {
    requireMember(edit);
    const entry = readEntry(bytes);
    requireOwnSignature(edit, entry.signer);
    return documentHash(crypto, bytes) === edit.charter.head
        ? undefined
        : entry;
}

export async function readEntries(
    sql: Sql,
    { id, version }: Pick<Charter, "id" | "version">,
    after: number,
    budget: Budget,
): Promise<{ entries: Uint8Array[]; more: boolean }> {
    const { more, rows } = await readWithin(
        budget,
        { after, through: version },
        (range) => selectEntries(sql, { ...range, id }),
        ({ bytes }) => bytes.length,
    );
    return { entries: rows.map(({ bytes }) => bytes), more };
}

export async function rememberAdmin(
    { conversation, sql }: Edit,
    memberKey: string,
    userId: string,
): Promise<void> {
    await sql
        .insertInto("admins")
        .values({
            conversationId: conversation.id,
            memberKey,
            recordCount: 0,
            userId,
        })
        .onConflict((conflict) =>
            conflict
                .columns(["conversationId", "memberKey"])
                .doUpdateSet({ userId }),
        )
        .execute();
}

export async function storeEntry(
    { charter, conversation, sql }: Edit,
    bytes: Uint8Array,
): Promise<void> {
    const { head, id: conversationId, version } = charter;
    const state = JSON.stringify(charter);
    Object.assign(conversation, { head, version });
    await sql
        .insertInto("charterEntries")
        .values({ bytes, conversationId, version })
        .execute();
    await sql
        .updateTable("charters")
        .set({ state })
        .where("conversationId", "=", conversationId)
        .execute();
}

async function addLink(
    { conversation, now, sql }: Edit,
    { key, link }: ChangeOf<"link">,
    name: string,
): Promise<void> {
    const { expiresAt, maxUses } = link;
    const added = await sql
        .insertInto("links")
        .values({
            conversationId: conversation.id,
            createdAt: now,
            expiresAt,
            key,
            maxUses,
            name,
            uses: 0,
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning("key")
        .executeTakeFirst();
    demand(added, "A revoked link cannot come back");
}

async function applyRole(
    edit: Edit,
    before: Charter,
    { lastRecord, member }: ChangeOf<"role">,
): Promise<void> {
    const holder = await findByKey(edit, member);
    if (!(member in before.admins)) {
        if (holder?.standing !== "member") throw noSuchMember();
        await rememberAdmin(edit, member, holder.userId);
    }
    demand(
        sameMark(lastRecord, await lastRecordOf(edit.sql, before.id, member)),
        "The entry does not name the member's last record",
        "posts_changed",
    );
    if (holder) edit.affected.add(holder.userId);
}

function moveOwnership({ affected, conversation, userId }: Edit): void {
    if (conversation.ownerId) affected.add(conversation.ownerId);
    affected.add(userId);
    conversation.ownerId = userId;
}

async function revokeLinks(
    { conversation, now, sql }: Edit,
    keys: string[],
): Promise<void> {
    if (keys.length === 0) return;
    await sql
        .updateTable("links")
        .set({ revokedAt: now })
        .where("conversationId", "=", conversation.id)
        .where("key", "in", keys)
        .execute();
}
