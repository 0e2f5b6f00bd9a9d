import { reactionToken } from "@ems/crypto";
import { describe, expect, it } from "vitest";

import {
    channelsOf,
    channelWith,
    expectTexts,
    goOffline,
    goOnline,
    pillsOf,
    post,
    refusal,
    whenView,
} from "./support.ts";

async function postedTo(handles) {
    const channel = await channelWith(handles);
    const { ann, id } = channel;
    const postId = await post(ann, id, "news");
    const show = async (device) => {
        await expectTexts(device, id, [expect.any(String)]);
        channelsOf(device).watch(id).show([postId]);
    };
    for (const handle of ["ann", ...handles]) await show(channel[handle]);
    return {
        ...channel,
        expectPills: (device, pills) =>
            expect.poll(() => pillsOf(device, id, postId)).toEqual(pills),
        postId,
        react: (device, emoji) =>
            channelsOf(device).posts.react(id, postId, emoji),
        show,
    };
}

describe("reactions", () => {
    it("are added, changed and taken back, survive an edit, and are exact for late joiners", async () => {
        const {
            ann,
            bob,
            cat,
            expectPills,
            id,
            link,
            postId,
            react,
            show,
            world,
        } = await postedTo(["bob", "cat"]);
        await react(bob, "❤");
        await react(cat, "❤️");
        await react(ann, "🎉");
        await expectPills(bob, [expect.stringMatching(/^❤.?2\*$/u), "🎉1"]);
        await channelsOf(ann).posts.edit(id, postId, "news, edited");
        await react(bob, "🎉");
        await react(cat, null);
        await expectPills(cat, ["🎉2"]);

        const dan = await world.person("dan");
        await channelsOf(dan).join(link);
        await show(dan);
        await expectPills(dan, ["🎉2"]);
    });

    it("show at once offline, and agree across a person's devices", async () => {
        const { ann, bob, expectPills, id, postId, react, world } =
            await postedTo(["bob"]);
        const tablet = await world.addDevice(bob);
        await expectTexts(tablet, id, ["news"]);
        await goOffline(bob);
        await react(bob, "👍");
        await react(bob, "🙏");
        expect(await pillsOf(bob, id, postId)).toEqual(["🙏1*"]);
        await bob.restart();
        await goOnline(bob);
        await expectPills(tablet, ["🙏1*"]);
        await expectPills(ann, ["🙏1"]);

        await Promise.all([react(bob, "👍"), react(tablet, "🎉")]);
        await Promise.all(
            [bob, tablet].map(({ messenger }) => messenger.sendsSettled()),
        );
        await expect
            .poll(async () => {
                const both = await Promise.all(
                    [bob, tablet].map((device) => pillsOf(device, id, postId)),
                );
                return new Set(both.flat()).size;
            })
            .toBe(1);
    });

    it("keep to the allowed set, whatever a subscriber sends", async () => {
        const { ann, bob, cat, dan, expectPills, id, postId, react } =
            await postedTo(["bob", "cat", "dan"]);
        await channelsOf(ann).setSettings(id, { reactions: ["👍"] });
        await whenView(bob, id, (view) => view.settings.reactions !== "all");
        expect(await refusal(react(bob, "💩"))).toBe("reactions_closed");

        const { reactionKey } = (await bob.messenger.timeline.find(id, postId))
            .post;
        const swapFor = (text) => (event) => [
            event.type === "channel.react"
                ? {
                      ...event,
                      token: reactionToken(
                          { channelId: id, postId, reactionKey },
                          text,
                      ),
                  }
                : event,
        ];
        bob.onOutgoing = swapFor("💩");
        dan.onOutgoing = swapFor("buy now");
        for (const device of [bob, dan, cat]) {
            await react(device, "👍");
            await device.messenger.sendsSettled();
        }
        await expectPills(ann, ["👍1"]);

        await channelsOf(ann).setSettings(id, { reactions: [] });
        await expectPills(cat, []);
    });

    it("are undone when the relay refuses one that was queued", async () => {
        const { ann, bob, id, postId, react } = await postedTo(["bob"]);
        await goOffline(bob);
        await react(bob, "👍");
        await channelsOf(ann).setSettings(id, { reactions: [] });
        await goOnline(bob);
        await expect
            .poll(
                async () =>
                    (await bob.messenger.timeline.find(id, postId)).post
                        .queuedReaction,
            )
            .toBeUndefined();
    });
});

describe("views", () => {
    it("count once for each account, when the post is shown", async () => {
        const { ann, bob, id, link, postId, show, world } = await postedTo([
            "bob",
        ]);
        const tablet = await world.addDevice(bob);
        await show(tablet);
        const cat = await world.person("cat");
        await channelsOf(cat).join(link);
        const views = async (device) =>
            (await device.messenger.timeline.find(id, postId)).post.tally.views;
        await expect.poll(() => views(ann)).toBe(2);
        await show(cat);
        await expect.poll(() => views(ann)).toBe(3);
        await expect.poll(() => views(tablet)).toBe(3);
    });
});
