import type { Message } from "../timeline/messages.ts";

import { textOf } from "../timeline/content.ts";
import { withoutMarks } from "./spans.ts";

/** A message's words as its reader sees them. Only a channel's posts have formatting. */
export function plainTextOf({ content, post }: Message): string {
    return post ? withoutMarks(textOf(content)) : textOf(content);
}
