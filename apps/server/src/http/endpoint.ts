import type { Route, RouteInput, RouteOutput } from "@ems/protocol";
import type { FastifyInstance, FastifyRequest } from "fastify";

import { hasBody, MINUTE_MS, parseInput, ProtocolError } from "@ems/protocol";
import { isPlainObject } from "es-toolkit";
import { z } from "zod";

import type { DeviceLogin, Login } from "../auth/logins.ts";
import type { TokenService } from "../auth/tokens.ts";
import type { Services } from "../services.ts";
import type { Peer } from "./peer.ts";

import { requireDevice } from "../auth/logins.ts";
import { refuseIfHeld } from "../holds/holds.ts";
import { RATES } from "../limits/rates.ts";
import { peerOf } from "./peer.ts";
import { isNavigation } from "./web.ts";

export interface Endpoint {
    /** In bytes, for a route that needs more than 1 MiB. */
    bodyLimit?: number;
    handle: (input: never, caller: never) => Promise<unknown>;
    route: Route;
}

interface Callers {
    anyone: Peer;
    device: DeviceLogin;
    login: Login;
    owner: DeviceLogin;
}

/** A handler that returns nothing answers `{}`. */
type Handler<R extends Route> = (
    input: RouteInput<R>,
    caller: Callers[R["access"]],
) => RouteOutput<R> extends Record<string, never>
    ? Promise<void>
    : Promise<RouteOutput<R>>;

export function bearerToken({ headers }: FastifyRequest): string {
    return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";
}

export function endpoint<R extends Route>(
    route: R,
    handle: Handler<R>,
): Endpoint {
    return { handle, route };
}

/** Access and rate are checked before the body is read, then the input, and last the output. */
export function serveEndpoints(
    app: FastifyInstance,
    services: Services,
    tokens: TokenService,
    endpoints: Endpoint[],
): void {
    const { limiter, settings } = services;
    const callers = new WeakMap<FastifyRequest, Login | Peer>();
    const perIp = {
        count: settings.EMS_REQUESTS_PER_IP_MINUTE,
        perMs: MINUTE_MS,
        what: "requests from this network",
    };

    async function admit(
        request: FastifyRequest,
        { access }: Route,
    ): Promise<Login | Peer> {
        if (access === "anyone") {
            const peer = peerOf(settings, request.raw, request.ip);
            if (!peer.isLocalDemo) await limiter.take(perIp, peer.network);
            return peer;
        }
        const login = await tokens.authenticate(bearerToken(request));
        await limiter.take(RATES.requests, login.userId);
        if (access === "login") return login;
        const device = requireDevice(login);
        if (access === "owner") await refuseIfHeld(services, login);
        return device;
    }

    for (const { handle, route, ...options } of endpoints) {
        app.route({
            ...options,
            async handler(request, reply) {
                const input = parseInput(
                    route.input,
                    gatherInput(request, route),
                );
                const output = await handle(
                    input as never,
                    callers.get(request) as never,
                );
                reply.header("cache-control", "no-store");
                return z.encode(route.output, output ?? {});
            },
            method: route.method,
            async onRequest(request, reply) {
                // A page of the web app may share its path with a route that needs a token.
                if (route.access !== "anyone" && isNavigation(request)) {
                    reply.callNotFound();
                    return reply;
                }
                callers.set(request, await admit(request, route));
                return undefined;
            },
            url: route.path,
        });
    }
}

function gatherInput(
    { body = {}, params, query }: FastifyRequest,
    route: Route,
): object {
    if (!hasBody(route)) return { ...(query as object), ...(params as object) };
    if (!isPlainObject(body)) {
        throw new ProtocolError(
            "bad_request",
            "The body must be a JSON object",
        );
    }
    return { ...body, ...(params as object) };
}
