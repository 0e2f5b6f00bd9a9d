import { DAY_MS } from "@ems/protocol";
import { describe, expect, it } from "vitest";

import { MUTED_FOR_GOOD, ROLE_PRESETS } from "../../src/index.ts";
import { messagesOf, textsOf } from "../support/index.ts";
import {
    appoint,
    channelsOf,
    channelWith,
    expectTexts,
    goOffline,
    goOnline,
    post,
    refusal,
    viewOf,
    whenView,
} from "./support.ts";

const PUBLIC = { visibility: "public" };
const chatOf = (device, id) =>
    device.messenger.timeline.list.getState().byId.get(id);

describe.each(["public", "private"])("a %s channel", (visibility) => {
    it("carries posts, edits, pins and deletions to subscribers and late joiners", async () => {
        const { ann, bob, id, link, world } = await channelWith(["bob"], {
            visibility,
        });
        const { posts } = channelsOf(ann);
        const [first, second, third] = [
            await post(ann, id, "one"),
            await post(ann, id, "two"),
            await post(ann, id, "three"),
        ];
        await expectTexts(bob, id, ["one", "two", "three"]);
        await posts.edit(id, first, " **one**\r\nagain ");
        for (const postId of [third, second, first])
            await posts.pin(id, postId, true);
        await posts.delete(id, second);

        await expectTexts(bob, id, ["**one**\nagain", "[deleted]", "three"]);
        const cat = await world.person("cat");
        await channelsOf(cat).join(link);
        expect(await textsOf(cat, id)).toEqual(["**one**\nagain", "three"]);
        for (const device of [ann, bob, cat]) {
            expect(viewOf(device, id).pinnedIds).toEqual([first, third]);
            const [edited] = await messagesOf(device, id);
            expect(edited.post.editedAt).toBeGreaterThan(0);
        }
        await expect
            .poll(() =>
                [bob, cat].map((device) => chatOf(device, id)?.unreadCount),
            )
            .toEqual([2, 0]);
        expect(await refusal(posts.edit(id, second, "back"))).toBe(
            "post_deleted",
        );
        const found = await bob.messenger.timeline.search("THREE", {
            conversationId: id,
        });
        expect(found.map((message) => message.id)).toEqual([third]);
    });

    it("shows a new subscriber only new posts, if it keeps no history", async () => {
        const { ann, id, link, world } = await channelWith([], {
            history: "new-posts",
            visibility,
        });
        const old = await post(ann, id, "before");
        const bob = await world.person("bob");
        expect(await channelsOf(bob).preview(link)).toMatchObject({
            history: "new-posts",
            posts: [],
            profile: { description: "Boats and times" },
        });
        await channelsOf(bob).join(link);
        await channelsOf(ann).posts.edit(id, old, "before, edited");
        await post(ann, id, "after");
        await expectTexts(bob, id, ["after"]);
    });
});

