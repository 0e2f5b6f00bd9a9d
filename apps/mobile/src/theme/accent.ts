import { createContext, useContext } from "react";

import { palette, type Tone, tones } from "./palette";

export type Accent = Record<
    "accent" | "accentEdge" | "accentText" | "accentTint" | "accentWash",
    string
>;

type Rgb = number[];

const LEAST_CONTRAST = 4.5;
const STEPS = 50;

/** The accent of what is inside: the app's own, or a chat's theme. */
export const AccentContext = createContext<Accent>(palette);

/** Any colour, as #rrggbb, darkened to carry white text and lightened to be text itself. */
export function accentFrom(color: string): Accent {
    const rgb = toRgb(color);
    const faded = (opacity: number) => `rgba(${rgb.join(", ")}, ${opacity})`;
    return {
        accent: readableOn(toRgb(palette.onAccent), rgb, 0),
        accentEdge: faded(0.42),
        // The hairline is as light as any ground gets, even under a wash of white.
        accentText: readableOn(toRgb(palette.hairline), rgb, 255),
        accentTint: faded(0.18),
        accentWash: faded(0.08),
    };
}

export function useAccent(): Accent {
    return useContext(AccentContext);
}

export function useTone(tone: Tone): string {
    const { accentText } = useAccent();
    return tone === "accent" ? accentText : tones[tone];
}

/** As WCAG defines it. */
function contrast(one: Rgb, other: Rgb): number {
    const levels = [one, other].map((rgb) => luminance(rgb) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
}

function luminance(rgb: Rgb): number {
    const [red = 0, green = 0, blue = 0] = rgb.map((byte) => {
        const level = byte / 255;
        return level <= 0.04045
            ? level / 12.92
            : ((level + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Moves the colour towards black or white, no further than it must. */
function readableOn(other: Rgb, rgb: Rgb, towards: 0 | 255): string {
    let mixed = rgb;
    for (let step = 1; contrast(mixed, other) < LEAST_CONTRAST; step += 1)
        mixed = rgb.map((byte) =>
            Math.round(byte + ((towards - byte) * step) / STEPS),
        );
    return `#${mixed.map((byte) => byte.toString(16).padStart(2, "0")).join("")}`;
}

function toRgb(color: string): Rgb {
    return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}
