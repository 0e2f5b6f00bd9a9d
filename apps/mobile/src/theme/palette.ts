export const palette = {
    /** As a fill, under white text. For text and icons use `accentText`. */
    accent: "#e70000",
    accentEdge: "rgba(231, 0, 0, 0.42)",
    accentText: "#ff6b6b",
    accentTint: "rgba(231, 0, 0, 0.18)",
    accentWash: "rgba(231, 0, 0, 0.08)",
    body: "#e4e4e7",
    card: "#0e0e10",
    cardEdge: "#1f1f22",
    danger: "#f9b4b2",
    field: "#18181b",
    hairline: "#27272a",
    hover: "rgba(255, 255, 255, 0.04)",
    link: "#8ab4ff",
    onAccent: "#ffffff",
    outline: "#3f3f46",
    page: "#09090b",
    panel: "#111113",
    scrim: "rgba(0, 0, 0, 0.72)",
    secondary: "#a1a1aa",
    success: "#8df5b0",
    title: "#f5f5f5",
} as const;

/** The accents that a chat can take, besides one of the user's own. */
export const THEME_COLORS = {
    crimson: palette.accent,
    ember: "#e8590c",
    forest: "#12a150",
    lagoon: "#0d9fb0",
    ocean: "#2f6bff",
    orchid: "#a23bec",
} as const;

/** The colours that text and icons may take. Each keeps 4.5:1 on every ground but the accent. */
export const tones = {
    accent: palette.accentText,
    body: palette.body,
    danger: palette.danger,
    /** Only on a light fill. */
    inverse: palette.page,
    link: palette.link,
    onAccent: palette.onAccent,
    secondary: palette.secondary,
    success: palette.success,
    title: palette.title,
} as const;

export type Tone = keyof typeof tones;

/** A steady colour for an id, dark enough at every hue for a white initial. */
export function colorForId(id: string): string {
    let hue = 0;
    for (const character of id)
        hue = (hue * 31 + character.charCodeAt(0)) % 359;
    const isBrightHue = hue > 35 && hue < 195;
    return `hsl(${hue}, 44%, ${isBrightHue ? 31 : 38}%)`;
}
