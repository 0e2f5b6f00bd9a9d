import { demand, GROUP_LIMITS } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";
import type {
    Connection,
    EventHandler,
    EventHandlers,
} from "../socket/connection.ts";

import { asGroupMember } from "./access.ts";
import { tellOtherMembers } from "./announcing.ts";
import { hasUnheard, readPage, selectGroups } from "./feed.ts";
import { readJoins } from "./joins.ts";
import { membershipEndpoints } from "./membership.ts";
import { acknowledge, sweepGroups } from "./retention.ts";
import { readRoster } from "./roster.ts";
import { sendKeys, sendMessages } from "./sending.ts";

const JOINS_PER_PAGE = 10_000;

export function createGroups(services: Services): Feature {
    const { read } = services.database;

    const handlers: EventHandlers = {
        "group.ack": whenUnlocked(({ groupId, seq }, device) =>
            acknowledge(services, device, groupId, seq),
        ),
        "group.fetch": whenUnlocked((cursor, device) =>
            readPage(services, device, cursor),
        ),
        "group.joins": whenUnlocked(async ({ after, groupId }, { userId }) => {
            await asGroupMember(read, groupId, userId);
            const joins = await readJoins(read, groupId, after, JOINS_PER_PAGE);
            return { joins, more: joins.length === JOINS_PER_PAGE };
        }),
        "group.keys": whenUnlocked((keys, device) =>
            sendKeys(services, device, keys),
        ),
        "group.list": whenUnlocked((_, device) => selectGroups(read, device)),
        "group.roster": whenUnlocked(async ({ after, groupId }, { userId }) =>
            readRoster(await asGroupMember(read, groupId, userId), after),
        ),
        "group.send": whenUnlocked((send, device) =>
            sendMessages(services, device, send),
        ),
        "group.typing": whenUnlocked(async (event, { userId }) => {
            const { conversation } = await asGroupMember(
                read,
                event.groupId,
                userId,
            );
            if (conversation.memberCount <= GROUP_LIMITS.smallGroup)
                await tellOtherMembers(services, event.groupId, userId, [
                    event,
                ]);
        }),
    };

    async function unacked(
        device: Connection,
    ): Promise<{ after: number; groupId: string }[]> {
        return (await selectGroups(read, device)).flatMap(
            ({ acked, groupId, joinedSeq, seq, standing }) => {
                const after = Math.max(acked ?? 0, joinedSeq);
                return standing === "member" && after < seq
                    ? [{ after, groupId }]
                    : [];
            },
        );
    }

    return {
        endpoints: membershipEndpoints(services),
        socket: {
            async catchUp(connection) {
                if (connection.isLocked) return;
                for (const { groupId } of await unacked(connection))
                    connection.send({ groupId, type: "group.changed" });
            },
            async greet(connection) {
                if (!connection.isLocked) return;
                for (const { after, groupId } of await unacked(connection)) {
                    if (
                        await hasUnheard(
                            read,
                            groupId,
                            connection.userId,
                            after,
                        )
                    )
                        connection.send({
                            conversationId: groupId,
                            hint: "notify",
                            type: "alert",
                            waiting: true,
                        });
                }
            },
            handlers,
        },
        sweep: () => sweepGroups(services),
    };
}

function whenUnlocked<Event>(
    handle: EventHandler<Event>["handle"],
): EventHandler<Event> {
    return {
        handle(event, connection) {
            demand(
                !connection.isLocked,
                "A locked app reads and sends nothing",
            );
            return handle(event, connection);
        },
    };
}
