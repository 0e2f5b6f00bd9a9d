import {
    concatBytes,
    context,
    pack,
    randomId,
    sign,
    SIGNATURE_BYTES,
    unpack,
} from "@ems/crypto";
import { damaged, misshapen } from "@ems/crypto/testing";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
    EMPTY_CHAIN,
    foldEntry,
    openAdmission,
    openCard,
    openEndProof,
    openRecord,
    ProtocolError,
    signAdmission,
    signCard,
    signEndProof,
    signEntry,
    signRecord,
} from "../../src/index.ts";
import {
    addLink,
    crypto,
    found,
    newMember,
    PROFILE,
    someDigest,
    someSeal,
} from "./support.ts";

const owner = newMember();
const userId = randomId(crypto);
const { charter: channel, key: linkKey } = addLink(found(owner), owner);
const group = found(owner, { keys: null, kind: "group" });
const seats = EMPTY_CHAIN;
const CHANGES = [
    { profile: PROFILE, type: "profile" },
    { settings: { reactions: ["👍"], showAuthors: true }, type: "settings" },
    {
        lastRecord: EMPTY_CHAIN,
        member: someDigest(),
        rights: ["post", "manage"],
        sealingKey: someDigest(),
        seats,
        seed: someSeal(),
        type: "role",
    },
    { heir: owner.key, type: "offer" },
    { person: someDigest(), type: "expel" },
    { key: someDigest(), link: channel.links[linkKey], type: "link" },
    { keys: [linkKey], type: "revoke" },
    {
        commitment: someDigest(),
        openLinks: { [linkKey]: someSeal() },
        previous: someSeal(),
        seats,
        type: "epoch",
    },
    {
        commitment: someDigest(),
        openLinks: [linkKey],
        seats,
        seeds: { [owner.key]: someSeal() },
        type: "reseed",
    },
];

const entriesOf = (charter) => ({
    open: (bytes) => foldEntry(crypto, charter, bytes),
    purpose: context("charter-entry", charter.id),
    runs: 1000,
    samples: CHANGES.map((change) =>
        signEntry(crypto, owner.signing, charter, change, 1, EMPTY_CHAIN),
    ),
});

const body = Uint8Array.of(1);
const draft = {
    author: owner.key,
    kind: "post",
    nonce: randomId(crypto),
    previous: EMPTY_CHAIN,
    revision: 0,
    silent: false,
};

const DOCUMENTS = {
    admission: {
        open: (bytes) => openAdmission(crypto, group.id, bytes),
        purpose: context("group-admission", group.id),
        samples: [
            signAdmission(crypto, owner.signing, group, {
                accountKey: someDigest(),
                userId,
            }),
        ],
    },
    card: {
        open: (bytes) => openCard(crypto, channel.id, bytes),
        purpose: context("member-card", channel.id),
        samples: [
            signCard(
                crypto,
                channel.id,
                { key: owner.signing, userId },
                newMember(),
            ),
        ],
    },
    "channel's entry": entriesOf(channel),
    ending: {
        open: (bytes) => openEndProof(crypto, channel.id, "left", bytes),
        purpose: context("ending", channel.id, "left"),
        samples: [signEndProof(crypto, owner.signing, channel.id, "left", 1)],
    },
    "group's entry": entriesOf(group),
    record: {
        open: (header) => openRecord(crypto, channel.id, { body, header }),
        purpose: context("channel-record", channel.id),
        samples: [
            signRecord(crypto, owner.signing, channel, draft, body).header,
        ],
    },
};

// Signed again after the damage, as a member's own program could, so that it reaches the rules.
test.each(Object.entries(DOCUMENTS))(
    "a damaged %s is taken or refused with a code",
    (_, { open, purpose, runs = 200, samples }) => {
        const signed = (fields) =>
            concatBytes(
                sign(crypto, owner.signing.secretKey, purpose, fields),
                fields,
            );
        const bodies = samples.map((bytes) => bytes.subarray(SIGNATURE_BYTES));
        expect(() => open(signed(bodies[0]))).not.toThrow();
        fc.assert(
            fc.property(
                fc.oneof(
                    damaged(...samples),
                    damaged(...bodies).map(signed),
                    misshapen(...bodies.map(unpack))
                        .map(pack)
                        .map(signed),
                ),
                (bytes) => {
                    try {
                        open(bytes);
                    } catch (error) {
                        expect(error).toBeInstanceOf(ProtocolError);
                    }
                },
            ),
            { numRuns: runs, seed: 1 },
        );
    },
);
