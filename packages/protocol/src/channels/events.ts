import { REACTION_TOKEN_BYTES } from "@ems/crypto";
import { z } from "zod";

import { digestSchema } from "../charters/documents.ts";
import { endSchema } from "../charters/endings.ts";
import { entryBytesSchema } from "../charters/events.ts";
import { CHARTER_LIMITS } from "../charters/limits.ts";
import { membershipSchema } from "../charters/membership.ts";
import { LIMITS } from "../limits.ts";
import { bytesSchema, idSchema, timeSchema } from "../values.ts";
import { CHANNEL_LIMITS } from "./limits.ts";

const channelId = digestSchema;
const position = z.int().min(0);
const postIds = z.array(idSchema).max(CHANNEL_LIMITS.talliesPerRequest);
const tokenSchema = bytesSchema(REACTION_TOKEN_BYTES, REACTION_TOKEN_BYTES);

const sealedRecordSchema = z.object({
    body: bytesSchema(LIMITS.ciphertextBytes, 1).nullable(),
    header: bytesSchema(CHANNEL_LIMITS.recordHeaderBytes, 1),
});

const storedRecordSchema = sealedRecordSchema.extend({
    at: timeSchema,
    /** Counts the channel's records from 1, with no gaps. */
    seq: position,
});

export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** What a device has of a channel: the last record's seq, and the charter's version. */
const cursorSchema = z.object({ channelId, seq: position, version: position });

export type ChannelCursor = z.infer<typeof cursorSchema>;

const feedPageSchema = z.object({
    channelId,
    /** Those after the cursor. Records come only once no entry is left out. */
    entries: z.array(entryBytesSchema),
    /** Null for someone who previews a public channel. */
    membership: membershipSchema.nullable(),
    more: z.boolean(),
    records: z.array(storedRecordSchema),
    /** The device's next cursor. It passes records that are gone, or not for this member. */
    seq: position,
});

export type FeedPage = z.infer<typeof feedPageSchema>;

const tallySchema = z.object({
    postId: idSchema,
    reactions: z.array(z.object({ count: z.int(), token: tokenSchema })),
    views: z.int(),
});

export type Tally = z.infer<typeof tallySchema>;

const ownTallySchema = tallySchema.extend({ mine: tokenSchema.nullable() });

export type OwnTally = z.infer<typeof ownTallySchema>;

const feedsSchema = z.object({
    /** Channels that the device named, and that the account is not in. */
    ended: z.array(endSchema.extend({ channelId })),
    pages: z.array(feedPageSchema),
});

export type Feeds = z.infer<typeof feedsSchema>;

/** The `result` of the reply to each event that has one. */
export const channelResults = {
    "channel.fetch": feedsSchema,
    "channel.preview": feedPageSchema,
    /** When the records were stored, and the first one's seq. */
    "channel.publish": z.object({ at: timeSchema, seq: position }),
    "channel.react": ownTallySchema,
    "channel.sync": feedsSchema,
    /** Leaves out posts whose 30 days have ended. */
    "channel.watch": z.object({
        memberCount: z.int(),
        tallies: z.array(ownTallySchema),
    }),
} as const;

export const channelClientEvents = [
    /** Gets a page for every channel of the account, named or not, and starts live delivery. */
    z.object({
        cursors: z.array(cursorSchema).max(2 * CHARTER_LIMITS.conversations),
        type: z.literal("channel.sync"),
    }),
    /** The same answer for one channel. */
    cursorSchema.extend({ type: z.literal("channel.fetch") }),
    /** A public channel's charter and newest records, for anyone. */
    z.object({
        channelId,
        type: z.literal("channel.preview"),
        version: position,
    }),
    /** Stored whole or not at all, and answered only after a durable commit. */
    z.object({
        channelId,
        records: z
            .array(sealedRecordSchema)
            .min(1)
            .max(CHANNEL_LIMITS.recordsPerPublish),
        type: z.literal("channel.publish"),
    }),
    /** Sent lazily: this device has stored these channels' records up to `seq`. */
    z.object({
        cursors: z
            .array(z.object({ channelId, seq: position }))
            .max(CHARTER_LIMITS.conversations),
        type: z.literal("channel.ack"),
    }),
    /** Gets these posts' totals, and makes this the one channel whose totals the socket is sent. */
    z.object({ channelId, postIds, type: z.literal("channel.watch") }),
    z.object({ type: z.literal("channel.unwatch") }),
    /** Null takes the account's reaction back. */
    z.object({
        channelId,
        postId: idSchema,
        token: tokenSchema.nullable(),
        type: z.literal("channel.react"),
    }),
    z.object({ channelId, postIds, type: z.literal("channel.view") }),
] as const;

export const channelServerEvents = [
    /** The same bytes to every member's synced sockets, the author's too. */
    z.object({
        channelId,
        records: z.array(storedRecordSchema),
        type: z.literal("channel.records"),
    }),
    /** The same bytes to every watcher, at most once a second, for the posts that changed. */
    z.object({
        channelId,
        memberCount: z.int(),
        tallies: z.array(tallySchema),
        type: z.literal("channel.tallies"),
    }),
    /** To the account's other devices, when it reacts. */
    z.object({
        channelId,
        tally: ownTallySchema,
        type: z.literal("channel.reacted"),
    }),
] as const;
