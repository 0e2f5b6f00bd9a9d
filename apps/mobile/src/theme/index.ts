export { MOTION_MS, radius, size, space } from "./metrics";
export { colorForId, palette, type Tone, tones } from "./palette";
export { fonts, textStyles, type TextVariant, useAppFonts } from "./type";
