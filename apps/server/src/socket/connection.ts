import type { ClientEvent, ServerEvent } from "@ems/protocol";

import type { DeviceLogin } from "../auth/logins.ts";
import type { Outlet } from "./writer.ts";

/** A socket that has said hello. */
export interface Connection extends DeviceLogin, Outlet {
    /** Logs a fault in work that nobody awaits, and closes the socket so that the client resumes. */
    fail: (error: unknown) => void;
    /** A locked app can store nothing, so it is sent alerts alone. */
    isLocked: boolean;
    send: (event: ServerEvent) => void;
}

export interface EventHandler<Event> {
    /** What it resolves to is the reply's `result`. */
    handle: (event: Event, connection: Connection) => Promise<unknown>;
    /**
     * Set if `handle` does all its work in one `database.write`, called before any `await`. The
     * database then keeps the order, so such events need not wait for each other's commits.
     */
    pipelined?: true;
}

export type EventHandlers = {
    [Event in ClientEvent as Event["type"]]?: EventHandler<Event>;
};

export type Hello = Extract<ClientEvent, { type: "hello" }>;

/** A feature's part in each socket's life, in the order: `open`, `greet`, `catchUp`, `close`. */
export interface SocketFeature {
    /** Sends what the database holds for this socket. Repeated each minute, in case a hint was lost. */
    catchUp?: (connection: Connection) => Promise<void>;
    /** Always follows `open`, even one that failed. */
    close?: (connection: Connection) => Promise<void> | void;
    /** Once, after the reply to `hello`. */
    greet?: (connection: Connection) => Promise<void>;
    handlers?: EventHandlers;
    /** Before the reply to `hello`. */
    open?: (connection: Connection, hello: Hello) => Promise<void>;
}
