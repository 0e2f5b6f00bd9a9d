import { describe, expect, test } from "vitest";

import { earliestBurn, HOUR_MS, MINUTE_MS } from "../../src/index.ts";
import { deliver, expectTexts } from "../support/chatting.ts";
import { messagesOf, textsOf, until } from "../support/index.ts";
import { traceSecret } from "../support/traces.ts";
import { createWorld } from "../support/world.ts";

const SECRET = "the door code is 4821, under the mat";
const AN_HOUR = { burnAfterSec: 3600 };

const deadlineOf = async (person, chatId, id) =>
    (await person.messenger.timeline.find(chatId, id)).burnAt;
const lastOf = (person, chatId) =>
    person.messenger.timeline.list.getState().byId.get(chatId).lastMessage;

/** Ann's one-hour message, opened by Bob, with both timers running. */
async function burning(options) {
    const world = await createWorld();
    const [ann, bob] = await Promise.all([
        world.person("ann"),
        world.person("bob", options),
    ]);
    await ann.messenger.chats.open(bob.id);
    const id = await deliver(ann, bob, SECRET, AN_HOUR);
    await bob.messenger.chats.reveal(ann.id, [id]);
    await expect.poll(() => deadlineOf(ann, bob.id, id)).toBeDefined();
    return { ann, bob, id };
}

