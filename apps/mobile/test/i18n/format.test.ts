import { createFormat } from "../../src/i18n/format";
import en from "../../src/i18n/locales/en.json";
import { createTranslate, errorText } from "../../src/i18n/translate";

const t = createTranslate("en", "en-US", en);
const format = createFormat(t, "en-US", true);

afterEach(() => jest.useRealTimers());

test("picks the plural form, and writes numbers as the locale does", () => {
    expect(t("chats.newMessages", { count: 1 })).toBe("1 new message");
    expect(t("chats.newMessages", { count: 1284 })).toBe("1,284 new messages");
});

test("leaves what people wrote as it is", () => {
    expect(
        t("chats.quote.line", { name: "%{text} $&", text: "{{name}}" }),
    ).toBe("%{text} $& · {{name}}");
});

test("never shows the text of an error that it does not know", () => {
    const error = Object.assign(new Error("a secret"), { code: "constructor" });
    expect(errorText(t, error)).toBe(t("errors.unknown"));
});

test("counts days by the calendar", () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 6, 0, 5) });
    const lastNight = new Date(2027, 0, 5, 23, 55).getTime();
    expect(format.day(lastNight)).toBe("Yesterday");
    expect(format.recent(lastNight)).toBe("Tue");
    expect(format.recent(Date.now())).toBe("00:05");
    expect(format.recent(new Date(2026, 11, 30).getTime())).toBe("12/30/26");
});

test("writes durations, sizes and counts briefly", () => {
    expect([30_000, 60_000, 90_000, 7_200_000].map(format.duration)).toEqual([
        "30 seconds",
        "1 minute",
        "90 seconds",
        "2 hours",
    ]);
    expect([26_001, 3_723_000].map(format.clock)).toEqual(["0:27", "1:02:03"]);
    expect([999, 1536, 100 * 2 ** 20].map(format.size)).toEqual([
        "999 B",
        "1.5 KB",
        "100 MB",
    ]);
    expect(format.count(12_400)).toBe("12.4K");
});
