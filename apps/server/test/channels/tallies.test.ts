import { CHANNEL_LIMITS, charterRoutes } from "@ems/protocol";
import { countBy, range } from "es-toolkit";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import { settle, sharedServer } from "../fixtures.ts";
import {
    addDevice,
    append,
    connect,
    outcomeOf,
    publish,
} from "../support/index.ts";
import {
    ask,
    publicChannel,
    react,
    stranger,
    tokenOf,
    totals,
} from "./helpers.ts";

const server = sharedServer();

test("totals are exact after any mix of adding, changing and taking back, all at once", async () => {
    const { channel, owner, subscribers } = await publicChannel(server.url, 5);
    const moves = fc.array(
        fc.tuple(fc.nat(4), fc.constantFrom(1, 2, 3, null)),
        { maxLength: 30 },
    );
    const property = fc.asyncProperty(moves, async (played) => {
        const post = await publish(channel, owner);
        await Promise.all(
            played.map(([who, byte]) =>
                react(channel, subscribers[who], post, byte),
            ),
        );
        const last = new Map(played);
        const [{ counts, mine }] = await totals(channel, subscribers[0], post);
        expect(Object.fromEntries(counts)).toEqual(
            countBy([...last.values()].filter(Boolean), String),
        );
        expect(mine).toBe(last.get(0) ?? null);
    });
    await fc.assert(property, { numRuns: 25, seed: 1 });
});

test("watchers get totals, the reactor's other devices get their own, and nobody else gets any", async () => {
    const { channel, owner, subscribers } = await publicChannel(server.url, 2);
    const [reactor, away] = subscribers;
    const post = await publish(channel, owner);
    const [laptop, previewer] = [
        await connect(await addDevice(reactor)),
        await stranger(channel),
    ];
    for (const watcher of [previewer, away])
        await totals(channel, watcher, post);
    await ask(away, { type: "channel.unwatch" });
    for (const byte of [1, 2, 3]) await react(channel, reactor, post, byte);

    const tally = {
        postId: post.postId,
        reactions: [{ count: 1, token: tokenOf(3) }],
        views: 0,
    };
    const watching = await previewer.socket();
    await expect
        .poll(() => watching.of("channel.tallies").at(-1))
        .toEqual({
            channelId: channel.id,
            memberCount: 3,
            tallies: [tally],
            type: "channel.tallies",
        });
    expect(laptop.of("channel.reacted").at(-1).tally).toEqual({
        ...tally,
        mine: tokenOf(3),
    });
    for (const socket of [await away.socket(), await reactor.socket()]) {
        await settle(socket);
        expect([
            ...socket.of("channel.tallies"),
            ...socket.of("channel.reacted"),
        ]).toEqual([]);
    }
});

test("only the most used tokens are sent", async () => {
    const { channel, owner } = await publicChannel(server.url, 0);
    const post = await publish(channel, owner);
    for (const byte of range(1, 71))
        await server.query(
            "insert into reactionCounts values (?, ?, ?)",
            post.postId,
            tokenOf(byte),
            byte,
        );
    const [{ counts }] = await totals(channel, owner, post);
    expect(counts.map(([, count]) => count)).toEqual(
        range(70, 70 - CHANNEL_LIMITS.reactionKinds, -1),
    );
});

test("a view counts once for each member's account", async () => {
    const {
        channel,
        owner,
        subscribers: [phone],
    } = await publicChannel(server.url, 1);
    const post = await publish(channel, owner);
    const view = {
        channelId: channel.id,
        postIds: [post.postId, post.postId, "A".repeat(22)],
        type: "channel.view",
    };
    for (const viewer of [phone, phone, owner, await stranger(channel)])
        await ask(viewer, view);
    await (await connect(await addDevice(phone))).request(view);
    expect(await totals(channel, owner, post)).toMatchObject([{ views: 2 }]);
});

test("totals survive an edit and a leave, and go with a deletion", async () => {
    const {
        channel,
        owner,
        subscribers: [fan],
    } = await publicChannel(server.url, 1);
    const post = await publish(channel, owner);
    await react(channel, fan, post, 1);
    await fan.call(charterRoutes.leave, { conversationId: channel.id });
    const edited = await publish(channel, owner, { about: post, kind: "edit" });
    expect(await totals(channel, owner, post)).toMatchObject([
        { counts: [[1, 1]] },
    ]);
    expect(await outcomeOf(react(channel, fan, post, 2))).toBe("forbidden");

    await publish(channel, owner, { about: edited, kind: "delete" });
    expect(await totals(channel, owner, post)).toEqual([]);
    expect(await outcomeOf(react(channel, owner, post, 1))).toBe(
        "post_deleted",
    );
    await server.sweep();
    expect(
        await server.query(
            "select * from reactions where postId = ?",
            post.postId,
        ),
    ).toEqual([]);
});

test("with reactions off, one can only be taken back", async () => {
    const {
        channel,
        owner,
        subscribers: [fan],
    } = await publicChannel(server.url, 1);
    const post = await publish(channel, owner);
    await react(channel, fan, post, 1);
    await append(channel, owner, {
        settings: { reactions: [], showAuthors: false },
        type: "settings",
    });
    expect(await outcomeOf(react(channel, fan, post, 2))).toBe(
        "reactions_closed",
    );
    expect(await react(channel, fan, post, null)).toMatchObject({
        mine: null,
        reactions: [],
    });
});

test("a post cannot be reached through another channel", async () => {
    const [here, there] = [
        await publicChannel(server.url, 0),
        await publicChannel(server.url, 0),
    ];
    const post = await publish(there.channel, there.owner);
    expect(await outcomeOf(react(here.channel, here.owner, post, 1))).toBe(
        "reactions_closed",
    );
    await ask(here.owner, {
        channelId: here.channel.id,
        postIds: [post.postId],
        type: "channel.view",
    });
    expect(await totals(here.channel, here.owner, post)).toEqual([]);
    expect(await totals(there.channel, there.owner, post)).toEqual([
        { counts: [], mine: null, views: 0 },
    ]);
});
