import { z } from "zod";

import type { Message } from "../timeline/messages.ts";

/** The timers that the app offers, in seconds. */
export const BURN_CHOICES_SEC = [5, 10, 30, 60, 300, 3600] as const;

export const burnAfterSchema = z.int().min(5).max(3600);

/** The message as lists, quotes and notifications may have it: one that burns has no content there. */
export function concealed(message: Message): Message {
    return message.burnAfterSec === undefined
        ? message
        : {
              ...message,
              content: { kind: "concealed" },
              translation: undefined,
          };
}

/** Someone else's burn message, whose timer starts when it is revealed. */
export function isUnopened({ burnAfterSec, burnAt, state }: Message): boolean {
    return (
        burnAfterSec !== undefined &&
        burnAt === undefined &&
        state === "received"
    );
}
