import type {
    Charter,
    Deed,
    Ending,
    LinkUse,
    Membership,
    ReportReason,
} from "@ems/protocol";

import { sql } from "kysely";

import type { Sql } from "../database/database.ts";

import {
    belongsTo,
    indexBy,
    primaryKey,
    required,
} from "../database/columns.ts";

export interface CharterTables {
    /** Each key that is or was an admin's, and the end of its chain of records. */
    admins: {
        conversationId: string;
        memberKey: string;
        recordCount: number;
        recordHash: null | string;
        userId: null | string;
    };
    charterEntries: {
        bytes: Uint8Array;
        conversationId: string;
        version: number;
    };
    /** The folded charter, as JSON. */
    charters: { conversationId: string; state: string };
    conversations: Conversation & {
        /** The owner's signature on its deletion. */
        endProof: null | Uint8Array;
        /** A public conversation's profile as JSON, and the text that Discover searches. */
        listing: null | string;
        searchText: null | string;
    };
    deeds: Omit<Deed, "subject"> & {
        conversationId: string;
        subjectId: null | string;
    };
    links: LinkUse & {
        conversationId: string;
        createdAt: number;
        key: string;
        name: string;
    };
    members: Member;
    reports: {
        at: number;
        conversationId: string;
        note: string;
        reason: ReportReason;
        userId: string;
    };
}

/** It outlives its deletion, emptied, so that the id cannot be founded again. */
export interface Conversation extends Pick<
    Charter,
    "head" | "history" | "id" | "kind" | "version"
> {
    ending: Extract<Ending, "deleted" | "taken_down"> | null;
    lastSeq: number;
    memberCount: number;
    ownerId: null | string;
    requestCount: number;
    /** Numbers each change of standing and each deed. */
    revision: number;
}

export interface Member {
    /** The one that signed the card. After "Start fresh" it is no longer the account's. */
    accountKey: Uint8Array;
    admission: null | Uint8Array;
    card: Uint8Array;
    cardHash: string;
    conversationId: string;
    /** Their signature on their last leaving. */
    endProof: null | Uint8Array;
    /** When the row may go, once its seat is vacated. Members, requests and bans stay. */
    forgetAt: null | number;
    grant: null | Uint8Array;
    joinedSeq: number;
    /** Kept until a manager vacates it, so it may be an earlier card's. */
    leaf: null | number;
    memberKey: string;
    mutedUntil: null | number;
    readSeq: number;
    revision: number;
    /** A copy of the account's, so that a search reads one index and nothing else. */
    searchText: null | string;
    /** The seed that the grant's path keys are from. Null unless this card has a member's seat. */
    seatGeneration: null | number;
    since: number;
    standing: Standing;
    userId: string;
}

export type Standing =
    Exclude<Ending, Conversation["ending"]> | Membership["standing"];

const inConversation = belongsTo("conversations.id");

export async function createCharterTables(database: Sql): Promise<void> {
    await createConversations(database);
    await createMembers(database);
    await createOversight(database);
}

async function createConversations({ schema }: Sql): Promise<void> {
    await schema
        .createTable("conversations")
        .addColumn("id", "text", primaryKey)
        .addColumn("kind", "text", required)
        .addColumn("history", "text", required)
        .addColumn("head", "text", required)
        .addColumn("version", "integer", required)
        .addColumn("lastSeq", "bigint", required)
        .addColumn("revision", "bigint", required)
        .addColumn("memberCount", "integer", required)
        .addColumn("requestCount", "integer", required)
        .addColumn("ownerId", "text", (column) =>
            column.references("users.id").onDelete("set null"),
        )
        .addColumn("ending", "text")
        .addColumn("endProof", "bytea")
        .addColumn("searchText", "text")
        .addColumn("listing", "text")
        .execute();
    await indexBy(schema, "conversations", "ending");
    await indexBy(schema, "conversations", "ownerId");
    await schema
        .createIndex("conversationsBySize")
        .on("conversations")
        .columns(["memberCount", "id", "kind", "searchText"])
        .where("searchText", "is not", null)
        .execute();
    await schema
        .createTable("charters")
        .addColumn("conversationId", "text", (column) =>
            inConversation(column).primaryKey(),
        )
        .addColumn("state", "text", required)
        .execute();
    await schema
        .createTable("charterEntries")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("version", "integer", required)
        .addColumn("bytes", "bytea", required)
        .addPrimaryKeyConstraint("charterEntriesKey", [
            "conversationId",
            "version",
        ])
        .execute();
    await schema
        .createTable("links")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("key", "text", required)
        .addColumn("name", "text", required)
        .addColumn("uses", "integer", required)
        .addColumn("maxUses", "integer")
        .addColumn("createdAt", "bigint", required)
        .addColumn("expiresAt", "bigint")
        .addColumn("revokedAt", "bigint")
        .addPrimaryKeyConstraint("linksKey", ["conversationId", "key"])
        .execute();
}

