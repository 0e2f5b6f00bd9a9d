import { SECOND_MS } from "@ems/protocol";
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

/**
 * For your own burn message, while you have not heard that it was opened: when it would have burned
 * if it was opened at once. From then on, only a device that has caught up may show it.
 */
export function earliestBurn({
    burnAfterSec,
    burnAt,
    sentAt,
    state,
}: Message): number | undefined {
    return burnAfterSec === undefined ||
        burnAt !== undefined ||
        state === "received"
        ? undefined
        : sentAt + burnAfterSec * SECOND_MS;
}

/** Someone else's burn message, whose timer starts when it is revealed. */
export function isUnopened({ burnAfterSec, burnAt, state }: Message): boolean {
    return (
        burnAfterSec !== undefined &&
        burnAt === undefined &&
        state === "received"
    );
}
