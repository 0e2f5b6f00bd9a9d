import { spawnTestServer } from "@ems/server/testing";
import { range } from "es-toolkit";
import { fork } from "node:child_process";
import { once } from "node:events";
import { describe, expect, onTestFinished, test } from "vitest";

import { DAY_MS } from "../../src/index.ts";
import { messagesOf, signUp, textsOf, until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

const THOUSAND = range(1000).map(String);
const unreadFrom = (person, peer) =>
    person.messenger.timeline.list.getState().byId.get(peer.id)?.unreadCount ??
    0;
const statesOf = async (person, peer) =>
    (await messagesOf(person, peer.id)).map(({ state }) => state);

async function expectEachOnceInOrder(ann, bob) {
    await expect
        .poll(() => unreadFrom(bob, ann), { timeout: 60_000 })
        .toBe(1000);
    await expect
        .poll(async () => new Set(await statesOf(ann, bob)))
        .toEqual(new Set(["delivered"]));
    expect(await textsOf(bob, ann.id)).toEqual(THOUSAND);
}

async function queueOffline(from, to, texts) {
    from.setOnline(false);
    await until(from.client.connection, ({ status }) => status === "offline");
    for (const text of texts) await from.messenger.chats.sendText(to.id, text);
}

describe("the outbox", () => {
    test("holds messages offline and across a restart, then sends them in order", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await queueOffline(ann, bob, ["one", "two", "three"]);
        await ann.restart();
        expect(await statesOf(ann, bob)).toEqual([
            "sending",
            "sending",
            "sending",
        ]);
        ann.setOnline(true);
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["one", "two", "three"]);
    });

    test("fails a message after 24 hours, and sends it only when asked again", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        await queueOffline(ann, bob, ["stale", "unwanted"]);
        ann.clockOffsetMs = DAY_MS;
        await ann.messenger.chats.sendText(bob.id, "fresh");
        ann.setOnline(true);
        await expect
            .poll(() => statesOf(ann, bob))
            .toEqual(["failed", "failed", "delivered"]);

        const [stale, unwanted] = await messagesOf(ann, bob.id);
        expect(stale.failure).toBe("not_sent_in_time");
        await ann.messenger.timeline.discard(bob.id, unwanted.id);
        await ann.messenger.timeline.retry(bob.id, stale.id);
        await expect
            .poll(() => textsOf(bob, ann.id))
            .toEqual(["fresh", "stale"]);
        expect(await textsOf(ann, bob.id)).toEqual(["fresh", "stale"]);
    });

    test("shows a message once when the relay's answer is lost and it goes twice", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        ann.onIncoming = () => [];
        await ann.messenger.chats.sendText(bob.id, "once");
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["once"]);
        ann.setOnline(false);
        ann.onIncoming = undefined;
        await ann.messenger.chats.sendText(bob.id, "next");
        ann.setOnline(true);
        await expect.poll(() => textsOf(bob, ann.id)).toEqual(["once", "next"]);
    });
});

describe("in the middle of 1,000 messages, none is lost, repeated or reordered by killing", () => {
    test("the server", async () => {
        const server = await spawnTestServer();
        const [ann, bob] = await Promise.all(
            ["ann", "bob"].map((name) => signUp(server.url, name)),
        );
        onTestFinished(async () => {
            await Promise.all([ann.close(), bob.close()]);
            await server.close();
        });
        await ann.messenger.chats.open(bob.id);
        await queueOffline(ann, bob, THOUSAND);

        let sends = 0;
        ann.onOutgoing = (event) => {
            if (
                event.type === "message.send" &&
                [3, 7].includes((sends += 1))
            ) {
                setImmediate(() => server.restart());
            }
            return [event];
        };
        ann.setOnline(true);
        await expectEachOnceInOrder(ann, bob);
        expect(sends).toBeGreaterThan(10);
    });

    test.each(["sender", "recipient"])("the %s", async (role) => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const victim = role === "sender" ? ann : bob;
        await queueOffline(ann, bob, THOUSAND);
        await victim.client.close();
        if (victim === bob) ann.setOnline(true);

        for (const commits of [2, 3, 4]) {
            const child = fork(new URL("doomed-device.ts", import.meta.url), [
                world.server.url,
                victim.folder,
                String(commits),
            ]);
            expect(await once(child, "exit")).toEqual([null, "SIGKILL"]);
        }
        ann.setOnline(true);
        await victim.restart();
        await expectEachOnceInOrder(ann, bob);
    });
});
