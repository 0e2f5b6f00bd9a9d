import type { FastifyInstance } from "fastify";

import type { Endpoint } from "./http/endpoint.ts";
import type { SocketFeature } from "./socket/connection.ts";

/** What one folder adds to the server. */
export interface Feature {
    endpoints?: Endpoint[];
    /** Adds routes that are not JSON, and so have no `Route`. */
    mount?: (app: FastifyInstance) => void;
    socket?: SocketFeature;
    /** Saves what is held in memory, after the last socket has closed. */
    stop?: () => Promise<void>;
    /** Deletes what has expired. It may run at any time, and on several nodes at once. */
    sweep?: () => Promise<void>;
}
