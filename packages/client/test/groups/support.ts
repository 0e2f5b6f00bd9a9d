import { expect } from "vitest";

import type { Group } from "../../src/index.ts";
import type { Person } from "../support/people.ts";

import { until } from "../support/people.ts";
import { createWorld } from "../support/world.ts";

export const PROFILE = {
    avatarId: null,
    description: "",
    handle: null,
    name: "Hikers",
};

export async function groupOf(
    person: Person,
    id: string,
    holds: (group: Group) => unknown = () => true,
): Promise<Group> {
    const { byId } = await until(person.messenger.groups.state, (state) => {
        const group = state.byId.get(id);
        return group && holds(group);
    });
    return byId.get(id) as Group;
}

export async function openLink(admin: Person, id: string): Promise<string> {
    const { url } = await admin.messenger.groups.invites.create(id, {
        approval: false,
        expiresAt: null,
        maxUses: null,
        name: "Link",
    });
    return url ?? "";
}

/** Sends a text, and gives its id once each of the readers has it. */
export async function say(
    author: Person,
    id: string,
    text: string,
    readers: Person[],
    options?: { burnAfterSec?: number; replyTo?: string },
): Promise<string> {
    const messageId = await author.messenger.chats.sendText(id, text, options);
    for (const reader of readers)
        await expect
            .poll(
                async () =>
                    (await reader.messenger.timeline.find(id, messageId))
                        ?.content,
            )
            .toEqual({ kind: "text", text });
    return messageId;
}

/** Ann's private group, to which she has added Bob and Cat. */
export async function startGroup() {
    const world = await createWorld();
    const [ann, bob, cat] = await Promise.all([
        world.person("ann"),
        world.person("bob"),
        world.person("cat"),
    ]);
    const id = await ann.messenger.groups.create({
        ...PROFILE,
        visibility: "private",
    });
    await ann.messenger.groups.members.add(id, [bob.id, cat.id]);
    for (const person of [bob, cat]) {
        await groupOf(person, id);
        await person.messenger.groups.refresh(id);
    }
    return { ann, bob, cat, id, world };
}
