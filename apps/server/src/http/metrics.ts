import type { FastifyInstance } from "fastify";

import { SECOND_MS } from "@ems/protocol";
import { fastify } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";

import type { Services } from "../services.ts";

/** Prometheus's page, for a port of its own. Labels are routes' patterns, and never users' words. */
export function createMetricsApp(
    { bus, database }: Services,
    app: FastifyInstance,
    countSockets: () => number,
): FastifyInstance {
    const register = new Registry();
    collectDefaultMetrics({ register });

    function gauge(
        name: string,
        help: string,
        measure: () => number | Promise<number>,
    ): void {
        new Gauge({
            async collect() {
                this.set(await measure());
            },
            help,
            name,
            registers: [register],
        });
    }
    gauge("ems_sockets", "Open sockets on this node", countSockets);
    gauge("ems_bus_connected", "1 while hints reach the other nodes", () =>
        Number(bus.isConnected()),
    );
    gauge(
        "ems_write_wait_seconds",
        "How long an empty write took just now, or -1 if it failed",
        () => {
            const start = performance.now();
            return database
                .write(() => Promise.resolve())
                .then(
                    () => (performance.now() - start) / SECOND_MS,
                    () => -1,
                );
        },
    );

    const requests = new Histogram({
        help: "Time to answer an HTTP request",
        labelNames: ["method", "route", "status"],
        name: "ems_http_request_duration_seconds",
        registers: [register],
    });
    app.addHook("onResponse", ({ method, routeOptions }, reply, done) => {
        requests.observe(
            { method, route: routeOptions.url ?? "", status: reply.statusCode },
            reply.elapsedTime / SECOND_MS,
        );
        done();
    });

    return fastify({ forceCloseConnections: true }).get(
        "/metrics",
        (_, reply) => {
            reply.type(register.contentType);
            return register.metrics();
        },
    );
}
