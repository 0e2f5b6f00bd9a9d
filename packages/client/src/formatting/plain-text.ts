import type { Message } from "../timeline/messages.ts";

import { ASSISTANT_ID } from "../assistant/id.ts";
import { textOf } from "../timeline/content.ts";
import { withoutMarks } from "./spans.ts";

/** A message's words as its reader sees them. Only posts and the assistant's replies have formatting. */
export function plainTextOf({ authorId, content, post }: Message): string {
    return post || authorId === ASSISTANT_ID
        ? withoutMarks(textOf(content))
        : textOf(content);
}
