import type { Channel, LogLine, Profile } from "@ems/client";

import type { Translate } from "../../i18n";
import type { Charter } from "./useCharter";

import { reactionsSummary } from "../channels/reactions-summary";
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
            return {
                text: t("charters.log.found", { ...names, name: event.name }),
            };
        case "offer":
            return {
                text: t("charters.log.offer", {
                    ...names,
                    subject: nameOf(event.heir),
                }),
            };
        case "profile":
            return {
                detail: profileChanges(t, event.changed),
                text: t("charters.log.profile", { ...names, name: event.name }),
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
        case "settings":
            return {
                detail: settingsChanges(t, event.changed),
                text: t("charters.log.settings", names),
            };
        default:
            return { text: t(`charters.log.${event.type}`, names) };
    }
}

function profileChanges(
    t: Translate,
    { avatarId, description, handle, name }: Partial<Channel["profile"]>,
): string {
    return [
        name !== undefined &&
            t("charters.log.change", {
                setting: t("channels.form.name"),
                value: name,
            }),
        handle &&
            t("charters.log.change", {
                setting: t("charters.handle"),
                value: `@${handle}`,
            }),
        description !== undefined && t("channels.form.description"),
        avatarId !== undefined && t("charters.log.picture"),
    ]
        .filter(Boolean)
        .join(" · ");
}

function settingsChanges(
    t: Translate,
    { reactions, showAuthors }: Partial<Channel["settings"]>,
): string {
    return [
        reactions &&
            t("charters.log.change", {
                setting: t("channels.reactions.title"),
                value: reactionsSummary(t, reactions),
            }),
        showAuthors !== undefined &&
            t("charters.log.change", {
                setting: t("channels.info.showAuthors"),
                value: t(showAuthors ? "common.on" : "common.off"),
            }),
    ]
        .filter(Boolean)
        .join(" · ");
}
