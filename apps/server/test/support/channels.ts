import type { ConversationKeys } from "@ems/crypto";
import type {
    Change,
    ChangeOf,
    Charter,
    ConversationProfile,
    LinkTerms,
    Mark,
    RecordDraft,
    Right,
    RouteInput,
    SealedRecord,
} from "@ems/protocol";

import {
    linkKeys,
    memberKeys,
    randomId,
    randomKey,
    toBase64,
} from "@ems/crypto";
import {
    charterRoutes,
    documentHash,
    EMPTY_CHAIN,
    foldEntry,
    postIdOf,
    signCard,
    signEntry,
    signRecord,
    signVoucher,
} from "@ems/protocol";

import type { WireDevice } from "./accounts.ts";
import type { WireSocket } from "./socket.ts";

import { testCrypto } from "./accounts.ts";
import { connect } from "./socket.ts";

/*
 * Channels at the level of the wire. Signatures are real. Bodies, grants and sealed keys are not,
 * since the relay never opens them.
 */

export interface WireChannel {
    charter: Charter;
    id: string;
    owner: WireMember;
    /** The end of the seat log. */
    seats: Mark;
}

export interface WireMember extends WireDevice {
    card: Uint8Array;
    cardHash: string;
    keys: ConversationKeys;
    lastRecord: Mark;
    memberKey: string;
    /** Synced, and opened when first asked for. */
    socket: () => Promise<WireSocket>;
}

export type WirePost = Pick<RecordDraft, "author" | "nonce" | "revision"> & {
    postId: string;
};

export const randomDigest = (): string => toBase64(randomKey(testCrypto));
export const randomSeal = (): string => toBase64(testCrypto.randomBytes(60));

export async function addLink(
    channel: WireChannel,
    by: WireMember,
    terms: Partial<LinkTerms> = {},
): Promise<ConversationKeys & { key: string }> {
    const keys = linkKeys(testCrypto, randomKey(testCrypto), channel.id);
    const key = toBase64(keys.signing.publicKey);
    const link = {
        approval: false,
        epochKey: terms.approval ? null : randomSeal(),
        expiresAt: null,
        maxUses: null,
        nonce: randomId(testCrypto),
        sealingKey: toBase64(keys.sealing.publicKey),
        ...terms,
    };
    await append(channel, by, { key, link, type: "link" }, "A link");
    return { ...keys, key };
}

export async function append(
    channel: WireChannel,
    by: WireMember,
    change: Change,
    linkName?: string,
): Promise<void> {
    const entry = signEntry(
        testCrypto,
        by.keys.signing,
        channel.charter,
        change,
        0,
    );
    await by.call(charterRoutes.append, {
        conversationId: channel.id,
        entry,
        linkName,
    });
    channel.charter = foldEntry(testCrypto, channel.charter, entry);
}

/** A valid request to found a channel, not yet sent. */
export function draftChannel(
    device: WireDevice,
    {
        history = "last-30-days",
        visibility = "public",
        ...profile
    }: Partial<
        ConversationProfile & Pick<Charter, "history" | "visibility">
    > = {},
): { channel: WireChannel; request: RouteInput<typeof charterRoutes.create> } {
    const salt = randomId(testCrypto);
    const keys = memberKeys(testCrypto, device.account.key.secretKey, salt);
    const isPublic = visibility === "public";
    const handle = isPublic
        ? `c${Buffer.from(testCrypto.randomBytes(8)).toString("hex")}`
        : null;
    const founding: ChangeOf<"found"> = {
        history,
        keys: isPublic
            ? { published: randomDigest() }
            : {
                  epochCommitment: randomDigest(),
                  seed: randomSeal(),
                  seedCommitment: randomDigest(),
              },
        kind: "channel",
        profile: {
            avatarId: null,
            description: "",
            handle,
            name: "Channel",
            ...profile,
        },
        salt,
        sealingKey: toBase64(keys.sealing.publicKey),
        type: "found",
        visibility,
    };
    const entry = signEntry(testCrypto, keys.signing, undefined, founding, 0);
    const charter = foldEntry(testCrypto, undefined, entry);
    const owner = withCard(device, charter.id, keys);
    return {
        channel: { charter, id: charter.id, owner, seats: EMPTY_CHAIN },
        request: { card: owner.card, entry },
    };
}

