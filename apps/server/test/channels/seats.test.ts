import { WRAP_BYTES } from "@ems/crypto";
import {
    channelRoutes,
    charterRoutes,
    MIB,
    randomId,
    RIGHTS,
} from "@ems/protocol";
import { expect, test } from "vitest";

import { settle, sharedServer } from "../fixtures.ts";
import {
    addLink,
    append,
    foundChannel,
    joinChannel,
    outcomeOf,
    publish,
    randomDigest,
    randomSeal,
    setRole,
    signUp,
    testCrypto,
} from "../support/index.ts";
import { fetchFeed, liveBodies, stranger, totals } from "./helpers.ts";
import { privateChannel, rekey, renewGrants, seat } from "./private.ts";

const server = sharedServer();
const keysOf = (channel, member) =>
    member.call(channelRoutes.keys, { conversationId: channel.id });
const choresOf = (channel) =>
    channel.owner.call(channelRoutes.chores, { conversationId: channel.id });
const cardsOf = (rows) => rows.map(({ card }) => Buffer.from(card));

test("a removal cuts one person off, and each of the others gets only their own wrap", async () => {
    const { channel, owner, subscribers } = await privateChannel(server.url, 3);
    const [first, removed, third] = subscribers;
    const [cutOff, kept] = [await removed.socket(), await third.socket()];
    const cover = [
        { first: 0, height: 1 },
        { first: 3, height: 0 },
    ];
    const request = await rekey(channel, owner, { cover, remove: removed });
    await owner.call(channelRoutes.rekey, request);
    await publish(channel, owner, { body: "later" });

    expect(await keysOf(channel, first)).toMatchObject({
        epoch: 1,
        wrap: request.wraps.slice(0, WRAP_BYTES),
    });
    const { grant, wrap } = await keysOf(channel, third);
    expect([Buffer.from(grant).toString(), wrap]).toEqual([
        `for ${third.userId}`,
        request.wraps.slice(WRAP_BYTES),
    ]);
    await expect.poll(() => liveBodies(kept)).toEqual(["later"]);
    await settle(cutOff);
    expect([liveBodies(cutOff), cutOff.of("charter.entry")]).toEqual([[], []]);
    expect(await fetchFeed(channel, removed)).toMatchObject({
        ending: "removed",
    });
    expect(await outcomeOf(keysOf(channel, removed))).toBe("not_found");
    expect(await outcomeOf(totals(channel, removed))).toBe("not_found");
});

test("a removal is whole or not at all", async () => {
    const {
        channel,
        owner,
        subscribers: [member, other],
    } = await privateChannel(server.url, 2);
    const dismissal = {
        ban: false,
        conversationId: channel.id,
        userId: member.userId,
    };
    const epoch = {
        commitment: randomDigest(),
        openLinks: {},
        previous: randomSeal(),
        seats: channel.seats,
        type: "epoch",
    };
    expect(await outcomeOf(owner.call(charterRoutes.dismiss, dismissal))).toBe(
        "seats_changed",
    );
    expect(
        await outcomeOf(rekey(channel, owner, { remove: member, vacate: [] })),
    ).toBe("seats_changed");
    expect(
        await outcomeOf(
            rekey(channel, owner, { remove: member, vacate: [member, other] }),
        ),
    ).toBe("seats_changed");
    expect(await outcomeOf(rekey(channel, owner, { remove: owner }))).toBe(
        "forbidden",
    );
    expect(await outcomeOf(append(channel, owner, epoch))).toBe("bad_request");
    expect(await fetchFeed(channel, member)).toMatchObject({
        membership: { memberCount: 3, standing: "member" },
    });
    expect(await keysOf(channel, member)).toMatchObject({ epoch: 0 });
});

test("chores name who needs a seat and who has gone, and each card is seated once", async () => {
    const {
        channel,
        link,
        owner,
        subscribers: [leaver],
    } = await privateChannel(server.url, 1);
    const joiner = await joinChannel(channel, await signUp(server.url), link);
    await leaver.call(charterRoutes.leave, { conversationId: channel.id });
    const chores = await choresOf(channel);
    expect([chores.departed, cardsOf(chores.unseated)]).toEqual([
        [leaver.userId],
        cardsOf([joiner]),
    ]);

    expect(await outcomeOf(seat(channel, owner, [leaver]))).toBe(
        "seats_changed",
    );
    expect(
        await outcomeOf(
            seat(channel, owner, [{ ...joiner, memberKey: randomDigest() }]),
        ),
    ).toBe("seats_changed");
    await owner.call(
        channelRoutes.seat,
        await seat(channel, owner, [joiner], [leaver]),
    );
    expect(await outcomeOf(seat(channel, owner, [joiner]))).toBe(
        "seats_changed",
    );
    expect(await choresOf(channel)).toEqual({
        departed: [],
        stale: [],
        staleCount: 0,
        unseated: [],
    });
    expect(
        await owner.call(channelRoutes.seatLog, {
            after: 1,
            conversationId: channel.id,
        }),
    ).toMatchObject({ entries: { length: 1 }, more: false });
    expect(
        await outcomeOf(
            joiner.call(channelRoutes.seatLog, {
                after: 0,
                conversationId: channel.id,
            }),
        ),
    ).toBe("forbidden");
});

