import { afterAll, expect, test, vi } from "vitest";

import { burnStarted, receipt, screenshot } from "../../src/chats/payloads.ts";
import { openPairwise } from "../../src/sessions/pairwise.ts";
import { deliver, expectTexts } from "../support/chatting.ts";
import { say, startGroup } from "./support.ts";

// Only to reach a device's sessions, as a changed app could.
vi.mock("../../src/sessions/pairwise.ts", { spy: true });
// Test files share their modules, so this one loads its own and takes them away again.
vi.hoisted(() => vi.resetModules());
afterAll(() => void vi.resetModules());

test("someone who knows only the ids cannot send a receipt, a burn start or a screenshot notice", async () => {
    const { ann, bob, cat, id, world } = await startGroup();
    const eve = await world.person("eve");
    const { calls, results } = vi.mocked(openPairwise).mock;
    const [{ storage }] = calls.at(-1);
    const pairwise = await results.at(-1).value;
    const tablet = await world.addDevice(ann);
    const messageId = await say(ann, id, "secret", [bob, cat, tablet], {
        burnAfterSec: 3600,
    });
    const onEach = () =>
        Promise.all(
            [ann, tablet].map(({ messenger }) =>
                messenger.timeline.find(id, messageId),
            ),
        );

    const note = { conversationId: id, ids: [messageId] };
    await storage.write(async (tx) => {
        await pairwise.queue(tx, receipt, ann.id, { ...note, state: "read" });
        await pairwise.queue(tx, screenshot, ann.id, note);
        await pairwise.queue(tx, burnStarted, ann.id, { ...note, at: 1 });
    });
    await eve.messenger.chats.open(ann.id);
    await deliver(eve, ann, "done");
    await expectTexts(tablet, eve.id, ["done"]);

    for (const message of await onEach()) {
        expect(message.content).toEqual({ kind: "text", text: "secret" });
        expect(message.state).not.toBe("read");
    }
    for (const { messenger } of [ann, tablet])
        expect(
            messenger.timeline.list.getState().byId.get(id).unreadCount,
        ).toBe(0);

    // A real reader is heard, also by a device that has never fetched the members.
    await bob.messenger.chats.reveal(id, [messageId]);
    await expect
        .poll(async () => (await onEach()).map(({ burnAt }) => typeof burnAt))
        .toEqual(["number", "number"]);
});