/** A signed record, not yet sent: a new post or, with `about`, the next revision of that one. */
export function draftRecord(
    channel: WireChannel,
    by: WireMember,
    {
        about,
        body = "A post",
        kind = "post",
        silent = false,
    }: Partial<Pick<RecordDraft, "kind" | "silent">> & {
        about?: WirePost;
        body?: string;
    } = {},
): { mark: Mark; post: WirePost; record: SealedRecord } {
    const {
        author = by.memberKey,
        nonce = randomId(testCrypto),
        revision: last = -1,
    } = about ?? {};
    const draft = {
        author,
        kind,
        nonce,
        previous: by.lastRecord,
        revision: last + 1,
        silent,
    };
    const bytes = kind === "post" || kind === "edit" ? Buffer.from(body) : null;
    const { mark, ...record } = signRecord(
        testCrypto,
        by.keys.signing,
        channel.charter,
        draft,
        bytes,
    );
    const postId = postIdOf(testCrypto, channel.id, draft);
    return {
        mark,
        post: { author, nonce, postId, revision: draft.revision },
        record,
    };
}

export async function foundChannel(
    ...args: Parameters<typeof draftChannel>
): Promise<WireChannel> {
    const { channel, request } = draftChannel(...args);
    await channel.owner.call(charterRoutes.create, request);
    return channel;
}

export async function joinChannel(
    channel: WireChannel,
    device: WireDevice,
    link?: ConversationKeys,
): Promise<WireMember> {
    const { id: conversationId } = channel;
    const member = withCard(device, conversationId);
    const voucher = {
        conversationId,
        subject: member.cardHash,
        type: "admission",
    } as const;
    await device.call(charterRoutes.join, {
        admission: link && signVoucher(testCrypto, link.signing, voucher),
        card: member.card,
        charterHead: channel.charter.head,
        conversationId,
        grant: link && Buffer.from("own grant"),
    });
    return member;
}

export async function publish(
    ...args: Parameters<typeof draftRecord>
): Promise<WirePost> {
    const [channel, by] = args;
    const { mark, post, record } = draftRecord(...args);
    await (
        await by.socket()
    ).request({
        channelId: channel.id,
        records: [record],
        type: "channel.publish",
    });
    by.lastRecord = mark;
    return post;
}

export function setRole(
    channel: WireChannel,
    by: WireMember,
    target: WireMember,
    rights: Right[],
): Promise<void> {
    const isPrivate = channel.charter.keyring !== null;
    return append(channel, by, {
        lastRecord: target.lastRecord,
        member: target.memberKey,
        rights,
        sealingKey: toBase64(target.keys.sealing.publicKey),
        seats: isPrivate ? channel.seats : null,
        seed: isPrivate ? randomSeal() : null,
        type: "role",
    });
}

/** The device with a new card, which the relay has not seen. */
export function withCard(
    device: WireDevice,
    channelId: string,
    keys = memberKeys(testCrypto, device.account.key.secretKey, channelId),
): WireMember {
    const card = signCard(
        testCrypto,
        channelId,
        { key: device.account.key, userId: device.userId },
        keys,
    );
    let socket: Promise<WireSocket> | undefined;
    return {
        ...device,
        card,
        cardHash: documentHash(testCrypto, card),
        keys,
        lastRecord: EMPTY_CHAIN,
        memberKey: toBase64(keys.signing.publicKey),
        socket: () => (socket ??= connectSynced(device)),
    };
}

async function connectSynced(device: WireDevice): Promise<WireSocket> {
    const socket = await connect(device);
    await socket.request({ cursors: [], type: "channel.sync" });
    return socket;
}
