import { z } from "zod";

import { errorDetailSchema } from "../errors.ts";
import { LIMITS } from "../limits.ts";
import { localeSchema } from "../profiles/routes.ts";
import { lineSchema, normalizeTyped, proseSchema } from "../typed-input.ts";
import { idSchema } from "../values.ts";

/** Takes an `AssistantRequest`, and answers with one `AssistantEvent` a line. */
export const ASSISTANT_PATH = "/ai/chat";

export const ASSISTANT_LIMITS = {
    changesPerReply: 20,
    noteLength: 2000,
    notes: 50,
    tasks: 500,
    titleLength: 200,
    turns: 40,
} as const;

const TYPED_DUE =
    /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[T\s]+(\d\d?):(\d\d)(?::\d\d)?)?$/;

export const noteTextSchema = proseSchema(ASSISTANT_LIMITS.noteLength);
export const taskTitleSchema = lineSchema(ASSISTANT_LIMITS.titleLength);

/** On the user's own clock: `2031-05-09`, `2031-05-09 14:30`, or empty for none. */
export const dueSchema = z
    .string()
    .max(40, { abort: true, error: "due_invalid" })
    .overwrite(tidyDue)
    .refine((due) => due === "" || isOnCalendar(due), "due_invalid");

const taskSchema = z.object({
    done: z.boolean(),
    due: dueSchema,
    id: idSchema,
    title: taskTitleSchema,
});

export type Task = z.infer<typeof taskSchema>;

/** A task as the assistant left it: added if it is open, and completed if it is done. */
const turnSchema = z.discriminatedUnion("role", [
    z.object({
        role: z.enum(["assistant", "user"]),
        text: z.string().min(1).max(LIMITS.messageLength),
    }),
    z.object({ role: z.literal("task"), task: taskSchema }),
]);

export type AssistantTurn = z.infer<typeof turnSchema>;

/** All that the model learns. The server keeps none of it. */
export const assistantRequestSchema = z.object({
    locale: localeSchema,
    notes: z.array(noteTextSchema).max(ASSISTANT_LIMITS.notes),
    /** The user's date and time. */
    now: dueSchema.refine(Boolean, "due_invalid"),
    tasks: z.array(taskSchema).max(ASSISTANT_LIMITS.tasks),
    turns: z.array(turnSchema).min(1).max(ASSISTANT_LIMITS.turns),
});

export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

/** Pieces of text, and then one `done` or one `error`. */
export const assistantEventSchema = z.discriminatedUnion("type", [
    z.object({ text: z.string(), type: z.literal("text") }),
    z.object({
        changed: z.array(taskSchema).max(ASSISTANT_LIMITS.changesPerReply),
        standIn: z.boolean(),
        type: z.literal("done"),
    }),
    z.object({ error: errorDetailSchema, type: z.literal("error") }),
]);

export type AssistantEvent = z.infer<typeof assistantEventSchema>;

function isOnCalendar(due: string): boolean {
    const [day = "", time = "00:00"] = due.split(" ");
    return (
        TYPED_DUE.test(due) &&
        z.iso.date().safeParse(day).success &&
        z.iso.time().safeParse(time).success
    );
}

function tidyDue(typed: string): string {
    const text = normalizeTyped(typed);
    const [, year, month, day, hour, minute] = TYPED_DUE.exec(text) ?? [];
    if (!year) return text;
    const two = (digits = ""): string => digits.padStart(2, "0");
    const date = `${year}-${two(month)}-${two(day)}`;
    return hour ? `${date} ${two(hour)}:${two(minute)}` : date;
}
