import type { Logger } from "pino";

import { ProtocolError } from "@ems/protocol";

/** What the client is told. A fault of the server's own is logged, and not described to it. */
export function toRefusal(error: unknown, log: Logger): ProtocolError {
    if (error instanceof ProtocolError) return error;
    log.error({ err: error }, "A request failed");
    return new ProtocolError("internal", "The server failed. Try again");
}
