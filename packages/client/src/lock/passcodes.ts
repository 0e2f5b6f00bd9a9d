import { normalizeTyped } from "@ems/protocol";

import { ClientError } from "../errors.ts";

export const PIN_DIGITS = { max: 6, min: 4 };
const PASSCODE_LENGTH = { max: 128, min: 8 };

export type LockMethod = "passcode" | "pin";

/** Runs along which people pick: digits, the alphabet, keyboard rows and keypad columns. */
const RUNS = [
    "01234567890",
    "abcdefghijklmnopqrstuvwxyz",
    "qwertyuiopasdfghjklzxcvbnm",
    "1472580369",
    "13579",
    "24680",
];
const FAVOURITES =
    /^(?:1004|2001|112233|123321|159753|147852|789456|(?:password|passw0rd|iloveyou|letmein|qwerty)\d*)$/;
const YEAR = /^(?:19|20)\d\d$/;
const REPEATED = /^(.{1,4}?)\1+$/u;
const PAIRS = /^(?:(.)\1)+$/u;

/** A new PIN or passcode in the form that is hashed. */
export function checkedPasscode(method: LockMethod, typed: string): string {
    const passcode = normalizeTyped(typed);
    const { max, min } = method === "pin" ? PIN_DIGITS : PASSCODE_LENGTH;
    const fits = passcode.length >= min && passcode.length <= max;
    if (fits && (method === "passcode" || /^\d+$/.test(passcode)))
        return passcode;
    throw new ClientError(`${method}_invalid`);
}

/** Whether a stranger would try it among their first few guesses. */
export function isGuessable(typed: string): boolean {
    const passcode = normalizeTyped(typed).toLowerCase();
    const backwards = Array.from(passcode).reverse().join("");
    return (
        [FAVOURITES, YEAR, REPEATED, PAIRS].some((pattern) =>
            pattern.test(passcode),
        ) ||
        RUNS.some((run) => run.includes(passcode) || run.includes(backwards))
    );
}
