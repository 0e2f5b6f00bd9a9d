import type { KeyPair, Primitives } from "@ems/crypto";

import { context, SEAT_TREE_DEPTH } from "@ems/crypto";
import { z } from "zod";

import type { Charter } from "../charters/charter.ts";
import type { Mark } from "../charters/documents.ts";

import {
    digestSchema,
    documentHash,
    EMPTY_CHAIN,
    markSchema,
    openDocument,
    readDocument,
    sameMark,
    signDocument,
} from "../charters/documents.ts";
import { requirePermission } from "../charters/permissions.ts";
import { demand } from "../charters/rules.ts";
import { idSchema } from "../values.ts";
import { requireKeyring } from "./keyring.ts";
import { CHANNEL_LIMITS } from "./limits.ts";

const seatEntrySchema = z.object({
    previous: markSchema,
    /** Each takes the next leaf, and gives up any seat that its account had. */
    seat: z
        .array(
            z.object({
                card: digestSchema,
                memberKey: digestSchema,
                userId: idSchema,
            }),
        )
        .max(CHANNEL_LIMITS.seatsPerEntry),
    signer: digestSchema,
    /** Accounts whose seats end. */
    vacate: z.array(idSchema).max(CHANNEL_LIMITS.seatsPerEntry),
});

export type SeatChange = Pick<SeatEntry, "seat" | "vacate">;
export type SeatEntry = z.infer<typeof seatEntrySchema>;

export interface SeatHead extends Mark {
    /** How many leaves have been given out, which is also the next one. */
    leaves: number;
}

export const NO_SEATS: SeatHead = { ...EMPTY_CHAIN, leaves: 0 };

/**
 * Checks the entry that follows `head`. Up to the place that the charter names, the hash chain
 * vouches for entries, so the caller must read on to there before it relies on them.
 */
export function openSeatEntry(
    crypto: Primitives,
    charter: Charter,
    head: SeatHead,
    bytes: Uint8Array,
): { entry: SeatEntry; head: SeatHead } {
    const { seats } = requireKeyring(charter);
    const isFinal = head.length < seats.length;
    const purpose = context("seat-entry", charter.id);
    const entry = isFinal
        ? readDocument(seatEntrySchema, bytes)
        : openDocument(crypto, seatEntrySchema, purpose, bytes);
    if (!isFinal) requirePermission(charter, entry.signer, { type: "manage" });
    const next = {
        hash: documentHash(crypto, bytes),
        leaves: head.leaves + entry.seat.length,
        length: head.length + 1,
    };
    demand(
        sameMark(entry.previous, head) &&
            (next.length !== seats.length || next.hash === seats.hash),
        "The entry does not follow the seat log's last one",
        "seats_changed",
    );
    demand(next.leaves <= 2 ** SEAT_TREE_DEPTH, "No seat is left", "too_large");
    return { entry, head: next };
}

export function signSeatEntry(
    crypto: Primitives,
    signer: KeyPair,
    channelId: string,
    { hash, length }: Mark,
    change: SeatChange,
): Uint8Array {
    return signDocument(crypto, signer, context("seat-entry", channelId), {
        ...change,
        previous: { hash, length },
    });
}
