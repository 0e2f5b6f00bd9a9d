import {
    fromBase64,
    KEY_BYTES,
    SIGNATURE_BYTES,
    toBase64,
    unlessRefused,
    unpack,
} from "@ems/crypto";
import { z } from "zod";

import { parseInput, ProtocolError } from "./errors.ts";

type BytesSchema = z.ZodCustom<Uint8Array, Uint8Array>;

/** A user, device, message or upload id. */
export const idSchema = z.string().regex(/^[\w-]{22}$/, "Not an id");

/** Milliseconds since 1970. */
export const timeSchema = z.int().min(0).max(8.64e15);

/** Bytes inside JSON: unpadded base64url on the wire, a `Uint8Array` in code. */
export function base64Of(
    bytes: BytesSchema,
): z.ZodCodec<z.ZodString, BytesSchema> {
    return z.codec(z.string().meta({ contentEncoding: "base64url" }), bytes, {
        decode(text, { issues }) {
            const decoded = unlessRefused(() => fromBase64(text));
            if (decoded) return decoded;
            issues.push({
                code: "custom",
                input: text,
                message: "Not base64url",
            });
            return new Uint8Array();
        },
        encode: toBase64,
    });
}

/** Bytes inside MessagePack. */
export function bytesSchema(max: number, min = 0): BytesSchema {
    return z.custom<Uint8Array>(
        (value) =>
            value instanceof Uint8Array &&
            value.length >= min &&
            value.length <= max,
        min === max
            ? `Expected ${max} bytes`
            : `Expected ${min} to ${max} bytes`,
    );
}

/** Reads MessagePack from outside, or throws `bad_request`. */
export function parsePacked<Schema extends z.ZodType>(
    schema: Schema,
    bytes: Uint8Array,
): z.output<Schema> {
    const value = unlessRefused(() => unpack(bytes));
    if (value === undefined) {
        throw new ProtocolError("bad_request", "Not MessagePack");
    }
    return parseInput(schema, value);
}

export const keySchema = bytesSchema(KEY_BYTES, KEY_BYTES);
export const signatureSchema = bytesSchema(SIGNATURE_BYTES, SIGNATURE_BYTES);
