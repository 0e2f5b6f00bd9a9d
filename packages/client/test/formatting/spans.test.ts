import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { formatSpans, withoutMarks } from "../../src/formatting/spans.ts";

const RUNS = { numRuns: 500, seed: 3 };

function sketch(source) {
    return formatSpans(source)
        .map(({ bold, code, italic, text, url }) => {
            const flags = `${bold ? "b" : ""}${italic ? "i" : ""}${code ? "c" : ""}${url ?? ""}`;
            return flags ? `<${flags}|${text}>` : text;
        })
        .join("");
}

const soupOf = (...parts) =>
    fc
        .array(fc.constantFrom(...parts), { maxLength: 40, size: "max" })
        .map((all) => all.join(""));

describe("formatting", () => {
    it.each([
        ["**Pier 3** is closed", "<b|Pier 3> is closed"],
        ["_soon_ and *now*", "<i|soon> and <i|now>"],
        ["***both***", "<bi|both>"],
        ["**bold _and_ more**", "<b|bold ><bi|and><b| more>"],
        ["**two\nlines**", "<b|two\nlines>"],
        ["type `**a** _b_`", "type <c|**a** _b_>"],
        ["```\nline 1\nline 2\n```", "<c|line 1\nline 2>"],
        [
            "明日は**休み**です。_注意_してね",
            "明日は<b|休み>です。<i|注意>してね",
        ],
        ["**https://a.example/x_y**", "<b|https://a.example/x_y>"],
        [
            "[Times](https://A.example/t_(1))!",
            "<https://A.example/t_(1)|Times (a.example)>!",
        ],
        [
            "[bank.example](https://evil.example)",
            "<https://evil.example|bank.example (evil.example)>",
        ],
        ["\u202eelpmaxe.knab", "elpmaxe.knab"],
    ])("reads %j", (source, expected) => {
        expect(sketch(source)).toBe(expected);
    });

    it.each([
        "2*3*4 and 2 * 3 * 4",
        "snake_case_name, __init__ and tiếng_việt_đẹp",
        "* one\n* two",
        "**never closed",
        "*across\n\nparagraphs*",
        "¯\\_(ツ)_/¯",
        "https://a.example/?q=_a_&r=**b**&s and b.example/_c_/d",
        "[x](javascript:alert(1))",
        "[x](https://bank.example@evil.example)",
        "****",
    ])("leaves %j as it was typed", (source) => {
        expect(sketch(source)).toBe(source);
    });

    it("gives back the style of every word that was marked", () => {
        const word = fc.record({
            bold: fc.boolean(),
            code: fc.boolean(),
            italic: fc.boolean(),
            text: fc.stringMatching(/^[a-z0-9é港ก]{1,8}$/),
        });
        const wrap = (on, mark, text) => (on ? mark + text + mark : text);
        fc.assert(
            fc.property(fc.array(word), (words) => {
                const source = words
                    .map(({ bold, code, italic, text }) =>
                        wrap(
                            bold,
                            "**",
                            wrap(italic, "_", wrap(code, "`", text)),
                        ),
                    )
                    .join(" ");
                const read = formatSpans(source).flatMap((span) =>
                    span.text
                        .split(" ")
                        .filter(Boolean)
                        .map((text) => ({ ...span, text })),
                );
                expect(read).toEqual(words);
            }),
            RUNS,
        );
    });

    it("drops nothing but marks", () => {
        const words = (text) => text.replace(/[*_`\n]/g, "");
        fc.assert(
            fc.property(
                soupOf(
                    "*",
                    "**",
                    "_",
                    "`",
                    "```",
                    " ",
                    "\n",
                    "a",
                    "港",
                    "😀",
                    "://",
                    "[",
                ),
                (source) => {
                    expect(words(withoutMarks(source))).toBe(words(source));
                },
            ),
            RUNS,
        );
    });

    it("always shows the host that a browser would open", () => {
        const address = soupOf(
            "a.example",
            "b.example",
            "@",
            "\\",
            "/",
            ":",
            "80",
            "#",
            "?",
            "%2f",
        ).map((rest) => rest.slice(0, 30));
        fc.assert(
            fc.property(fc.string(), address, (label, rest) => {
                for (const { text, url } of formatSpans(
                    `[${label}](https://c.example${rest})`,
                )) {
                    if (url && URL.canParse(url))
                        expect(
                            text.endsWith(` (${new URL(url).hostname})`),
                        ).toBe(true);
                }
            }),
            RUNS,
        );
    });

    // A quadratic scan of a million characters would outlast any timeout.
    it.each([
        "[",
        "[a](https://a/",
        "[a](https://a/(",
        "*a ",
        "_",
        "`\n",
        "```a",
        "://",
        "://*",
    ])("gets through a flood of %j", (unit) => {
        const source = unit.repeat(Math.ceil(1e6 / unit.length));
        expect(withoutMarks(source).length).toBeGreaterThan(0);
    });
});
