import type {
    ChannelCursor,
    FeedPage,
    Feeds,
    StoredRecord,
} from "@ems/protocol";

import { CHANNEL_LIMITS, LIMITS } from "@ems/protocol";

import type { Budget } from "../charters/paging.ts";
import type { Conversation } from "../charters/tables.ts";
import type { Services } from "../services.ts";
import type { Place } from "./places.ts";

import { approach, noSuchConversation } from "../charters/access.ts";
import { endOf } from "../charters/ending.ts";
import { readEntries } from "../charters/entries.ts";
import { BATCH_ROWS, pageBudget, readWithin } from "../charters/paging.ts";
import { prepared } from "../database/prepared.ts";
import { isLive, membershipOf, placesOf, servedAfter } from "./places.ts";

/** What a page costs on the wire with nothing in it. */
const PAGE_OVERHEAD_BYTES = 400;
const PREVIEW_RECORDS = 100;

export type RecordRow = Awaited<ReturnType<typeof selectRecords>>[number];

interface Stretch extends Pick<FeedPage, "entries" | "more" | "seq"> {
    rows: RecordRow[];
}

const selectRecords = prepared(
    (
        sql,
        {
            after,
            id,
            since,
            through,
        }: { after: number; id: string; since: number; through: number },
    ) =>
        sql
            .selectFrom("records")
            .select(["seq as position", "at", "header", "body", "announcerId"])
            .where("conversationId", "=", id)
            .where("seq", ">", after)
            .where("seq", "<=", through)
            .where("at", ">", since)
            .orderBy("seq")
            .limit(BATCH_ROWS),
);

/** A page for each of these places, and the reason for each named channel that is not among them. */
export async function readFeeds(
    services: Services,
    userId: string,
    places: Place[],
    cursors: ChannelCursor[],
): Promise<Feeds> {
    const sql = services.database.read;
    const named = new Map(cursors.map((cursor) => [cursor.channelId, cursor]));
    const live = places.filter(isLive);
    const budget = pageBudget();
    budget.bytes -= live.length * PAGE_OVERHEAD_BYTES;

    const feeds: Feeds = { ended: [], pages: [] };
    for (const place of live) {
        const { seq = 0, version = 0 } = named.get(place.id) ?? {};
        named.delete(place.id);
        const from = {
            seq: Math.max(seq, Math.min(servedAfter(place), place.lastSeq)),
            version,
        };
        const { rows, ...page } = await readStretch(
            services,
            place,
            from,
            budget,
        );
        feeds.pages.push({
            ...page,
            channelId: place.id,
            membership: await membershipOf(sql, place, userId),
            records: rows.map(toRecord),
            // A requester's cursor stays put, as what they will be served depends on their approval.
            seq: place.standing === "member" ? page.seq : seq,
        });
    }
    for (const channelId of named.keys()) {
        feeds.ended.push({
            channelId,
            ...(await endOf(sql, { conversationId: channelId, userId })),
        });
    }
    return feeds;
}

/** A public channel's charter and, if its history is open, its newest records. */
export async function readPreview(
    services: Services,
    userId: string,
    { channelId, version }: Omit<ChannelCursor, "seq">,
): Promise<FeedPage> {
    const sql = services.database.read;
    const { charter, conversation } = await approach(sql, {
        conversationId: channelId,
        userId,
    });
    if (charter.visibility === "private") throw noSuchConversation();
    const [place] = (await placesOf(sql, userId, channelId)).filter(isLive);
    const membership = place ? await membershipOf(sql, place, userId) : null;

    const budget = pageBudget();
    const { entries, more } = await readEntries(
        sql,
        conversation,
        version,
        budget,
    );
    const page = {
        channelId,
        entries,
        membership,
        more,
        records: [],
        seq: more ? 0 : conversation.lastSeq,
    };
    if (more || charter.history === "new-posts") return page;
    const from = {
        seq: Math.max(0, conversation.lastSeq - PREVIEW_RECORDS),
        version: conversation.version,
    };
    const { rows } = await readStretch(services, conversation, from, {
        bytes: Infinity,
    });
    const firstLeftOut = rows.findLastIndex(
        (row) => (budget.bytes -= sizeOf(row)) < 0,
    );
    return { ...page, records: rows.slice(firstLeftOut + 1).map(toRecord) };
}

/** What follows a cursor, up to where the conversation's row stands: entries first, then records. */
export async function readStretch(
    { database, now }: Services,
    conversation: Conversation,
    from: Omit<ChannelCursor, "channelId">,
    budget: Budget,
): Promise<Stretch> {
    const { id, lastSeq } = conversation;
    const charter = await readEntries(
        database.read,
        conversation,
        from.version,
        budget,
    );
    if (charter.more) return { ...charter, rows: [], seq: from.seq };
    const since = now() - LIMITS.relayRetentionMs;
    const { more, reached, rows } = await readWithin(
        budget,
        { after: from.seq, through: lastSeq },
        (range) => selectRecords(database.read, { ...range, id, since }),
        sizeOf,
        CHANNEL_LIMITS.recordsPerPage,
    );
    return { entries: charter.entries, more, rows, seq: reached };
}

export function toRecord({
    at,
    body,
    header,
    position,
}: RecordRow): StoredRecord {
    return { at, body, header, seq: position };
}

function sizeOf({ body, header }: RecordRow): number {
    return header.length + (body?.length ?? 0);
}
