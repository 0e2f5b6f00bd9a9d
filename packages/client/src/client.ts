import { SECOND_MS } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { SignIn } from "./auth/sign-in.ts";
import type { DeviceServices } from "./core.ts";
import type { FailureCode } from "./errors.ts";
import type { Messenger } from "./messenger.ts";
import type { ConnectionStatus } from "./network/connection.ts";
import type { Platform } from "./platform.ts";
import type { Database } from "./storage/database.ts";
import type { ReadonlyStore } from "./support/store.ts";

import { createLogins } from "./auth/logins.ts";
import { createSignIn } from "./auth/sign-in.ts";
import { failureCode } from "./errors.ts";
import { eraseDataKey, loadDataKey } from "./lock/data-key.ts";
import { openMessenger } from "./messenger.ts";
import { createConnection } from "./network/connection.ts";
import { createHttp } from "./network/http.ts";
import { openDatabase } from "./storage/database.ts";
import { createLifetime } from "./support/lifetime.ts";
import { createSerial } from "./support/serial.ts";

/** One device. Screens call its actions and read its stores. */
export interface Client {
    /** For good: it lets go of the socket and the database. */
    close(): Promise<void>;
    connection: ReadonlyStore<{ status: ConnectionStatus }>;
    /** Deletes everything on this device, and starts again as a new install. */
    erase(): Promise<void>;
    server: ReadonlyStore<{ serverUrl: string }>;
    signIn: SignIn;
    /** Opens the storage. Call it again to retry from `failed`. */
    start(): Promise<void>;
    state: ReadonlyStore<ClientState>;
}

export interface ClientOptions {
    /** Gets failures of background work that waiting would not cure. */
    report(error: unknown): void;
    requestTimeoutMs?: number;
    /** Used until the user chooses another. */
    serverUrl: string;
}

export type ClientState =
    | { messenger: Messenger; status: "open" }
    | { reason: FailureCode; status: "failed" }
    | { status: "starting" };

export function createClient(
    platform: Platform,
    options: ClientOptions,
): Client {
    const { requestTimeoutMs = 15 * SECOND_MS, serverUrl } = options;
    const report = (error: unknown): void => {
        options.report(error);
    };
    const lifetime = createLifetime(report);
    const logins = createLogins(platform, serverUrl);
    const http = createHttp(logins, requestTimeoutMs);
    const connection = createConnection(
        platform,
        http,
        lifetime,
        requestTimeoutMs,
    );
    const services: DeviceServices = { connection, http, logins, platform };
    const signIn = createSignIn(services);
    const state = createStore<ClientState>(() => ({ status: "starting" }));
    const inTurn = createSerial();
    let database: Database | undefined;

    async function open(): Promise<void> {
        if (state.getState().status === "open") return;
        try {
            database ??= await openDatabase(platform.sqlite);
            await logins.load();
            const dataKey = await loadDataKey(platform);
            const messenger = await openMessenger(
                services,
                database,
                dataKey,
                report,
            );
            state.setState({ messenger, status: "open" }, true);
        } catch (error) {
            state.setState(
                { reason: failureCode(error), status: "failed" },
                true,
            );
            report(error);
        }
    }

    async function shut(): Promise<void> {
        const before = state.getState();
        state.setState({ status: "starting" }, true);
        if (before.status === "open") await before.messenger.close();
        await database?.close();
        database = undefined;
    }

    return {
        close: () =>
            inTurn(async () => {
                await shut();
                lifetime.end();
            }),
        connection: connection.state,
        erase: () =>
            inTurn(async () => {
                await shut();
                await signIn.signOut();
                await platform.sqlite.erase();
                await eraseDataKey(platform);
                await platform.preferences.clear();
                await open();
            }),
        server: logins.state,
        signIn,
        start: () => inTurn(open),
        state,
    };
}
