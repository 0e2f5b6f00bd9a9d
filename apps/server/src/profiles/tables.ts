import type { Sql } from "../database/database.ts";

import {
    belongsTo,
    primaryKey,
    required,
    unique,
} from "../database/columns.ts";

/** An `ownerId` is a person, a channel or a group. */
export interface ProfileTables {
    avatars: {
        createdAt: number;
        id: string;
        image: Uint8Array;
        mediaType: string;
    };
    avatarUses: { avatarId: string; ownerId: string };
    blocks: {
        blockedId: string;
        createdAt: number;
        /** When it was last asked for. A hold hides a block until it is asked for again. */
        renewedAt: number;
        userId: string;
    };
    handles: { handle: string; ownerId: string };
    users: {
        createdAt: number;
        displayName: null | string;
        email: null | string;
        id: string;
        locale: string;
        phone: null | string;
        readReceipts: number;
        /** The name and handle, for searching a list of members. */
        searchText: null | string;
    };
}

export async function createProfileTables({ schema }: Sql): Promise<void> {
    await schema
        .createTable("users")
        .addColumn("id", "text", primaryKey)
        .addColumn("email", "text", unique)
        .addColumn("phone", "text", unique)
        .addColumn("displayName", "text")
        .addColumn("searchText", "text")
        .addColumn("locale", "text", required)
        .addColumn("readReceipts", "integer", required)
        .addColumn("createdAt", "bigint", required)
        .execute();
    await schema
        .createTable("handles")
        .addColumn("handle", "text", primaryKey)
        .addColumn("ownerId", "text", (column) => column.notNull().unique())
        .execute();
    await schema
        .createTable("avatars")
        .addColumn("id", "text", primaryKey)
        .addColumn("createdAt", "bigint", required)
        .addColumn("mediaType", "text", required)
        .addColumn("image", "bytea", required)
        .execute();
    await schema
        .createTable("avatarUses")
        .addColumn("ownerId", "text", primaryKey)
        .addColumn("avatarId", "text", (column) =>
            column.notNull().references("avatars.id"),
        )
        .execute();
    await schema
        .createIndex("avatarUsesByAvatar")
        .on("avatarUses")
        .column("avatarId")
        .execute();
    await schema
        .createTable("blocks")
        .addColumn("userId", "text", belongsTo("users.id"))
        .addColumn("blockedId", "text", belongsTo("users.id"))
        .addColumn("createdAt", "bigint", required)
        .addColumn("renewedAt", "bigint", required)
        .addPrimaryKeyConstraint("blocksKey", ["userId", "blockedId"])
        .execute();
    await schema
        .createIndex("blocksByBlocked")
        .on("blocks")
        .column("blockedId")
        .execute();
}
