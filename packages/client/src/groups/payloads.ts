import type { Context } from "@ems/crypto";
import type { GroupMessage } from "@ems/protocol";

import { context } from "@ems/crypto";
import { digestSchema, idSchema, keySchema } from "@ems/protocol";
import { z } from "zod";

import type { Handling } from "../sessions/payloads.ts";

import {
    burnDefault,
    chatMessage,
    deletion,
    IDS_PER_PAYLOAD,
    reaction,
} from "../chats/payloads.ts";
import { definePayload } from "../sessions/payloads.ts";

const TO_ONE_MEMBER: Handling = {
    audience: "recipient",
    hint: "silent",
    type: "message.send",
};

export const senderKey = definePayload(
    "group-key",
    z.object({
        chain: z.object({ id: z.uint32(), index: z.uint32(), key: keySchema }),
        groupId: digestSchema,
    }),
    TO_ONE_MEMBER,
);

/** The sender's key never came, so these messages did not open. */
export const keyWanted = definePayload(
    "group-key-wanted",
    z.object({
        groupId: digestSchema,
        ids: z.array(idSchema).max(IDS_PER_PAYLOAD),
    }),
    TO_ONE_MEMBER,
);

/** Its id is the envelope's. */
export const resentMessage = definePayload(
    "group-resent",
    z.object({ body: chatMessage.schema, groupId: digestSchema }),
    TO_ONE_MEMBER,
);

/** As `resentMessage`, for what leaves no line in the timeline. */
export const resentEvent = definePayload(
    "group-event-resent",
    z.object({
        body: z.unknown(),
        groupId: digestSchema,
        name: z.enum([burnDefault.name, deletion.name, reaction.name]),
    }),
    TO_ONE_MEMBER,
);

/** All that the relay sees of a message is signed, so it cannot move or relabel one. */
export function messageContext(
    groupId: string,
    {
        from,
        fromDevice,
        hint,
        id,
    }: Pick<GroupMessage, "from" | "fromDevice" | "hint" | "id">,
): Context {
    return context("group-message", groupId, from, fromDevice, id, hint);
}
