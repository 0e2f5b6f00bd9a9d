import phrases from "./phrases.json" with { type: "json" };

/** What the bot says by itself. `{keyword}`, `{name}` and `{titles}` are filled in. */
export type Phrase = (
    key: keyof typeof phrases.en,
    values?: Record<string, string>,
) => string;

/** By language tag, in lower case. */
const STRINGS = new Map(Object.entries(phrases));

/** In the owner's language, or the closest there is. */
export function phrasesIn(locale: string): Phrase {
    const tag = locale.toLowerCase();
    const strings =
        STRINGS.get(tag) ?? STRINGS.get(tag.replace(/-.*/, "")) ?? phrases.en;
    return (key, values = {}) =>
        strings[key].replace(
            /\{(\w+)\}/g,
            (_, name: string) => values[name] ?? "",
        );
}
