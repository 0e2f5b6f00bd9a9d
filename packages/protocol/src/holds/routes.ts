import type { Primitives } from "@ems/crypto";

import { context, sign, verify } from "@ems/crypto";
import { z } from "zod";

import type { Route } from "../routes.ts";

import {
    base64Of,
    idSchema,
    keySchema,
    signatureSchema,
    timeSchema,
} from "../values.ts";
import { walletPinSchema } from "../wallet/pin.ts";

/** Long enough to get a stolen number or mailbox back. */
export const HOLD_DAYS = 14;

/** What follows "Start fresh", until the new key is shown to be the owner's. */
const holdSchema = z.object({
    formerKey: base64Of(keySchema),
    hasWalletPin: z.boolean(),
    until: timeSchema,
});

export const holdRoutes = {
    hold: {
        access: "login",
        input: z.object({}),
        method: "GET",
        output: z.object({ hold: holdSchema.nullable() }),
        path: "/me/hold",
        summary: "The hold that follows Start fresh, while it lasts",
    },
    liftByKey: {
        access: "device",
        input: z.object({ signature: base64Of(signatureSchema) }),
        method: "POST",
        output: z.object({}),
        path: "/me/hold/former-key",
        summary: "Lift the hold. The former account key signs the present one",
    },
    liftByPin: {
        access: "device",
        input: z.object({ pin: walletPinSchema }),
        method: "POST",
        output: z.object({}),
        path: "/me/hold/wallet-pin",
        summary: "Lift the hold with the wallet PIN",
    },
    notice: {
        access: "anyone",
        input: z.object({ formerKey: base64Of(keySchema), userId: idSchema }),
        method: "POST",
        output: z.object({ until: timeSchema.nullable() }),
        path: "/holds/:userId/notice",
        summary:
            "For a device that was signed out: until when its key can take the account back",
    },
} as const satisfies Record<string, Route>;

interface Succession {
    presentKey: Uint8Array;
    userId: string;
}

export function signSuccession(
    crypto: Primitives,
    formerSecret: Uint8Array,
    { presentKey, userId }: Succession,
): Uint8Array {
    return sign(
        crypto,
        formerSecret,
        context("succession", userId),
        presentKey,
    );
}

export function verifySuccession(
    crypto: Primitives,
    formerKey: Uint8Array,
    { presentKey, userId }: Succession,
    signature: Uint8Array,
): boolean {
    const purpose = context("succession", userId);
    return verify(crypto, formerKey, purpose, presentKey, signature);
}
