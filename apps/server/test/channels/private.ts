import { wrapEpochKey } from "@ems/crypto";
import {
    channelRoutes,
    documentHash,
    foldEntry,
    signEntry,
    signSeatEntry,
} from "@ems/protocol";

import {
    addLink,
    foundChannel,
    joinChannel,
    randomDigest,
    randomSeal,
    signUp,
    testCrypto,
} from "../support/index.ts";

const KEY = new Uint8Array(32);
const after = ({ length }, seatEntry) => ({
    hash: documentHash(testCrypto, seatEntry),
    length: length + 1,
});
const grantsFor = (members) =>
    members.map(({ cardHash, userId }) => ({
        card: cardHash,
        grant: Buffer.from(`for ${userId}`),
        userId,
    }));

/** A private channel with an open link, whose owner and subscribers have leaves 0, 1, 2… */
export async function privateChannel(url, subscriberCount, options = {}) {
    const channel = await foundChannel(await signUp(url), {
        visibility: "private",
        ...options,
    });
    const { owner } = channel;
    const link = await addLink(channel, owner);
    const subscribers = [];
    while (subscribers.length < subscriberCount)
        subscribers.push(await joinChannel(channel, await signUp(url), link));
    await seat(channel, owner, [owner, ...subscribers]);
    return { channel, link, owner, subscribers };
}

export async function rekey(
    channel,
    by,
    {
        ban = false,
        cover = [],
        openLinks = [],
        remove,
        type = "epoch",
        vacate = remove ? [remove] : [],
    } = {},
) {
    const vacated = { seat: [], vacate: vacate.map(({ userId }) => userId) };
    const seatEntry =
        vacate.length > 0
            ? signSeatEntry(
                  testCrypto,
                  by.keys.signing,
                  channel.id,
                  channel.seats,
                  vacated,
              )
            : undefined;
    const seats = seatEntry ? after(channel.seats, seatEntry) : channel.seats;
    const sealedTo = (keys) =>
        Object.fromEntries(keys.map((key) => [key, randomSeal()]));
    const managers = Object.keys(channel.charter.admins).filter((key) =>
        channel.charter.admins[key].rights.includes("manage"),
    );
    const keys =
        type === "epoch"
            ? { openLinks: sealedTo(openLinks), previous: randomSeal() }
            : { openLinks, seeds: sealedTo(managers) };
    const entry = signEntry(
        testCrypto,
        by.keys.signing,
        channel.charter,
        { ...keys, commitment: randomDigest(), seats, type },
        0,
    );
    const request = {
        conversationId: channel.id,
        entry,
        remove: remove && { ban, userId: remove.userId },
        seatEntry,
        wraps: wrapEpochKey(
            testCrypto,
            { channelId: channel.id, seed: KEY },
            cover,
            1,
            KEY,
        ),
    };
    await by.call(channelRoutes.rekey, request);
    Object.assign(channel, {
        charter: foldEntry(testCrypto, channel.charter, entry),
        seats,
    });
    return request;
}

export function renewGrants(channel, by, members) {
    return by.call(channelRoutes.seat, {
        charterHead: channel.charter.head,
        conversationId: channel.id,
        grants: grantsFor(members),
    });
}

export async function seat(channel, by, members, vacate = []) {
    const seatEntry = signSeatEntry(
        testCrypto,
        by.keys.signing,
        channel.id,
        channel.seats,
        {
            seat: members.map(({ cardHash, memberKey, userId }) => ({
                card: cardHash,
                memberKey,
                userId,
            })),
            vacate: vacate.map(({ userId }) => userId),
        },
    );
    const request = {
        charterHead: channel.charter.head,
        conversationId: channel.id,
        grants: grantsFor(members),
        seatEntry,
    };
    await by.call(channelRoutes.seat, request);
    channel.seats = after(channel.seats, seatEntry);
    return request;
}
