import type { Tokens } from "@ems/protocol";

import { randomId, randomKey, toBase64 } from "@ems/crypto";
import { chunk, range } from "es-toolkit";

import type { Sql } from "../../src/database/database.ts";
import type { Environment } from "../../src/index.ts";

import { createTokens } from "../../src/auth/tokens.ts";
import { readSettings } from "../../src/index.ts";
import { openServices } from "../../src/services.ts";
import { testCrypto as crypto } from "./accounts.ts";

const ROWS_PER_INSERT = 500;

type Ids = Record<"deviceId" | "loginId" | "userId", string>;

/**
 * Writes signed-in subscribers of a new public channel straight into a running server's database, of
 * either kind. Their keys and cards are filler, since connecting and reading use neither.
 */
export async function seedSubscribers(
    storage: Environment,
    channelId: string,
    count: number,
): Promise<Tokens[]> {
    const services = await openServices(readSettings(storage, true));
    try {
        const everyone = range(count).map(() => ({
            deviceId: randomId(crypto),
            loginId: randomId(crypto),
            userId: randomId(crypto),
        }));
        for (const some of chunk(everyone, ROWS_PER_INSERT))
            await services.database.write((sql) =>
                insert(sql, channelId, some),
            );
        const { issue } = await createTokens(services);
        return await Promise.all(everyone.map((login) => issue(login, 0)));
    } finally {
        await services.close();
    }
}

async function insert(
    sql: Sql,
    conversationId: string,
    people: Ids[],
): Promise<void> {
    const now = Date.now();
    const filler = randomKey(crypto);
    await sql
        .insertInto("users")
        .values(
            people.map(({ userId }) => ({
                createdAt: now,
                id: userId,
                locale: "en",
                readReceipts: 1,
            })),
        )
        .execute();
    await sql
        .insertInto("devices")
        .values(
            people.map(({ deviceId, userId }) => ({
                createdAt: now,
                id: deviceId,
                lastSeenAt: now,
                lastSeq: 0,
                name: "Seeded",
                preKey: filler,
                preKeyId: 1,
                preKeySignature: filler,
                signingKey: filler,
                userId,
            })),
        )
        .execute();
    await sql
        .insertInto("logins")
        .values(
            people.map(({ deviceId, loginId, userId }) => ({
                deviceId,
                generation: 0,
                id: loginId,
                refreshedAt: now,
                userId,
            })),
        )
        .execute();
    await sql
        .insertInto("members")
        .values(
            people.map(({ userId }) => ({
                accountKey: filler,
                card: filler,
                cardHash: userId,
                conversationId,
                joinedSeq: 0,
                memberKey: toBase64(randomKey(crypto)),
                readSeq: 0,
                revision: 0,
                since: now,
                standing: "member" as const,
                userId,
            })),
        )
        .execute();
    await sql
        .updateTable("conversations")
        .set((row) => ({ memberCount: row("memberCount", "+", people.length) }))
        .where("id", "=", conversationId)
        .execute();
}
