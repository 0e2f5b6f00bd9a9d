import type { Task } from "@ems/protocol";

import { LIMITS } from "@ems/protocol";
import { z } from "zod";

import type { CallLine } from "../calls/lines.ts";

import { ClientError } from "../errors.ts";
import { attachmentSchema } from "../media/attachment.ts";

/** What one person can send another, in any kind of conversation. */
export const sentContentSchema = z.discriminatedUnion("kind", [
    z.object({
        kind: z.literal("text"),
        text: z.string().min(1).max(LIMITS.messageLength),
    }),
    z.object({
        attachment: attachmentSchema,
        kind: z.literal("attachment"),
        /** The caption, which may be empty. */
        text: z.string().max(LIMITS.messageLength),
    }),
    z.object({
        kind: z.literal("sticker"),
        /** Its name in the app's own pack. No picture travels. */
        sticker: z.string().regex(/^[a-z-]{1,32}$/),
    }),
]);

export type MessageContent = Notice | SentContent | StandIn | TaskChange;

export type SentContent = z.infer<typeof sentContentSchema>;

/** Lines that only this device writes. */
type Notice =
    | CallLine
    | { kind: "burn-default"; seconds: null | number }
    | { kind: "burned" }
    | { kind: "deleted" }
    | { kind: "safety-number-changed" }
    | { kind: "screenshot" };

const NOTICES: readonly string[] = [
    "burn-default",
    "burned",
    "call",
    "deleted",
    "safety-number-changed",
    "screenshot",
] satisfies Notice["kind"][];

/** In the place of a message that cannot be shown. */
type StandIn =
    /** It burns, so it shows in its own row and nowhere else. */
    | { kind: "concealed" }
    /** Its sender has been asked for it again. */
    | { kind: "undecryptable" }
    /** It opened, but was written by a newer app. */
    | { kind: "unsupported" };

/** The assistant added this task or, if it is done, completed it. */
interface TaskChange {
    kind: "task";
    task: Task;
}

/** Text as it is sent: plain line breaks, no outer blank space, and within the limit. */
export function cleanText(typed: string): string {
    const text = typed.replace(/\r\n?/g, "\n").trim();
    if (text.length > LIMITS.messageLength) {
        throw new ClientError("message_too_long");
    }
    return text;
}

/** Whether it is a line of this device's own, which nobody can react to or delete from afar. */
export function isNotice({ kind }: MessageContent): boolean {
    return NOTICES.includes(kind);
}

/** The words in a message, for search, previews and copying. */
export function textOf(content: MessageContent): string {
    return "text" in content ? content.text : "";
}
