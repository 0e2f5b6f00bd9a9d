import { normalizeTyped } from "@ems/client";
import { z } from "zod";

import { type Accent, accentFrom, palette, THEME_COLORS } from "../../theme";
import { usePremium } from "../premium/usePremium";

export type Preset = keyof typeof THEME_COLORS;

/** Comes out as #rrggbb. */
export const accentSchema = z
    .string()
    .overwrite((typed) =>
        normalizeTyped(typed)
            .toLowerCase()
            .replace(/^#?/, "#")
            .replace(/^#(.)(.)(.)$/, "#$1$1$2$2$3$3"),
    )
    .regex(/^#[\da-f]{6}$/, "color_invalid");

export const PRESETS = Object.keys(THEME_COLORS) as Preset[];

export function accentOf(theme: null | string | undefined): Accent {
    const preset = presetOf(theme);
    if (preset === "crimson") return palette;
    return accentFrom(
        preset ? THEME_COLORS[preset] : accentSchema.parse(theme),
    );
}

/** Nothing for a custom accent. A theme that this app does not know is the standard one. */
export function presetOf(theme: null | string | undefined): Preset | undefined {
    const preset = PRESETS.find((name) => name === theme);
    if (preset) return preset;
    return accentSchema.safeParse(theme).success ? undefined : "crimson";
}

/** The one place that decides who may choose a colour of their own. */
export function useMayChooseAccent(): boolean {
    return usePremium().data?.hasPremium ?? false;
}
