import type { FastifyInstance } from "fastify";
import type { AddressInfo } from "node:net";

import type { Feature } from "./feature.ts";
import type { ServerOptions, Services } from "./services.ts";
import type { Settings } from "./settings.ts";

import { createTranslation } from "./ai/index.ts";
import { createAssistant } from "./assistant/index.ts";
import { createAuth } from "./auth/index.ts";
import { createTokens } from "./auth/tokens.ts";
import { HINTS_LOST } from "./bus/bus.ts";
import { createBusiness } from "./business/index.ts";
import { createCalls } from "./calls/index.ts";
import { createChannels } from "./channels/index.ts";
import { createCharters } from "./charters/index.ts";
import { createChats } from "./chats/index.ts";
import { createContacts } from "./contacts/index.ts";
import { createDeletion } from "./deletion/index.ts";
import { createDevices } from "./devices/index.ts";
import { createGroups } from "./groups/index.ts";
import { createHolds } from "./holds/index.ts";
import { createApp } from "./http/app.ts";
import { createMetricsApp } from "./http/metrics.ts";
import { createMedia } from "./media/index.ts";
import { createMiniApps } from "./mini-apps/index.ts";
import { createPremium } from "./premium/index.ts";
import { createProfiles } from "./profiles/index.ts";
import { openServices } from "./services.ts";
import { createRelay } from "./socket/relay.ts";
import { startSweeper } from "./sweeper.ts";
import { createWallet } from "./wallet/index.ts";

export type { ServerOptions } from "./services.ts";
export type { Environment, Settings } from "./settings.ts";
export { readSettings } from "./settings.ts";

/** After a restart every app connects at once, and Node's 511 would leave most to TCP's slow retries. */
const LISTEN_BACKLOG = 65_535;

export interface Server {
    /** Finishes the requests and writes under way, stops listening and closes the database. */
    close: () => Promise<void>;
    /** One round of socket checks, as runs every 15 seconds. */
    heartbeat: () => Promise<void>;
    metricsUrl: string | undefined;
    port: number;
    /** One round of clean-up, as runs at the start and every 10 minutes. */
    sweep: () => Promise<void>;
    url: string;
}

const REACHED_AS_LOCALHOST = ["127.0.0.1", "0.0.0.0", "::1", "::"];

export async function startServer(
    settings: Settings,
    options: ServerOptions = {},
): Promise<Server> {
    const services = await openServices(settings, options);
    return serve(services).catch(async (error: unknown) => {
        await services.close();
        throw error;
    });
}

/** Browsers offer biometrics to `localhost`, but never to an IP address. */
function hostInUrl(host: string): string {
    if (REACHED_AS_LOCALHOST.includes(host)) return "localhost";
    return host.includes(":") ? `[${host}]` : host;
}

async function serve(services: Services): Promise<Server> {
    const { settings } = services;
    const tokens = await createTokens(services);
    const features: Feature[] = [
        createAuth(services, tokens),
        createProfiles(services),
        createDevices(services),
        createHolds(services, tokens),
        createChats(services),
        createCharters(services),
        createChannels(services),
        createGroups(services),
        createCalls(services, tokens),
        createMedia(services, tokens),
        createContacts(services),
        createMiniApps(services),
        await createWallet(services, tokens),
        createTranslation(services),
        createAssistant(services, tokens),
        createBusiness(services, tokens),
        createPremium(services),
    ];
    features.push(createDeletion(services, features));
    const app = await createApp(services, tokens, features);
    const relay = createRelay(services, tokens, features, app.server);
    const metrics =
        settings.EMS_METRICS_PORT === undefined
            ? undefined
            : createMetricsApp(services, app, relay.countSockets);
    const sweeper = startSweeper(services, features);

    async function stop(): Promise<void> {
        await Promise.all([
            relay.close(),
            app.close(),
            metrics?.close(),
            sweeper.stop(),
        ]);
        for (const feature of features) await feature.stop?.();
    }

    async function listen(
        listener: FastifyInstance,
        host: string,
        setting: "EMS_METRICS_PORT" | "PORT",
    ): Promise<{ port: number; url: string }> {
        const wanted = settings[setting] ?? 0;
        await listener
            .listen({ backlog: LISTEN_BACKLOG, host, port: wanted })
            .catch(async (error: unknown) => {
                await stop();
                const isTaken =
                    (error as NodeJS.ErrnoException).code === "EADDRINUSE";
                throw isTaken
                    ? new Error(
                          `Port ${wanted} is in use. Set ${setting} to another.`,
                      )
                    : error;
            });
        const { port } = listener.server.address() as AddressInfo;
        return { port, url: `http://${hostInUrl(host)}:${port}` };
    }

    // If this node was killed, it may have stored something and not said so.
    services.bus.publish(HINTS_LOST, null);
    const { port, url } = await listen(app, settings.EMS_HOST, "PORT");
    const watched =
        metrics &&
        (await listen(metrics, settings.EMS_METRICS_HOST, "EMS_METRICS_PORT"));
    return {
        close: () => stop().then(services.close),
        heartbeat: relay.heartbeat,
        metricsUrl: watched && `${watched.url}/metrics`,
        port,
        sweep: sweeper.sweep,
        url,
    };
}
