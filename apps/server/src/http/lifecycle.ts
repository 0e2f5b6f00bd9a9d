import type { FastifyInstance } from "fastify";

import { SECOND_MS } from "@ems/protocol";
import { sql } from "kysely";
import { setTimeout as sleep } from "node:timers/promises";

import type { Services } from "../services.ts";

const DRAIN_MS = 10 * SECOND_MS;
const UNAVAILABLE = 503;

/** Tells a load balancer whether to send requests here, and lets those under way end before a stop. */
export function serveReadiness(
    app: FastifyInstance,
    { database }: Services,
): void {
    let underWay = 0;
    let drained: PromiseWithResolvers<void> | undefined;

    app.server.prependListener("request", (_, response) => {
        underWay += 1;
        response.once("close", () => {
            underWay -= 1;
            if (underWay === 0) drained?.resolve();
        });
    });
    app.addHook("preClose", async () => {
        drained = Promise.withResolvers();
        if (underWay === 0) return;
        await Promise.race([
            drained.promise,
            sleep(DRAIN_MS, undefined, { ref: false }),
        ]);
    });

    app.get("/ready", async (_, reply) => {
        reply.header("cache-control", "no-store");
        if (drained)
            return reply.status(UNAVAILABLE).send({ status: "stopping" });
        return sql`select 1`.execute(database.read).then(
            () => reply.send({ status: "ready" }),
            () => reply.status(UNAVAILABLE).send({ status: "no_database" }),
        );
    });
}
