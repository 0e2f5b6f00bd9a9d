import type { Route } from "@ems/protocol";
import type { FastifyInstance } from "fastify";

import {
    DAY_MS,
    MIB,
    MINUTE_MS,
    ProtocolError,
    SECOND_MS,
} from "@ems/protocol";
import cors from "@fastify/cors";
import { once } from "es-toolkit";
import { fastify } from "fastify";
import { z } from "zod";

import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";

import { endpoint, serveEndpoints } from "./endpoint.ts";
import { refuseRaw, sendError } from "./errors.ts";
import { serveReadiness } from "./lifecycle.ts";
import { describeApi } from "./openapi.ts";
import { serveWebApp } from "./web.ts";

const healthRoute = {
    access: "anyone",
    input: z.object({}),
    method: "GET",
    output: z.object({ status: z.literal("ok") }),
    path: "/health",
    summary: "Whether the server is up",
} as const satisfies Route;

export async function createApp(
    services: Services,
    tokens: TokenService,
    features: Feature[],
): Promise<FastifyInstance> {
    const { log, settings } = services;
    const app = fastify({
        bodyLimit: MIB,
        clientErrorHandler(_, socket) {
            refuseRaw(
                socket,
                new ProtocolError("bad_request", "Not a valid HTTP request"),
            );
        },
        forceCloseConnections: true,
        frameworkErrors(error, _, reply) {
            sendError(reply, error, log);
        },
        // It also bounds the hook that waits for requests before a stop.
        pluginTimeout: MINUTE_MS,
        requestTimeout: 5 * MINUTE_MS,
        return503OnClosing: false,
        trustProxy: settings.EMS_TRUSTED_PROXIES ?? false,
    });
    app.setErrorHandler((error, _, reply) => {
        sendError(reply, error, log);
    });
    app.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
        // The route's pattern, since the URL itself may hold ids, handles and search words.
        const { elapsedTime, statusCode: status } = reply;
        log.debug({
            method,
            ms: Math.round(elapsedTime),
            route: routeOptions.url,
            status,
        });
        done();
    });
    // Tokens travel in a header and never in a cookie, so another origin gains nothing by calling.
    await app.register(cors, {
        maxAge: DAY_MS / SECOND_MS,
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    });
    serveReadiness(app, services);
    await serveWebApp(app, settings);

    const endpoints = [
        endpoint(healthRoute, () => Promise.resolve({ status: "ok" })),
        ...features.flatMap((feature) => feature.endpoints ?? []),
    ];
    serveEndpoints(app, services, tokens, endpoints);
    const description = once(() =>
        describeApi(endpoints.map(({ route }) => route)),
    );
    app.get("/openapi.json", () => description());
    for (const feature of features) feature.mount?.(app);
    return app;
}
