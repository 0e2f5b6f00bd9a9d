import type { ServerEvent } from "@ems/protocol";

import { CHANNEL_LIMITS, may, SECOND_MS } from "@ems/protocol";
import { chunk, noop } from "es-toolkit";

import type { Conversation } from "../charters/tables.ts";
import type { Services } from "../services.ts";
import type { Connection } from "../socket/connection.ts";
import type { Multicast } from "../socket/multicast.ts";
import type { Broadcast } from "./broadcast.ts";

import { charterOf, findConversation } from "../charters/access.ts";
import { conversationTopic } from "../charters/editing.ts";
import { pageBudget } from "../charters/paging.ts";
import { coalesce } from "../coalesce.ts";
import { prepared } from "../database/prepared.ts";
import { encodeOnce } from "../socket/writer.ts";
import { createBroadcast, inTurns } from "./broadcast.ts";
import { readStretch } from "./feeds.ts";
import { postsTalliedSince, readTallies } from "./tallies.ts";

const TALLIES_PER_EVENT = 50;
const RECHECK_PAUSE_MS = 5 * SECOND_MS;
/** For nodes' clocks that differ, and for a commit that comes later than the time that it holds. */
const RECHECK_OVERLAP_MS = 30 * SECOND_MS;

/** One channel's sockets on this node. What they are sent is read and encoded once for all. */
export interface Room extends Pick<Broadcast, "admit" | "audience"> {
    close: () => void;
    /** Whether records are dropped once acked, so that acks are worth storing. */
    needsAcks: boolean;
    /** Sends whatever the database has beyond what was sent, if this row shows that there is any. */
    noticeRow: (conversation: Conversation) => void;
    /** Sends the totals that have changed lately, in case another node's hint was lost. */
    recheckTallies: () => void;
    /** Those who are sent totals. Someone who previews is here and not in the audience. */
    watchers: Set<Connection>;
}

const selectOutsiders = prepared(
    (sql, { id, revision }: { id: string; revision: number }) =>
        sql
            .selectFrom("members")
            .select(["userId", "standing"])
            .where("conversationId", "=", id)
            .where("standing", "in", [
                "banned",
                "declined",
                "left",
                "removed",
                "requested",
            ])
            .where("revision", ">", revision),
);

export function openRoom(
    services: Services,
    multicast: Multicast,
    opened: Conversation,
): Room {
    const { bus, database, log, now, settings } = services;
    const { id: channelId } = opened;
    const { admit, audience, send } = createBroadcast(
        channelId,
        now,
        multicast,
    );
    const watchers = new Set<Connection>();
    const sent = {
        memberCount: opened.memberCount,
        revision: opened.revision,
        seq: opened.lastSeq,
        version: opened.version,
    };
    const changedPosts = new Set<string>();
    let isOpen = true;

    /** Each run starts from the conversation's row, as the bus only says that something changed. */
    const job = (
        task: (conversation: Conversation) => Promise<void>,
        pauseMs?: number,
    ): (() => void) =>
        coalesce(async () => {
            try {
                const conversation =
                    isOpen &&
                    (await findConversation(database.read, channelId));
                if (!conversation) return;
                await cutOffOutsiders(conversation);
                if (!conversation.ending) await task(conversation);
            } catch (err) {
                if (isOpen) log.error({ err }, "A channel's fan-out failed");
            }
        }, pauseMs);

    /** Comes before every send, so that nothing stored after a removal can overtake it. */
    async function cutOffOutsiders(conversation: Conversation): Promise<void> {
        if (conversation.ending) {
            const notice = encodeOnce([
                { conversationId: channelId, type: "membership.changed" },
            ]);
            const told = [...new Set([...audience.keys(), ...watchers])].filter(
                ({ isLocked }) => !isLocked,
            );
            audience.clear();
            watchers.clear();
            await inTurns(told, (some) => {
                multicast.send(some, notice);
            });
        }
        if (conversation.revision === sent.revision) return;
        const rows = await selectOutsiders(database.read, {
            id: channelId,
            revision: sent.revision,
        });
        sent.revision = conversation.revision;
        if (rows.length === 0) return;
        const standings = new Map(
            rows.map(({ standing, userId }) => [userId, standing]),
        );
        for (const [connection, listener] of audience) {
            const standing = standings.get(connection.userId);
            if (standing === "requested") listener.servedAfter = Infinity;
            else if (standing) audience.delete(connection);
        }
        for (const connection of watchers)
            if (standings.has(connection.userId)) watchers.delete(connection);
    }

    const sendFeed = job(async (conversation) => {
        const { entries, more, rows, seq } = await readStretch(
            services,
            conversation,
            sent,
            pageBudget(),
        );
        const entryEvents = entries.map((entry, index): ServerEvent => ({
            conversationId: channelId,
            entry,
            type: "charter.entry",
            version: sent.version + index + 1,
        }));
        Object.assign(sent, { seq, version: sent.version + entries.length });
        if (more) sendFeed();
        if (entries.length + rows.length > 0)
            send({ entries: entryEvents, rows });
    });

    const sendTallies = job(async ({ memberCount }) => {
        const postIds = [...changedPosts];
        changedPosts.clear();
        sent.memberCount = memberCount;
        const all = await readTallies(database.read, channelId, postIds, now());
        const groups = all.length > 0 ? chunk(all, TALLIES_PER_EVENT) : [[]];
        const totals = encodeOnce(
            groups.map((tallies) => ({
                channelId,
                memberCount,
                tallies,
                type: "channel.tallies",
            })),
        );
        await inTurns(watchers, (some) => {
            multicast.send(some, totals);
        });
    }, CHANNEL_LIMITS.tallyIntervalMs);

    let recheckedAt = now();
    const recheckTallies = job(async ({ memberCount }) => {
        const startedAt = now();
        const posts = await postsTalliedSince(database.read, {
            conversationId: channelId,
            talliedAt: recheckedAt - RECHECK_OVERLAP_MS,
        });
        recheckedAt = startedAt;
        for (const { id } of posts) changedPosts.add(id);
        if (posts.length > 0 || memberCount !== sent.memberCount) sendTallies();
    }, RECHECK_PAUSE_MS);

    const tellManagers = job(async (conversation) => {
        const charter = await charterOf(database.read, conversation);
        const managers = new Set(
            Object.keys(charter.admins).filter((key) =>
                may(charter, key, { type: "manage" }),
            ),
        );
        for (const [connection, { memberKey }] of audience) {
            if (connection.isLocked || !managers.has(memberKey)) continue;
            connection.send({
                conversationId: channelId,
                type: "members.changed",
            });
        }
    }, CHANNEL_LIMITS.tallyIntervalMs);

    const unsubscribe = bus.subscribe(
        conversationTopic(channelId),
        (signal) => {
            if (signal === "feed") {
                sendFeed();
                return;
            }
            if (signal === "roster") tellManagers();
            if (watchers.size === 0) return;
            if (signal !== "roster")
                for (const postId of signal.talliesOf) changedPosts.add(postId);
            sendTallies();
        },
    );
    // Something may have been stored between the reading of the row and this subscription.
    sendFeed();

    return {
        admit,
        audience,
        close() {
            isOpen = false;
            unsubscribe();
        },
        needsAcks: opened.history === "new-posts",
        noticeRow({ ending, lastSeq, version }) {
            if (ending || lastSeq > sent.seq || version > sent.version)
                sendFeed();
        },
        recheckTallies: settings.EMS_NATS_URL ? recheckTallies : noop,
        watchers,
    };
}
