import { expect, test } from "vitest";

import { startRelayProxy } from "../channels/relay-proxy.ts";
import { deliver, expectTexts } from "../support/chatting.ts";
import { signUp } from "../support/index.ts";
import { createWorld } from "../support/world.ts";

test("a relay that falsely calls someone deleted costs neither the contact nor the chat", async () => {
    const world = await createWorld();
    const relay = await startRelayProxy(world.server.url);
    const ann = await world.track(signUp(relay.url, "ann"));
    const bob = await world.person("bob");
    const contactIds = () =>
        ann.messenger.contacts.state.getState().contacts.map(({ id }) => id);
    const chat = () => ann.messenger.timeline.list.getState().byId.get(bob.id);
    await ann.messenger.contacts.add(
        await ann.messenger.contacts.findByHandle("bob"),
    );
    await ann.messenger.chats.open(bob.id);
    await deliver(ann, bob, "hello");

    relay.refusal = [
        410,
        { error: { code: "account_deleted", message: "Gone" } },
    ];
    relay.refuse = ({ path }) => path.endsWith(bob.id);
    await ann.messenger.chats.open(bob.id);
    await expect.poll(chat).toMatchObject({ accountDeleted: true });
    expect(contactIds()).toEqual([]);
    await expectTexts(ann, bob.id, ["hello"]);

    relay.refuse = undefined;
    await ann.restart();
    await expect.poll(contactIds).toEqual([bob.id]);
    await expect
        .poll(chat)
        .toMatchObject({ accountDeleted: false, title: "Bob" });
    await deliver(ann, bob, "still there");
    await expectTexts(ann, bob.id, ["hello", "still there"]);
});
