import messages from "./code-messages.json" with { type: "json" };

/** `{code}` and `{minutes}` are filled in. */
interface CodeStrings {
    body: string;
    sms: string;
    subject: string;
}

/** By language tag, in lower case. */
const STRINGS = new Map<string, CodeStrings>(Object.entries(messages));

/** In the closest language there is: `zh-Hant-TW`, then `zh-Hant`, then `zh`, then English. */
export function codeMessage(
    locale: string,
    code: string,
    minutes: number,
): CodeStrings {
    const subtags = locale.toLowerCase().split("-");
    const { body, sms, subject } =
        subtags
            .map((_, index) =>
                STRINGS.get(subtags.slice(0, index + 1).join("-")),
            )
            .findLast((strings) => strings !== undefined) ?? messages.en;
    const fill = (text: string): string =>
        text.replace("{code}", code).replace("{minutes}", String(minutes));
    return { body: fill(body), sms: fill(sms), subject };
}
