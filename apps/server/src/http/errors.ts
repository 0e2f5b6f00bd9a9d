import type { FastifyReply } from "fastify";
import type { Duplex } from "node:stream";
import type { Logger } from "pino";

import { ERROR_STATUS, ProtocolError, SECOND_MS } from "@ems/protocol";
import { STATUS_CODES } from "node:http";

import { toRefusal } from "../refusal.ts";

/** For what never reaches a route: broken HTTP, or an upgrade to the wrong path. */
export function refuseRaw(socket: Duplex, refusal: ProtocolError): void {
    const status = ERROR_STATUS[refusal.code];
    const body = JSON.stringify({ error: refusal.toDetail() });
    const head = [
        `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ""}`,
        "Connection: close",
        "Content-Type: application/json",
        `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.on("error", () => socket.destroy());
    socket.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => socket.destroy());
}

export function sendError(
    reply: FastifyReply,
    error: unknown,
    log: Logger,
): void {
    const refusal = fromFastify(error) ?? toRefusal(error, log);
    if (refusal.retryAfterMs !== undefined) {
        reply.header(
            "retry-after",
            Math.ceil(refusal.retryAfterMs / SECOND_MS),
        );
    }
    reply
        .status(ERROR_STATUS[refusal.code])
        .header("cache-control", "no-store")
        .send({ error: refusal.toDetail() });
}

/** Fastify's own refusals: bad JSON, a wrong content type, an oversized body, a bad URL. */
function fromFastify(error: unknown): ProtocolError | undefined {
    if (!(error instanceof Error && "statusCode" in error)) return undefined;
    const status = Number(error.statusCode);
    if (status === ERROR_STATUS.too_large) {
        return new ProtocolError(
            "too_large",
            "The body is larger than this route takes",
        );
    }
    return status < ERROR_STATUS.internal
        ? new ProtocolError("bad_request", error.message)
        : undefined;
}
