import type { Link, Primitives, RouteInput } from "@ems/protocol";

import {
    CHARTER_LIMITS,
    charterRoutes,
    demand,
    equalBytes,
    foldEntry,
    fromBase64,
    may,
    openCard,
    openVoucher,
    ProtocolError,
    requireActiveInvite,
} from "@ems/protocol";

import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";
import type { Access } from "./access.ts";
import type { Edit } from "./editing.ts";
import type { Credentials } from "./roster.ts";

import { findDeviceList } from "../devices/lists.ts";
import { admitFounder } from "../groups/joins.ts";
import { findHold } from "../holds/tables.ts";
import { endpoint } from "../http/endpoint.ts";
import { RATES } from "../limits/rates.ts";
import { lockUser } from "../profiles/users.ts";
import {
    approach,
    isInside,
    noSuchConversation,
    requireVisible,
} from "./access.ts";
import { editConversation } from "./editing.ts";
import {
    applyProfile,
    readEntries,
    rememberAdmin,
    storeEntry,
} from "./entries.ts";
import { pageBudget } from "./paging.ts";
import { enter, findMember } from "./roster.ts";

type Join = RouteInput<typeof charterRoutes.join>;

export async function credentialsOf(
    { conversation, sql, userId }: Edit,
    crypto: Primitives,
    { admission, card, grant }: Pick<Join, "admission" | "card" | "grant">,
): Promise<Credentials> {
    const opened = openCard(crypto, conversation.id, card);
    const accountKey = fromBase64(opened.accountKey);
    const list = await findDeviceList(sql, userId);
    demand(
        opened.userId === userId &&
            list &&
            equalBytes(list.accountKey, accountKey),
        "The card is not signed by your account key",
        "bad_signature",
    );
    const { hash: cardHash, memberKey } = opened;
    return {
        accountKey,
        admission: admission ?? null,
        card,
        cardHash,
        grant: grant ?? null,
        memberKey,
    };
}

/** A manager who has taken their account back needs nobody to vouch for them, and may have nobody. */
export async function isReturningManager(
    { charter, sql, standing, userId }: Edit,
    memberKey: string,
): Promise<boolean> {
    return (
        isInside(standing) &&
        may(charter, memberKey, { type: "manage" }) &&
        !(await findHold(sql, userId))
    );
}

/** The ways in: founding a conversation, reading its charter, and joining it. */
export function joiningEndpoints(services: Services): Endpoint[] {
    const { crypto, database, limiter, now } = services;
    return [
        endpoint(
            charterRoutes.create,
            async ({ admission, card, entry, grant }, { userId }) => {
                await limiter.take(RATES.foundings, userId);
                const charter = foldEntry(crypto, undefined, entry);
                const { head, history, id, kind, owner } = charter;
                demand(
                    kind === "channel" || history === "new-posts",
                    "A group keeps no history for newcomers",
                );

                async function reserve(sql: Sql): Promise<void> {
                    await lockUser(sql, userId);
                    const counters = {
                        lastSeq: 0,
                        memberCount: 0,
                        requestCount: 0,
                        revision: 0,
                        version: 0,
                    };
                    const isNew = await sql
                        .insertInto("conversations")
                        .values({
                            ...counters,
                            head,
                            history,
                            id,
                            kind,
                            ownerId: userId,
                        })
                        .onConflict((conflict) => conflict.doNothing())
                        .returning("id")
                        .executeTakeFirst();
                    if (!isNew) return;
                    await sql
                        .insertInto("charters")
                        .values({
                            conversationId: id,
                            state: JSON.stringify(charter),
                        })
                        .execute();
                }

                async function found(edit: Edit): Promise<void> {
                    const credentials = await credentialsOf(edit, crypto, {
                        admission,
                        card,
                        grant,
                    });
                    demand(
                        credentials.memberKey === owner,
                        "The card is not the founder's",
                        "forbidden",
                    );
                    if (edit.conversation.version > 0) return;
                    await requireRoom(edit);
                    await storeEntry(edit, entry);
                    await applyProfile(edit);
                    if (kind === "group")
                        await admitFounder(
                            edit,
                            crypto,
                            credentials.accountKey,
                            admission,
                        );
                    await enter(edit, credentials, "member");
                    await rememberAdmin(edit, owner, userId);
                }

                await editConversation(
                    services,
                    { conversationId: id, userId },
                    found,
                    reserve,
                );
            },
        ),

        endpoint(
            charterRoutes.charter,
            async ({ after, conversationId, pass }, { userId }) => {
                const access = await approach(database.read, {
                    conversationId,
                    userId,
                });
                if (pass && !isInside(access.standing)) {
                    const key = openVoucher(
                        crypto,
                        { conversationId, subject: userId, type: "pass" },
                        pass,
                    );
                    await activeLink(access, key, now());
                } else {
                    requireVisible(access);
                }
                const { conversation, sql } = access;
                const page = await readEntries(
                    sql,
                    conversation,
                    after,
                    pageBudget(),
                );
                return { ...page, memberCount: conversation.memberCount };
            },
        ),

        endpoint(charterRoutes.join, async (request, { userId }) => {
            await limiter.take(RATES.joins, userId);
            const standing = await editConversation(
                services,
                { conversationId: request.conversationId, userId },
                (edit) => join(edit, crypto, request),
                (sql) => lockUser(sql, userId),
            );
            return { standing };
        }),
    ];
}

