import type { ServerEvent } from "@ems/protocol";

import { GROUP_LIMITS } from "@ems/protocol";

import type { Conversation } from "../charters/tables.ts";
import type { Services } from "../services.ts";

import { announceLostSeats } from "../calls/news.ts";
import { prepared } from "../database/prepared.ts";
import { accountTopic } from "../socket/signals.ts";

type Announcer = Pick<Services, "bus" | "database">;

const selectMembers = prepared((sql, { groupId }: { groupId: string }) =>
    sql
        .selectFrom("members")
        .select("userId")
        .where("conversationId", "=", groupId)
        .where("standing", "=", "member"),
);

const selectAdmins = prepared((sql, { groupId }: { groupId: string }) =>
    sql
        .selectFrom("admins")
        .select("userId")
        .where("conversationId", "=", groupId)
        .where("userId", "is not", null)
        .$narrowType<{ userId: string }>(),
);

/** In a large group only admins hear of each join, or joins would cost the square of its size. */
export async function announceGroupChange(
    { bus, database }: Announcer,
    before: Conversation,
    after: Conversation,
    affected: ReadonlySet<string>,
): Promise<void> {
    const { id: groupId, lastSeq, memberCount, version } = after;
    if (memberCount < before.memberCount)
        await announceLostSeats({ bus, database }, groupId, affected);
    const isForAll =
        version > before.version ||
        lastSeq > before.lastSeq ||
        memberCount <= GROUP_LIMITS.smallGroup;
    const rows = await (isForAll ? selectMembers : selectAdmins)(
        database.read,
        { groupId },
    );
    const event: ServerEvent = { groupId, type: "group.changed" };
    for (const userId of new Set([
        ...affected,
        ...rows.map((row) => row.userId),
    ]))
        bus.publish(accountTopic(userId), { event, kind: "event" });
}

export async function tellOtherMembers(
    { bus, database }: Announcer,
    groupId: string,
    senderId: string,
    events: ServerEvent[],
): Promise<void> {
    if (events.length === 0) return;
    for (const { userId } of await selectMembers(database.read, { groupId })) {
        if (userId === senderId) continue;
        for (const event of events)
            bus.publish(accountTopic(userId), { event, kind: "event" });
    }
}
