import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

import { LIMITS } from "./limits.ts";

/*
 * What people type, declared once for the forms and the server. Each message is a key under
 * `invalid` in the app's strings.
 */

const MAX_TYPED_LENGTH = 1000;
const DIGIT = /\p{Nd}/u;

/** For comparing and searching: also blind to case, and to accents on Latin letters. */
export function foldText(text: string): string {
    return text
        .normalize("NFKD")
        .replace(/[\u0300-\u036f]/g, "")
        .normalize("NFC")
        .toLowerCase()
        .replaceAll("đ", "d");
}

/** Full-width forms and every script's digits become ASCII; invisible marks and outer spaces go. */
export function normalizeTyped(text: string): string {
    return text
        .normalize("NFKC")
        .replace(/\p{Cf}/gu, "")
        .replace(/\p{Nd}/gu, asciiDigit)
        .trim();
}

/** Unicode lays out each script's digits from zero to nine, in runs of ten. */
function asciiDigit(digit: string): string {
    const codePoint = digit.codePointAt(0) ?? 0;
    let zero = codePoint;
    while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
    return String((codePoint - zero) % 10);
}

function typedText(tooLong: string): z.ZodString {
    return z
        .string()
        .max(MAX_TYPED_LENGTH, { abort: true, error: tooLong })
        .overwrite(normalizeTyped);
}

export const emailSchema = typedText("email_invalid")
    .toLowerCase()
    .max(254, "email_invalid")
    .regex(z.regexes.html5Email, "email_invalid")
    .regex(/@.+\../, "email_invalid");

/** Comes out in E.164. */
export const phoneSchema = typedText("phone_invalid")
    .overwrite((text) => text.replace(/^00/, "+"))
    .regex(/^\(?\+/, { abort: true, error: "phone_needs_country" })
    .overwrite(
        (text) => parsePhoneNumberFromString(text)?.number.toString() ?? "",
    )
    .refine(
        (number) => parsePhoneNumberFromString(number)?.isPossible(),
        "phone_invalid",
    );

export const handleSchema = typedText("handle_too_long")
    .overwrite((text) => text.replace(/^@/, "").toLowerCase())
    .min(LIMITS.handleLength.min, "handle_too_short")
    .max(LIMITS.handleLength.max, "handle_too_long")
    .regex(/^[a-z][a-z0-9_]*$/, "handle_characters");

/** A code of this many digits, however it was spaced. */
export function digitCodeSchema(digits: number): z.ZodString {
    return typedText("code_invalid")
        .overwrite((text) => text.replace(/[\s\p{Pd}]/gu, ""))
        .regex(new RegExp(`^\\d{${digits}}$`), "code_invalid");
}

/** As `proseSchema`, on one line. */
export function lineSchema(maxLength: number): z.ZodString {
    return proseSchema(maxLength).overwrite((text) =>
        text.replace(/\s+/g, " "),
    );
}

/** One visible line, kept as written but for spacing and marks that could reverse its neighbours. */
export function nameSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .max(MAX_TYPED_LENGTH, { abort: true, error: "name_too_long" })
        .overwrite((text) =>
            text
                .normalize("NFC")
                .replace(/[\u202a-\u202e\u2066-\u2069]/g, "")
                .replace(/[\s\p{Cc}]+/gu, " ")
                .trim(),
        )
        .regex(/[^\s\p{Cf}]/u, "name_required")
        .max(maxLength, "name_too_long");
}

/** Writing of any number of lines, with plain line breaks and no control characters. */
export function proseSchema(
    maxLength: number,
    tooLong = "text_too_long",
): z.ZodString {
    return z
        .string()
        .overwrite((text) =>
            text
                .replace(/\r\n?|[\v\f\u0085]/g, "\n")
                .replace(/[^\P{Cc}\n\t]/gu, "")
                .trim(),
        )
        .min(1, "text_required")
        .max(maxLength, tooLong);
}

export const emojiSchema = z
    .string()
    .max(32)
    .regex(
        /^(?=.*[\p{Extended_Pictographic}\p{Regional_Indicator}\u20e3])[\p{Extended_Pictographic}\p{Emoji_Component}]+$/u,
        "emoji_invalid",
    );