export function requireNotBanned({ standing }: Access): void {
    if (standing === "banned")
        throw new ProtocolError("banned", "An admin has banned you");
}

export async function requireRoom({ sql, userId }: Edit): Promise<void> {
    const { count } = await sql
        .selectFrom("members")
        .select(({ fn }) => fn.countAll<number>().as("count"))
        .where("userId", "=", userId)
        .where("standing", "in", ["member", "requested"])
        .executeTakeFirstOrThrow();
    demand(
        count < CHARTER_LIMITS.conversations,
        `An account can be in at most ${CHARTER_LIMITS.conversations} channels and groups`,
        "too_many_conversations",
    );
}

/** Takes one use of an active link. */
export async function spendLink(edit: Edit, key: string): Promise<Link> {
    const link = await activeLink(edit, key, edit.now);
    await edit.sql
        .updateTable("links")
        .set((row) => ({ uses: row("uses", "+", 1) }))
        .where("conversationId", "=", edit.conversation.id)
        .where("key", "=", key)
        .execute();
    return link;
}

async function activeLink(
    access: Access,
    key: string,
    now: number,
): Promise<Link> {
    const use = await access.sql
        .selectFrom("links")
        .selectAll()
        .where("conversationId", "=", access.conversation.id)
        .where("key", "=", key)
        .executeTakeFirstOrThrow(noSuchConversation);
    requireNotBanned(access);
    requireActiveInvite(use, now);
    const link = access.charter.links[key];
    if (!link) throw noSuchConversation();
    return link;
}

/** How a card gets into a private conversation. */
async function admit(
    edit: Edit,
    crypto: Primitives,
    request: Join,
    { cardHash, memberKey }: Credentials,
): Promise<"member" | "requested"> {
    const { admission, charterHead, conversationId, grant } = request;
    if (!admission) {
        // Someone already inside has started fresh, and a manager must vouch for the new key.
        requireVisible(edit);
        return (await isReturningManager(edit, memberKey))
            ? "member"
            : "requested";
    }
    const key = openVoucher(
        crypto,
        { conversationId, subject: cardHash, type: "admission" },
        admission,
    );
    const { approval } = await spendLink(edit, key);
    if (approval) return "requested";
    demand(
        charterHead === edit.charter.head,
        "The grant was made for an older charter",
        "charter_changed",
    );
    demand(grant, "Joining by an open link needs a grant");
    return "member";
}

async function join(
    edit: Edit,
    crypto: Primitives,
    request: Join,
): Promise<"member" | "requested"> {
    const credentials = await credentialsOf(edit, crypto, request);
    demand(
        edit.charter.kind === "channel",
        "That is not a channel",
        "not_found",
    );
    requireNotBanned(edit);
    const earlier = await findMember(edit, edit.userId);
    if (!isInside(earlier?.standing)) await requireRoom(edit);
    else if (earlier.memberKey === credentials.memberKey)
        return earlier.standing;

    if (edit.charter.visibility === "public") {
        await enter(
            edit,
            { ...credentials, admission: null, grant: null },
            "member",
        );
        return "member";
    }
    const standing = await admit(edit, crypto, request, credentials);
    demand(
        earlier?.cardHash !== credentials.cardHash,
        "Each join needs a new card",
    );
    const given = standing === "member" ? credentials.grant : null;
    // Only the earlier key opens its grant, and needs it if it takes the account back.
    const grant = request.admission ? given : (earlier?.grant ?? null);
    await enter(edit, { ...credentials, grant }, standing);
    return standing;
}
