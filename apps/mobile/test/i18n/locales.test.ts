import { readdirSync } from "node:fs";

import { languageFor, LANGUAGES } from "../../src/i18n/languages";
import en from "../../src/i18n/locales/en.json";

const PLURAL_FORMS = ["zero", "one", "two", "few", "many", "other"];
const COUNTS = Array.from({ length: 200 }, (_, count) => count);

const isPlural = (value) =>
    typeof value.other === "string" &&
    Object.keys(value).every((key) => PLURAL_FORMS.includes(key));
const placeholdersIn = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

/** Every string, or set of plural forms, by its dotted key. */
function flatten(group, prefix = "") {
    return Object.entries(group).flatMap(([key, value]) =>
        typeof value === "string" || isPlural(value)
            ? [[prefix + key, value]]
            : flatten(value, `${prefix}${key}.`),
    );
}

const english = new Map(flatten(en));

test("every file of strings belongs to a language", () => {
    const files = readdirSync(`${__dirname}/../../src/i18n/locales`);
    expect(files.sort()).toEqual(
        Object.keys(LANGUAGES)
            .map((tag) => `${tag}.json`)
            .sort(),
    );
});

describe.each(Object.keys(LANGUAGES))("%s", (language) => {
    const strings = new Map(
        flatten(require(`../../src/i18n/locales/${language}.json`)),
    );
    const forms = new Set([
        "other",
        ...COUNTS.map((count) => LANGUAGES[language].plural(count)),
    ]);

    test("has every string, and no others", () => {
        expect([...strings.keys()].sort()).toEqual([...english.keys()].sort());
    });

    test("has each plural form that it needs, and the same placeholders", () => {
        const faulty = [...english].filter(([key, source]) => {
            const wanted = placeholdersIn(source.other ?? source);
            const value = strings.get(key);
            const texts =
                typeof source === "string"
                    ? [["other", value]]
                    : [...forms].map((form) => [form, value?.[form]]);
            return texts.some(([form, text]) => {
                if (!text?.trim?.()) return true;
                // A form that stands for one number alone may spell it out.
                const isExact =
                    form !== "other" &&
                    COUNTS.filter(
                        (count) => LANGUAGES[language].plural(count) === form,
                    ).length === 1;
                const counted = (names) =>
                    names
                        .filter((name) => !isExact || name !== "%{count}")
                        .join();
                return counted(placeholdersIn(text)) !== counted(wanted);
            });
        });
        expect(faulty.map(([key]) => key)).toEqual([]);
    });
});

test.each([
    ["pt-BR", "pt"],
    ["zh-CN", "zh-Hans"],
    ["zh-Hans-HK", "zh-Hans"],
    ["zh-TW", "zh-Hant"],
    ["zh-Hant", "zh-Hant"],
    ["constructor", undefined],
])("a device set to %s gets %s", (tag, language) => {
    expect(languageFor(tag)).toBe(language);
});
