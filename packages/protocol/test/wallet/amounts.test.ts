import * as fc from "fast-check";
import { expect, test } from "vitest";

import { topUpAmountSchema } from "../../src/index.ts";

function read(typed, decimals = 2) {
    const { data, error } = topUpAmountSchema({
        code: "XXX",
        decimals,
    }).safeParse(typed);
    return data ?? error.issues[0].message;
}

test.each([
    ["12.5", 1250],
    ["12,50", 1250],
    [" １２．５ ", 1250],
    ["１２。５", 1250],
    ["១២", 1200],
    ["١٢٫٥", 1250],
    ["12.", 1200],
    ["1.10", 110],
    ["1 000", 100_000],
    ["1,000.00", 100_000],
    ["1.000,00", 100_000],
    ["1,000", "amount_ambiguous"],
    ["1.000", "amount_ambiguous"],
    ["1.2345", "amount_too_precise"],
    ["0.99", "top_up_range"],
    ["1000.01", "top_up_range"],
    ["", "amount_invalid"],
    [".", "amount_invalid"],
    ["-5", "amount_invalid"],
    ["1e2", "amount_invalid"],
    ["1 2", "amount_invalid"],
    ["1.2.3", "amount_invalid"],
    ["5²", "amount_invalid"],
    ["5½", "amount_invalid"],
])("%j reads as %j", (typed, expected) => {
    expect(read(typed)).toBe(expected);
});

test("a currency without fractions takes 1,000 as a thousand", () => {
    expect([read("1,000", 0), read("5.5", 0)]).toEqual([
        1000,
        "amount_too_precise",
    ]);
});

test("with three decimals, a trailing zero settles the ambiguity", () => {
    expect([read("1.234", 3), read("1.2340", 3)]).toEqual([
        "amount_ambiguous",
        1234,
    ]);
});

test("every amount in range reads back exactly, with a point or a comma", () => {
    fc.assert(
        fc.property(
            fc.integer({ max: 100_000, min: 100 }),
            fc.constantFrom(".", ","),
            (minor, mark) => {
                const typed = String(minor).replace(/\d\d$/, `${mark}$&`);
                expect(read(typed)).toBe(minor);
            },
        ),
        { seed: 8 },
    );
});
