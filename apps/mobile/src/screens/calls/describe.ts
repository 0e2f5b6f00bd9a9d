import type { CallLine } from "@ems/client";

import type { Translate } from "../../i18n";

const WORDS = {
    answered: { others: "incoming", own: "outgoing" },
    busy: { others: "missed", own: "busy" },
    declined: { others: "declined", own: "declined" },
    failed: { others: "failed", own: "failed" },
    missed: { others: "missed", own: "unanswered" },
} as const;

export function describeCall(
    t: Translate,
    { isOwn, result, video }: CallLine,
): string {
    const word = WORDS[result?.outcome ?? "answered"][isOwn ? "own" : "others"];
    return t(`calls.line.${word}.${video ? "video" : "voice"}`);
}
