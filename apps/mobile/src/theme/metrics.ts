export const space = {
    /** From the edge of the screen to its content. */
    gutter: 14,
    lg: 16,
    md: 12,
    sm: 8,
    xl: 24,
    xs: 4,
    xxl: 32,
} as const;

/** Buttons, fields and list rows are square, and take none of these. */
export const radius = { panel: 12, round: 999, tile: 9 } as const;

export const size = {
    /** The widest that the app grows on a tablet or a desktop. */
    column: 640,
    header: 56,
    /** The least that a thumb can hit. */
    target: 44,
} as const;

export const MOTION_MS = 160;
