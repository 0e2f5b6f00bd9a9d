import {
    fromBase64,
    linkKeys,
    memberKeys,
    openPreviousKey,
    readRecoveryCode,
    seatPath,
    signingKeyPair,
    splitWraps,
    toBase64,
    unlessRefused,
    unwrapEpochKey,
} from "@ems/crypto";
import { foldEntry, openRecord, parseInvite, readEntry } from "@ems/protocol";

import { openBodies } from "../../src/channels/opening.ts";
import { openGrant, openKey } from "../../src/channels/sealed-keys.ts";
import { nodePrimitives as crypto } from "../../src/node/crypto.ts";

/* What the test server's operator can do with its database, alone or with a member's secrets. */

export { crypto };

export function copyOfDatabase(server, id) {
    const rows = (table, order = "1") =>
        server.query(
            `SELECT * FROM ${table} WHERE conversationId = ? ORDER BY ${order}`,
            id,
        );
    const entries = rows("charterEntries", "version").map(({ bytes }) => bytes);
    return {
        charter: entries.reduce(
            (charter, entry) => foldEntry(crypto, charter, entry),
            undefined,
        ),
        entries,
        grants: rows("members").flatMap(({ grant }) => grant ?? []),
        records: rows("records", "seq"),
        wraps: rows("wraps").flatMap(({ wrap }) => splitWraps(wrap)),
    };
}

/** Every key that these key pairs lead to, by trying each of them on everything in the copies. */
export function keysWithin(copies, pairs) {
    const { charter } = copies.at(-1);
    const tryAll = (items, open) =>
        items.flatMap((item) => unlessRefused(() => [open(item)]) ?? []);
    const sealed = copies
        .flatMap(({ entries }) => entries)
        .flatMap(
            (entry) =>
                JSON.stringify(readEntry(entry)).match(/[\w-]{60,}/g) ?? [],
        );
    const grants = pairs.flatMap((pair) =>
        tryAll(
            copies.flatMap((copy) => copy.grants),
            (grant) => openGrant(crypto, charter.id, pair, grant),
        ),
    );
    const opened = (kind) =>
        pairs.flatMap((pair) =>
            tryAll(sealed, (text) =>
                openKey(crypto, kind, charter, pair, text),
            ),
        );
    const seeds = opened("seed");
    const keys = [
        ...grants.map(({ epochKey }) => epochKey),
        ...opened("link-epoch-key"),
    ];

    for (const { first, wrap } of copies.flatMap(({ wraps }) => wraps)) {
        const paths = [
            ...grants.flatMap(({ path }) => path ?? []),
            ...seeds.map((seed) =>
                seatPath(crypto, { channelId: charter.id, seed }, first),
            ),
        ];
        for (const epoch of charter.keyring.epochs.keys()) {
            keys.push(
                ...tryAll(paths, (path) =>
                    unwrapEpochKey(crypto, charter.id, epoch, path, wrap),
                ),
            );
        }
    }
    for (const key of keys) {
        keys.push(
            ...tryAll([...new Set(sealed)], (text) =>
                openPreviousKey(crypto, charter.id, key, fromBase64(text)),
            ),
        );
    }
    return [...keys, ...seeds];
}

export function linkOf(url) {
    const { conversationId, secret } = parseInvite(url);
    return linkKeys(crypto, secret, conversationId);
}

/** The posts that any of these keys opens. */
export function readWith({ charter, records }, keys) {
    return records.flatMap((stored) => {
        const record = { ...stored, ...openRecord(crypto, charter.id, stored) };
        const texts = keys.map(
            (key) =>
                openBodies(crypto, charter, { key, number: record.epoch }, [
                    record,
                ]).get(record)?.content.text,
        );
        return texts.find(Boolean) ?? [];
    });
}

export function secretsOf(person, charter) {
    const secret = readRecoveryCode(
        crypto,
        person.messenger.devices.recoveryCode(),
    );
    const [asFounder, asMember] = [charter.salt, charter.id].map((scope) => {
        const keys = memberKeys(crypto, secret, scope);
        return { ...keys, key: toBase64(keys.signing.publicKey) };
    });
    const member = asFounder.key === charter.founder ? asFounder : asMember;
    return { ...member, account: signingKeyPair(crypto, secret) };
}
