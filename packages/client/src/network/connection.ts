import type { ClientEvent, ServerEvent } from "@ems/protocol";

import { SOCKET_PATH } from "@ems/protocol";
import { createStore } from "zustand/vanilla";

import type { Login } from "../auth/logins.ts";
import type { Platform } from "../platform.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Http } from "./http.ts";
import type { Link } from "./link.ts";

import { ClientError, retryAfterMs } from "../errors.ts";
import { backoffMs } from "../support/backoff.ts";
import { createEmitter } from "../support/emitter.ts";
import { openLink } from "./link.ts";

const PING_INTERVAL_MS = 25_000;
const STABLE_AFTER_MS = 5000;

/** The socket to the relay, kept open through failures. */
export interface Connection {
    onEvent: Subscribe<ServerEvent>;
    /** Each time the relay has accepted a new socket. */
    onOpen: Subscribe<void>;
    /** Resolves with the reply's result. Rejects with `offline` at once when there is no socket. */
    request(event: ClientEvent): Promise<unknown>;
    /** Dropped when there is no socket. */
    send(event: ClientEvent): void;
    /** With a mailbox cursor the device syncs. Without one, as when locked, it only hears alerts. */
    start(mailboxCursor?: () => number): void;
    /** `connecting` is only the first try: through later ones it stays `offline`. */
    state: ReadonlyStore<{ status: ConnectionStatus }>;
    stop(): void;
}

export type ConnectionStatus = "connecting" | "offline" | "online";

export function createConnection(
    platform: Platform,
    http: Http,
    lifetime: Lifetime,
    timeoutMs: number,
): Connection {
    const state = createStore<{ status: ConnectionStatus }>(() => ({
        status: "connecting",
    }));
    const events = createEmitter<ServerEvent>();
    const opened = createEmitter();
    /** Replaced by each start and stop, which tells a loop that it is no longer wanted. */
    let wanted: undefined | { mailboxCursor: (() => number) | undefined };
    let link: Link | undefined;
    let cancelRetry: (() => void) | undefined;

    async function greet(login: Login, run: typeof wanted): Promise<Link> {
        if (!run || run !== wanted) throw new ClientError("offline");
        const url = login.serverUrl.replace(/^http/, "ws") + SOCKET_PATH;
        const fresh = (link = openLink(platform, url, timeoutMs, events.emit));
        try {
            await fresh.request({
                accessToken: login.accessToken,
                resumeAfter: run.mailboxCursor?.(),
                type: "hello",
            });
            return fresh;
        } catch (error) {
            fresh.close();
            throw error;
        }
    }

    async function stayConnected(failures: number): Promise<void> {
        const run = wanted;
        let openedAt = Infinity;
        let reason: unknown;
        try {
            const current = await http.authorized((login) => greet(login, run));
            if (run !== wanted) return;
            openedAt = performance.now();
            const ping = setInterval(() => {
                lifetime.background(() => current.request({ type: "ping" }));
            }, PING_INTERVAL_MS);
            state.setState({ status: "online" });
            opened.emit();
            await current.closed;
            clearInterval(ping);
        } catch (error) {
            reason = error;
        }
        if (run !== wanted) return;
        state.setState({ status: "offline" });
        const wasStable = performance.now() - openedAt > STABLE_AFTER_MS;
        const inARow = wasStable ? 0 : failures;
        cancelRetry = lifetime.after(
            retryAfterMs(reason) ?? backoffMs(inARow),
            () => stayConnected(inARow + 1),
        );
    }

    function restart(next: typeof wanted, status: ConnectionStatus): void {
        wanted = next;
        cancelRetry?.();
        link?.close();
        state.setState({ status });
        if (next) lifetime.background(() => stayConnected(0));
    }

    const isOnline = (): boolean => state.getState().status === "online";
    const stop = (): void => {
        restart(undefined, "connecting");
    };

    lifetime.onEnd(stop);
    lifetime.onEnd(
        // The system's word is only a hint: a server on this machine works without a network.
        platform.network.watch((online) => {
            const looksWrong = online
                ? state.getState().status === "offline"
                : isOnline();
            if (wanted && looksWrong) restart({ ...wanted }, "offline");
        }),
    );

    return {
        onEvent: events.on,
        onOpen: opened.on,
        async request(event) {
            if (!link || !isOnline()) throw new ClientError("offline");
            return link.request(event);
        },
        // Events can arrive, and need an answer, in the frame that accepts the socket.
        send: (event) => link?.send(event),
        start(mailboxCursor) {
            restart({ mailboxCursor }, "connecting");
        },
        state,
        stop,
    };
}
