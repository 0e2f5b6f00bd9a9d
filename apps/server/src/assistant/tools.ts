import type { Task } from "@ems/protocol";
import type { ChatCompletionTool } from "openai/resources/chat/completions";

import { ASSISTANT_LIMITS, dueSchema, taskTitleSchema } from "@ems/protocol";
import { attempt } from "es-toolkit";
import { z } from "zod";

import type { Completion } from "../ai/model.ts";

import { brokenReply } from "../ai/model.ts";

const ADD = "add_task";
const COMPLETE = "complete_task";

export const TOOLS: ChatCompletionTool[] = [
    tool(ADD, "Add a task to the user's list.", ["title"], {
        due: "When it is due on the user's clock, as YYYY-MM-DD or YYYY-MM-DD HH:MM. Leave it out if they gave no date.",
        title: "What is to be done, in a few words.",
    }),
    tool(COMPLETE, "Mark one of the user's open tasks as done.", ["id"], {
        id: "The task's id, exactly as listed.",
    }),
];

const callSchema = z.discriminatedUnion("name", [
    z.object({
        input: z.object({ due: dueSchema.nullish(), title: taskTitleSchema }),
        name: z.literal(ADD),
    }),
    z.object({
        input: z.object({ id: z.string() }),
        name: z.literal(COMPLETE),
    }),
]);

/** The call that left a task as it is, for showing the model what it did earlier. */
export function callFor({
    done,
    due,
    id,
    title,
}: Task): Completion["calls"][number] {
    return done
        ? { arguments: JSON.stringify({ id }), name: COMPLETE }
        : {
              arguments: JSON.stringify({ title, ...(due && { due }) }),
              name: ADD,
          };
}

/** The tasks that these calls add or complete. One bad call fails them all. */
export function readCalls(
    calls: Completion["calls"],
    tasks: Task[],
    newId: () => string,
): Task[] {
    if (calls.length > ASSISTANT_LIMITS.changesPerReply)
        throw brokenReply("The model changed too many tasks");
    return calls.map(({ arguments: json, name }) => {
        const [, input] = attempt((): unknown => JSON.parse(json));
        const { data: call } = callSchema.safeParse({ input, name });
        if (!call) throw brokenReply("The model's tool call is malformed");
        if (call.name === ADD) {
            const { due, title } = call.input;
            return { done: false, due: due ?? "", id: newId(), title };
        }
        const task = tasks.find(({ id }) => id === call.input.id);
        if (!task) throw brokenReply("The model named no task of the user's");
        return { ...task, done: true };
    });
}

/** Every parameter is text. */
function tool(
    name: string,
    description: string,
    required: string[],
    parameters: Record<string, string>,
): ChatCompletionTool {
    const properties = Object.fromEntries(
        Object.entries(parameters).map(([key, meaning]) => [
            key,
            { description: meaning, type: "string" },
        ]),
    );
    return {
        function: {
            description,
            name,
            parameters: { properties, required, type: "object" },
        },
        type: "function",
    };
}
