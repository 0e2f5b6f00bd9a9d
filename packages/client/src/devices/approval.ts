import type { Approval } from "@ems/protocol";

import {
    agreementKeyPair,
    APPROVAL_CODE_DIGITS,
    approvalCommitment,
    approvalSecrets,
    context,
    equalBytes,
    seal,
    unlessRefused,
    unseal,
} from "@ems/crypto";
import { approvalRoutes, digitCodeSchema, ProtocolError } from "@ems/protocol";

import type { Core } from "../core.ts";

import { ClientError, isTransient } from "../errors.ts";

const POLL_INTERVAL_MS = 700;

export const approvalCodeSchema = digitCodeSchema(APPROVAL_CODE_DIGITS);

export interface OpenApproval {
    /** Hands over the account key, if this is the code that the new device shows. */
    confirm(typedCode: string): Promise<void>;
}

/** The enrolled device's side. Resolves once the new device is showing its code. */
export async function answerApproval(
    core: Core,
    approvalId: string,
    signal?: AbortSignal,
): Promise<OpenApproval> {
    const { crypto, http, identity } = core;
    // Read before our key is out, so that the commitment cannot depend on it.
    const request = await http.call(approvalRoutes.read, { approvalId });
    if (request.approverKey) {
        await http.call(approvalRoutes.end, { approvalId });
        throw new ProtocolError("approval_ended", "It was answered before");
    }
    const { publicKey: approverKey, secretKey } = agreementKeyPair(crypto);
    await http.call(approvalRoutes.answer, { approvalId, approverKey });
    const requesterKey = await waitFor(
        core,
        approvalId,
        "requesterKey",
        signal,
    );
    const commitment = approvalCommitment(crypto, requesterKey);
    if (!equalBytes(commitment, request.commitment)) {
        throw new ClientError("untrusted_reply");
    }
    const keys = { approverKey, requesterKey };
    const { code, key } = approvalSecrets(
        crypto,
        "approverKey",
        secretKey,
        keys,
    );

    return {
        async confirm(typedCode) {
            if (approvalCodeSchema.safeParse(typedCode).data !== code) {
                throw new ClientError("approval_code_wrong");
            }
            const { account, userId } = identity.get();
            const purpose = context("approved-account-key", userId);
            await http.call(approvalRoutes.grant, {
                approvalId,
                sealedAccountKey: seal(crypto, key, purpose, account.secretKey),
            });
        },
    };
}

/** The new device's side. Resolves with the account's secret key. */
export async function requestAccountKey(
    core: Core,
    userId: string,
    showCode: (code: string) => void,
    signal?: AbortSignal,
): Promise<Uint8Array> {
    const { crypto, http, platform } = core;
    const { publicKey: requesterKey, secretKey } = agreementKeyPair(crypto);
    const { approvalId } = await http.call(approvalRoutes.request, {
        commitment: approvalCommitment(crypto, requesterKey),
        deviceName: platform.deviceName,
    });
    try {
        const approverKey = await waitFor(
            core,
            approvalId,
            "approverKey",
            signal,
        );
        const keys = { approverKey, requesterKey };
        const { code, key } = approvalSecrets(
            crypto,
            "requesterKey",
            secretKey,
            keys,
        );
        await http.call(approvalRoutes.reveal, { approvalId, requesterKey });
        showCode(code);
        const sealed = await waitFor(
            core,
            approvalId,
            "sealedAccountKey",
            signal,
        );
        const purpose = context("approved-account-key", userId);
        const accountKey = unlessRefused(() =>
            unseal(crypto, key, purpose, sealed),
        );
        if (!accountKey) throw new ClientError("untrusted_reply");
        return accountKey;
    } finally {
        // It expires by itself if this does not get through.
        http.call(approvalRoutes.end, { approvalId }).catch(() => undefined);
    }
}

// Polled, because a device that is not yet enrolled has no socket.
async function waitFor(
    { http, lifetime }: Core,
    approvalId: string,
    field: keyof Pick<
        Approval,
        "approverKey" | "requesterKey" | "sealedAccountKey"
    >,
    signal: AbortSignal | undefined,
): Promise<Uint8Array> {
    while (!signal?.aborted) {
        try {
            const approval = await http.call(approvalRoutes.read, {
                approvalId,
            });
            if (approval[field]) return approval[field];
        } catch (error) {
            if (!isTransient(error)) throw error;
        }
        await lifetime.sleep(POLL_INTERVAL_MS);
    }
    throw new ClientError("closed");
}
