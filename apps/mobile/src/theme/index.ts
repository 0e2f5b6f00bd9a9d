export {
    type Accent,
    AccentContext,
    accentFrom,
    useAccent,
    useTone,
} from "./accent";
export { MOTION_MS, radius, size, space } from "./metrics";
export { colorForId, palette, THEME_COLORS, type Tone, tones } from "./palette";
export { fonts, textStyles, type TextVariant, useAppFonts } from "./type";
