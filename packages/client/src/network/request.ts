import type { Route, RouteInput, RouteOutput } from "@ems/protocol";
import type { AxiosRequestConfig, AxiosResponse } from "axios";

import {
    checkInput,
    errorBodySchema,
    hasBody,
    PATH_PARAMETER,
    ProtocolError,
} from "@ems/protocol";
import axios, { isAxiosError } from "axios";
import { delay, omit } from "es-toolkit";

import { ClientError } from "../errors.ts";
import { backoffMs } from "../support/backoff.ts";

const ATTEMPTS = 3;

export interface Destination {
    accessToken?: string;
    serverUrl: string;
    timeoutMs: number;
}

export function refusalOf(status: number, body: unknown): Error {
    const refusal = errorBodySchema.safeParse(body);
    if (refusal.success) return ProtocolError.from(refusal.data.error);
    // Not our server's words: a proxy answering for it, or something else at that address.
    return new ClientError(status >= 500 ? "offline" : "untrusted_reply");
}

/** Calls one route, trying again with back-off while the server cannot be reached. */
export async function requestRoute<R extends Route>(
    destination: Destination,
    route: R,
    input: RouteInput<R>,
): Promise<RouteOutput<R>> {
    const fields = encodeInput(route, input);
    for (let failures = 0; ; failures += 1) {
        try {
            return readReply(route, await send(destination, route, fields));
        } catch (error) {
            const unreachable =
                error instanceof ClientError &&
                error.code !== "untrusted_reply";
            if (!unreachable || failures + 1 === ATTEMPTS) throw error;
            await delay(backoffMs(failures));
        }
    }
}

/** Any status is an answer. It throws only when there is none. */
export async function sendRequest(
    request: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
    try {
        return await axios.request({
            ...request,
            maxRedirects: 0,
            proxy: false,
            validateStatus: null,
        });
    } catch (error) {
        // Never kept as the cause: an axios error holds the token and the body.
        const timedOut = isAxiosError(error) && error.code === "ECONNABORTED";
        throw new ClientError(timedOut ? "timeout" : "offline");
    }
}

function encodeInput(route: Route, input: object): Record<string, unknown> {
    const encoded = route.input.safeEncode(input);
    if (encoded.success) return encoded.data as Record<string, unknown>;
    const [issue] = encoded.error.issues;
    const cause = `${issue?.path.join(".") ?? ""}: ${issue?.message ?? ""}`;
    throw new ProtocolError("bad_request", cause);
}

function readReply<R extends Route>(
    route: R,
    { data, status }: AxiosResponse<unknown>,
): RouteOutput<R> {
    if (status < 300) {
        const output = checkInput(route.output, data);
        if (output.success) return output.data as RouteOutput<R>;
        throw new ClientError("untrusted_reply", { cause: output.error });
    }
    throw refusalOf(status, data);
}

function send(
    { accessToken, serverUrl, timeoutMs }: Destination,
    route: Route,
    fields: Record<string, unknown>,
): Promise<AxiosResponse<unknown>> {
    const inPath: string[] = [];
    const path = route.path.replace(PATH_PARAMETER, (_, name: string) => {
        inPath.push(name);
        return encodeURIComponent(String(fields[name]));
    });
    return sendRequest({
        [hasBody(route) ? "data" : "params"]: omit(fields, inPath),
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
        method: route.method,
        timeout: timeoutMs,
        url: serverUrl + path,
    });
}
