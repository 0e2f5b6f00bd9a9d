import type { Primitives } from "@ems/crypto";

import { context, sign, utf8ToBytes, verify } from "@ems/crypto";

import { digitCodeSchema } from "../typed-input.ts";

const PURPOSE = context("wallet-pin");

export const WALLET_PIN_DIGITS = 6;

export const walletPinSchema = digitCodeSchema(WALLET_PIN_DIGITS);

interface PinChoice {
    id: string;
    pin: string;
    userId: string;
}

/** A token is not enough to choose a PIN, since a locked device holds that outside its lock. */
export function signPinChoice(
    crypto: Primitives,
    secretKey: Uint8Array,
    choice: PinChoice,
): Uint8Array {
    return sign(crypto, secretKey, PURPOSE, bytesOf(choice));
}

export function verifyPinChoice(
    crypto: Primitives,
    accountKey: Uint8Array,
    choice: PinChoice,
    signature: Uint8Array,
): boolean {
    return verify(crypto, accountKey, PURPOSE, bytesOf(choice), signature);
}

function bytesOf({ id, pin, userId }: PinChoice): Uint8Array {
    return utf8ToBytes(`${userId} ${id} ${pin}`);
}
