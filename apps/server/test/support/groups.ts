import type { KeyPair } from "@ems/crypto";

import {
    agreementKeyPair,
    linkKeys,
    randomId,
    signingKeyPair,
    signPreKey,
    toBase64,
} from "@ems/crypto";
import {
    documentHash,
    parseInvite,
    signAdmission,
    signDeviceList,
} from "@ems/protocol";
import Sqlite from "better-sqlite3";
import assert from "node:assert";
import { join } from "node:path";

import { testCrypto as crypto } from "./accounts.ts";

/** With its secrets, so that a test can open what it was sent. */
export interface SeededMember {
    deviceId: string;
    identity: KeyPair;
    oneTimePreKey: KeyPair;
    signedPreKey: KeyPair;
    userId: string;
}

type Row = Record<string, number | string | Uint8Array>;

/**
 * Writes members straight into a running server's database: each with an account, a device, prekeys
 * and an admission signed by the invite link, as if they had joined by it. Making keys takes most of
 * the time, so they all have the same ones unless `distinctKeys` is set.
 */
export function seedMembers(
    dataDir: string,
    inviteUrl: string,
    count: number,
    { distinctKeys = false } = {},
): SeededMember[] {
    const invite = parseInvite(inviteUrl);
    assert(invite?.secret, "Not an invite link");
    const { conversationId } = invite;
    const link = linkKeys(crypto, invite.secret, conversationId).signing;
    const shared = makeKeys();
    const made = Array.from({ length: count }, () =>
        makeMember(conversationId, link, distinctKeys ? makeKeys() : shared),
    );

    const database = new Sqlite(join(dataDir, "ems.sqlite"));
    const statements = new Map<string, Sqlite.Statement>();
    function insert(table: string, row: Row): void {
        const names = Object.keys(row);
        const statement =
            statements.get(table) ??
            database.prepare(
                `insert into ${table} (${names.join()}) values (${names.map((name) => `@${name}`).join()})`,
            );
        statements.set(table, statement);
        statement.run(row);
    }

    const write = database.transaction(() => {
        const group = database
            .prepare<
                [string],
                Record<"joins" | "lastSeq" | "revision", number>
            >(
                "select revision, lastSeq, (select count(*) from groupJoins where groupId = id) as joins from conversations where id = ?",
            )
            .get(conversationId);
        assert(group, "There is no such group");
        for (const [index, { hash, member, rows }] of made.entries()) {
            const position = group.joins + index;
            const [displayName, handle] = [
                `Member ${position}`,
                `member_${position}`,
            ];
            const searchText = `${handle} ${displayName}`.toLowerCase();
            insert("users", {
                createdAt: 0,
                displayName,
                id: member.userId,
                locale: "en",
                readReceipts: 1,
                searchText,
            });
            insert("handles", { handle, ownerId: member.userId });
            insert("deviceLists", rows.deviceList);
            insert("devices", rows.device);
            insert("oneTimePreKeys", rows.oneTimePreKey);
            insert("groupJoins", { groupId: conversationId, hash, position });
            insert("members", {
                ...rows.member,
                conversationId,
                joinedSeq: group.lastSeq,
                readSeq: 0,
                revision: group.revision + index + 1,
                searchText,
            });
        }
        database
            .prepare(
                "update conversations set memberCount = memberCount + ?, revision = revision + ? where id = ?",
            )
            .run(count, count, conversationId);
    });
    try {
        write.immediate();
    } finally {
        database.close();
    }
    return made.map(({ member }) => member);
}

function makeKeys() {
    const [account, signing] = [signingKeyPair(crypto), signingKeyPair(crypto)];
    const [identity, signedPreKey, oneTimePreKey] = [
        agreementKeyPair(crypto),
        agreementKeyPair(crypto),
        agreementKeyPair(crypto),
    ];
    const preKey = signPreKey(crypto, signing.secretKey, {
        id: 1,
        publicKey: signedPreKey.publicKey,
    });
    return { account, identity, oneTimePreKey, preKey, signedPreKey, signing };
}

function makeMember(
    groupId: string,
    link: KeyPair,
    {
        account,
        identity,
        oneTimePreKey,
        preKey,
        signedPreKey,
        signing,
    }: ReturnType<typeof makeKeys>,
) {
    const [userId, deviceId] = [randomId(crypto), randomId(crypto)];
    const devices = [
        {
            id: deviceId,
            identityKey: identity.publicKey,
            signingKey: signing.publicKey,
        },
    ];
    const admission = signAdmission(
        crypto,
        link,
        { door: null, id: groupId },
        {
            accountKey: toBase64(account.publicKey),
            userId,
        },
    );
    const hash = documentHash(crypto, admission);
    return {
        hash,
        member: { deviceId, identity, oneTimePreKey, signedPreKey, userId },
        rows: {
            device: {
                createdAt: 0,
                id: deviceId,
                lastSeenAt: 0,
                lastSeq: 0,
                name: "Seeded",
                preKey: preKey.publicKey,
                preKeyId: 1,
                preKeySignature: preKey.signature,
                signingKey: signing.publicKey,
                userId,
            },
            deviceList: {
                ...signDeviceList(crypto, userId, account, {
                    devices,
                    retired: [],
                    version: 1,
                }),
                userId,
                version: 1,
            },
            member: {
                accountKey: account.publicKey,
                admission,
                card: new Uint8Array(),
                cardHash: hash,
                memberKey: hash,
                since: Date.now(),
                standing: "member",
                userId,
            },
            oneTimePreKey: {
                deviceId,
                id: 1,
                publicKey: oneTimePreKey.publicKey,
            },
        },
    };
}
