import { GROUP_LIMITS, LIMITS } from "@ems/protocol";
import { sql as raw } from "kysely";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Services } from "../services.ts";

import { sweepRows } from "../database/sweep-rows.ts";
import { asGroupMember } from "./access.ts";

/** Finding the slowest device takes a pass over the members, so a large group waits for the sweep. */
export async function acknowledge(
    services: Services,
    { deviceId, userId }: DeviceLogin,
    groupId: string,
    claimed: number,
): Promise<void> {
    const isSmall = await services.database.write(async (sql) => {
        const { conversation } = await asGroupMember(sql, groupId, userId);
        const seq = Math.min(claimed, conversation.lastSeq);
        await sql
            .insertInto("groupCursors")
            .values({ deviceId, groupId, seq })
            .onConflict((conflict) =>
                conflict
                    .columns(["deviceId", "groupId"])
                    .doUpdateSet({ seq })
                    .where("groupCursors.seq", "<", seq),
            )
            .execute();
        return conversation.memberCount <= GROUP_LIMITS.smallGroup;
    });
    if (isSmall) await dropDelivered(services, groupId);
}

export async function purgeGroup(
    { database }: Services,
    groupId: string,
): Promise<void> {
    await sweepRows(database, "groupMessages", ["groupId", "seq"], (row) =>
        row("groupId", "=", groupId),
    );
    await sweepRows(database, "groupCursors", ["deviceId", "groupId"], (row) =>
        row("groupId", "=", groupId),
    );
    await sweepRows(database, "groupJoins", ["groupId", "position"], (row) =>
        row("groupId", "=", groupId),
    );
}

export async function sweepGroups(services: Services): Promise<void> {
    const { database, now } = services;
    await sweepRows(database, "groupMessages", ["groupId", "seq"], (row) =>
        row("sentAt", "<=", now() - LIMITS.relayRetentionMs),
    );
    const waiting = await database.read
        .selectFrom("groupMessages")
        .select("groupId")
        .distinct()
        .execute();
    for (const { groupId } of waiting) await dropDelivered(services, groupId);
}

async function dropDelivered(
    { database }: Services,
    groupId: string,
): Promise<void> {
    const { read } = database;
    const reached = raw<number>`case when ${raw.ref("seq")} > ${raw.ref("joinedSeq")} then ${raw.ref("seq")} else ${raw.ref("joinedSeq")} end`;
    const { slowest } = await read
        .selectFrom("members")
        .innerJoin("devices", "devices.userId", "members.userId")
        .leftJoin("groupCursors", (join) =>
            join
                .onRef("deviceId", "=", "devices.id")
                .onRef("groupId", "=", "conversationId"),
        )
        .select(({ fn }) => fn.min<null | number>(reached).as("slowest"))
        .where("conversationId", "=", groupId)
        .where("standing", "=", "member")
        .executeTakeFirstOrThrow();
    await sweepRows(database, "groupMessages", ["groupId", "seq"], (row) =>
        row.and([row("groupId", "=", groupId), row("seq", "<=", slowest ?? 0)]),
    );
}
