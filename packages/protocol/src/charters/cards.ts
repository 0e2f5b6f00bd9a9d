import type {
    Context,
    ConversationKeys,
    KeyPair,
    Primitives,
} from "@ems/crypto";

import {
    context,
    fromBase64,
    randomId,
    sign,
    toBase64,
    utf8ToBytes,
    verify,
} from "@ems/crypto";
import { z } from "zod";

import { idSchema, signatureSchema } from "../values.ts";
import {
    digestSchema,
    documentHash,
    openDocument,
    signDocument,
} from "./documents.ts";
import { demand } from "./rules.ts";

const cardSchema = z.object({
    memberKey: digestSchema,
    nonce: idSchema,
    /** By the member key, or anyone could put an admin's key on their own card. */
    proof: signatureSchema,
    sealingKey: digestSchema,
    signer: digestSchema,
    userId: idSchema,
});

const voucherSchema = z.object({ signer: digestSchema, subject: z.string() });

/** Ties a member key to an account, for one join. */
export interface Card {
    accountKey: string;
    hash: string;
    memberKey: string;
    sealingKey: string;
    userId: string;
}

/**
 * An `admission` lets the card with this hash in. A `pass` lets the account with this id read the
 * charter before it joins.
 */
interface Voucher {
    conversationId: string;
    subject: string;
    type: "admission" | "pass";
}

/** Checks both signatures. Whether `accountKey` is that account's is up to the caller. */
export function openCard(
    crypto: Primitives,
    conversationId: string,
    bytes: Uint8Array,
): Card {
    const purpose = context("member-card", conversationId);
    const { memberKey, proof, sealingKey, signer, userId } = openDocument(
        crypto,
        cardSchema,
        purpose,
        bytes,
    );
    const claim = proofPurpose(conversationId, signer, sealingKey);
    demand(
        verify(
            crypto,
            fromBase64(memberKey),
            claim,
            utf8ToBytes(userId),
            proof,
        ),
        "The card is not signed by its member key",
        "bad_signature",
    );
    const hash = documentHash(crypto, bytes);
    return { accountKey: signer, hash, memberKey, sealingKey, userId };
}

/** The key that signed it: an invite link's, or an admin's. */
export function openVoucher(
    crypto: Primitives,
    { conversationId, subject, type }: Voucher,
    bytes: Uint8Array,
): string {
    const purpose = context(`member-${type}`, conversationId);
    const voucher = openDocument(crypto, voucherSchema, purpose, bytes);
    demand(
        voucher.subject === subject,
        `The ${type} is for someone else`,
        "bad_signature",
    );
    return voucher.signer;
}

export function signCard(
    crypto: Primitives,
    conversationId: string,
    account: { key: KeyPair; userId: string },
    member: ConversationKeys,
): Uint8Array {
    const { key, userId } = account;
    const sealingKey = toBase64(member.sealing.publicKey);
    const accountKey = toBase64(key.publicKey);
    const claim = proofPurpose(conversationId, accountKey, sealingKey);
    return signDocument(crypto, key, context("member-card", conversationId), {
        memberKey: toBase64(member.signing.publicKey),
        nonce: randomId(crypto),
        proof: sign(
            crypto,
            member.signing.secretKey,
            claim,
            utf8ToBytes(userId),
        ),
        sealingKey,
        userId,
    });
}

export function signVoucher(
    crypto: Primitives,
    signer: KeyPair,
    { conversationId, subject, type }: Voucher,
): Uint8Array {
    const purpose = context(`member-${type}`, conversationId);
    return signDocument(crypto, signer, purpose, { subject });
}

function proofPurpose(
    conversationId: string,
    accountKey: string,
    sealingKey: string,
): Context {
    return context("member-proof", conversationId, accountKey, sealingKey);
}
