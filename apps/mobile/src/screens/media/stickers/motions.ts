import type { Motion, Pose } from "../../../platform/motion-types";

const turn = (degrees: number) => ({
    transform: [{ rotate: `${degrees}deg` }],
});
const grow = (scale: number) => ({ transform: [{ scale }] });
const slide = (across: number, down: number) => ({
    transform: [
        { translateX: `${across}%` as const },
        { translateY: `${down}%` as const },
    ],
});

/** Appears, travels down by this much of the sticker, and fades. */
function drift(ms: number, down: number): Motion {
    return {
        frames: {
            "0%": { opacity: 0, ...slide(0, -down / 2) },
            "30%": { opacity: 1 },
            "70%": { opacity: 1 },
            "100%": { opacity: 0, ...slide(0, down / 2) },
        },
        ms,
    };
}

/** Goes from one pose to the other and back. */
function swing(ms: number, from: Pose, to: Pose): Motion {
    return { frames: { "0%": from, "50%": to, "100%": from }, ms };
}

export const MOTIONS = {
    beat: swing(800, grow(0.9), grow(1.12)),
    breathe: swing(2800, grow(0.98), grow(1.02)),
    fall: drift(1100, 16),
    hop: swing(560, slide(0, 1), slide(0, -5)),
    rise: drift(2000, -12),
    shake: swing(620, slide(-3, 0), slide(3, 0)),
    sway: swing(1800, turn(-4), turn(4)),
    tremble: swing(200, slide(-0.8, 0), slide(0.8, 0)),
    twinkle: swing(1100, grow(0.4), grow(1.15)),
    wave: swing(640, turn(-14), turn(16)),
} satisfies Record<string, Motion>;