describe("posting", () => {
    it("queues offline, survives a restart, and arrives once and in order", async () => {
        const { ann, bob, id } = await channelWith(["bob"]);
        await goOffline(ann);
        const texts = Array.from({ length: 40 }, (_, index) => `post ${index}`);
        for (const text of texts)
            await channelsOf(ann).posts.sendText(id, text);
        await ann.restart();
        expect((await messagesOf(ann, id)).map(({ state }) => state)).toEqual(
            texts.map(() => "sending"),
        );
        await goOnline(ann);
        await expectTexts(bob, id, texts);
        await expectTexts(ann, id, texts);
    });

    it("does not repeat a post whose answer was lost", async () => {
        const { ann, bob, id } = await channelWith(["bob"]);
        ann.onOutgoing = (event) => {
            if (event.type === "channel.publish") ann.onIncoming = () => [];
            return [event];
        };
        await channelsOf(ann).posts.sendText(id, "once");
        await expectTexts(bob, id, ["once"]);
        await goOffline(ann);
        ann.onIncoming = ann.onOutgoing = undefined;
        await goOnline(ann);
        await post(ann, id, "next");
        await expectTexts(bob, id, ["once", "next"]);
        await expectTexts(ann, id, ["once", "next"]);
    });

    it("fails a demoted admin's queued post with the reason, and keeps its text", async () => {
        const { ann, bob, id } = await channelWith(["bob"]);
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        await post(bob, id, "in time");
        await goOffline(bob);
        const late = await channelsOf(bob).posts.sendText(id, "too late");
        await channelsOf(ann).roles.appoint(id, bob.id, []);
        await goOnline(bob);

        await expect
            .poll(() => bob.messenger.timeline.find(id, late))
            .toMatchObject({
                content: { text: "too late" },
                failure: "forbidden",
                state: "failed",
            });
        expect(viewOf(bob, id).can({ type: "post" })).toBe(false);
        await post(ann, id, "next");
        expect(await textsOf(ann, id)).toEqual(["in time", "next"]);

        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        await bob.messenger.timeline.retry(id, late);
        await expectTexts(ann, id, ["in time", "next", "too late"]);
    });

    it("fails only the post at fault when several go together", async () => {
        const { ann, bob, id } = await channelWith(["bob"]);
        await goOffline(ann);
        for (const text of ["one", "long".repeat(500), "three"])
            await channelsOf(ann).posts.sendText(id, text);
        const spoilLong = (record) =>
            record.body.length > 1000
                ? { ...record, body: record.body.subarray(1) }
                : record;
        ann.onOutgoing = (event) => [
            event.records
                ? { ...event, records: event.records.map(spoilLong) }
                : event,
        ];
        await goOnline(ann);
        await expectTexts(bob, id, ["one", "three"]);
        await expect
            .poll(async () =>
                (await messagesOf(ann, id)).map(({ state }) => state),
            )
            .toEqual(["sent", "sent", "failed"]);
    });

    it("does not keep a direct message waiting", async () => {
        const { ann, bob, id, relay } = await channelWith(["bob"]);
        await goOffline(bob);
        await post(ann, id, "needs a key");
        const stuck = Promise.withResolvers();
        const freed = Promise.withResolvers();
        relay.rewrite = ({ path }) =>
            path.endsWith("/keys") && (stuck.resolve(), freed.promise);
        await goOnline(bob);
        await stuck.promise;
        await ann.messenger.chats.open(bob.id);
        await ann.messenger.chats.sendText(bob.id, "hello");
        await expectTexts(bob, ann.id, ["hello"]);
        freed.resolve();
        await expectTexts(bob, id, ["needs a key"]);
    });

    it("keeps a former admin's posts and edits when the backlog spans pages", async () => {
        const { ann, bob, id, link, world } = await channelWith(["bob"]);
        await appoint(ann, id, bob, ROLE_PRESETS.poster);
        const first = await post(bob, id, "first");
        const texts = Array.from({ length: 30 }, (_, index) =>
            `${index}`.padEnd(8000, "文"),
        );
        for (const text of texts)
            await channelsOf(bob).posts.sendText(id, text);
        await bob.messenger.sendsSettled();
        await channelsOf(bob).posts.edit(id, first, "edited");
        await channelsOf(ann).roles.appoint(id, bob.id, []);
        const cat = await world.person("cat");
        await channelsOf(cat).join(link);
        await expectTexts(cat, id, ["edited", ...texts]);
    });

    it("works from two devices of one admin at once", async () => {
        const { ann, bob, id, world } = await channelWith(["bob"]);
        const tablet = await world.addDevice(ann);
        await whenView(tablet, id, (view) => view?.role === "owner");
        await Promise.all(
            [ann, tablet].flatMap((device, which) =>
                [1, 2, 3].map((number) =>
                    post(device, id, `${which}.${number}`),
                ),
            ),
        );
        await expect.poll(() => textsOf(bob, id)).toHaveLength(6);
        const order = await textsOf(bob, id);
        await expectTexts(ann, id, order);
        await expectTexts(tablet, id, order);
    });

    it("names authors only while the channel says so, and notifies unless silent", async () => {
        const { ann, bob, id } = await channelWith(["bob"], PUBLIC);
        const notified = [];
        bob.messenger.timeline.onArrival(({ content }) =>
            notified.push(content.text),
        );
        await post(ann, id, "quiet", { silent: true });
        await channelsOf(ann).setSettings(id, { showAuthors: true });
        await post(ann, id, "signed");
        await expectTexts(bob, id, ["quiet", "signed"]);
        expect(
            (await messagesOf(bob, id)).map(({ post }) => post.authorName),
        ).toEqual([undefined, "Ann"]);
        expect(notified).toEqual(["signed"]);
    });

    it("lets an old post be deleted after the relay has dropped it", async () => {
        let offset = 0;
        const { ann, bob, id, world } = await channelWith(["bob"], PUBLIC, {
            now: () => Date.now() + offset,
        });
        const old = await post(ann, id, "old");
        await expectTexts(bob, id, ["old"]);
        offset = 31 * DAY_MS;
        await world.server.sweep();
        await channelsOf(ann).posts.delete(id, old);
        await expectTexts(bob, id, ["[deleted]"]);
    });
});

