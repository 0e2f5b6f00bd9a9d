import type { Holding } from "@ems/protocol";
import type { FastifyInstance } from "fastify";

import type { Sql } from "./database/database.ts";
import type { Endpoint } from "./http/endpoint.ts";
import type { SocketFeature } from "./socket/connection.ts";

/** A feature's part in deleting an account. Rows that belong to `users` go without being named. */
export interface Departure {
    /** Other accounts that are deleted with this one, such as its bot. */
    dependents?: (sql: Sql, userId: string) => Promise<string[]>;
    /** Runs in the transaction that deletes the user, just before. */
    erase?: (sql: Sql, userId: string) => Promise<void>;
    /** While there are any, the account cannot be deleted. */
    holdings?: (sql: Sql, userId: string) => Promise<Holding[]>;
    /** Longer work, once the user is gone. It is repeated if the server stops halfway. */
    settle?: (userId: string) => Promise<void>;
}

/** What one folder adds to the server. */
export interface Feature {
    departure?: Departure;
    endpoints?: Endpoint[];
    /** Adds routes that are not JSON, and so have no `Route`. */
    mount?: (app: FastifyInstance) => void;
    socket?: SocketFeature;
    /** Saves what is held in memory, after the last socket has closed. */
    stop?: () => Promise<void>;
    /** Deletes what has expired. It may run at any time, and on several nodes at once. */
    sweep?: () => Promise<void>;
}
