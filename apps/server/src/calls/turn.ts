import type { TurnAccess } from "@ems/protocol";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@ems/protocol";
import { createHmac } from "node:crypto";

import type { TokenService } from "../auth/tokens.ts";
import type { Services } from "../services.ts";
import type { EmbeddedTurn } from "./embedded-turn.ts";

import { startEmbeddedTurn } from "./embedded-turn.ts";

/** For starting to relay. What has started goes on, so this does not limit a call's length. */
const CREDENTIAL_MS = 10 * MINUTE_MS;

interface Turn {
    admit: (deviceId: string) => Promise<TurnAccess>;
    stop: () => Promise<void>;
}

/** Credentials in the form that coturn takes. With no coturn, the first one starts the embedded server. */
export function createTurn(services: Services, tokens: TokenService): Turn {
    const { now, settings } = services;
    const secret = settings.EMS_TURN_SECRET ?? tokens.digest("turn-secret");
    const passwordOf = (username: string): string =>
        createHmac("sha1", secret).update(username).digest("base64");
    let embedded: Promise<EmbeddedTurn> | undefined;

    async function urls(): Promise<string[]> {
        const { EMS_TURN_SECRET, EMS_TURN_URLS } = settings;
        if (EMS_TURN_SECRET && EMS_TURN_URLS) return EMS_TURN_URLS;
        embedded ??= startEmbeddedTurn(services, passwordOf).catch(
            (error: unknown) => {
                embedded = undefined;
                throw error;
            },
        );
        const { url } = await embedded;
        return EMS_TURN_URLS ?? [url];
    }

    return {
        async admit(deviceId) {
            const expiry = Math.floor((now() + CREDENTIAL_MS) / SECOND_MS);
            // The name crosses the network in the clear, so it is an alias that changes each hour.
            const hour = Math.floor(now() / HOUR_MS);
            const alias = tokens
                .digest("turn-user", deviceId, hour)
                .slice(0, 22);
            const username = `${expiry}:${alias}`;
            return {
                credential: passwordOf(username),
                urls: await urls(),
                username,
            };
        },
        stop: async () => (await embedded)?.stop(),
    };
}
