import type { ClientEvent, ServerEvent } from "@ems/protocol";

import { clientEventSchema, parseInput, ProtocolError } from "@ems/protocol";
import { setImmediate as nextTurn } from "node:timers/promises";

import type { Services } from "../services.ts";
import type {
    Connection,
    EventHandler,
    EventHandlers,
    SocketFeature,
} from "./connection.ts";

import { RATES } from "../limits/rates.ts";
import { toRefusal } from "../refusal.ts";

export type Dispatch = (
    connection: Connection,
    events: unknown[],
) => Promise<void>;

/** Applies a signed-in socket's events in order. One that is refused does not stop the rest. */
export function createDispatch(
    { limiter, log }: Services,
    features: SocketFeature[],
): Dispatch {
    const handlers: EventHandlers = {
        ping: { handle: () => Promise.resolve() },
    };
    for (const feature of features) Object.assign(handlers, feature.handlers);

    function handlerOf({ type }: ClientEvent): EventHandler<ClientEvent> {
        const handler = handlers[type];
        if (!handler)
            throw new ProtocolError(
                "bad_request",
                `${type} is not expected now`,
            );
        return handler as EventHandler<ClientEvent>;
    }

    function refuse(
        connection: Connection,
        raw: unknown,
        error: unknown,
    ): void {
        connection.send(refusalOf(raw, toRefusal(error, log)));
    }

    async function apply(
        connection: Connection,
        raw: unknown,
        event: ClientEvent,
    ): Promise<void> {
        try {
            const result = await handlerOf(event).handle(event, connection);
            const ref = refOf(raw);
            if (ref !== undefined)
                connection.send({ ref, result, type: "reply" });
        } catch (error) {
            refuse(connection, raw, error);
        }
    }

    return async (connection, events) => {
        try {
            await limiter.take(
                RATES.eventsPerDevice,
                connection.deviceId,
                Math.max(1, events.length),
            );
        } catch (error) {
            for (const raw of events) refuse(connection, raw, error);
            return;
        }
        const underWay: Promise<void>[] = [];
        for (const raw of events) {
            try {
                const event = parseInput(clientEventSchema, raw);
                if (handlerOf(event).pipelined) {
                    underWay.push(apply(connection, raw, event));
                } else {
                    await Promise.all(underWay.splice(0));
                    await apply(connection, raw, event);
                    // A reply can be large. It is written, and others are heard, before the next is made.
                    if (events.length > 1) await nextTurn();
                }
            } catch (error) {
                refuse(connection, raw, error);
            }
        }
        await Promise.all(underWay);
    };
}

/** Read before the event is checked, so that a malformed event is answered too. */
export function refOf(raw: unknown): number | undefined {
    const hasRef = typeof raw === "object" && raw !== null && "ref" in raw;
    return hasRef && Number.isSafeInteger(raw.ref)
        ? Number(raw.ref)
        : undefined;
}

export function refusalOf(raw: unknown, refusal: ProtocolError): ServerEvent {
    return { error: refusal.toDetail(), ref: refOf(raw), type: "reply" };
}