async function createMembers({ schema }: Sql): Promise<void> {
    await schema
        .createTable("members")
        .addColumn("conversationId", "text", inConversation)
        // Not tied to `users`: a deleted account's seat has yet to be vacated.
        .addColumn("userId", "text", required)
        .addColumn("standing", "text", required)
        .addColumn("since", "bigint", required)
        .addColumn("revision", "bigint", required)
        .addColumn("searchText", "text")
        .addColumn("forgetAt", "bigint")
        .addColumn("joinedSeq", "bigint", required)
        .addColumn("readSeq", "bigint", required)
        .addColumn("mutedUntil", "bigint")
        .addColumn("leaf", "bigint")
        .addColumn("seatGeneration", "integer")
        .addColumn("memberKey", "text", required)
        .addColumn("accountKey", "bytea", required)
        .addColumn("cardHash", "text", required)
        .addColumn("card", "bytea", required)
        .addColumn("admission", "bytea")
        .addColumn("grant", "bytea")
        .addColumn("endProof", "bytea")
        .addPrimaryKeyConstraint("membersKey", ["conversationId", "userId"])
        .addUniqueConstraint("membersByKey", ["conversationId", "memberKey"])
        .execute();
    await schema
        .createIndex("membersByUser")
        .on("members")
        .column("userId")
        .execute();
    await schema
        .createIndex("membersByStanding")
        .on("members")
        .columns(["conversationId", "standing", "revision", "searchText"])
        .execute();
    await schema
        .createIndex("membersBySeat")
        .on("members")
        .columns(["conversationId", "standing", "seatGeneration", "revision"])
        .execute();
    await schema
        .createIndex("membersDeparted")
        .on("members")
        .columns(["conversationId", "leaf"])
        .where(sql.ref("standing"), "!=", "member")
        .execute();
    await schema
        .createIndex("membersToForget")
        .on("members")
        .column("forgetAt")
        .where("forgetAt", "is not", null)
        .execute();
    await schema
        .createTable("admins")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("memberKey", "text", required)
        .addColumn("userId", "text", (column) =>
            column.references("users.id").onDelete("set null"),
        )
        .addColumn("recordCount", "bigint", required)
        .addColumn("recordHash", "text")
        .addPrimaryKeyConstraint("adminsKey", ["conversationId", "memberKey"])
        .execute();
    await indexBy(schema, "admins", "userId");
}

async function createOversight({ schema }: Sql): Promise<void> {
    await schema
        .createTable("deeds")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("id", "bigint", required)
        .addColumn("at", "bigint", required)
        .addColumn("type", "text", required)
        .addColumn("actor", "text", required)
        .addColumn("subjectId", "text", (column) =>
            column.references("users.id").onDelete("set null"),
        )
        .addColumn("postId", "text")
        .addPrimaryKeyConstraint("deedsKey", ["conversationId", "id"])
        .execute();
    await indexBy(schema, "deeds", "subjectId");
    await schema.createIndex("deedsByAge").on("deeds").column("at").execute();
    await schema
        .createTable("reports")
        .addColumn("conversationId", "text", inConversation)
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("at", "bigint", required)
        .addColumn("reason", "text", required)
        .addColumn("note", "text", required)
        .addPrimaryKeyConstraint("reportsKey", ["conversationId", "userId"])
        .execute();
    await indexBy(schema, "reports", "userId");
}
