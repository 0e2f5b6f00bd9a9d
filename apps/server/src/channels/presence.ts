import type { Conversation } from "../charters/tables.ts";
import type { Services } from "../services.ts";
import type { Connection } from "../socket/connection.ts";
import type { Multicast } from "../socket/multicast.ts";
import type { Place } from "./places.ts";
import type { Room } from "./room.ts";

import { accountTopic } from "../socket/signals.ts";
import { isLive, placesOf, servedAfter } from "./places.ts";
import { openRoom } from "./room.ts";

/** Which of this node's sockets are in which channel's room. */
export interface Presence {
    /** Starts live delivery of all the account's channels, and of those that it joins later. */
    follow: (connection: Connection) => Promise<Place[]>;
    isFollowing: (connection: Connection) => boolean;
    leave: (connection: Connection) => void;
    needsAcks: (connection: Connection, channelId: string) => boolean;
    recheckTallies: (connection: Connection) => void;
    /** Reads the account's places in one channel or all, and moves a following socket to match. */
    refresh: (connection: Connection, channelId?: string) => Promise<Place[]>;
    /** A socket watches one channel's totals at most. */
    watch: (
        connection: Connection,
        conversation: Conversation | undefined,
    ) => void;
}

interface Follower {
    channelIds: Set<string>;
    unsubscribe: () => void;
}

export function createPresence(
    services: Services,
    multicast: Multicast,
): Presence {
    const { bus, database } = services;
    const rooms = new Map<string, Room>();
    const followers = new Map<Connection, Follower>();
    const watched = new Map<Connection, string>();

    function roomOf(conversation: Conversation): Room {
        const room =
            rooms.get(conversation.id) ??
            openRoom(services, multicast, conversation);
        rooms.set(conversation.id, room);
        room.noticeRow(conversation);
        return room;
    }

    function exit(
        connection: Connection,
        channelId: string,
        from: "audience" | "watchers",
    ): void {
        const room = rooms.get(channelId);
        room?.[from].delete(connection);
        if (!room || room.audience.size + room.watchers.size > 0) return;
        room.close();
        rooms.delete(channelId);
    }

    async function refresh(
        connection: Connection,
        channelId?: string,
    ): Promise<Place[]> {
        const places = await placesOf(
            database.read,
            connection.userId,
            channelId,
        );
        const channelIds = followers.get(connection)?.channelIds;
        if (!channelIds) return places;
        const gone = new Set(channelId ? [channelId] : channelIds);
        for (const place of places.filter(isLive)) {
            const { id, memberKey, mutedUntil } = place;
            roomOf(place).admit(connection, {
                memberKey,
                mutedUntil,
                servedAfter: servedAfter(place),
            });
            channelIds.add(id);
            gone.delete(id);
        }
        for (const id of gone) {
            // In a check of all channels, this is an ending that no signal brought, such as a takedown.
            if (!channelId && !connection.isLocked)
                connection.send({
                    conversationId: id,
                    type: "membership.changed",
                });
            channelIds.delete(id);
            exit(connection, id, "audience");
        }
        return places;
    }

    function watch(
        connection: Connection,
        conversation: Conversation | undefined,
    ): void {
        const earlier = watched.get(connection);
        if (earlier && earlier !== conversation?.id)
            exit(connection, earlier, "watchers");
        if (!conversation) {
            watched.delete(connection);
            return;
        }
        watched.set(connection, conversation.id);
        roomOf(conversation).watchers.add(connection);
    }

    return {
        follow(connection) {
            if (!followers.has(connection)) {
                const unsubscribe = bus.subscribe(
                    accountTopic(connection.userId),
                    (signal) => {
                        if (
                            signal.kind !== "event" ||
                            signal.event.type !== "membership.changed"
                        )
                            return;
                        refresh(connection, signal.event.conversationId).catch(
                            connection.fail,
                        );
                    },
                );
                followers.set(connection, {
                    channelIds: new Set(),
                    unsubscribe,
                });
            }
            return refresh(connection);
        },
        isFollowing: (connection) => followers.has(connection),
        leave(connection) {
            const follower = followers.get(connection);
            followers.delete(connection);
            follower?.unsubscribe();
            for (const id of follower?.channelIds ?? [])
                exit(connection, id, "audience");
            watch(connection, undefined);
        },
        needsAcks(connection, channelId) {
            const room = rooms.get(channelId);
            return (
                room !== undefined &&
                room.needsAcks &&
                room.audience.has(connection)
            );
        },
        recheckTallies(connection) {
            rooms.get(watched.get(connection) ?? "")?.recheckTallies();
        },
        refresh,
        watch,
    };
}
