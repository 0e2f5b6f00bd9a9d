import { charterRoutes, LIMITS } from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { addDevice, connect, outcomeOf, publish } from "../support/index.ts";
import {
    ask,
    bodiesOf,
    fetchFeed,
    publicChannel,
    react,
    refreshToken,
    totals,
} from "./helpers.ts";
import { privateChannel, rekey } from "./private.ts";

const ack = (channel, member, seq) =>
    ask(member, {
        cursors: [{ channelId: channel.id, seq }],
        type: "channel.ack",
    });

async function storedSeqs(server) {
    await server.sweep();
    return (await server.query("select seq from records")).map(
        ({ seq }) => seq,
    );
}

test("with new-posts, a record goes once every member's device has it, and its totals stay", async () => {
    const server = await ownServer();
    const { channel, owner, subscribers } = await publicChannel(server.url, 2, {
        history: "new-posts",
    });
    const [phone, leaver] = subscribers;
    const laptop = await connect(await addDevice(phone));
    const post = await publish(channel, owner, { body: "a-delivered-post" });
    await publish(channel, owner);
    for (const member of [owner, phone]) await ack(channel, member, 2);
    await ack(channel, leaver, 1);
    expect(await storedSeqs(server)).toEqual([1, 2]);

    await laptop.request({
        cursors: [{ channelId: channel.id, seq: 2, version: 1 }],
        type: "channel.sync",
    });
    expect(await storedSeqs(server)).toEqual([2]);
    expect((await server.storedBytes()).includes("a-delivered-post")).toBe(
        false,
    );
    await leaver.call(charterRoutes.leave, { conversationId: channel.id });
    expect(await storedSeqs(server)).toEqual([]);

    expect(await react(channel, phone, post, 1)).toMatchObject({
        reactions: [{ count: 1 }],
    });
    expect(await fetchFeed(channel, phone)).toMatchObject({
        more: false,
        records: [],
        seq: 2,
    });
});

test("acks that are still in memory are stored when the server stops", async () => {
    const server = await ownServer();
    const { channel, owner } = await publicChannel(server.url, 0, {
        history: "new-posts",
    });
    await publish(channel, owner);
    await ack(channel, owner, 1);
    await server.stop();
    expect(await server.query("select * from records")).toEqual([]);
});

test("with last-30-days, a post outlasts every ack, and after 30 days nothing of it is left", async () => {
    const server = await ownServer();
    const {
        channel,
        owner,
        subscribers: [fan],
    } = await publicChannel(server.url, 1);
    const post = await publish(channel, owner);
    await publish(channel, owner, { about: post, kind: "pin" });
    await react(channel, fan, post, 1);
    await ask(fan, {
        channelId: channel.id,
        postIds: [post.postId],
        type: "channel.view",
    });
    for (const member of [owner, fan]) await ack(channel, member, 2);
    server.advance(LIMITS.relayRetentionMs - 1);
    expect(await storedSeqs(server)).toEqual([1, 2]);

    server.advance(1);
    expect(bodiesOf((await fetchFeed(channel, fan)).records)).toEqual([]);
    expect(await totals(channel, fan, post)).toEqual([]);
    expect(await outcomeOf(react(channel, fan, post, 2))).toBe(
        "reactions_closed",
    );
    await server.sweep();
    for (const table of [
        "records",
        "posts",
        "reactions",
        "reactionCounts",
        "views",
        "deeds",
    ]) {
        expect(await server.query(`select * from ${table}`), table).toEqual([]);
    }
    await publish(channel, owner, {
        about: { ...post, revision: 1 },
        kind: "delete",
    });
    expect(await storedSeqs(server)).toEqual([3]);
});

test("someone who has gone is forgotten after 30 days, unless banned or still seated", async () => {
    const server = await ownServer();
    const { channel, owner, subscribers } = await privateChannel(server.url, 3);
    const [removed, banned, leaver] = subscribers;
    await rekey(channel, owner, { remove: removed });
    await rekey(channel, owner, { ban: true, remove: banned });
    await leaver.call(charterRoutes.leave, { conversationId: channel.id });
    server.advance(LIMITS.relayRetentionMs);
    const standings = async () => {
        await server.sweep();
        return (
            await server.query("select standing from members order by standing")
        ).map(({ standing }) => standing);
    };
    expect(await standings()).toEqual(["banned", "left", "member"]);

    await refreshToken(owner);
    await rekey(channel, owner, { vacate: [leaver] });
    expect(await standings()).toEqual(["banned", "member"]);
});
