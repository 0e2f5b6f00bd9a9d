import type { Server } from "node:http";

import { LIMITS, ProtocolError, SECOND_MS, SOCKET_PATH } from "@ems/protocol";
import { chunk } from "es-toolkit";
import {
    setImmediate as nextTurn,
    setTimeout as sleep,
} from "node:timers/promises";
import { type WebSocket, WebSocketServer } from "ws";

import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";
import type { Session } from "./session.ts";

import { HINTS_LOST } from "../bus/bus.ts";
import { coalesce } from "../coalesce.ts";
import { refuseRaw } from "../http/errors.ts";
import { createDispatch } from "./dispatch.ts";
import { createLobby } from "./lobby.ts";
import { startSession } from "./session.ts";
import { createTurnstile } from "./turnstile.ts";

const HEARTBEAT_MS = 15 * SECOND_MS;
const HELLOS_AT_ONCE = 100;
const SOCKETS_PER_TURN = 200;
const GOING_AWAY = 1001;
const GOODBYE_MS = 500;

interface Relay {
    close: () => Promise<void>;
    countSockets: () => number;
    heartbeat: () => Promise<void>;
}

export function createRelay(
    services: Services,
    tokens: TokenService,
    allFeatures: Feature[],
    httpServer: Server,
): Relay {
    const features = allFeatures.flatMap(({ socket }) => socket ?? []);
    const parts = {
        dispatch: createDispatch(services, features),
        features,
        services,
        tokens,
        turnstile: createTurnstile(HELLOS_AT_ONCE),
    };
    const sessions = new Map<WebSocket, Session>();
    const sockets = new WebSocketServer({
        clientTracking: false,
        maxPayload: LIMITS.frameBytes,
        noServer: true,
        perMessageDeflate: false,
    });

    const enterLobby = createLobby(services.settings);

    httpServer.on("upgrade", (request, stream, head) => {
        if (request.url !== SOCKET_PATH) {
            refuseRaw(
                stream,
                new ProtocolError(
                    "not_found",
                    `The socket is at ${SOCKET_PATH}`,
                ),
            );
            return;
        }
        const leaveLobby = enterLobby(request);
        if (!leaveLobby) {
            refuseRaw(
                stream,
                new ProtocolError(
                    "rate_limited",
                    "Too many new sockets from this network",
                    HEARTBEAT_MS,
                ),
            );
            return;
        }
        stream.once("close", leaveLobby);
        sockets.handleUpgrade(request, stream, head, (socket) => {
            const session = startSession(socket, stream, parts, leaveLobby);
            sessions.set(socket, session);
            void session.ended.then(() => sessions.delete(socket));
        });
    });
    sockets.on("wsClientError", ({ message }, stream) => {
        refuseRaw(stream, new ProtocolError("bad_request", message));
    });

    async function forEachSession(step: "check" | "heartbeat"): Promise<void> {
        for (const some of chunk([...sessions.values()], SOCKETS_PER_TURN)) {
            await Promise.all(some.map((session) => session[step]()));
            await nextTurn();
        }
    }

    const heartbeat = (): Promise<void> => forEachSession("heartbeat");
    let beating = Promise.resolve();
    const unsubscribe = services.bus.subscribe(
        HINTS_LOST,
        coalesce(() => (beating = beating.then(() => forEachSession("check")))),
    );
    const timer = setInterval(() => {
        beating = beating.then(heartbeat);
    }, HEARTBEAT_MS);

    return {
        async close() {
            clearInterval(timer);
            unsubscribe();
            sockets.close();
            const ended = Promise.all(
                [...sessions.values()].map((session) => session.ended),
            );
            for (const socket of sessions.keys()) socket.close(GOING_AWAY);
            await Promise.race([
                ended,
                sleep(GOODBYE_MS, undefined, { ref: false }),
            ]);
            for (const socket of sessions.keys()) socket.terminate();
            await Promise.all([ended, beating]);
        },
        countSockets: () => sessions.size,
        heartbeat,
    };
}
