import type { Logger } from "pino";

import { SECOND_MS } from "@ems/protocol";
import { connect } from "@nats-io/transport-node";
import { noop } from "es-toolkit";
import { deserialize, serialize } from "node:v8";

import type { Bus, Topic } from "./bus.ts";

import { createLocalBus, HINTS_LOST } from "./bus.ts";

const SUBJECT = "ems.v1";

/**
 * Every node hears every hint, and drops those that none of its sockets wants. A subscription for
 * each topic would take effect only after a round trip, and miss what was stored meanwhile.
 */
export async function openNatsBus(urls: string[], log: Logger): Promise<Bus> {
    const local = createLocalBus();
    const servers = urls.map((url) => new URL(url));
    const nats = await connect({
        ...credentialsOf(new URL(urls[0] ?? "")),
        ignoreAuthErrorAbort: true,
        ignoreClusterUpdates: true,
        maxReconnectAttempts: -1,
        noEcho: true,
        pingInterval: 10 * SECOND_MS,
        reconnectTimeWait: SECOND_MS / 2,
        servers: servers.map(({ host }) => host),
        ...(servers.some(({ protocol }) => protocol === "tls:") && { tls: {} }),
    }).catch((cause: unknown) => {
        throw new Error(`EMS_NATS_URL: ${(cause as Error).message}`, { cause });
    });
    nats.subscribe(SUBJECT, {
        callback(error, { data }) {
            try {
                if (error) throw error;
                local.publish(
                    ...(deserialize(data) as [Topic<unknown>, unknown]),
                );
            } catch (err) {
                log.error({ err }, "A hint from another node was dropped");
            }
        },
    });
    await nats.flush();

    let isConnected = true;

    const publish: Bus["publish"] = (topic, message) => {
        local.publish(topic, message);
        if (!isConnected) return;
        try {
            nats.publish(SUBJECT, serialize([topic, message]));
        } catch (err) {
            log.error({ err }, "A hint for other nodes was dropped");
        }
    };

    async function followStatus(): Promise<void> {
        for await (const { type } of nats.status()) {
            if (type !== "disconnect" && type !== "reconnect") continue;
            isConnected = type === "reconnect";
            log.warn(isConnected ? "NATS is back" : "NATS was lost");
            if (isConnected) publish(HINTS_LOST, null);
        }
    }
    void followStatus();

    return {
        async close() {
            // A command's last hint may still be waiting to be written.
            if (isConnected) await nats.flush().catch(noop);
            await nats.close();
        },
        isConnected: () => isConnected,
        publish,
        subscribe: local.subscribe,
    };
}

function credentialsOf({ password, username }: URL): object {
    const [user, pass] = [username, password].map(decodeURIComponent);
    if (pass) return { pass, user };
    return user ? { token: user } : {};
}
