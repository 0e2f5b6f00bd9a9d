import { REACTION_TOKEN_BYTES } from "@ems/crypto";
import { authRoutes, channelResults } from "@ems/protocol";

import {
    caller,
    foundChannel,
    joinChannel,
    signUp,
    startAfresh,
    withCard,
} from "../support/index.ts";

export const bodiesOf = (records) =>
    records.map(({ body }) => body && Buffer.from(body).toString());
export const liveBodies = (socket) =>
    bodiesOf(socket.of("channel.records").flatMap(({ records }) => records));
export const tokenOf = (byte) => Buffer.alloc(REACTION_TOKEN_BYTES, byte);

/** Sends an event, and checks its result against the protocol. */
export async function ask(member, event) {
    const result = await (await member.socket()).request(event);
    return channelResults[event.type]?.parse(result);
}

/** The member's page or ending. */
export async function fetchFeed(channel, member, cursor = {}) {
    const { ended, pages } = await ask(member, {
        channelId: channel.id,
        seq: 0,
        type: "channel.fetch",
        version: 0,
        ...cursor,
    });
    return pages[0] ?? ended[0];
}

export async function publicChannel(url, subscriberCount, options) {
    const channel = await foundChannel(await signUp(url), options);
    const subscribers = [];
    while (subscribers.length < subscriberCount)
        subscribers.push(await joinChannel(channel, await signUp(url)));
    return { channel, owner: channel.owner, subscribers };
}

export function react(channel, member, { postId }, byte) {
    return ask(member, {
        channelId: channel.id,
        postId,
        token: byte === null ? null : tokenOf(byte),
        type: "channel.react",
    });
}

/** For after the clock has passed the access token's life. */
export async function refreshToken(member) {
    const tokens = await member.call(authRoutes.refresh, member);
    Object.assign(member, tokens, {
        call: caller(member.url, tokens.accessToken),
    });
}

/** The same account with a new account key, which has not joined again. */
export async function startFresh(channel, member, key) {
    return withCard(await startAfresh(member, key), channel.id);
}

/** Someone who has not joined. */
export async function stranger(channel) {
    return withCard(await signUp(channel.owner.url), channel.id);
}

export async function totals(channel, member, ...posts) {
    const { tallies } = await ask(member, {
        channelId: channel.id,
        postIds: posts.map(({ postId }) => postId),
        type: "channel.watch",
    });
    return tallies.map(({ mine, reactions, views }) => ({
        counts: reactions.map(({ count, token }) => [token[0], count]),
        mine: mine && mine[0],
        views,
    }));
}
