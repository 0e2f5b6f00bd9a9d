/** What the bot says by itself. `{keyword}`, `{name}` and `{titles}` are filled in. */
const ENGLISH = {
    automated:
        "This is an automated assistant. The business's support service reads this chat. Send “{keyword}” to reach a person.",
    escalated: "I've asked a person to take over. They will answer here.",
    handedBack: "You're back with the automated assistant.",
    noMatch:
        "I don't have an answer to that. Send “{keyword}” to reach a person.",
    source: "Source: {titles}",
    takenOver: "A person has taken over this chat.",
    waiting: "{name} is waiting for you. Open Me, then Business, then Inbox.",
};

export type Phrase = (
    key: keyof typeof ENGLISH,
    values?: Record<string, string>,
) => string;

/** By language tag, in lower case. */
const STRINGS = new Map<string, typeof ENGLISH>([["en", ENGLISH]]);

/** In the owner's language, or the closest there is. */
export function phrasesIn(locale: string): Phrase {
    const tag = locale.toLowerCase();
    const strings =
        STRINGS.get(tag) ?? STRINGS.get(tag.replace(/-.*/, "")) ?? ENGLISH;
    return (key, values = {}) =>
        strings[key].replace(
            /\{(\w+)\}/g,
            (_, name: string) => values[name] ?? "",
        );
}
