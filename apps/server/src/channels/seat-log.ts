import type { Primitives, SeatEntry, SeatHead } from "@ems/protocol";

import { demand, NO_SEATS, openSeatEntry } from "@ems/protocol";

import type { Access } from "../charters/access.ts";
import type { Edit } from "../charters/editing.ts";

import { requireOwnSignature } from "../charters/access.ts";
import { BATCH_ROWS, pageBudget, readWithin } from "../charters/paging.ts";
import { findMember, updateMember } from "../charters/roster.ts";

/**
 * Adds the caller's entry and vacates the seats that it names. Giving seats is up to the caller.
 * Every manager must read the whole log, so only real changes may lengthen it: `spareNames` is how
 * many accounts with no seat it may name.
 */
export async function appendSeatEntry(
    edit: Edit,
    crypto: Primitives,
    bytes: Uint8Array,
    spareNames = 0,
): Promise<{ firstLeaf: number; seat: SeatEntry["seat"] }> {
    const before = await seatHeadOf(edit);
    const { entry, head } = openSeatEntry(crypto, edit.charter, before, bytes);
    requireOwnSignature(edit, entry.signer);
    await edit.sql
        .insertInto("seatEntries")
        .values({ ...head, bytes, conversationId: edit.conversation.id })
        .execute();
    let vacated = 0;
    for (const userId of entry.vacate) {
        const member = await findMember(edit, userId);
        demand(
            member?.standing !== "member",
            "A member's seat cannot be vacated",
            "seats_changed",
        );
        if (!member || member.leaf === null) continue;
        await updateMember(edit, userId, { leaf: null });
        vacated += 1;
    }
    demand(
        entry.vacate.length <= vacated + spareNames &&
            entry.seat.length + entry.vacate.length > 0,
        "The entry is empty, or vacates seats that nobody has",
        "seats_changed",
    );
    return { firstLeaf: before.leaves, seat: entry.seat };
}

export async function readSeatLog(
    access: Access,
    after: number,
): Promise<{ entries: Uint8Array[]; more: boolean }> {
    const { more, rows } = await readWithin(
        pageBudget(),
        { after, through: (await seatHeadOf(access)).length },
        (range) =>
            access.sql
                .selectFrom("seatEntries")
                .select(["length as position", "bytes"])
                .where("conversationId", "=", access.conversation.id)
                .where("length", ">", range.after)
                .orderBy("length")
                .limit(BATCH_ROWS)
                .execute(),
        ({ bytes }) => bytes.length,
    );
    return { entries: rows.map(({ bytes }) => bytes), more };
}

export async function seatHeadOf({
    conversation,
    sql,
}: Access): Promise<SeatHead> {
    const head = await sql
        .selectFrom("seatEntries")
        .select(["hash", "length", "leaves"])
        .where("conversationId", "=", conversation.id)
        .orderBy("length", "desc")
        .limit(1)
        .executeTakeFirst();
    return head ?? NO_SEATS;
}
