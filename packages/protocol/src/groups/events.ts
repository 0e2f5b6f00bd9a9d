import { z } from "zod";

import { digestSchema } from "../charters/documents.ts";
import { endSchema } from "../charters/endings.ts";
import { entryBytesSchema } from "../charters/events.ts";
import { CHARTER_LIMITS } from "../charters/limits.ts";
import { hintSchema } from "../chats/events.ts";
import { KIB, LIMITS } from "../limits.ts";
import { profileSchema } from "../profiles/routes.ts";
import {
    bytesSchema,
    idSchema,
    keySchema,
    signatureSchema,
    timeSchema,
} from "../values.ts";
import { GROUP_LIMITS } from "./limits.ts";

const countSchema = z.int().min(0);
const documentSchema = bytesSchema(CHARTER_LIMITS.cardBytes, 1);
const inGroup = z.object({ groupId: digestSchema });

/** `revision` rises whenever the members or their devices change. `version` is the charter's. */
const positionSchema = z.object({
    revision: countSchema,
    seq: countSchema,
    version: countSchema,
});

const outgoingSchema = z.object({
    ciphertext: bytesSchema(LIMITS.ciphertextBytes, 1),
    hint: hintSchema,
    id: idSchema,
});

const groupMessageSchema = outgoingSchema.extend({
    /** Its sender's, so that a reader needs no list of members. */
    admission: documentSchema,
    from: idSchema,
    fromDevice: idSchema,
    sentAt: timeSchema,
    seq: countSchema,
});

export type GroupMessage = z.infer<typeof groupMessageSchema>;

const groupPageSchema = z.object({
    /** The account key that this account was admitted with. */
    accountKey: keySchema,
    /** Of everyone who is or was an admin. Only sent with entries. */
    adminCards: z.array(documentSchema),
    entries: z.array(entryBytesSchema),
    /** False for someone who was added, until one of their devices has come online. */
    hasCard: z.boolean(),
    /** The keys to these messages are in the device's mailbox by this seq. */
    mailboxSeq: countSchema,
    memberCount: countSchema,
    /** All sent under the charter as it is after `entries`. */
    messages: z.array(groupMessageSchema),
    more: z.boolean(),
    owns: z.boolean(),
    requests: countSchema,
    revision: countSchema,
    standing: z.enum(["member", "requested"]),
    /** The device has been given every message up to here that is for it. */
    through: countSchema,
});

export type GroupPage = z.infer<typeof groupPageSchema>;

const rosterRowSchema = z.object({
    /** Null for someone who is not a member. */
    member: z
        .object({
            admission: documentSchema,
            deviceList: z.object({
                accountKey: keySchema,
                list: bytesSchema(8 * KIB),
                signature: signatureSchema,
            }),
            profile: profileSchema,
        })
        .nullable(),
    revision: countSchema,
    userId: idSchema,
});

export type RosterRow = z.infer<typeof rosterRowSchema>;

export const groupResults = {
    "group.fetch": z.union([endSchema, groupPageSchema]),
    "group.joins": z.object({
        joins: z.array(digestSchema),
        more: z.boolean(),
    }),
    "group.list": z.array(positionSchema.extend(inGroup.shape)),
    "group.roster": z.object({
        memberCount: countSchema,
        more: z.boolean(),
        rows: z.array(rosterRowSchema),
        through: countSchema,
    }),
};

export const groupClientEvents = [
    inGroup.extend({ seq: countSchema, type: z.literal("group.ack") }),
    inGroup.extend({
        seq: countSchema,
        type: z.literal("group.fetch"),
        version: countSchema,
    }),
    /** The hash of every admission that was ever used, in order. */
    inGroup.extend({ after: countSchema, type: z.literal("group.joins") }),
    /** Silent envelopes for many members' mailboxes, all with one id. */
    inGroup.extend({
        copies: z
            .array(
                z.object({
                    ciphertext: bytesSchema(GROUP_LIMITS.keyCopyBytes, 1),
                    deviceId: idSchema,
                }),
            )
            .max(GROUP_LIMITS.keyCopies),
        id: idSchema,
        type: z.literal("group.keys"),
    }),
    z.object({ type: z.literal("group.list") }),
    /** Who came, went or changed their devices after this revision. */
    inGroup.extend({ after: countSchema, type: z.literal("group.roster") }),
    /** Refused with `members_changed` unless the sender has this revision and version. */
    inGroup.extend({
        messages: z.array(outgoingSchema).min(1).max(LIMITS.envelopesPerSend),
        revision: countSchema,
        type: z.literal("group.send"),
        version: countSchema,
    }),
    inGroup.extend({ type: z.literal("group.typing") }),
] as const;

export const groupServerEvents = [
    /** There is something to fetch. */
    inGroup.extend({ type: z.literal("group.changed") }),
    inGroup.extend({ type: z.literal("group.typing") }),
] as const;
