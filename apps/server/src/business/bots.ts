import type { Bot, BotSettings } from "@ems/protocol";

import {
    botRoutes,
    businessRoutes,
    demand,
    ProtocolError,
    randomId,
} from "@ems/protocol";

import type { TokenService } from "../auth/tokens.ts";
import type { Sql } from "../database/database.ts";
import type { Endpoint } from "../http/endpoint.ts";
import type { Services } from "../services.ts";

import { addLogin } from "../auth/logins.ts";
import { findHold } from "../holds/tables.ts";
import { endpoint } from "../http/endpoint.ts";
import { setHandle } from "../profiles/handles.ts";
import { lockUser, ownAccount, setSearchText } from "../profiles/users.ts";

type OwnedBot = Bot & { ownerId: string };

export function botEndpoints(
    services: Services,
    tokens: TokenService,
): Endpoint[] {
    const { crypto, database, now, settings } = services;
    const { EMS_BOT_TOKEN } = settings;

    /** Keyed hashes are compared, so the time taken says nothing of the token. */
    function requireService(token: string): void {
        demand(
            EMS_BOT_TOKEN &&
                tokens.digest("bot", token) ===
                    tokens.digest("bot", EMS_BOT_TOKEN),
            "This is not the server's EMS_BOT_TOKEN",
            "forbidden",
        );
    }

    async function save(
        sql: Sql,
        ownerId: string,
        { displayName, enabled, handle, ...words }: BotSettings,
    ): Promise<void> {
        await lockUser(sql, ownerId);
        demand(
            !(await findBot(sql, "id", ownerId)),
            "A bot cannot own a bot",
            "forbidden",
        );
        const id =
            (await findBot(sql, "ownerId", ownerId))?.id ?? randomId(crypto);
        // It has no address, so no sign-in code can ever open it.
        await sql
            .insertInto("users")
            .values({
                createdAt: now(),
                displayName,
                id,
                locale: "en",
                readReceipts: 0,
            })
            .onConflict((conflict) =>
                conflict.column("id").doUpdateSet({ displayName }),
            )
            .execute();
        await setHandle(sql, id, handle);
        await setSearchText(sql, id, handle, displayName);
        const chosen = { ...words, enabled: Number(enabled) };
        await sql
            .insertInto("bots")
            .values({ ...chosen, id, ownerId })
            .onConflict((conflict) => conflict.column("id").doUpdateSet(chosen))
            .execute();
    }

    return [
        endpoint(businessRoutes.bot, async (_, { userId }) => ({
            available: EMS_BOT_TOKEN !== undefined,
            bot: (await findBot(database.read, "ownerId", userId)) ?? null,
        })),
        endpoint(businessRoutes.saveBot, async (bot, { userId }) => {
            demand(EMS_BOT_TOKEN, "This server runs no bots", "bots_off");
            await database.write((sql) => save(sql, userId, bot));
        }),
        endpoint(botRoutes.status, async ({ id }) => {
            const bot = await findBot(database.read, "id", id);
            if (!bot) return { status: "person" } as const;
            const { enabled } = await asItRuns(database.read, bot);
            return { status: enabled ? "on" : "off" } as const;
        }),
        endpoint(botRoutes.orders, async (_, { userId }) => {
            const bot = await requireBot(database.read, userId);
            const { locale } = await ownAccount(database.read, bot.ownerId);
            return { ...(await asItRuns(database.read, bot)), locale };
        }),
        endpoint(botRoutes.list, async ({ token }) => {
            requireService(token);
            const bots = await database.read
                .selectFrom("bots")
                .select("id")
                .execute();
            return { botIds: bots.map(({ id }) => id) };
        }),
        endpoint(botRoutes.signIn, async ({ id: userId, token }) => {
            requireService(token);
            const loginId = randomId(crypto);
            await database.write(async (sql) => {
                await requireBot(sql, userId);
                await addLogin(sql, { loginId, userId }, now());
            });
            return tokens.issue({ loginId, userId }, 0);
        }),
    ];
}

export async function findBot(
    sql: Sql,
    by: "id" | "ownerId",
    userId: string,
): Promise<OwnedBot | undefined> {
    const row = await sql
        .selectFrom("bots")
        .innerJoin("users", "users.id", "bots.id")
        .innerJoin("handles", "handles.ownerId", "bots.id")
        .selectAll("bots")
        .select(["displayName", "handle"])
        .where(`bots.${by}`, "=", userId)
        .executeTakeFirst();
    return (
        row && {
            ...row,
            displayName: row.displayName ?? "",
            enabled: row.enabled === 1,
        }
    );
}

/** Whose documents and rules this caller reads: their own or, for a bot, its owner's. */
export async function ownerFor(sql: Sql, userId: string): Promise<string> {
    return (await findBot(sql, "id", userId))?.ownerId ?? userId;
}

/** While its owner's account is on hold, a bot gives out no documents and escalates no chats. */
async function asItRuns(
    sql: Sql,
    bot: OwnedBot,
): Promise<OwnedBot & { isOwnerHeld: boolean }> {
    const isOwnerHeld = (await findHold(sql, bot.ownerId)) !== undefined;
    return { ...bot, enabled: bot.enabled && !isOwnerHeld, isOwnerHeld };
}

async function requireBot(sql: Sql, id: string): Promise<OwnedBot> {
    const bot = await findBot(sql, "id", id);
    if (bot) return bot;
    throw new ProtocolError("not_found", "There is no such bot");
}
