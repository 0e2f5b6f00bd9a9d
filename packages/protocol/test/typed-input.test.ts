import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
    displayNameSchema,
    emailSchema,
    emojiSchema,
    foldText,
    handleSchema,
    phoneSchema,
    signInCodeSchema,
} from "../src/index.ts";

const schemas = {
    code: signInCodeSchema,
    email: emailSchema,
    handle: handleSchema,
    name: displayNameSchema,
    phone: phoneSchema,
};

test.each([
    ["email", " Ann@Example.COM ", "ann@example.com"],
    ["email", "\ufeffａｎｎ＠ｅｘａｍｐｌｅ．ｃｏｍ\r\n", "ann@example.com"],
    ["phone", "+855 12 345 678", "+85512345678"],
    ["phone", "＋８５５ １２ ３４５ ６７８", "+85512345678"],
    ["phone", "+៨៥៥ ០១២ ៣៤៥ ៦៧៨", "+85512345678"],
    ["phone", "00855-12-345-678", "+85512345678"],
    ["phone", "\u202a+44 (0)20 7946 0018\u202c", "+442079460018"],
    ["handle", " @Ann ", "ann"],
    ["handle", "＠Ａｎｎ＿２", "ann_2"],
    ["code", "１２３ ４５６", "123456"],
    ["code", "๑๒๓-๔๕๖", "123456"],
    ["name", "  Ann \n Lee\u202e ", "Ann Lee"],
    ["name", "👩‍👩‍👧 Ｙｕｉ", "👩‍👩‍👧 Ｙｕｉ"],
])("the %s %j is read as %j", (kind, typed, meant) => {
    expect(schemas[kind].parse(typed)).toBe(meant);
});

test.each([
    ["email", "ann@example", "email_invalid"],
    ["email", "ann@example.com\r\nBcc: bob@example.com", "email_invalid"],
    ["phone", "012 345 678", "phone_needs_country"],
    ["phone", "+855 12", "phone_invalid"],
    ["handle", "an", "handle_too_short"],
    ["handle", "аnn", "handle_characters"],
    ["code", "12345", "code_invalid"],
    ["name", " \u200b ", "name_required"],
    ["name", "x".repeat(65), "name_too_long"],
])("the %s %j is refused with %s", (kind, typed, message) => {
    expect(schemas[kind].safeParse(typed).error.issues[0].message).toBe(
        message,
    );
});

test("what the form accepts, the server reads the same way again", () => {
    const typed = fc.oneof(
        fc.string({ unit: "binary" }),
        fc.emailAddress(),
        fc.stringMatching(/^[+＋0][0-9 ]{6,14}$/),
        fc.stringMatching(/^@?[A-Za-z_]{2,9}$/),
    );
    fc.assert(
        fc.property(typed, (text) => {
            for (const schema of Object.values(schemas)) {
                const { data, success } = schema.safeParse(text);
                if (success) expect(schema.parse(data)).toBe(data);
            }
        }),
        { numRuns: 500, seed: 5 },
    );
});

test("a reaction is an emoji and nothing else", () => {
    for (const emoji of ["👍🏽", "❤️", "🇰🇭", "1️⃣", "👩‍👩‍👧"])
        expect(emojiSchema.parse(emoji)).toBe(emoji);
    for (const text of ["", "1", "ok", "👍 ok"])
        expect(emojiSchema.safeParse(text).success).toBe(false);
});

test("folding ignores case, width and Latin accents, and keeps other scripts' marks", () => {
    expect(foldText("ＣＡＦÉ Đà Nẵng")).toBe("cafe da nang");
    expect(foldText("ｶﾞ 한국 น้ำ")).toBe(foldText("ガ 한국 น้ำ"));
    expect(foldText("ガ")).not.toBe(foldText("カ"));
});
