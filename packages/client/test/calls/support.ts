import { expect } from "vitest";

import type { CallView } from "../../src/index.ts";
import type { Person } from "../support/index.ts";

import { messagesOf, until } from "../support/people.ts";
import { createWorld } from "../support/world.ts";
import { createSwitchboard } from "./switchboard.ts";

export const VOICE = { video: false };

export async function answer(person: Person, options = VOICE) {
    const { conversationId } = await rings(person);
    person.client.calls.start(conversationId, options);
}

export const callOf = (person: Person) =>
    person.client.calls.state.getState().call;

/** Ann and Bob, each with a chat open, and a relay whose clock can be moved on. */
export async function callWorld() {
    const relay = { aheadMs: 0 };
    const world = await createWorld({ now: () => Date.now() + relay.aheadMs });
    const board = createSwitchboard();
    const options = { adapt: board.adapt };
    const person = (handle: string) => world.person(handle, options);
    const [ann, bob] = await Promise.all([person("ann"), person("bob")]);
    await ann.messenger.chats.open(bob.id);
    const addDevice = (owner: Person) => world.addDevice(owner, options);
    return { addDevice, ann, board, bob, person, relay, server: world.server };
}

export async function connect(caller: Person, callee: Person, options = VOICE) {
    caller.client.calls.start(callee.id, options);
    await answer(callee, options);
    for (const each of [caller, callee])
        await sees(each, { isEncrypted: true, phase: "connected" });
}

/** Each call line's outcome, with a plus if it has a length. */
export async function expectLines(
    person: Person,
    chatId: string,
    outcomes: string[],
) {
    const read = async () =>
        (await messagesOf(person, chatId)).flatMap(({ content }) =>
            content.kind === "call"
                ? `${content.result?.outcome ?? "ringing"}${content.result?.durationMs === undefined ? "" : "+"}`
                : [],
        );
    await expect.poll(read).toEqual(outcomes);
}

export async function rings(person: Person) {
    const { ring } = await until(
        person.client.calls.state,
        (state) => state.ring,
    );
    if (!ring) throw new Error("Nothing rings");
    return ring;
}

export async function sees(
    person: Person,
    view: Partial<Record<keyof CallView, unknown>>,
) {
    await expect.poll(() => callOf(person)).toMatchObject(view);
}

export const stopsRinging = (person: Person) =>
    until(person.client.calls.state, ({ ring }) => !ring);
