import type { Tokens } from "@ems/protocol";

import { authRoutes } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";
import type { Login } from "./logins.ts";
import type { TokenService } from "./tokens.ts";

import { endpoint } from "../http/endpoint.ts";
import { accountTopic } from "../socket/signals.ts";
import { codeEndpoints } from "./codes.ts";
import { findLogin, LOGIN_IDLE_MS, signedOut } from "./logins.ts";

export function createAuth(services: Services, tokens: TokenService): Feature {
    const { bus, database, now } = services;

    async function endLogin({
        loginId,
        userId,
    }: Omit<Login, "deviceId">): Promise<void> {
        await database.write((sql) =>
            sql.deleteFrom("logins").where("id", "=", loginId).execute(),
        );
        bus.publish(accountTopic(userId), { kind: "logins-changed" });
    }

    /**
     * A token always leads to the same next one, so a client that lost the reply can ask again.
     * Once that next one has been used, the older token can only be a copy, and the login ends.
     */
    async function refresh(refreshToken: string): Promise<Tokens> {
        const { generation, loginId } = tokens.readRefreshToken(refreshToken);
        const next = generation + 1;
        const renewed = await database.write((sql) =>
            sql
                .updateTable("logins")
                .set({ generation: next, refreshedAt: now() })
                .where("id", "=", loginId)
                .where("generation", "<=", next)
                .where("refreshedAt", ">", now() - LOGIN_IDLE_MS)
                .returning("userId")
                .executeTakeFirst(),
        );
        if (renewed) return tokens.issue({ loginId, ...renewed }, next);
        const stale = await findLogin(database.read, loginId);
        if (stale) await endLogin(stale);
        throw signedOut();
    }

    return {
        endpoints: [
            ...codeEndpoints(services, tokens),
            endpoint(authRoutes.refresh, ({ refreshToken }) =>
                refresh(refreshToken),
            ),
            endpoint(authRoutes.signOut, (_, login) => endLogin(login)),
        ],
        sweep: () =>
            database.write(async (sql) => {
                await sql
                    .deleteFrom("signInCodes")
                    .where("expiresAt", "<=", now())
                    .execute();
                await sql
                    .deleteFrom("logins")
                    .where("refreshedAt", "<=", now() - LOGIN_IDLE_MS)
                    .execute();
            }),
    };
}