describe("a person's devices", () => {
    it("share what is read and muted, also after recovery on a new one", async () => {
        const { ann, bob, id, world } = await channelWith(["bob"]);
        await post(ann, id, "read");
        await expectTexts(bob, id, ["read"]);
        await bob.messenger.timeline.markRead(id);
        await bob.messenger.timeline.mute(id, MUTED_FOR_GOOD);
        await bob.messenger.sendsSettled();
        await post(ann, id, "unread");

        const tablet = await world.addDevice(bob);
        await expectTexts(tablet, id, ["read", "unread"]);
        await expect
            .poll(() => chatOf(tablet, id))
            .toMatchObject({
                mutedUntil: MUTED_FOR_GOOD,
                title: "Harbour Ferries",
                unreadCount: 1,
            });

        await channelsOf(bob).leave(id);
        await expect.poll(() => chatOf(tablet, id)).toBeUndefined();
        expect(viewOf(tablet, id)).toBeUndefined();
    });

    it("catch up with many channels in one round trip", async () => {
        const { ann, world } = await channelWith([], PUBLIC);
        const bob = await world.person("bob");
        const ids = [];
        for (let index = 0; index < 12; index += 1) {
            const profile = {
                avatarId: null,
                description: "",
                handle: `news_${index}`,
                name: "News",
            };
            ids.push(
                await channelsOf(ann).create({
                    ...profile,
                    history: "last-30-days",
                    ...PUBLIC,
                }),
            );
            await channelsOf(bob).join(ids[index]);
        }
        await goOffline(bob);
        await bob.restart();
        for (const id of ids) await post(ann, id, "hello");
        const asked = [];
        bob.onOutgoing = (event) => (asked.push(event.type), [event]);
        await goOnline(bob);
        for (const id of ids) await expectTexts(bob, id, ["hello"]);
        expect(asked.filter((type) => type.startsWith("channel."))).toEqual([
            "channel.sync",
        ]);
    });
});

describe("a public channel", () => {
    it("is found in Discover, previewed, renamed, reported and deleted", async () => {
        const { ann, id, world } = await channelWith([], PUBLIC);
        const bob = await world.person("bob");
        const channels = channelsOf(bob);
        await post(ann, id, "timetable");
        await channelsOf(ann).setProfile(id, { name: "渡輪 Ferries" });

        expect((await channels.discover(" 渡輪 ")).listings).toMatchObject([
            { handle: "ferries", id },
        ]);
        expect(await channels.preview(id)).toMatchObject({
            memberCount: 1,
            posts: [{ content: { text: "timetable" } }],
        });
        for (const handle of ["@Ferries", "bob", "ann"])
            expect(await channels.isHandleFree(handle)).toBe(false);
        await channels.report(id, "spam", "");
        await channels.join(id);
        await channelsOf(ann).delete(id);

        await whenView(bob, id, (view) => view.standing === "deleted");
        expect(await textsOf(bob, id)).toEqual([]);
        expect(viewOf(ann, id)).toBeUndefined();
        await channels.leave(id);
        await expect.poll(() => chatOf(bob, id)).toBeUndefined();
    });

    it("removes, bans and unbans", async () => {
        const { ann, bob, id } = await channelWith(["bob"], PUBLIC);
        const { subscribers } = channelsOf(ann);
        await subscribers.remove(id, bob.id, { ban: true });
        await whenView(bob, id, (view) => view.standing === "banned");
        expect(await refusal(channelsOf(bob).join(id))).toBe("banned");
        await post(ann, id, "meanwhile");
        await subscribers.unban(id, bob.id);
        await channelsOf(bob).join(id);
        await expectTexts(bob, id, ["meanwhile"]);
        expect(viewOf(bob, id).standing).toBe("member");
    });
});
