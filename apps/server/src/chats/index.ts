import type { SendEnvelopes } from "@ems/protocol";

import { LIMITS, parseInput, ProtocolError, timeSchema } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";
import type { Connection, EventHandler } from "../socket/connection.ts";
import type { Delivery } from "./delivery.ts";

import { sweepRows } from "../database/sweep-rows.ts";
import { hasBlocked } from "../profiles/blocks.ts";
import { accountTopic } from "../socket/signals.ts";
import { startDelivery } from "./delivery.ts";
import { mailboxEnd, resumeMailbox, waitingSenders } from "./mailbox.ts";
import { sendEnvelopes } from "./sending.ts";

export function createChats(services: Services): Feature {
    const { bus, database, now } = services;
    const deliveries = new Map<Connection, Delivery>();

    const envelopes: EventHandler<SendEnvelopes> = {
        handle: (send, connection) => sendEnvelopes(services, connection, send),
        pipelined: true,
    };

    return {
        socket: {
            catchUp: async (connection) => deliveries.get(connection)?.pump(),
            close(connection) {
                deliveries.get(connection)?.stop();
                deliveries.delete(connection);
            },
            async greet(connection) {
                const { deviceId, isLocked, userId } = connection;
                if (!isLocked) return;
                const senders = await waitingSenders(database.read, {
                    deviceId,
                    userId,
                });
                for (const { from } of senders)
                    connection.send({
                        conversationId: from,
                        hint: "notify",
                        type: "alert",
                        waiting: true,
                    });
            },
            handlers: {
                "burn.started": envelopes,
                "call.signal": envelopes,
                "mailbox.ack": {
                    handle({ seq }, connection) {
                        const delivery = deliveries.get(connection);
                        if (!delivery)
                            throw new ProtocolError(
                                "bad_request",
                                "A locked app acks nothing",
                            );
                        return delivery.ack(seq);
                    },
                    pipelined: true,
                },
                "mailbox.end": {
                    handle: (_, { deviceId }) =>
                        mailboxEnd(database.read, deviceId, now()),
                },
                "message.ack": envelopes,
                "message.delete": envelopes,
                "message.send": envelopes,
                "session.repair": envelopes,
                typing: {
                    async handle({ to }, { userId: from }) {
                        if (
                            to === from ||
                            (await hasBlocked(database.read, to, from))
                        )
                            return;
                        bus.publish(accountTopic(to), {
                            event: { from, type: "typing" },
                            kind: "event",
                        });
                    },
                },
            },
            async open(connection, { resumeAfter }) {
                if (resumeAfter === undefined) return;
                const seq = parseInput(timeSchema, resumeAfter);
                await database.write((sql) =>
                    resumeMailbox(sql, { deviceId: connection.deviceId, seq }),
                );
                deliveries.set(
                    connection,
                    startDelivery(services, connection, seq),
                );
            },
        },
        sweep: () =>
            sweepRows(database, "mailbox", ["deviceId", "seq"], (row) =>
                row("sentAt", "<=", now() - LIMITS.relayRetentionMs),
            ),
    };
}
