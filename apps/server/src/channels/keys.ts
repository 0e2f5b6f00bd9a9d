import type { Primitives, RouteInput } from "@ems/protocol";

import {
    CHANNEL_LIMITS,
    channelRoutes,
    currentEpoch,
    demand,
    may,
    requireKeyring,
    sameMark,
    splitWraps,
} from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Access } from "../charters/access.ts";
import type { Edit } from "../charters/editing.ts";
import type { Member } from "../charters/tables.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { approach, requireMember, requireVisible } from "../charters/access.ts";
import { editConversation } from "../charters/editing.ts";
import { appendEntry, newEntryOf } from "../charters/entries.ts";
import { dismiss, memberOrThrow, setStanding } from "../charters/roster.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { appendSeatEntry, seatHeadOf } from "./seat-log.ts";
import { staleMembers, unseatedMembers } from "./seats.ts";

const WRAPS_PER_INSERT = 1000;

/** Room for the wraps in base64, and for the entries beside them. */
const REKEY_BODY_BYTES = 1.5 * CHANNEL_LIMITS.wrapsBytes;

export function keyEndpoints(services: Services): Endpoint[] {
    const { crypto, database, limiter } = services;
    return [
        endpoint(channelRoutes.keys, async ({ conversationId }, { userId }) => {
            const visit = { conversationId, userId };
            const access = await approach(database.read, visit);
            requireVisible(access);
            requireKeyring(access.charter);
            const member = await memberOrThrow(access, userId);
            const wrap = await wrapFor(access, member);
            // Read last: after a re-key in between, the device must catch up, not doubt its keys.
            const { charter } = await approach(database.read, visit);
            return { epoch: currentEpoch(charter), grant: member.grant, wrap };
        }),

        {
            ...endpoint(channelRoutes.rekey, async (request, { userId }) => {
                await limiter.take(RATES.charterEntries, userId);
                const visit = {
                    conversationId: request.conversationId,
                    userId,
                };
                await editConversation(services, visit, (edit) =>
                    rekey(edit, crypto, request),
                );
            }),
            bodyLimit: REKEY_BODY_BYTES,
        },
    ];
}

/** Whoever joined too late for a seat has no way to the new key, so a manager must let them in again. */
async function demoteUnseated(edit: Edit): Promise<void> {
    for (const member of await unseatedMembers(edit).selectAll().execute()) {
        demand(
            !may(edit.charter, member.memberKey, { type: "manage" }),
            "A manager has no seat yet",
            "seats_changed",
        );
        await setStanding(edit, member, "requested");
    }
}

async function rekey(
    edit: Edit,
    crypto: Primitives,
    { entry, remove, seatEntry, wraps }: RouteInput<typeof channelRoutes.rekey>,
): Promise<void> {
    requireMember(edit, { type: "manage" });
    const signed = newEntryOf(edit, crypto, entry);
    if (!signed) return;
    const { change, previous } = signed;
    demand(
        change.type === "epoch" || change.type === "reseed",
        "A re-key takes an epoch or reseed entry",
    );
    demand(
        previous === edit.charter.head,
        "The entry does not follow the charter's last one",
        "charter_changed",
    );

    if (remove)
        await dismiss(
            edit,
            await memberOrThrow(edit, remove.userId),
            remove.ban,
        );
    if (seatEntry) {
        // A removal names its person even if the relay says that they have gone.
        const { seat } = await appendSeatEntry(edit, crypto, seatEntry, 1);
        demand(seat.length === 0, "A re-key's seat entry only vacates");
    }
    if (remove) {
        const { leaf } = await memberOrThrow(edit, remove.userId);
        demand(
            leaf === null,
            "The removed member's seat is not vacated",
            "seats_changed",
        );
    }
    await appendEntry(edit, crypto, entry);
    demand(
        sameMark(change.seats, await seatHeadOf(edit)),
        "The entry does not name the seat log's end",
        "seats_changed",
    );
    await demoteUnseated(edit);
    if (change.type === "epoch") await replaceWraps(edit, wraps);
}

async function replaceWraps(edit: Edit, wraps: Uint8Array): Promise<void> {
    const { conversation, sql } = edit;
    const stale = await staleMembers(edit)
        .select("userId")
        .limit(1)
        .executeTakeFirst();
    demand(
        !stale,
        "A seat still has the keys of an earlier seed",
        "seats_changed",
    );
    await sql
        .deleteFrom("wraps")
        .where("conversationId", "=", conversation.id)
        .execute();
    for (const some of chunk(splitWraps(wraps), WRAPS_PER_INSERT)) {
        await sql
            .insertInto("wraps")
            .values(
                some.map((wrap) => ({
                    ...wrap,
                    conversationId: conversation.id,
                })),
            )
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}

async function wrapFor(
    { conversation, sql }: Access,
    { leaf, seatGeneration }: Member,
): Promise<null | Uint8Array> {
    if (leaf === null || seatGeneration === null) return null;
    const nearest = await sql
        .selectFrom("wraps")
        .select(["last", "wrap"])
        .where("conversationId", "=", conversation.id)
        .where("first", "<=", leaf)
        .orderBy("first", "desc")
        .limit(1)
        .executeTakeFirst();
    return nearest && nearest.last >= leaf ? nearest.wrap : null;
}
