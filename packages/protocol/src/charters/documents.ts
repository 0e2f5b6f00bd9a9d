import type { Context, KeyPair, Primitives } from "@ems/crypto";

import {
    concatBytes,
    fromBase64,
    pack,
    sign,
    SIGNATURE_BYTES,
    toBase64,
    verify,
} from "@ems/crypto";
import { z } from "zod";

import { ProtocolError } from "../errors.ts";
import { parsePacked } from "../values.ts";

/** A public key or a SHA-256 hash, in canonical base64url, so that equal values are equal text. */
export const digestSchema = z
    .string()
    .regex(/^[\w-]{42}[AEIMQUYcgkosw048]$/, "Not a key or hash");

/** A key sealed for someone, in base64url. */
export const sealedKeySchema = z
    .string()
    .regex(/^[\w-]{60,160}$/, "Not a seal");

/** A place in a hash chain: how many links it has, and the last one's hash. */
export const markSchema = z.object({
    hash: digestSchema.nullable(),
    length: z.int().min(0),
});

export type Mark = z.infer<typeof markSchema>;

export const EMPTY_CHAIN: Mark = { hash: null, length: 0 };

/** The hash by which others name a document. It leaves out the signature. */
export function documentHash(crypto: Primitives, bytes: Uint8Array): string {
    return toBase64(crypto.sha256(bytes.subarray(SIGNATURE_BYTES)));
}

/** Checks that the key named in it signed it. Whether that key counts is up to the caller. */
export function openDocument<Value extends { signer: string }>(
    crypto: Primitives,
    schema: z.ZodType<Value>,
    purpose: Context,
    bytes: Uint8Array,
): Value {
    const value = readDocument(schema, bytes);
    const signature = bytes.subarray(0, SIGNATURE_BYTES);
    const body = bytes.subarray(SIGNATURE_BYTES);
    if (!verify(crypto, fromBase64(value.signer), purpose, body, signature)) {
        throw new ProtocolError("bad_signature", "The signature is wrong");
    }
    return value;
}

/** Only for a document that is already vouched for: this checks no signature. */
export function readDocument<Value>(
    schema: z.ZodType<Value>,
    bytes: Uint8Array,
): Value {
    return parsePacked(schema, bytes.subarray(SIGNATURE_BYTES));
}

export function sameMark(a: Mark, b: Mark): boolean {
    return a.hash === b.hash && a.length === b.length;
}

/** `signature | MessagePack`, with the public key added as `signer`. */
export function signDocument(
    crypto: Primitives,
    signer: KeyPair,
    purpose: Context,
    fields: object,
): Uint8Array {
    const body = pack({ ...fields, signer: toBase64(signer.publicKey) });
    return concatBytes(sign(crypto, signer.secretKey, purpose, body), body);
}
