import type { LogLine, Profile } from "@ems/client";

import type { Translate } from "../../i18n";
import type { Charter } from "./useCharter";

import { presetOf } from "./rights";

/** A line of the admin log as a sentence, with the particulars that do not fit in it. */
export function logText(
    t: Translate,
    kind: Charter["kind"],
    { actor, event }: LogLine,
): { detail?: string; text: string } {
    const nameOf = (profile: null | Profile) =>
        profile?.displayName ?? t("charters.log.someone");
    const names = { actor: actor?.displayName ?? t("charters.deletedAccount") };
    switch (event.type) {
        case "approve":
        case "ban":
        case "decline":
        case "remove":
        case "unban":
            return {
                text: t(`charters.log.${event.type}`, {
                    ...names,
                    subject: nameOf(event.subject),
                }),
            };
        case "delete":
        case "edit":
        case "pin":
        case "unpin":
            return { text: t(`charters.channel.log.${event.type}`, names) };
        case "found":
        case "profile":
            return {
                text: t(`charters.log.${event.type}`, {
                    ...names,
                    name: event.name,
                }),
            };
        case "offer":
            return {
                text: t("charters.log.offer", {
                    ...names,
                    subject: nameOf(event.heir),
                }),
            };
        case "role": {
            const values = { ...names, subject: nameOf(event.subject) };
            if (event.rights.length === 0)
                return {
                    text: t(
                        event.subject?.id === actor?.id
                            ? "charters.log.resign"
                            : "charters.log.dismiss",
                        values,
                    ),
                };
            const preset = presetOf(event.rights);
            return {
                detail: preset
                    ? t(`charters.role.${preset}`)
                    : event.rights
                          .map((right) => t(`charters.${kind}.rights.${right}`))
                          .join(" · "),
                text: t("charters.log.role", values),
            };
        }
        default:
            return { text: t(`charters.log.${event.type}`, names) };
    }
}
