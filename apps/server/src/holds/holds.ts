import { DAY_MS, equalBytes, HOLD_DAYS, ProtocolError } from "@ems/protocol";

import type { Login } from "../auth/logins.ts";
import type { Sql } from "../database/database.ts";
import type { Services } from "../services.ts";
import type { Hold } from "./tables.ts";

import { findLogin, signedOut } from "../auth/logins.ts";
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

/** The hold on this login's account, if there is one. */
export async function holdOver(
    sql: Sql,
    login: Login,
): Promise<Hold | undefined> {
    const hold = await findHold(sql, login.userId);
    await requireLogin(sql, login);
    return hold;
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

export function onHold(): ProtocolError {
    return new ProtocolError(
        "account_held",
        "This is on hold, since the account started fresh",
    );
}

export async function refuseIfHeld(
    services: Services,
    login: Login,
): Promise<void> {
    if (await activeHold(services, login.userId)) throw onHold();
    await requireLogin(services.database.read, login);
}

/** Waiting proves less than a PIN or a key: the money passes to the new key, but not its history or the bot's documents. */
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

/**
 * Taking the account back ends the hold and the other person's logins at once, perhaps while one of
 * their requests is under way. So "no hold" counts only for a login that is still there afterwards.
 */
async function requireLogin(sql: Sql, { loginId }: Login): Promise<void> {
    if (!(await findLogin(sql, loginId))) throw signedOut();
}
