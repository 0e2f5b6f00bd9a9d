import type { KeyPair, Primitives } from "@ems/crypto";

import { context } from "@ems/crypto";
import { z } from "zod";

import { bytesSchema, timeSchema } from "../values.ts";
import { digestSchema, openDocument, signDocument } from "./documents.ts";
import { CHARTER_LIMITS } from "./limits.ts";

/** Why an account is no longer in a conversation. With no trace of the account: `left`. */
const endingSchema = z.enum([
    "banned",
    "declined",
    "deleted",
    "left",
    "removed",
    "taken_down",
]);
export type Ending = z.infer<typeof endingSchema>;

export const endProofSchema = bytesSchema(CHARTER_LIMITS.cardBytes, 1);

/** The relay's word. A device deletes nothing for it, unless the leaver or the owner signed it. */
export const endSchema = z.object({
    ending: endingSchema,
    proof: endProofSchema.optional(),
});
export type End = z.infer<typeof endSchema>;

const signedSchema = z.object({ at: timeSchema, signer: digestSchema });

/** Who signed it, and when by their clock. Whether that key counts is up to the caller. */
export function openEndProof(
    crypto: Primitives,
    conversationId: string,
    ending: Ending,
    bytes: Uint8Array,
): z.infer<typeof signedSchema> {
    const purpose = context("ending", conversationId, ending);
    return openDocument(crypto, signedSchema, purpose, bytes);
}

export function signEndProof(
    crypto: Primitives,
    signer: KeyPair,
    conversationId: string,
    ending: Ending,
    at: number,
): Uint8Array {
    const purpose = context("ending", conversationId, ending);
    return signDocument(crypto, signer, purpose, { at });
}
