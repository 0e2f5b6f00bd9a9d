import type { CallStatus } from "@ems/protocol";

import { CALL_LIMITS, callRoutes, MINUTE_MS } from "@ems/protocol";

import type { TokenService } from "../auth/tokens.ts";
import type { Feature } from "../feature.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";
import type { Connection, EventHandler } from "../socket/connection.ts";
import type { Room } from "./rooms.ts";

import { sweepRows } from "../database/sweep-rows.ts";
import { endpoint } from "../http/endpoint.ts";
import { callTopic, concerned, ringingFor } from "./news.ts";
import { enterRoom, statusOf } from "./rooms.ts";
import { decline, join, leave, stay } from "./seating.ts";
import { createTurn } from "./turn.ts";

const JOINS: Rate = { count: 60, perMs: MINUTE_MS, what: "calls" };
const SIGNALS: Rate = { count: 3000, perMs: MINUTE_MS, what: "call signals" };

type Change<Event> = (
    room: Room,
    event: Event,
    deviceId: string,
) => Promise<void>;

/** The database says who is in each call. The bus only carries signals, which their senders repeat. */
export function createCalls(services: Services, tokens: TokenService): Feature {
    const { bus, database, limiter, now } = services;
    const turn = createTurn(services, tokens);
    const subscriptions = new Map<Connection, () => void>();

    const changing = <Event extends { conversationId: string }>(
        change: Change<Event>,
        { announces = true } = {},
    ): EventHandler<Event> => ({
        async handle(event, { deviceId, userId }): Promise<CallStatus | null> {
            const { people, status } = await database.write(async (sql) => {
                const { conversationId } = event;
                const room = await enterRoom(
                    sql,
                    userId,
                    conversationId,
                    now(),
                );
                await change(room, event, deviceId);
                return {
                    people: announces ? await concerned(room) : [],
                    status: await statusOf(room),
                };
            });
            for (const { conversationId, userId: each } of people)
                bus.publish(callTopic(each), {
                    event: { conversationId, type: "call.changed" },
                });
            return status;
        },
    });

    async function announceRinging({
        send,
        userId,
    }: Connection): Promise<void> {
        for (const conversationId of await ringingFor(
            database.read,
            userId,
            now(),
        ))
            send({ conversationId, type: "call.changed" });
    }

    return {
        endpoints: [
            endpoint(callRoutes.turn, (_, { deviceId }) =>
                turn.admit(deviceId),
            ),
        ],
        socket: {
            catchUp: announceRinging,
            close(connection) {
                subscriptions.get(connection)?.();
                subscriptions.delete(connection);
            },
            handlers: {
                "call.decline": changing(decline),
                "call.join": changing(async (room, event, deviceId) => {
                    await limiter.take(JOINS, room.userId);
                    await join(room, event, deviceId);
                }),
                "call.leave": changing(leave),
                "call.look": {
                    handle: async ({ conversationId }, { userId }) =>
                        statusOf(
                            await enterRoom(
                                database.read,
                                userId,
                                conversationId,
                                now(),
                            ),
                        ),
                },
                "call.relay": {
                    async handle({ callId, signal, toDevice }, { deviceId }) {
                        await limiter.take(SIGNALS, deviceId);
                        const seats = await database.read
                            .selectFrom("callSeats")
                            .select(["deviceId", "userId"])
                            .where("callId", "=", callId)
                            .where("deviceId", "in", [deviceId, toDevice])
                            .where("seenAt", ">", now() - CALL_LIMITS.seatMs)
                            .execute();
                        const to = seats.find(
                            (seat) => seat.deviceId === toDevice,
                        );
                        if (!to || seats.length < 2) return;
                        bus.publish(callTopic(to.userId), {
                            deviceId: toDevice,
                            event: {
                                callId,
                                fromDevice: deviceId,
                                signal,
                                type: "call.relay",
                            },
                        });
                    },
                },
                "call.stay": changing(stay, { announces: false }),
            },
            open(connection) {
                const { deviceId: own, send, userId } = connection;
                subscriptions.set(
                    connection,
                    bus.subscribe(
                        callTopic(userId),
                        ({ deviceId = own, event }) => {
                            if (deviceId === own) send(event);
                        },
                    ),
                );
                return Promise.resolve();
            },
        },
        stop: turn.stop,
        sweep: () =>
            sweepRows(database, "calls", ["id"], (row) =>
                row("seenAt", "<=", now() - 2 * CALL_LIMITS.seatMs),
            ),
    };
}
