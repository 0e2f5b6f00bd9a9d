import { context } from "@ems/crypto";
import { LIMITS } from "@ems/protocol";

import type { Reader, Transaction } from "../storage/storage.ts";
import type { PayloadKind } from "./payloads.ts";

import { plainQuery } from "../storage/plain-query.ts";

/** A sent payload that the timeline alone could not rebuild, in case a device fails to open it. */
export interface Kept {
    at: number;
    body: unknown;
    /** Its envelope's. */
    id: string;
    name: string;
    /** A person or a group. */
    to: string;
}

type Sealed = Omit<Kept, "at" | "id">;

export async function findKept(
    reader: Reader,
    to: string,
    ids: readonly string[],
): Promise<Kept[]> {
    if (ids.length === 0) return [];
    const rows = await reader.sql
        .selectFrom("kept")
        .selectAll()
        .where("id", "in", ids)
        .orderBy("sent_at")
        .execute();
    return rows
        .map(({ id, sealed, sent_at: at }) => ({
            ...(reader.open(context("kept", id), sealed) as Sealed),
            at,
            id,
        }))
        .filter((payload) => payload.to === to);
}

/** Does nothing for a kind that is not kept. */
export async function keep<Body>(
    tx: Transaction,
    kind: PayloadKind<Body>,
    { at, body, id, to }: Omit<Kept, "body" | "name"> & { body: Body },
): Promise<void> {
    if (!kind.isKept) return;
    const sealed = tx.seal(context("kept", id), {
        body: kind.withoutContent?.(body) ?? body,
        name: kind.name,
        to,
    } satisfies Sealed);
    await plainQuery(
        tx.sql,
        "REPLACE INTO kept (id, sealed, sent_at) VALUES (?, ?, ?)",
        id,
        sealed,
        at,
    );
}

/** It may have waited in the outbox, and is for whoever was there when it left. */
export async function noteKeptSent(
    tx: Transaction,
    id: string,
    at: number,
): Promise<void> {
    await plainQuery(
        tx.sql,
        "UPDATE kept SET sent_at = ? WHERE id = ?",
        at,
        id,
    );
}

export async function removeOldKept(
    tx: Transaction,
    now: number,
): Promise<void> {
    await tx.sql
        .deleteFrom("kept")
        .where("sent_at", "<", now - LIMITS.relayRetentionMs)
        .execute();
}
