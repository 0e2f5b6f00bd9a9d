/** `{code}` and `{minutes}` are filled in. */
interface CodeStrings {
    body: string;
    sms: string;
    subject: string;
}

const ENGLISH: CodeStrings = {
    body: "Your sign-in code for Encrypted Messaging Super is {code}.\n\nIt expires in {minutes} minutes. Never share it. If you did not ask for it, ignore this message.",
    sms: "{code} is your Encrypted Messaging Super code. Never share it.",
    subject: "Your sign-in code",
};

/** By language tag, in lower case. */
const STRINGS = new Map<string, CodeStrings>([["en", ENGLISH]]);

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
            .findLast((strings) => strings !== undefined) ?? ENGLISH;
    const fill = (text: string): string =>
        text.replace("{code}", code).replace("{minutes}", String(minutes));
    return { body: fill(body), sms: fill(sms), subject };
}
