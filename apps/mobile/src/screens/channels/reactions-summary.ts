import type { Channel } from "@ems/client";

import type { Translate } from "../../i18n";

const EMOJI_SHOWN = 3;

export function reactionsSummary(
    t: Translate,
    reactions: Channel["settings"]["reactions"],
): string {
    if (reactions === "all") return t("channels.reactions.all.label");
    if (reactions.length === 0) return t("common.off");
    const shown = reactions.slice(0, EMOJI_SHOWN).join(" ");
    return reactions.length > EMOJI_SHOWN
        ? `${shown} +${reactions.length - EMOJI_SHOWN}`
        : shown;
}
