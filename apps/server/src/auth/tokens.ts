import type { Tokens } from "@ems/protocol";

import { MINUTE_MS } from "@ems/protocol";
import { jwtVerify, SignJWT } from "jose";
import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";

import type { Services } from "../services.ts";
import type { Login } from "./logins.ts";

import { findLogin, signedOut } from "./logins.ts";

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN = /^([\w-]{22})\.(\d{1,9})\.([\w-]{43})$/;

export interface TokenService {
    /** Looks the login up each time, so that ending it or tying it to a device counts at once. */
    authenticate: (accessToken: string) => Promise<Login>;
    /** A keyed hash under the server's secret. The first part says what it is for. */
    digest: (...parts: (number | string)[]) => string;
    issue: (
        login: Pick<Login, "loginId" | "userId">,
        generation: number,
    ) => Promise<Tokens>;
    readRefreshToken: (token: string) => {
        generation: number;
        loginId: string;
    };
}

export async function createTokens(services: Services): Promise<TokenService> {
    const { database, now, settings } = services;
    const secret = settings.EMS_SECRET ?? (await storedSecret(services));
    const digest: TokenService["digest"] = (...parts) =>
        createHmac("sha256", secret)
            .update(JSON.stringify(parts))
            .digest("base64url");
    const key = await crypto.subtle.importKey(
        "raw",
        Buffer.from(digest("access-token-key"), "base64url"),
        { hash: "SHA-256", name: "HMAC" },
        false,
        ["sign", "verify"],
    );

    return {
        async authenticate(accessToken) {
            const verified = await jwtVerify(accessToken, key, {
                algorithms: ["HS256"],
                currentDate: new Date(now()),
            }).catch(() => undefined);
            const loginId = verified?.payload.sub;
            const login = loginId && (await findLogin(database.read, loginId));
            if (!login) throw signedOut();
            return login;
        },
        digest,
        async issue({ loginId, userId }, generation) {
            const accessToken = await new SignJWT({ generation })
                .setProtectedHeader({ alg: "HS256" })
                .setSubject(loginId)
                .setExpirationTime(new Date(now() + ACCESS_TOKEN_LIFETIME_MS))
                .sign(key);
            const proof = digest("refresh-token", loginId, generation);
            return {
                accessToken,
                loginId,
                refreshToken: `${loginId}.${generation}.${proof}`,
                userId,
            };
        },
        readRefreshToken(token) {
            const [, loginId, digits, proof] = REFRESH_TOKEN.exec(token) ?? [];
            if (!loginId || !proof) throw signedOut();
            const generation = Number(digits);
            const expected = digest("refresh-token", loginId, generation);
            if (!timingSafeEqual(Buffer.from(proof), Buffer.from(expected)))
                throw signedOut();
            return { generation, loginId };
        },
    };
}

/** Made at the first start. Of several nodes starting at once, the first to insert wins. */
function storedSecret({ database }: Services): Promise<string> {
    return database.write(async (sql) => {
        await sql
            .insertInto("secrets")
            .values({
                name: "tokens",
                value: randomBytes(32).toString("base64url"),
            })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        const { value } = await sql
            .selectFrom("secrets")
            .select("value")
            .where("name", "=", "tokens")
            .executeTakeFirstOrThrow();
        return value;
    });
}
