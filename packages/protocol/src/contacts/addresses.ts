import {
    isSupportedCountry,
    parsePhoneNumberFromString,
} from "libphonenumber-js";

import { emailSchema, normalizeTyped, phoneSchema } from "../typed-input.ts";

/** An address book's number or e-mail address as accounts have it, or nothing if it is neither. */
export function readAddress(written: string, region = ""): string | undefined {
    if (written.includes("@")) return emailSchema.safeParse(written).data;
    const number = parsePhoneNumberFromString(
        normalizeTyped(written),
        isSupportedCountry(region) ? region : undefined,
    );
    return number?.isPossible()
        ? number.number
        : phoneSchema.safeParse(written).data;
}

export function regionOfNumber(phone: string): string | undefined {
    return parsePhoneNumberFromString(phone)?.country;
}
