import {
    createNodePrimitives,
    memberKeys,
    randomId,
    randomKey,
    toBase64,
} from "@ems/crypto";
import * as nodeCrypto from "node:crypto";

import { EMPTY_CHAIN, foldEntry, signEntry } from "../../src/index.ts";

export const crypto = createNodePrimitives(nodeCrypto, (bytes) =>
    Buffer.from(bytes),
);

export const someDigest = () => toBase64(randomKey(crypto));
/** The fold only carries seals, so any bytes will do. */
export const someSeal = () => toBase64(crypto.randomBytes(93));

export const PROFILE = {
    avatarId: null,
    description: "",
    handle: null,
    name: "Crew",
};

export function addLink(charter, maker, approval = false) {
    const key = someDigest();
    const link = {
        approval,
        epochKey: approval ? null : someSeal(),
        expiresAt: null,
        maxUses: null,
        nonce: randomId(crypto),
        sealingKey: someDigest(),
    };
    return {
        charter: append(charter, maker, { key, link, type: "link" }),
        key,
    };
}

export function append(charter, member, change) {
    const entry = signEntry(crypto, member.signing, charter, change, 1);
    return foldEntry(crypto, charter, entry);
}

export function found(owner, overrides = {}) {
    return append(undefined, owner, {
        history: "last-30-days",
        keys: {
            epochCommitment: someDigest(),
            seed: someSeal(),
            seedCommitment: someDigest(),
        },
        kind: "channel",
        profile: PROFILE,
        salt: randomId(crypto),
        sealingKey: toBase64(owner.sealing.publicKey),
        type: "found",
        visibility: "private",
        ...overrides,
    });
}

export function newMember() {
    const keys = memberKeys(crypto, randomKey(crypto), "scope");
    return { ...keys, key: toBase64(keys.signing.publicKey) };
}

export function refusal(act) {
    try {
        act();
    } catch (error) {
        return error.code ?? error;
    }
    return undefined;
}

export function setRole(charter, actor, member, rights, overrides = {}) {
    return append(charter, actor, {
        lastRecord: EMPTY_CHAIN,
        member: member.key,
        rights,
        sealingKey: toBase64(member.sealing.publicKey),
        seats: EMPTY_CHAIN,
        seed: someSeal(),
        type: "role",
        ...overrides,
    });
}
