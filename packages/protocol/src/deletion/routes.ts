import type { Primitives } from "@ems/crypto";

import { context, sign, utf8ToBytes, verify } from "@ems/crypto";
import { z } from "zod";

import type { Route } from "../routes.ts";

import { base64Of, idSchema, signatureSchema } from "../values.ts";

const PURPOSE = context("account-deletion");

/** Something that others depend on, which must be handed over or deleted before its owner goes. */
const holdingSchema = z.object({
    id: z.string(),
    kind: z.enum(["channel", "group"]),
});

export type Holding = z.infer<typeof holdingSchema>;

export const deletionRoutes = {
    deleteAccount: {
        access: "owner",
        input: z.object({ signature: base64Of(signatureSchema) }),
        method: "POST",
        output: z.object({}),
        path: "/me/deletion",
        summary: "Delete your account for good. The account key signs for it",
    },
    holdings: {
        access: "owner",
        input: z.object({}),
        method: "GET",
        output: z.object({ holdings: z.array(holdingSchema) }),
        path: "/me/holdings",
        summary:
            "What you must hand over or delete before deleting your account",
    },
    isDeleted: {
        access: "anyone",
        input: z.object({ userId: idSchema }),
        method: "GET",
        output: z.object({ deleted: z.boolean() }),
        path: "/deletions/:userId",
        summary:
            "Whether an account was deleted, for a device that missed the answer",
    },
} as const satisfies Record<string, Route>;

/** A token is not enough, since a locked device holds that outside its lock. */
export function signAccountDeletion(
    crypto: Primitives,
    secretKey: Uint8Array,
    userId: string,
): Uint8Array {
    return sign(crypto, secretKey, PURPOSE, utf8ToBytes(userId));
}

export function verifyAccountDeletion(
    crypto: Primitives,
    accountKey: Uint8Array,
    userId: string,
    signature: Uint8Array,
): boolean {
    return verify(crypto, accountKey, PURPOSE, utf8ToBytes(userId), signature);
}
