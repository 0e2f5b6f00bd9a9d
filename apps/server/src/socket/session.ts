import type { Duplex } from "node:stream";
import type { WebSocket } from "ws";

import {
    clientEventSchema,
    parseInput,
    ProtocolError,
    randomId,
    SOCKET_CLOSE,
} from "@ems/protocol";

import type { TokenService } from "../auth/tokens.ts";
import type { Services } from "../services.ts";
import type { Connection, SocketFeature } from "./connection.ts";
import type { Dispatch } from "./dispatch.ts";
import type { AccountSignal } from "./signals.ts";
import type { Turnstile } from "./turnstile.ts";

import { findLogin, requireDevice } from "../auth/logins.ts";
import { toRefusal } from "../refusal.ts";
import { together } from "../together.ts";
import { refOf, refusalOf } from "./dispatch.ts";
import { readEvents } from "./reader.ts";
import { accountTopic } from "./signals.ts";
import { createWriter } from "./writer.ts";

/** Counted in heartbeats, so that no socket needs a timer of its own. */
const BEATS = {
    betweenCatchUps: 4,
    silentUntilDropped: 4,
    silentUntilPinged: 2,
    untilHello: 2,
};

const INTERNAL_ERROR = 1011;

export interface Session {
    /** Sends whatever the database holds for the socket, hint or no hint. */
    check: () => Promise<void>;
    /** Resolves once the socket has closed and every feature has let go of it. */
    ended: Promise<void>;
    heartbeat: () => Promise<void>;
}

export interface SessionParts {
    dispatch: Dispatch;
    features: SocketFeature[];
    services: Services;
    tokens: TokenService;
    /** Hellos take turns, so that a crowd of them cannot fill the database's queues. */
    turnstile: Turnstile;
}

/** One socket's life: hello, events, signals from the bus, and the end. */
export function startSession(
    socket: WebSocket,
    stream: Duplex,
    { dispatch, features, services, tokens, turnstile }: SessionParts,
    onSignedIn: () => void,
): Session {
    const { bus, crypto, database, log, settings } = services;
    const writer = createWriter(socket, stream);
    let connection: Connection | undefined;
    let unsubscribe: (() => void) | undefined;
    let isGreeted = false;
    let isShut = false;
    let beats = 0;
    let silentBeats = 0;

    /** After the server has closed a socket, nothing more of it is applied. */
    function shut(code: number): void {
        isShut = true;
        writer.close(code);
    }

    function refuseAndShut(error: unknown, raw?: unknown): void {
        const refusal = toRefusal(error, log);
        writer.send(refusalOf(raw, refusal));
        shut(closeCodeFor(refusal));
    }

    async function checkLogin({
        deviceId,
        loginId,
    }: Connection): Promise<void> {
        const login = await findLogin(database.read, loginId);
        if (login?.deviceId !== deviceId) shut(SOCKET_CLOSE.unauthorized);
    }

    async function catchUp(opened: Connection): Promise<void> {
        await checkLogin(opened);
        for (const feature of features)
            if (!isShut) await feature.catchUp?.(opened);
    }

    function onSignal(
        opened: Connection,
        socketId: string,
        signal: AccountSignal,
    ): void {
        if (signal.kind === "logins-changed") {
            checkLogin(opened).catch(refuseAndShut);
        } else if ((signal.deviceId ?? opened.deviceId) !== opened.deviceId) {
            return;
        } else if (signal.kind === "connected") {
            if (signal.socketId !== socketId) shut(SOCKET_CLOSE.replaced);
        } else if (
            signal.exceptDevice !== opened.deviceId &&
            opened.isLocked === (signal.event.type === "alert")
        ) {
            writer.send(signal.event);
        }
    }

    async function sayHello(raw: unknown): Promise<void> {
        const hello = parseInput(clientEventSchema, raw);
        if (hello.type !== "hello")
            throw new ProtocolError(
                "unauthorized",
                "The first event must be hello",
            );
        const login = requireDevice(
            await tokens.authenticate(hello.accessToken),
        );
        // A socket that the client has given up must not replace the one that it opened next.
        if (socket.readyState !== socket.OPEN) return;
        const opened: Connection = {
            ...login,
            fail: refuseAndShut,
            idleDescriptor: writer.idleDescriptor,
            isLocked: hello.resumeAfter === undefined,
            send: writer.send,
            sendEncoded: writer.sendEncoded,
        };
        connection = opened;
        onSignedIn();

        const topic = accountTopic(login.userId);
        const socketId = randomId(crypto);
        unsubscribe = bus.subscribe(topic, (signal) => {
            onSignal(opened, socketId, signal);
        });
        bus.publish(topic, {
            deviceId: login.deviceId,
            kind: "connected",
            socketId,
        });
        await together(
            features.flatMap((feature) => feature.open?.(opened, hello) ?? []),
        );

        const ref = refOf(raw);
        if (ref !== undefined) writer.send({ ref, type: "reply" });
        isGreeted = true;
        for (const feature of features) await feature.greet?.(opened);
        await catchUp(opened);
    }

    const idle = readEvents(socket, {
        onBadFrame: refuseAndShut,
        async onEvents(events) {
            if (!connection && !isShut && events.length > 0) {
                const first = events.shift();
                await turnstile(async () => {
                    if (socket.readyState === socket.OPEN)
                        await sayHello(first);
                }).catch((error: unknown) => {
                    refuseAndShut(error, first);
                });
            } else if (connection && !isShut && settings.EMS_NATS_URL) {
                // Another node may have ended the login, and its hint may have been lost.
                await checkLogin(connection).catch(refuseAndShut);
            }
            if (connection && !isShut) await dispatch(connection, events);
        },
    });

    async function end(): Promise<void> {
        await new Promise((resolve) => socket.once("close", resolve));
        await idle();
        unsubscribe?.();
        const opened = connection;
        if (opened)
            await together(
                features.map(async (feature) => feature.close?.(opened)),
            );
    }

    const markHeard = (): void => {
        silentBeats = 0;
    };
    socket.on("message", markHeard).on("pong", markHeard);
    // For a broken or oversized frame, `ws` has already closed the socket with the standard code.
    socket.on("error", () => (isShut = true));

    async function check(): Promise<void> {
        if (connection && isGreeted)
            await catchUp(connection).catch(refuseAndShut);
    }

    return {
        check,
        ended: end().catch((err: unknown) => {
            log.error({ err }, "Closing a socket failed");
        }),
        async heartbeat() {
            beats += 1;
            silentBeats += 1;
            if (silentBeats >= BEATS.silentUntilDropped) {
                socket.terminate();
            } else if (!connection) {
                if (beats >= BEATS.untilHello) shut(SOCKET_CLOSE.tooSlow);
            } else {
                if (silentBeats >= BEATS.silentUntilPinged) socket.ping();
                if (beats % BEATS.betweenCatchUps === 0) await check();
            }
        },
    };
}

function closeCodeFor({ code }: ProtocolError): number {
    if (code === "unauthorized" || code === "device_required")
        return SOCKET_CLOSE.unauthorized;
    return code === "internal" ? INTERNAL_ERROR : SOCKET_CLOSE.badFrame;
}
