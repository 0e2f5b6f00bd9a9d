import { SECOND_MS } from "@ems/protocol";
import { delay } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { SignIn } from "./auth/sign-in.ts";
import type { Calls } from "./calls/types.ts";
import type { DeviceServices } from "./core.ts";
import type { FailureCode } from "./errors.ts";
import type { Lock } from "./lock/lock.ts";
import type { Messenger } from "./messenger.ts";
import type { ConnectionStatus } from "./network/connection.ts";
import type { Notifications } from "./notifications/notices.ts";
import type { Platform } from "./platform.ts";
import type { Database } from "./storage/database.ts";
import type { ReadonlyStore } from "./support/store.ts";

import { createLogins } from "./auth/logins.ts";
import { createSignIn, revokeLogin } from "./auth/sign-in.ts";
import { createBurner } from "./burn/burner.ts";
import { createCalls } from "./calls/calls.ts";
import { failureCode } from "./errors.ts";
import { commitToErase, openInstall } from "./lock/install.ts";
import { createLock } from "./lock/lock.ts";
import { openMessenger } from "./messenger.ts";
import { createConnection } from "./network/connection.ts";
import { createHttp } from "./network/http.ts";
import { createNotifications } from "./notifications/notices.ts";
import { keepCompacted } from "./storage/compaction.ts";
import { createLifetime } from "./support/lifetime.ts";
import { createSerial } from "./support/serial.ts";

/** How long sends in flight may keep the key in memory after a lock. */
const LONGEST_DRAIN_MS = 30 * SECOND_MS;

/** One device. Screens call its actions and read its stores. */
export interface Client {
    calls: Calls;
    /** For good: it lets go of the socket and the database. */
    close(): Promise<void>;
    connection: ReadonlyStore<{ status: ConnectionStatus }>;
    /** Deletes everything on this device, and starts again as a new install. */
    erase(): Promise<void>;
    lock: Lock;
    notifications: Notifications;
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
    | { status: "locked" }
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
    const keeper = createLock(platform, lifetime, { erase, onLock, onUnlock });
    const { lock, requireOwner } = keeper;
    const services: DeviceServices = {
        burner: createBurner(platform, lifetime, () => database),
        connection,
        erase,
        http,
        logins,
        platform,
        requireOwner,
    };
    const state = createStore<ClientState>(() => ({ status: "starting" }));
    const inTurn = createSerial();
    let database: Database | undefined;
    let cutDrainShort: (() => void) | undefined;

    const isLocked = (): boolean => lock.state.getState().phase === "locked";
    const notifier = createNotifications(services, lifetime, {
        database: () => database,
        isLocked: () => keeper.checkAbsence().then(isLocked),
    });
    const calling = createCalls(services, lifetime, {
        isMuted: notifier.isMuted,
        report,
    });

    /** Whatever the lock was still waiting to send gives way to `step`. */
    function next(step: () => Promise<void>): Promise<void> {
        cutDrainShort?.();
        return inTurn(async () => {
            try {
                await step();
            } catch (error) {
                state.setState(
                    { reason: failureCode(error), status: "failed" },
                    true,
                );
                report(error);
            }
        });
    }

    async function boot(): Promise<void> {
        if (state.getState().status === "open") return;
        // Whatever was on show when the app was killed.
        await platform.files.clearPlaintext().catch(report);
        if (!database) {
            database = await openInstall(services);
            keepCompacted(database, lifetime, platform.presence);
        }
        await services.burner.sweep();
        const dataKey = await keeper.load();
        await logins.load();
        await notifier.load();
        if (dataKey) await open(dataKey);
        else standBy();
    }

    async function open(dataKey: Uint8Array): Promise<void> {
        try {
            if (!database) return;
            connection.stop();
            const messenger = await openMessenger(
                services,
                database,
                dataKey,
                report,
            );
            if (isLocked()) {
                await messenger.close();
                standBy();
                return;
            }
            notifier.follow(messenger);
            state.setState({ messenger, status: "open" }, true);
        } finally {
            dataKey.fill(0);
        }
    }

    /** Without the key, the socket only hears that something has arrived. */
    function standBy(): void {
        state.setState({ status: "locked" }, true);
        if (logins.state.getState().login?.deviceId) connection.start();
    }

    /** Apart from `onLock`, since a closure made there would keep the messenger and its keys alive. */
    function startPatience(): Promise<void> {
        return new Promise((resolve) => {
            const cancel = lifetime.after(LONGEST_DRAIN_MS, resolve);
            cutDrainShort = () => {
                cancel();
                resolve();
            };
        });
    }

    function onLock(): void {
        const before = state.getState();
        if (before.status !== "open") return;
        state.setState({ status: "locked" }, true);
        const { messenger } = before;
        const patience = startPatience();
        lifetime.background(() =>
            inTurn(async () => {
                // Screens save their drafts as they unmount.
                await delay(0);
                await Promise.race([messenger.sendsSettled(), patience]);
                await messenger.close();
                standBy();
            }),
        );
    }

    function onUnlock(dataKey: Uint8Array): Promise<void> {
        return next(() => open(dataKey));
    }

    async function shut(): Promise<void> {
        const before = state.getState();
        state.setState({ status: "starting" }, true);
        if (before.status === "open") await before.messenger.close();
        connection.stop();
        const closing = database?.close();
        database = undefined;
        await closing;
    }

    async function erase(): Promise<void> {
        await commitToErase(services);
        await next(async () => {
            const { login } = logins.state.getState();
            if (login)
                lifetime.background(() => revokeLogin(login, requestTimeoutMs));
            await shut();
            await boot();
        });
    }

    state.subscribe((now) => {
        calling.setDesk(
            now.status === "open" ? now.messenger.calls.desk : undefined,
        );
    });
    logins.state.subscribe(({ login }) => {
        if (!login && isLocked()) connection.stop();
    });
    lock.state.subscribe(({ phase }, before) => {
        // The app locked in the very moment that its lock was being removed.
        const isStranded =
            phase === "off" &&
            before.phase === "locked" &&
            state.getState().status === "locked";
        if (isStranded) lifetime.background(() => next(boot));
    });

    return {
        calls: calling.calls,
        close: () =>
            next(async () => {
                calling.calls.hangUp();
                await shut();
                lifetime.end();
            }),
        connection: connection.state,
        erase,
        lock,
        notifications: notifier.notifications,
        server: logins.state,
        signIn: createSignIn(services),
        start: () => next(boot),
        state,
    };
}
