import { type Right, RIGHTS, ROLE_PRESETS } from "@ems/client";
import { xor } from "es-toolkit";

import type { Translate } from "../../i18n";

export type Preset = keyof typeof ROLE_PRESETS;

export const PRESETS: readonly Preset[] = ["poster", "editor", "manager"];

/** Everyone writes in a group and nobody edits, so those two rights mean nothing there. */
export const RIGHTS_IN: Record<
    "channel" | "group",
    Record<"offered" | "usual", readonly Right[]>
> = {
    channel: { offered: RIGHTS, usual: ROLE_PRESETS.poster },
    group: {
        offered: ["delete", "manage", "settings", "appoint"],
        usual: ["delete", "manage"],
    },
};

export function presetOf(rights: readonly Right[]): Preset | undefined {
    return PRESETS.find(
        (preset) => xor(ROLE_PRESETS[preset], rights).length === 0,
    );
}

/** "Owner", a preset's name, or "Admin" for any other set of rights. */
export function roleName(
    t: Translate,
    { isOwner, rights }: { isOwner: boolean; rights: readonly Right[] },
): string {
    return t(
        `charters.role.${isOwner ? "owner" : (presetOf(rights) ?? "admin")}`,
    );
}
