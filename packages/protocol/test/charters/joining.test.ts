import { randomId, randomKey, signingKeyPair, toBase64 } from "@ems/crypto";
import { describe, expect, it } from "vitest";

import {
    formatInvite,
    inviteStatus,
    openCard,
    openVoucher,
    parseInvite,
    signCard,
    signVoucher,
} from "../../src/index.ts";
import { crypto, newMember, refusal, someDigest } from "./support.ts";

const conversationId = someDigest();

describe("cards", () => {
    const account = { key: signingKeyPair(crypto), userId: randomId(crypto) };
    const member = newMember();

    it("tie a member key to an account in one conversation, anew each time", () => {
        const bytes = signCard(crypto, conversationId, account, member);
        const card = openCard(crypto, conversationId, bytes);
        expect(card).toMatchObject({
            accountKey: toBase64(account.key.publicKey),
            memberKey: member.key,
            userId: account.userId,
        });
        const again = signCard(crypto, conversationId, account, member);
        expect(openCard(crypto, conversationId, again).hash).not.toBe(
            card.hash,
        );
        expect(refusal(() => openCard(crypto, someDigest(), bytes))).toBe(
            "bad_signature",
        );
    });

    it("cannot claim someone else's member key", () => {
        const { publicKey } = newMember().signing;
        const thief = { ...member, signing: { ...member.signing, publicKey } };
        const bytes = signCard(crypto, conversationId, account, thief);
        expect(refusal(() => openCard(crypto, conversationId, bytes))).toBe(
            "bad_signature",
        );
    });

    it("are admitted one by one, and never by a pass", () => {
        const voucher = { conversationId, subject: "card", type: "admission" };
        const bytes = signVoucher(crypto, member.signing, voucher);
        expect(openVoucher(crypto, voucher, bytes)).toBe(member.key);
        for (const other of [{ subject: "another" }, { type: "pass" }]) {
            expect(
                refusal(() =>
                    openVoucher(crypto, { ...voucher, ...other }, bytes),
                ),
            ).toBe("bad_signature");
        }
    });
});

describe("invites", () => {
    const invite = {
        conversationId,
        secret: Uint8Array.from(randomKey(crypto)),
        server: "https://chat.example:8443/ems",
    };
    const link = formatInvite(invite);

    it.each([link, `\ufeff ${link}\r\n`, `Join us: ${link}.`, `(${link})`])(
        "are found in pasted text %#",
        (text) => {
            expect(parseInvite(text)).toEqual(invite);
        },
    );

    it("are not guessed from part of a link", () => {
        expect(parseInvite(link.slice(0, 70))).toBeUndefined();
        expect(parseInvite(`${link}%E0`)).toBeUndefined();
    });

    it.each([
        [{}, "active"],
        [{ expiresAt: 50 }, "expired"],
        [{ maxUses: 2, revokedAt: 10 }, "used_up"],
        [{ expiresAt: 50, revokedAt: 40 }, "revoked"],
        [{ expiresAt: 50, revokedAt: 60 }, "expired"],
    ])("with %o are %s", (fields, status) => {
        const use = { expiresAt: null, maxUses: 3, revokedAt: null, uses: 2 };
        expect(inviteStatus({ ...use, ...fields }, 100)).toBe(status);
    });
});