test("the seat log grows only with real changes", async () => {
    const {
        channel,
        owner,
        subscribers: [leaver],
    } = await privateChannel(server.url, 1);
    await leaver.call(charterRoutes.leave, { conversationId: channel.id });
    const nobody = () => ({ userId: randomId(testCrypto) });
    for (const vacate of [[], [nobody()], [leaver, leaver]])
        expect(await outcomeOf(seat(channel, owner, [], vacate))).toBe(
            "seats_changed",
        );
    await seat(channel, owner, [], [leaver]);
    expect(await outcomeOf(seat(channel, owner, [], [leaver]))).toBe(
        "seats_changed",
    );
    expect(
        await outcomeOf(
            rekey(channel, owner, { vacate: [nobody(), nobody()] }),
        ),
    ).toBe("seats_changed");
});

test("whoever joined too late for a re-key becomes a request, and gets no posts until approved", async () => {
    const { channel, link, owner } = await privateChannel(server.url, 0);
    const late = await joinChannel(channel, await signUp(server.url), link);
    const socket = await late.socket();
    await rekey(channel, owner);
    await publish(channel, owner, { body: "while waiting" });
    await expect.poll(() => socket.of("charter.entry")).toHaveLength(1);
    expect(await fetchFeed(channel, late)).toMatchObject({
        membership: { memberCount: 1, requests: 0, standing: "requested" },
        records: [],
        seq: 0,
    });
    expect((await fetchFeed(channel, owner)).membership.requests).toBe(1);
    expect(await keysOf(channel, late)).toEqual({
        epoch: 1,
        grant: null,
        wrap: null,
    });

    await seat(channel, owner, [late]);
    await publish(channel, owner, { body: "approved" });
    await expect.poll(() => liveBodies(socket)).toEqual(["approved"]);
    expect((await fetchFeed(channel, late)).records).toHaveLength(2);
});

test("a poster whose card no manager will seat cannot hold up a re-key", async () => {
    const { channel, link, owner } = await privateChannel(server.url, 0);
    const poster = await joinChannel(channel, await signUp(server.url), link);
    await setRole(channel, owner, poster, ["post"]);
    await rekey(channel, owner);
    expect((await fetchFeed(channel, poster)).membership.standing).toBe(
        "requested",
    );
});

test("a re-key waits until every manager has a seat", async () => {
    const channel = await foundChannel(await signUp(server.url), {
        visibility: "private",
    });
    expect(await outcomeOf(rekey(channel, channel.owner))).toBe(
        "seats_changed",
    );
});

test("after a reseed, posts and the next epoch wait for every seat's new grant", async () => {
    const {
        channel,
        owner,
        subscribers: [member],
    } = await privateChannel(server.url, 1);
    await rekey(channel, owner, { type: "reseed" });
    expect(await outcomeOf(publish(channel, owner))).toBe("rekey_pending");
    await renewGrants(channel, owner, [owner]);
    const { stale, staleCount } = await choresOf(channel);
    expect([cardsOf(stale), staleCount]).toEqual([cardsOf([member]), 1]);
    expect(await outcomeOf(rekey(channel, owner))).toBe("seats_changed");

    await renewGrants(channel, owner, [member]);
    await rekey(channel, owner);
    expect(await outcomeOf(publish(channel, owner))).toBe("ok");
});

test("two managers at once: the second is told what changed", async () => {
    const {
        channel,
        link,
        owner,
        subscribers: [manager],
    } = await privateChannel(server.url, 1);
    await setRole(channel, owner, manager, RIGHTS);
    const joiner = await joinChannel(channel, await signUp(server.url), link);
    const beforeSeating = { ...channel };
    await seat(channel, manager, [joiner]);
    expect(await outcomeOf(rekey(beforeSeating, owner))).toBe("seats_changed");
    expect(await outcomeOf(setRole(beforeSeating, owner, manager, []))).toBe(
        "seats_changed",
    );

    const beforeLink = { ...channel };
    await addLink(channel, manager);
    expect(await outcomeOf(rekey(beforeLink, owner))).toBe("charter_changed");
    expect(await outcomeOf(renewGrants(beforeLink, owner, [joiner]))).toBe(
        "charter_changed",
    );
    expect(
        await outcomeOf(joinChannel(beforeLink, await stranger(channel), link)),
    ).toBe("charter_changed");
});

test("a re-key may be larger than other requests", async () => {
    const { channel, owner } = await privateChannel(server.url, 0);
    const request = await rekey(channel, owner);
    expect(
        await outcomeOf(
            owner.call(channelRoutes.rekey, {
                ...request,
                wraps: new Uint8Array(MIB),
            }),
        ),
    ).toBe("ok");
});
