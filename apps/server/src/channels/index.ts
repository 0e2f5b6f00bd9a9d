import type { ChannelCursor } from "@ems/protocol";

import { demand } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Services } from "../services.ts";
import type { Connection, EventHandlers } from "../socket/connection.ts";

import { approach, requireMember } from "../charters/access.ts";
import { RATES } from "../limits/rates.ts";
import { createMulticast } from "../socket/multicast.ts";
import { createAcks } from "./acks.ts";
import { alertOfWaitingPosts } from "./alerts.ts";
import { channelDeparture } from "./departure.ts";
import { readFeeds, readPreview } from "./feeds.ts";
import { keyEndpoints } from "./keys.ts";
import { createPresence } from "./presence.ts";
import { publish } from "./publishing.ts";
import { sweepChannels } from "./retention.ts";
import { seatEndpoints } from "./seats.ts";
import { countViews, react, readTallies, withOwnReaction } from "./tallies.ts";

export function createChannels(services: Services): Feature {
    const { database, limiter, now } = services;
    const multicast = createMulticast(services.log);
    const presence = createPresence(services, multicast);
    const acks = createAcks(services);

    function noteAcks(
        connection: Connection,
        cursors: Omit<ChannelCursor, "version">[],
    ): void {
        for (const { channelId, seq } of cursors) {
            if (seq > 0 && presence.needsAcks(connection, channelId))
                acks.note(channelId, connection.deviceId, seq);
        }
    }

    async function admitRead({
        deviceId,
        isLocked,
    }: Connection): Promise<void> {
        demand(!isLocked, "A locked app reads nothing");
        await limiter.take(RATES.channelReadsPerDevice, deviceId);
    }

    const handlers: EventHandlers = {
        "channel.ack": {
            handle({ cursors }, connection) {
                demand(!connection.isLocked, "A locked app acks nothing");
                noteAcks(connection, cursors);
                return Promise.resolve();
            },
        },
        "channel.fetch": {
            async handle(cursor, connection) {
                await admitRead(connection);
                const places = await presence.refresh(
                    connection,
                    cursor.channelId,
                );
                return readFeeds(services, connection.userId, places, [cursor]);
            },
        },
        "channel.preview": {
            async handle(request, connection) {
                await admitRead(connection);
                return readPreview(services, connection.userId, request);
            },
        },
        "channel.publish": {
            handle: (request, { userId }) => publish(services, userId, request),
            pipelined: true,
        },
        "channel.react": {
            handle: (request, connection) =>
                react(services, connection, request),
            pipelined: true,
        },
        "channel.sync": {
            async handle({ cursors }, connection) {
                await admitRead(connection);
                const places = await presence.follow(connection);
                noteAcks(connection, cursors);
                return readFeeds(services, connection.userId, places, cursors);
            },
        },
        "channel.unwatch": {
            handle(_, connection) {
                presence.watch(connection, undefined);
                return Promise.resolve();
            },
        },
        "channel.view": {
            handle: (request, { userId }) =>
                countViews(services, userId, request),
            pipelined: true,
        },
        "channel.watch": {
            async handle({ channelId, postIds }, connection) {
                await admitRead(connection);
                const { userId } = connection;
                const access = await approach(database.read, {
                    conversationId: channelId,
                    userId,
                });
                if (access.charter.visibility === "private")
                    requireMember(access);
                presence.watch(connection, access.conversation);
                const tallies = await readTallies(
                    database.read,
                    channelId,
                    new Set(postIds),
                    now(),
                );
                return {
                    memberCount: access.conversation.memberCount,
                    tallies: await Promise.all(
                        tallies.map((tally) =>
                            withOwnReaction(database.read, tally, userId),
                        ),
                    ),
                };
            },
        },
    };

    return {
        departure: channelDeparture(services),
        endpoints: [...keyEndpoints(services), ...seatEndpoints(services)],
        socket: {
            async catchUp(connection) {
                presence.recheckTallies(connection);
                if (presence.isFollowing(connection))
                    await presence.refresh(connection);
            },
            close: presence.leave,
            async greet(connection) {
                if (connection.isLocked)
                    await alertOfWaitingPosts(services, connection);
            },
            handlers,
            async open(connection) {
                if (connection.isLocked) await presence.follow(connection);
            },
        },
        async stop() {
            await multicast.close();
            await acks.flush();
        },
        async sweep() {
            await acks.flush();
            await sweepChannels(services);
        },
    };
}
