import { z } from "zod";

/** Every way the server refuses, with its HTTP status. The app has a string for each code. */
export const ERROR_STATUS = {
    account_deleted: 410,
    account_held: 403,
    approval_ended: 410,
    bad_request: 400,
    bad_signature: 400,
    banned: 403,
    billing_off: 403,
    bots_off: 503,
    call_elsewhere: 409,
    call_ended: 410,
    call_full: 409,
    charter_changed: 409,
    code_expired: 400,
    code_not_sent: 502,
    code_wrong: 400,
    device_required: 403,
    devices_changed: 409,
    document_empty: 422,
    document_locked: 422,
    document_not_utf8: 415,
    document_too_complex: 422,
    document_too_long: 413,
    document_unreadable: 422,
    forbidden: 403,
    group_full: 409,
    handle_taken: 409,
    id_reused: 409,
    insufficient_funds: 402,
    internal: 500,
    invite_expired: 410,
    invite_revoked: 410,
    invite_used_up: 410,
    knowledge_full: 409,
    media_gone: 410,
    media_quota: 403,
    members_changed: 409,
    method_undeclared: 403,
    mini_app_changed: 409,
    mini_app_not_live: 403,
    model_failed: 502,
    model_off: 503,
    model_refused: 422,
    model_timeout: 504,
    not_found: 404,
    owner_cannot_leave: 409,
    payment_ended: 410,
    post_deleted: 410,
    posts_changed: 409,
    premium_required: 403,
    rate_limited: 429,
    reactions_closed: 403,
    rekey_pending: 409,
    seats_changed: 409,
    sign_in_method_off: 400,
    still_owner: 409,
    taken_down: 410,
    too_large: 413,
    too_many_admins: 409,
    too_many_attempts: 429,
    too_many_blocked: 409,
    too_many_conversations: 409,
    too_many_devices: 409,
    too_many_links: 409,
    too_many_mini_apps: 409,
    too_many_rules: 409,
    top_up_off: 403,
    unauthorized: 401,
    unsupported_image: 415,
    unsupported_version: 400,
    wallet_pin_unset: 409,
    wallet_pin_wait: 429,
    wallet_pin_wrong: 403,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorDetailSchema = z.object({
    // A code from a newer server still has to read as a refusal.
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]).catch("bad_request"),
    message: z.string(),
    retryAfterMs: z.number().optional(),
});

export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorBodySchema = z.object({ error: errorDetailSchema });

/** A refusal with a code: thrown by the server's handlers, and again by the client that gets it. */
export class ProtocolError extends Error {
    readonly code: ErrorCode;
    override name = "ProtocolError";
    readonly retryAfterMs: number | undefined;

    constructor(code: ErrorCode, message: string, retryAfterMs?: number) {
        super(message);
        this.code = code;
        this.retryAfterMs = retryAfterMs;
    }

    static from({ code, message, retryAfterMs }: ErrorDetail): ProtocolError {
        return new ProtocolError(code, message, retryAfterMs);
    }

    toDetail(): ErrorDetail {
        const { code, message, retryAfterMs } = this;
        return { code, message, retryAfterMs };
    }
}

const TO_FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = {
    abortEarly: true,
};

/** As `safeParse`, which would describe every fault: gigabytes, for one frame of wrong items. */
export function checkInput<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown,
): z.ZodSafeParseResult<z.output<Schema>> {
    return schema.safeParse(input, TO_FIRST_FAULT);
}

/** Parses input from outside, or throws `bad_request` naming the first field at fault. */
export function parseInput<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown,
): z.output<Schema> {
    const result = checkInput(schema, input);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const field = issue?.path.join(".") ?? "";
    const cause = issue?.message ?? "Invalid input";
    throw new ProtocolError(
        "bad_request",
        field ? `${field}: ${cause}` : cause,
    );
}
