import type { ServerEvent } from "@ems/protocol";

import { setImmediate as nextTurn } from "node:timers/promises";

import type { Connection } from "../socket/connection.ts";
import type { Multicast } from "../socket/multicast.ts";
import type { Encoded } from "../socket/writer.ts";
import type { RecordRow } from "./feeds.ts";

import { coalesce } from "../coalesce.ts";
import { encodeOnce } from "../socket/writer.ts";
import { toRecord } from "./feeds.ts";

/** Between turns the server hears everyone else, however large the audience. */
const SOCKETS_PER_TURN = 500;

/**
 * Writes a channel's news to its sockets. The system call for each socket is nearly all of the cost,
 * so news that comes during a round joins it, and a socket gets all that it lacks in one write.
 */
export interface Broadcast {
    /** From now on, or with new terms if it listens already. */
    admit: (connection: Connection, terms: Terms) => void;
    audience: Map<Connection, Listener>;
    send: (news: News) => void;
}

interface Listener extends Terms {
    /** How many pieces of news there had been when it was last written to. */
    heard: number;
}

interface News {
    entries: ServerEvent[];
    rows: RecordRow[];
}

interface Terms {
    memberKey: string;
    mutedUntil: null | number;
    servedAfter: number;
}

export function createBroadcast(
    channelId: string,
    now: () => number,
    multicast: Multicast,
): Broadcast {
    const audience = new Map<Connection, Listener>();
    /** The latest of the `total` pieces of news: those that someone has yet to hear. */
    const backlog: News[] = [];
    let total = 0;
    /** By how many pieces the listener lacks. */
    const shared = new Map<number, { encoded: Encoded; firstSeq: number }>();

    const eventsOf = (pieces: News[], servedAfter: number): ServerEvent[] =>
        pieces.flatMap(({ entries, rows }) => {
            const records = rows
                .filter(({ position }) => position > servedAfter)
                .map(toRecord);
            return records.length > 0
                ? [...entries, { channelId, records, type: "channel.records" }]
                : entries;
        });

    function alertsOf(
        pieces: News[],
        userId: string,
        { mutedUntil, servedAfter }: Terms,
    ): ServerEvent[] {
        if (mutedUntil !== null && mutedUntil > now()) return [];
        return pieces
            .flatMap(({ rows }) => rows)
            .filter(
                ({ announcerId, position }) =>
                    position > servedAfter &&
                    announcerId &&
                    announcerId !== userId,
            )
            .map(() => ({
                conversationId: channelId,
                hint: "notify",
                type: "alert",
            }));
    }

    function sharedFor(lacking: number): {
        encoded: Encoded;
        firstSeq: number;
    } {
        let made = shared.get(lacking);
        if (!made) {
            const pieces = backlog.slice(-lacking);
            const firstSeq =
                pieces.flatMap(({ rows }) => rows)[0]?.position ?? Infinity;
            made = { encoded: encodeOnce(eventsOf(pieces, 0)), firstSeq };
            shared.set(lacking, made);
        }
        return made;
    }

    function tellApart(
        connection: Connection,
        terms: Terms,
        lacking: number,
    ): void {
        const pieces = backlog.slice(-lacking);
        const events = connection.isLocked
            ? alertsOf(pieces, connection.userId, terms)
            : eventsOf(pieces, terms.servedAfter);
        for (const event of events) connection.send(event);
    }

    function tell(listeners: [Connection, Listener][]): void {
        const alike = new Map<Encoded, Connection[]>();
        for (const [connection, listener] of listeners) {
            const lacking = total - listener.heard;
            if (lacking === 0) continue;
            listener.heard = total;
            const { encoded, firstSeq } = sharedFor(lacking);
            if (connection.isLocked || listener.servedAfter >= firstSeq)
                tellApart(connection, listener, lacking);
            else if (!alike.get(encoded)?.push(connection))
                alike.set(encoded, [connection]);
        }
        for (const [encoded, connections] of alike)
            multicast.send(connections, encoded);
    }

    const startRound = coalesce(async () => {
        const heardByAll = backlog.length;
        await inTurns(audience, tell);
        backlog.splice(0, heardByAll);
        shared.clear();
    });

    return {
        admit(connection, terms) {
            audience.set(connection, {
                ...terms,
                heard: audience.get(connection)?.heard ?? total,
            });
        },
        audience,
        send(news) {
            backlog.push(news);
            total += 1;
            shared.clear();
            startRound();
        },
    };
}

/** Items are taken only when their turn comes, so one that has left a live collection is passed over. */
export async function inTurns<Item>(
    items: Iterable<Item>,
    visit: (some: Item[]) => void,
): Promise<void> {
    let some: Item[] = [];
    for (const item of items) {
        if (some.push(item) < SOCKETS_PER_TURN) continue;
        visit(some);
        some = [];
        await nextTurn();
    }
    visit(some);
}
