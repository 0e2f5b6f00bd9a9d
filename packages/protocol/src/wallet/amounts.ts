import { z } from "zod";

import { normalizeTyped } from "../typed-input.ts";

/** An amount is a whole number of minor units: with 2 decimals, 1250 is 12.50. */
export const currencySchema = z.object({
    code: z.string().regex(/^[A-Z]{3}$/),
    decimals: z.int().min(0).max(4),
});

export type Currency = z.infer<typeof currencySchema>;

/** In major units. */
export const TOP_UP_RANGE = { max: 1000, min: 1 } as const;

const MAX_TYPED_LENGTH = 24;
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const GROUPED =
    /^(?<whole>[1-9]\d{0,2}(?<mark>[ ',.])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d+))?$/;

type Fault = "amount_ambiguous" | "amount_invalid" | "amount_too_precise";

export function isTopUpAmount(
    amountMinor: number,
    { decimals }: Currency,
): boolean {
    const major = amountMinor / 10 ** decimals;
    return major >= TOP_UP_RANGE.min && major <= TOP_UP_RANGE.max;
}

/** What someone typed as a top-up. Comes out in minor units. */
export function topUpAmountSchema(
    currency: Currency,
): z.ZodType<number, string> {
    return z.string().transform((typed, context) => {
        const amount = readAmount(typed, currency.decimals);
        if (typeof amount === "number" && isTopUpAmount(amount, currency))
            return amount;
        context.addIssue(typeof amount === "number" ? "top_up_range" : amount);
        return 0;
    });
}

/** Works on the digits as text, so that no amount is ever a binary fraction. */
function readAmount(typed: string, decimals: number): Fault | number {
    // Normalising would turn "5²" into 52.
    if (typed.trim().length > MAX_TYPED_LENGTH || /\p{No}/u.test(typed))
        return "amount_invalid";
    const text = normalizeTyped(typed)
        .replace(/[。٫]/g, ".")
        .replace(/[’٬]/g, "'")
        .replaceAll("、", ",");
    const plain = PLAIN.exec(text);
    const grouped = GROUPED.exec(text)?.groups;
    if (!plain && !grouped) return "amount_invalid";
    // "1,000" is a thousand in London and one in Berlin, unless the currency has no fractions.
    if (plain && grouped && decimals > 0) return "amount_ambiguous";

    const [whole = "", fraction = ""] = grouped
        ? [grouped["whole"]?.replace(/\D/g, ""), grouped["fraction"]]
        : [plain?.[1], plain?.[2]];
    if (/[1-9]/.test(fraction.slice(decimals))) return "amount_too_precise";
    return Number(whole + fraction.slice(0, decimals).padEnd(decimals, "0"));
}
