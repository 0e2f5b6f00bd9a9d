import type { FastifyInstance } from "fastify";

import type { Endpoint } from "./http/endpoint.ts";
import type { SocketFeature } from "./socket/connection.ts";

/** What one folder adds to the server. */
export interface Feature {
    endpoints?: Endpoint[];
    /** Adds routes that are not JSON, and so have no `Route`. */
    mount?: (app: FastifyInstance) => void;
    socket?: SocketFeature;
    /** Deletes what has expired. It may run at any time, and on several nodes at once. */
    sweep?: () => Promise<void>;
}
