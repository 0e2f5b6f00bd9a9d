import type { ErrorCode } from "@ems/protocol";

import { ProtocolError } from "@ems/protocol";

/** Whatever an action can fail with. The app has a string for each. */
export type FailureCode = ErrorCode | LocalErrorCode;

type LocalErrorCode =
    | "address_book_too_large"
    | "approval_code_wrong"
    | "assistant_busy"
    | "blocked"
    | "call_key_missing"
    | "camera_refused"
    | "camera_unavailable"
    | "cancelled"
    | "closed"
    | "consent_required"
    | "contact_code_invalid"
    | "contact_code_stale"
    | "contact_code_unknown"
    | "data_key_missing"
    | "document_too_large"
    | "file_too_large"
    | "file_unreadable"
    | "link_invalid"
    | "media_damaged"
    | "message_too_long"
    | "microphone_refused"
    | "microphone_unavailable"
    | "no_devices"
    | "no_lock"
    | "not_sent_in_time"
    | "offline"
    | "other_server"
    | "own_code"
    | "own_handle"
    | "passcode_invalid"
    | "pin_invalid"
    | "pin_required"
    | "pin_wrong"
    | "recovery_code_mistyped"
    | "recovery_code_not_former"
    | "recovery_code_wrong"
    | "safety_number_changed"
    | "secure_store_failed"
    | "storage_too_new"
    | "timeout"
    | "too_many_notes"
    | "too_many_tasks"
    | "too_many_tries"
    | "unexpected"
    | "untrusted_reply";

const TRANSIENT = new Set<FailureCode>([
    "internal",
    "offline",
    "rate_limited",
    "timeout",
]);

/** A failure that the device found by itself. The server's refusals are `ProtocolError`s. */
export class ClientError extends Error {
    readonly code: LocalErrorCode;
    override name = "ClientError";

    constructor(code: LocalErrorCode, options?: ErrorOptions) {
        super(code, options);
        this.code = code;
    }
}

export function failureCode(error: unknown): FailureCode {
    return error instanceof ClientError || error instanceof ProtocolError
        ? error.code
        : "unexpected";
}

/** Whether the same action may work later, unchanged. */
export function isTransient(error: unknown): boolean {
    return TRANSIENT.has(failureCode(error));
}

export function retryAfterMs(error: unknown): number | undefined {
    return error instanceof ProtocolError ? error.retryAfterMs : undefined;
}
