import { CALL_LIMITS } from "@ems/protocol";
import { range } from "es-toolkit";
import { expect, test } from "vitest";

import type { Person } from "../support/index.ts";

import { groupOf, PROFILE } from "../groups/support.ts";
import { until } from "../support/people.ts";
import {
    answer,
    callOf,
    callWorld,
    expectLines,
    rings,
    sees,
    stopsRinging,
    VOICE,
} from "./support.ts";

/** Ann's group of this many, in which she is calling. */
async function groupCall(size: number) {
    const world = await callWorld();
    const { ann, bob, person } = world;
    const rest = await Promise.all(
        range(2, size).map((each) => person(`member${each}`)),
    );
    const id = await ann.messenger.groups.create({
        ...PROFILE,
        visibility: "private",
    });
    const members = [bob, ...rest];
    await ann.messenger.groups.members.add(
        id,
        members.map((each) => each.id),
    );
    for (const each of members) await groupOf(each, id);
    ann.client.calls.start(id, VOICE);
    return { ...world, id, rest };
}

const hears = (person: Person, count: number) =>
    sees(person, { participants: Array(count).fill({ status: "connected" }) });

test("members join late and leave, and the call goes on without the one who began it", async () => {
    const {
        ann,
        bob,
        id,
        rest: [cat],
    } = await groupCall(3);
    await answer(bob);
    await hears(ann, 1);
    await rings(cat);
    cat.client.calls.decline();
    await until(
        cat.messenger.calls.state,
        ({ live }) => live.get(id)?.status.reply === "declined",
    );

    cat.client.calls.start(id, VOICE);
    for (const each of [ann, bob, cat]) await hears(each, 2);
    ann.client.calls.hangUp();
    await hears(bob, 1);
    cat.client.calls.hangUp();
    await sees(bob, { phase: "waiting" });
    bob.client.calls.hangUp();

    for (const each of [ann, bob, cat]) {
        await expectLines(each, id, ["answered+"]);
        await until(each.messenger.calls.state, ({ live }) => live.size === 0);
    }
});

test("a locked app connects to a latecomer, and shows the badge once it has checked who that is", async () => {
    const {
        ann,
        bob,
        rest: [cat],
    } = await groupCall(3);
    await answer(bob);
    await sees(bob, { isEncrypted: true });
    await bob.client.lock.setPasscode("pin", "482916");
    bob.client.lock.lockNow();
    await answer(cat);
    for (const each of [ann, bob, cat]) await hears(each, 2);
    expect(callOf(bob)?.isEncrypted).toBe(false);

    await bob.client.lock.unlock("482916");
    await sees(bob, { isEncrypted: true });
});

test("someone who is removed from the group is out of its call", async () => {
    const {
        ann,
        bob,
        id,
        rest: [cat],
    } = await groupCall(3);
    await answer(bob);
    await hears(ann, 1);
    // Every device is told, so none has to wait for its heartbeat.
    const told = new Set();
    for (const person of [ann, bob]) {
        person.onIncoming = (event) => {
            if (event.type === "call.changed") told.add(person);
            return [event];
        };
    }
    await ann.messenger.groups.members.remove(id, bob.id);
    await expect.poll(() => told.size).toBe(2);
    await sees(ann, { participants: [] });
    await sees(bob, { ending: "dropped" });
    await answer(cat);

    await sees(ann, {
        participants: [{ profile: { id: cat.id }, status: "connected" }],
    });
});

test("a group call that nobody joins is missed", async () => {
    const { ann, bob, id } = await groupCall(2);
    await rings(bob);
    await sees(ann, { phase: "waiting" });
    ann.client.calls.hangUp();

    await stopsRinging(bob);
    await expectLines(bob, id, ["missed"]);
});

test("the next person is told that a call is full, and gets in when someone leaves", async () => {
    const { participants } = CALL_LIMITS;
    const { ann, bob, id, rest } = await groupCall(participants + 1);
    for (const each of rest) await answer(each);
    await hears(ann, participants - 1);

    await answer(bob);
    await sees(bob, { ending: { failure: "call_full" } });
    ann.client.calls.hangUp();
    await hears(rest[0], participants - 2);
    bob.client.calls.start(id, VOICE);
    await hears(bob, participants - 1);
});