describe("a burn message", () => {
    test("waits to be opened, and then burns on every device, with read receipts off", async () => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        await bob.messenger.profile.change({ readReceipts: false });
        const sides = [
            [ann, bob.id],
            [await world.addDevice(ann), bob.id],
            [bob, ann.id],
            [await world.addDevice(bob), ann.id],
        ];
        const id = await ann.messenger.chats.sendText(bob.id, SECRET, AN_HOUR);
        for (const [device, chatId] of sides)
            await expectTexts(device, chatId, [SECRET]);
        await bob.messenger.timeline.markRead(ann.id);
        await ann.messenger.chats.reveal(bob.id, [id]);
        expect(await deadlineOf(ann, bob.id, id)).toBeUndefined();
        expect(await deadlineOf(bob, ann.id, id)).toBeUndefined();

        await bob.messenger.chats.reveal(ann.id, [id]);
        const deadline = await deadlineOf(bob, ann.id, id);
        for (const [device, chatId] of sides) {
            await expect
                .poll(() => deadlineOf(device, chatId, id))
                .toBe(deadline);
            device.clockOffsetMs = HOUR_MS;
        }
        for (const [device, chatId] of sides) {
            await expect
                .poll(() => lastOf(device, chatId).content)
                .toEqual({ kind: "burned" });
        }
    });

    test("shows its text in no list, search, quote or notification", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const arrivals = [];
        bob.messenger.timeline.onArrival(({ content }) =>
            arrivals.push(content),
        );
        const id = await deliver(ann, bob, SECRET, AN_HOUR);
        const hidden = { kind: "concealed" };
        await expect.poll(() => lastOf(bob, ann.id)?.content).toEqual(hidden);
        expect(arrivals).toEqual([hidden]);
        expect(await bob.messenger.timeline.search("door")).toEqual([]);
        await deliver(ann, bob, "see above", { replyTo: id });
        expect((await messagesOf(bob, ann.id))[1].quoted.content).toEqual(
            hidden,
        );
    });

    test("is gone from the first read after a start", async () => {
        const { ann, bob } = await burning();
        await bob.client.close();
        bob.clockOffsetMs = HOUR_MS;
        await bob.restart();
        expect(lastOf(bob, ann.id).content).toEqual({ kind: "burned" });
    });

    test("leaves the files of an app that is locked", async () => {
        const trace = traceSecret(SECRET);
        const { ann, bob } = await burning(trace.watched);
        await bob.client.lock.setPasscode("pin", "2580");
        await bob.restart();
        expect(bob.client.state.getState().status).toBe("locked");
        expect(trace.isIn(await bob.storedBytes())).toBe(true);

        bob.clockOffsetMs = HOUR_MS;
        await expect
            .poll(async () => trace.isIn(await bob.storedBytes()))
            .toBe(false);
        await bob.client.lock.unlock("2580");
        await until(bob.client.state, ({ status }) => status === "open");
        expect(await textsOf(bob, ann.id)).toEqual(["[burned]"]);
    });

    test.each(["running", "closed"])(
        "is not kept by setting the clock back while the app is %s",
        async (when) => {
            const { ann, bob } = await burning();
            if (when === "closed") await bob.client.close();
            bob.clockOffsetMs = -MINUTE_MS;
            if (when === "closed") await bob.restart();
            await expectTexts(bob, ann.id, ["[burned]"]);
        },
    );

    test("burns at the next sync on a device that was offline", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const id = await deliver(ann, bob, SECRET, AN_HOUR);
        ann.setOnline(false);
        await bob.messenger.chats.reveal(ann.id, [id]);
        ann.clockOffsetMs = HOUR_MS + MINUTE_MS;
        ann.setOnline(true);
        await expectTexts(ann, bob.id, ["[burned]"]);
    });

    test("has burned before its sender's device counts as caught up", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const id = await deliver(ann, bob, SECRET, AN_HOUR);
        const { isCaughtUp } = ann.messenger.chats;
        await until(isCaughtUp, Boolean);
        ann.setOnline(false);
        await until(isCaughtUp, (isSo) => !isSo);
        const sent = await ann.messenger.timeline.find(bob.id, id);
        expect(earliestBurn(sent)).toBe(sent.sentAt + HOUR_MS);
        await bob.messenger.chats.reveal(ann.id, [id]);
        await bob.messenger.sendsSettled();

        ann.clockOffsetMs = HOUR_MS + MINUTE_MS;
        ann.setOnline(true);
        await until(isCaughtUp, Boolean);

        expect(await textsOf(ann, bob.id)).toEqual(["[burned]"]);
    });

    test("lasts no longer for the sender when the reader's clock is ahead", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        const id = await deliver(ann, bob, SECRET, AN_HOUR);
        bob.clockOffsetMs = 5 * HOUR_MS;
        await bob.messenger.chats.reveal(ann.id, [id]);
        await expect
            .poll(() => deadlineOf(ann, bob.id, id))
            .toBeLessThanOrEqual(Date.now() + HOUR_MS + MINUTE_MS);
    });

    test("tells its sender of a screenshot, which cannot be deleted from afar", async () => {
        const { ann, bob, id } = await burning();
        const plain = await deliver(ann, bob, "plain");
        await bob.messenger.chats.reportScreenshot(ann.id, [plain]);
        await bob.messenger.chats.reportScreenshot(ann.id, [id, plain]);
        await expectTexts(ann, bob.id, [SECRET, "plain", "[screenshot]"]);

        const notice = (await messagesOf(ann, bob.id))[2];
        await bob.messenger.chats.deleteForEveryone(ann.id, notice.id);
        await deliver(bob, ann, "end");
        await expectTexts(ann, bob.id, [
            SECRET,
            "plain",
            "[screenshot]",
            "end",
        ]);
    });

    test("lasts whole seconds, from 5 to 3600", async () => {
        const { ann, bob } = await (await createWorld()).pair();
        for (const burnAfterSec of [4, 3601, 7.5])
            await expect(
                ann.messenger.chats.sendText(bob.id, "x", { burnAfterSec }),
            ).rejects.toThrow(/burnAfterSec/);
    });
});

test("the burn default is shared and announced, and one message can differ", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    await ann.messenger.chats.setBurnDefault(bob.id, 30);
    await expectTexts(bob, ann.id, ["[burn-default]"]);
    await deliver(bob, ann, "default");
    await deliver(bob, ann, "stays", { burnAfterSec: null });
    await deliver(bob, ann, "short", { burnAfterSec: 5 });
    await bob.messenger.chats.setBurnDefault(ann.id, null);
    await deliver(bob, ann, "off");
    await deliver(ann, bob, "off here too");

    const messages = await messagesOf(ann, bob.id);
    expect(messages.map(({ burnAfterSec }) => burnAfterSec ?? 0)).toEqual([
        0, 30, 0, 5, 0, 0, 0,
    ]);
});
