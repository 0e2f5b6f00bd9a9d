import type { Charter, SeatEntry, SeatHead } from "@ems/protocol";

import {
    channelRoutes,
    may,
    NO_SEATS,
    openSeatEntry,
    ProtocolError,
    requireKeyring,
} from "@ems/protocol";
import { delay } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Records } from "../storage/records.ts";

import { isTransient } from "../errors.ts";
import { defineRecords } from "../storage/records.ts";

/** What a private channel's seat log adds up to. Only managers' devices have one. */
export interface Roster {
    head: SeatHead;
    /** Each entry's hash and signer, to check against later charters. */
    log: { hash: null | string; signer: string }[];
    /** By account. */
    seats: Map<string, { card: string; leaf: number; memberKey: string }>;
    usedCards: Set<string>;
    /** The log's length when a seat was last vacated. */
    vacatedAt: number;
    vacatedLeaves: number[];
}

/** Call these in the channel's turn. */
export interface Rosters {
    /** An entry of this device's own that the relay has taken. */
    extend(charter: Charter, entry: Uint8Array): Promise<void>;
    forget(channelId: string): void;
    /** Up to date with the relay, and checked against the charter. */
    read(charter: Charter): Promise<Roster>;
}

export function createRosters({ crypto, http, storage }: Core): Rosters {
    const rosters = new Map<string, Roster>();

    async function fold(
        charter: Charter,
        roster: Roster,
        entries: Uint8Array[],
    ): Promise<void> {
        for (const [index, bytes] of entries.entries()) {
            if (index > 0) await delay(0);
            const { entry, head } = openSeatEntry(
                crypto,
                charter,
                roster.head,
                bytes,
            );
            apply(roster, entry, head);
        }
    }

    async function foldAndKeep(
        charter: Charter,
        roster: Roster,
        entries: Uint8Array[],
    ): Promise<void> {
        if (entries.length === 0) return;
        const first = roster.head.length;
        await fold(charter, roster, entries);
        await storage.write(async (tx) => {
            for (const [offset, bytes] of entries.entries()) {
                const index = first + offset;
                await seatEntriesOf(charter.id).put(tx, String(index), {
                    bytes,
                    index,
                });
            }
        });
    }

    async function load(charter: Charter): Promise<Roster> {
        const roster: Roster = {
            head: NO_SEATS,
            log: [],
            seats: new Map(),
            usedCards: new Set(),
            vacatedAt: 0,
            vacatedLeaves: [],
        };
        const kept = await storage.read((reader) =>
            seatEntriesOf(charter.id).all(reader),
        );
        kept.sort((a, b) => a.index - b.index);
        await fold(
            charter,
            roster,
            kept.map(({ bytes }) => bytes),
        );
        rosters.set(charter.id, roster);
        return roster;
    }

    async function catchUp(charter: Charter, roster: Roster): Promise<void> {
        for (let more = true; more;) {
            const page = await http.call(channelRoutes.seatLog, {
                after: roster.head.length,
                conversationId: charter.id,
            });
            await foldAndKeep(charter, roster, page.entries);
            more = page.more && page.entries.length > 0;
        }
    }

    return {
        async extend(charter, entry) {
            const roster = rosters.get(charter.id);
            if (roster) await foldAndKeep(charter, roster, [entry]);
        },
        forget: (channelId) => rosters.delete(channelId),
        async read(charter) {
            const conflict = new ProtocolError(
                "seats_changed",
                "The seat log does not agree with the charter",
            );
            try {
                const roster = rosters.get(charter.id) ?? (await load(charter));
                await catchUp(charter, roster);
                if (agreesWith(charter, roster)) return roster;
                throw conflict;
            } catch (error) {
                if (!isTransient(error)) rosters.delete(charter.id);
                if (!isBrokenLog(error)) throw error;
                // Either the charter here is behind, or the relay showed a log that lost out.
                await storage.write((tx) =>
                    seatEntriesOf(charter.id).clear(tx),
                );
                throw conflict;
            }
        },
    };
}

export function seatEntriesOf(
    channelId: string,
): Records<{ bytes: Uint8Array; index: number }> {
    return defineRecords(`seats/${channelId}`);
}

function agreesWith(charter: Charter, { log }: Roster): boolean {
    const { hash, length } = requireKeyring(charter).seats;
    return (
        (log[length - 1]?.hash ?? null) === hash &&
        log
            .slice(length)
            .every(({ signer }) => may(charter, signer, { type: "manage" }))
    );
}

function apply(roster: Roster, entry: SeatEntry, head: SeatHead): void {
    function vacate(userId: string): void {
        const seat = roster.seats.get(userId);
        if (!seat) return;
        roster.seats.delete(userId);
        roster.vacatedLeaves.push(seat.leaf);
        roster.vacatedAt = head.length;
    }
    for (const [offset, { card, memberKey, userId }] of entry.seat.entries()) {
        vacate(userId);
        roster.seats.set(userId, {
            card,
            leaf: roster.head.leaves + offset,
            memberKey,
        });
        roster.usedCards.add(card);
    }
    entry.vacate.forEach(vacate);
    roster.log.push({ hash: head.hash, signer: entry.signer });
    roster.head = head;
}

function isBrokenLog(error: unknown): boolean {
    return (
        error instanceof ProtocolError &&
        ["bad_request", "bad_signature", "forbidden", "seats_changed"].includes(
            error.code,
        )
    );
}
