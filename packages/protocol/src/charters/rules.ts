import type { ErrorCode } from "../errors.ts";

import { ProtocolError } from "../errors.ts";

export function demand(
    condition: unknown,
    message: string,
    code: ErrorCode = "bad_request",
): asserts condition {
    if (!condition) throw new ProtocolError(code, message);
}

export function keepWhere<Value>(
    record: Record<string, Value>,
    keep: (value: Value, key: string) => boolean,
): Record<string, Value> {
    return Object.fromEntries(
        Object.entries(record).filter(([key, value]) => keep(value, key)),
    );
}
