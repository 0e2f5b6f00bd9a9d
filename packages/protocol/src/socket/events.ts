import { z } from "zod";

import { callClientEvents, callServerEvents } from "../calls/events.ts";
import {
    channelClientEvents,
    channelServerEvents,
} from "../channels/events.ts";
import { charterServerEvents } from "../charters/events.ts";
import {
    chatClientEvents,
    chatServerEvents,
    hintSchema,
} from "../chats/events.ts";
import { errorDetailSchema } from "../errors.ts";
import { groupClientEvents, groupServerEvents } from "../groups/events.ts";

export const SOCKET_PATH = "/socket";

/** Close codes. After any but `unauthorized` and `replaced`, the client just reconnects. */
export const SOCKET_CLOSE = {
    badFrame: 4400,
    replaced: 4409,
    tooSlow: 4408,
    unauthorized: 4401,
} as const;

export const clientEventSchema = z.discriminatedUnion("type", [
    /** The first event, since phones cannot put a token on the upgrade request. */
    z.object({
        accessToken: z.string().max(2000),
        /** The last mailbox seq stored. A locked app sends none, and then gets only alerts. */
        resumeAfter: z.int().optional(),
        type: z.literal("hello"),
    }),
    z.object({ type: z.literal("ping") }),
    ...callClientEvents,
    ...chatClientEvents,
    ...channelClientEvents,
    ...groupClientEvents,
]);

export type ClientEvent = z.infer<typeof clientEventSchema>;

export const serverEventSchema = z.discriminatedUnion("type", [
    /** Answers the event that carried this `ref`. A refusal of an event with none has none. */
    z.object({
        error: errorDetailSchema.optional(),
        ref: z.int().optional(),
        result: z.unknown().optional(),
        type: z.literal("reply"),
    }),
    /** For a locked app: something arrived, in a channel or from the person with this id. */
    z.object({
        conversationId: z.string(),
        hint: hintSchema,
        /** Of a waiting channel post, which the device may have stored before it locked. */
        seq: z.int().optional(),
        type: z.literal("alert"),
        /** It came before this socket opened, so an earlier socket may have heard of it. */
        waiting: z.literal(true).optional(),
    }),
    /** Your profile, blocks, devices or approvals changed: fetch them again. */
    z.object({ type: z.literal("account.changed") }),
    /** Sent after `hello`, and when fewer than half of the one-time prekeys remain. */
    z.object({ remaining: z.int(), type: z.literal("prekeys.count") }),
    ...callServerEvents,
    ...chatServerEvents,
    ...charterServerEvents,
    ...channelServerEvents,
    ...groupServerEvents,
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;
