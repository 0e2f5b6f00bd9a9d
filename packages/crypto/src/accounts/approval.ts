import type { Primitives } from "../primitives/primitives.ts";

import { context } from "../context.ts";
import { agree, deriveKey } from "../keys.ts";
import { toDigits } from "./digits.ts";

export const APPROVAL_CODE_DIGITS = 6;

/** The one-off X25519 keys of the new device and of the one that approves it. */
export interface ApprovalKeys {
    approverKey: Uint8Array;
    requesterKey: Uint8Array;
}

/**
 * The new device sends this first, and reveals its key only after it has seen the approver's. So a
 * relay in the middle cannot search for keys that give both sides the same code.
 */
export function approvalCommitment(
    crypto: Primitives,
    requesterKey: Uint8Array,
): Uint8Array {
    return crypto.sha256(context("approval-commitment", requesterKey));
}

/** The code that the person compares, and the key that carries the account key across. */
export function approvalSecrets(
    crypto: Primitives,
    side: keyof ApprovalKeys,
    secretKey: Uint8Array,
    keys: ApprovalKeys,
): { code: string; key: Uint8Array } {
    const { approverKey, requesterKey } = keys;
    const remoteKey = side === "approverKey" ? requesterKey : approverKey;
    const shared = agree(crypto, secretKey, remoteKey);
    const forCode = context("approval-code", approverKey, requesterKey);
    const forKey = context("approval-key", approverKey, requesterKey);
    const codeBytes = deriveKey(crypto, shared, forCode, 5);
    return {
        code: toDigits(codeBytes, APPROVAL_CODE_DIGITS),
        key: deriveKey(crypto, shared, forKey),
    };
}
