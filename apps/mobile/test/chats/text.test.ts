import { searchEmoji, toCatalog } from "../../src/screens/chats/emoji/catalog";
import { excerpt } from "../../src/screens/chats/preview";
import { splitLinks } from "../../src/screens/chats/timeline/links";
import { toRows } from "../../src/screens/chats/timeline/rows";

test.each([
    ["See https://example.com/a_(b).", ["https://example.com/a_(b)"]],
    [
        "example.com, ann@example.com",
        ["https://example.com", "mailto:ann@example.com"],
    ],
    ["javascript:alert(1) file:///etc/hosts ems://join/x tel:123", []],
    ["version 1.2.3", []],
])("finds the links in %s, and keeps every character", (text, urls) => {
    const spans = splitLinks(text);
    expect(spans.flatMap(({ url }) => url ?? [])).toEqual(urls);
    expect(spans.map((span) => span.text).join("")).toBe(text);
});

test("an excerpt starts near the match, however the query was typed", () => {
    const text = `${"🚢".repeat(40)} meet at the Café`;
    expect(excerpt(text, " ＣＡＦＥ ")).toBe("…et at the Café");
    expect(excerpt("Café\nat eight", "eight")).toBe("Café at eight");
});

test("a run ends with its author, a pause, the day or the unread divider", () => {
    const at = (day, hour, minute) =>
        new Date(2027, 0, day, hour, minute).getTime();
    const entries = [
        { at: at(5, 9, 0), author: "ann", id: "first" },
        { at: at(5, 9, 4), author: "ann", id: "soon after" },
        { at: at(5, 9, 4), author: "bob", id: "other author" },
        { at: at(5, 23, 59), author: "bob", id: "after a pause" },
        { at: at(6, 0, 0), author: "bob", id: "next day" },
        { at: at(6, 0, 1), author: "bob", id: "unread" },
    ];
    const rows = toRows(entries, (entry) => entry, "unread");
    const idsWhere = (holds) => rows.filter(holds).map(({ id }) => id);
    expect(idsWhere((row) => !row.startsRun)).toEqual(["soon after"]);
    expect(idsWhere((row) => row.startsDay)).toEqual(["first", "next day"]);
});

jest.mock("expo/metro-config", () => ({ unstable_transformerPath: "node:os" }));

const emojiIn = (language) =>
    require("../../metro.transformer").trimEmoji(
        require(`emojibase-data/${language}/data.json`),
    );

test("the picker spells emoji as keyboards do, so that equal reactions add up", () => {
    const kept = emojiIn("en").map(({ emoji }) => emoji);
    expect(kept).toEqual(expect.arrayContaining(["\u{1f44d}", "\u2764\ufe0f"]));
    expect(
        kept.filter(
            (emoji) => !new RegExp("^\\p{RGI_Emoji}$", "v").test(emoji),
        ),
    ).toEqual([]);
});

test.each([
    ["en", " Thumbs UP", "👍"],
    ["en", "car", "🚗"],
    ["de", "KATZE", "🐈"],
    ["fr", "gateau", "🎂"],
    ["ja", "ねこ", "🐈"],
    ["en", "⛴️", "⛴"],
    ["th", "แมว", "🐈"],
    ["vi", "meo", "🐈"],
    ["zh-hant", "貓", "🐈"],
])("in %s, %s finds %s among the first", (language, query, emoji) => {
    const found = searchEmoji(toCatalog(emojiIn(language)), query).slice(0, 14);
    expect(found.map((each) => each.emoji).join("")).toContain(emoji);
});
