import { expect } from "vitest";

import type { Person } from "./people.ts";

import { textsOf } from "./people.ts";

/** Sends a text, and gives its id once the other person has it. */
export async function deliver(
    from: Person,
    to: Person,
    text: string,
    options?: { burnAfterSec?: null | number; replyTo?: string },
): Promise<string> {
    const id = await from.messenger.chats.sendText(to.id, text, options);
    await expect
        .poll(() => to.messenger.timeline.find(from.id, id))
        .toBeDefined();
    return id;
}

export async function expectTexts(
    person: Person,
    chatId: string,
    texts: string[],
): Promise<void> {
    await expect.poll(() => textsOf(person, chatId)).toEqual(texts);
}
