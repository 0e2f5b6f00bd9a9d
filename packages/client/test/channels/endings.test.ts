import { DAY_MS } from "@ems/protocol";
import { describe, expect, it } from "vitest";

import { textsOf } from "../support/index.ts";
import {
    channelsOf,
    channelWith,
    expectTexts,
    goOffline,
    goOnline,
    post,
    viewOf,
    whenView,
} from "./support.ts";

async function channelWithPost() {
    const scene = await channelWith(["bob"], { visibility: "public" });
    await post(scene.ann, scene.id, "kept");
    await expectTexts(scene.bob, scene.id, ["kept"]);
    return scene;
}

async function reportEnding(device, id, end) {
    await goOffline(device);
    device.onIncoming = (event) => [
        event.result?.pages
            ? {
                  ...event,
                  result: { ended: [{ ...end, channelId: id }], pages: [] },
              }
            : event,
    ];
    await goOnline(device);
    await whenView(device, id, (view) => view?.standing !== "member");
}

describe("on the relay's word", () => {
    it.each(["deleted", "left", "taken_down"])(
        "nobody loses posts to the ending %s",
        async (ending) => {
            const { ann, bob, id } = await channelWithPost();
            for (const person of [ann, bob]) {
                await reportEnding(person, id, { ending });
                expect(await textsOf(person, id)).toEqual(["kept"]);
                expect(viewOf(person, id).standing).toBe(ending);
            }
        },
    );

    it("an earlier leaving cannot be used again, or passed off as a deletion", async () => {
        const { ann, bob, id, world } = await channelWithPost();
        await channelsOf(bob).leave(id);
        const [{ endProof: proof }] = world.server.query(
            "SELECT endProof FROM members WHERE userId = ?",
            bob.id,
        );
        bob.clockOffsetMs = DAY_MS;
        await channelsOf(bob).join(id);
        await reportEnding(bob, id, { ending: "left", proof });
        await reportEnding(ann, id, { ending: "deleted", proof });
        for (const person of [ann, bob])
            expect(await textsOf(person, id)).toEqual(["kept"]);
    });
});

describe("signed for", () => {
    it("leaving clears the account's other devices", async () => {
        const { bob, id, world } = await channelWithPost();
        const laptop = await world.addDevice(bob);
        await expectTexts(laptop, id, ["kept"]);
        await channelsOf(bob).leave(id);
        await whenView(laptop, id, (view) => !view);
        expect(await textsOf(laptop, id)).toEqual([]);
    });

    it.each([
        ["in the channel", (ann, id) => channelsOf(ann).delete(id)],
        [
            "with the account",
            (ann, id) => ann.messenger.deletion.deleteOwned(id),
        ],
    ])("a deletion %s clears every device", async (_, destroy) => {
        const { ann, bob, id, world } = await channelWithPost();
        const laptop = await world.addDevice(ann);
        await expectTexts(laptop, id, ["kept"]);
        await destroy(ann, id);
        await whenView(laptop, id, (view) => !view);
        await whenView(bob, id, (view) => view.standing === "deleted");
        expect(await textsOf(bob, id)).toEqual([]);
    });
});
