import { describe, expect, test } from "vitest";

import { MUTED_FOR_GOOD } from "../../src/index.ts";
import { createPhone, PIN } from "../lock/phone.ts";
import { until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

async function setUp() {
    const world = await createWorld();
    const phone = createPhone();
    const [ann, bob, cat] = await Promise.all([
        world.person("ann", { adapt: phone.adapt }),
        world.person("bob"),
        world.person("cat"),
    ]);
    await ann.client.lock.setPasscode("pin", PIN);
    await Promise.all([
        ann.messenger.chats.open(cat.id),
        bob.messenger.chats.open(ann.id),
        cat.messenger.chats.open(ann.id),
    ]);

    async function send(from, text) {
        await from.messenger.chats.sendText(ann.id, text);
        await from.messenger.sendsSettled();
    }

    /** Every notice from the start of `act` to the first about Bob. */
    async function noticesOf(act) {
        const notices = [];
        const { promise, resolve } = Promise.withResolvers();
        ann.client.notifications.onNotice((notice) => {
            notices.push(notice);
            if (notice.conversationId === bob.id) resolve(notices);
        });
        await act();
        return promise;
    }

    async function relaunch() {
        await ann.restart();
        await until(ann.client.connection, ({ status }) => status === "online");
    }

    return { ann, bob, cat, noticesOf, phone, relaunch, send };
}

describe("notices", () => {
    test("carry sender and text while unlocked, but only when nobody is looking", async () => {
        const { ann, bob, cat, noticesOf, phone, send } = await setUp();

        const notices = await noticesOf(async () => {
            await send(cat, "seen in the list");
            await until(
                ann.messenger.timeline.list,
                ({ byId }) => byId.get(cat.id).unreadCount,
            );
            phone.show("background");
            await send(bob, "hello");
        });

        expect(notices).toMatchObject([
            {
                preview: {
                    message: { content: { text: "hello" } },
                    title: "Bob",
                },
            },
        ]);
    });

    test("say nothing of sender or text while locked, and leave out muted chats and silent traffic", async () => {
        const { ann, bob, cat, noticesOf, relaunch, send } = await setUp();
        await ann.messenger.timeline.mute(cat.id, MUTED_FOR_GOOD);
        await relaunch();
        ann.onIncoming = (event) =>
            event.type === "alert"
                ? [
                      {
                          ...event,
                          conversationId: "a silent channel",
                          hint: "silent",
                      },
                      event,
                  ]
                : [event];

        const notices = await noticesOf(async () => {
            await send(cat, "muted");
            await send(bob, "hello");
        });

        expect(notices).toEqual([{ conversationId: bob.id }]);
    });

    test("tell a locked app, once, of what came while its socket was down", async () => {
        const { ann, bob, cat, noticesOf, phone, relaunch, send } =
            await setUp();
        await relaunch();
        phone.show("background");

        const notices = await noticesOf(async () => {
            for (const sender of [cat, bob]) {
                ann.setOnline(false);
                await send(sender, "missed");
                const heard = new Promise(ann.client.notifications.onNotice);
                ann.setOnline(true);
                await heard;
            }
        });

        expect(notices).toEqual([
            { conversationId: cat.id },
            { conversationId: bob.id },
        ]);
    });

    test("say nothing of them once the lock is overdue, though its timer was frozen", async () => {
        const { bob, noticesOf, phone, send } = await setUp();
        phone.show("background");
        await new Promise(setImmediate);
        phone.pass(60_000);

        expect(await noticesOf(() => send(bob, "hello"))).toEqual([
            { conversationId: bob.id },
        ]);
    });

    test("say nothing of them if previews are off, which is remembered", async () => {
        const { ann, bob, noticesOf, phone, relaunch, send } = await setUp();
        await ann.client.notifications.setPreviews(false);
        await relaunch();
        await ann.client.lock.unlock(PIN);
        phone.show("background");

        expect(await noticesOf(() => send(bob, "hello"))).toEqual([
            { conversationId: bob.id },
        ]);
    });
});
