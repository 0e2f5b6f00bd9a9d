import { DAY_MS, demand, equalBytes, HOLD_DAYS } from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Hold } from "./tables.ts";

import { eraseKnowledge } from "../business/tables.ts";
import { lockUser } from "../profiles/users.ts";
import { handWalletOver } from "../wallet/wallets.ts";
import { findHold } from "./tables.ts";

/** The hold that is in force. One whose time is up is ended first. */
export async function activeHold(
    { database, now }: Services,
    userId: string,
): Promise<Hold | undefined> {
    const hold = await findHold(database.read, userId);
    if (!hold || hold.until > now()) return hold;
    return database.write((sql) => endIfDue(sql, userId, now()));
}

export async function deleteHold(sql: Sql, userId: string): Promise<void> {
    await sql.deleteFrom("holds").where("userId", "=", userId).execute();
}

/**
 * A sign-in code is all that a new account key takes, so it starts a hold. Doing it again starts the
 * wait again, and never makes the key in between count as the owner's. The owner's own key ends it.
 */
export async function noteNewKey(
    sql: Sql,
    userId: string,
    { from, to }: Record<"from" | "to", Uint8Array>,
    now: number,
): Promise<void> {
    if (equalBytes(from, to)) return;
    const { formerKey = from, since = now } =
        (await endIfDue(sql, userId, now)) ?? {};
    await deleteHold(sql, userId);
    if (equalBytes(formerKey, to)) return;
    await sql
        .insertInto("holds")
        .values({ formerKey, since, until: now + HOLD_DAYS * DAY_MS, userId })
        .execute();
}

export async function refuseIfHeld(
    services: Services,
    userId: string,
): Promise<void> {
    demand(
        !(await activeHold(services, userId)),
        "This is on hold, since the account started fresh",
        "account_held",
    );
}

/** Waiting proves less than a PIN or a key: the money passes to the new key, and nothing private does. */
async function endIfDue(
    sql: Sql,
    userId: string,
    now: number,
): Promise<Hold | undefined> {
    await lockUser(sql, userId);
    const hold = await findHold(sql, userId);
    if (!hold || hold.until > now) return hold;
    await eraseKnowledge(sql, userId);
    await handWalletOver(sql, userId, hold.since);
    await deleteHold(sql, userId);
    return undefined;
}
