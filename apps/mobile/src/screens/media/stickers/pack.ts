import type { MOTIONS } from "./motions";

import {
    BLUE,
    both,
    CREAM,
    drop,
    eye,
    EYES,
    fill,
    GOLD,
    GREEN,
    head,
    heart,
    INK,
    line,
    MOUTHS,
    oval,
    paw,
    RED,
    sparkle,
} from "./shapes";

/** A drawing, how it moves, and the point that it turns and grows about. */
export type Layer = [
    svg: string,
    motion: keyof typeof MOTIONS,
    origin?: string,
];

const LILAC = "#b79cff";

const zee = (x: number, y: number, side: number) =>
    line(`M${x} ${y}h${side}l${-side} ${side}h${side}`, BLUE, 2.4);

const badge = (color: string, mark: string) =>
    oval(80, 80, 15, 15, color) + line(mark, "#fff", 4.5);

/** A message carries only the name, so a name is never reused for another picture. */
export const PACK = {
    angry: [
        [
            head("#f2452e") +
                EYES.open +
                both(line("M30 46L42 52", INK, 3.2)) +
                MOUTHS.frown,
            "tremble",
        ],
        [
            line(
                "M46 8Q47 13 42 13M54 8Q53 13 58 13M42 19Q47 19 46 24M58 19Q53 19 54 24",
                RED,
                3,
            ),
            "beat",
            "50% 16%",
        ],
    ],
    coffee: [
        [
            head() +
                EYES.glad +
                MOUTHS.smile +
                line("M87 79C97 78 97 91 86 90", BLUE, 3.4) +
                fill("M64 74H88V88Q88 96 80 96H72Q64 96 64 88Z", BLUE) +
                oval(76, 74, 12, 3, "#5a3220") +
                heart(76, 86, 0.55, "#fff"),
            "breathe",
        ],
        [
            line(
                "M72 67C68 63 76 60 72 55M81 67C77 63 85 60 81 55",
                "#fff",
                2.2,
            ),
            "rise",
        ],
    ],
    cool: [
        [
            head() +
                both(fill("M25 49H46Q46 62 35 62Q26 62 25 49Z", INK)) +
                line("M19 50H81", INK, 3) +
                line("M31 57L35 52M60 57L64 52", CREAM, 1.6) +
                line("M44 74Q52 78 58 71"),
            "sway",
        ],
        [sparkle(86, 40, 1.3, GOLD), "twinkle", "86% 40%"],
    ],
    cry: [
        [
            head() +
                EYES.shut +
                MOUTHS.frown +
                both(line("M33 61V68", BLUE, 4.5)),
            "tremble",
        ],
        [both(drop(32, 80, 1.1, BLUE)), "fall"],
    ],
    hello: [
        [head() + EYES.open + MOUTHS.grin, "sway"],
        [paw(86, 72), "wave", "80% 100%"],
    ],
    laugh: [
        [head() + EYES.tight + MOUTHS.grin, "hop"],
        [
            both(
                `<g transform="rotate(55 17 58)">${drop(17, 58, 1.3, BLUE)}</g>`,
            ),
            "beat",
            "50% 55%",
        ],
    ],
    love: [
        [head() + EYES.glad + MOUTHS.smile, "sway"],
        [heart(50, 88, 1.5, RED), "beat", "50% 88%"],
        [heart(40, 14, 0.7, RED) + heart(60, 11, 0.9, "#ff8fa3"), "rise"],
    ],
    no: [
        [head() + EYES.shut + line("M45 75H55"), "shake"],
        [badge(RED, "M74 74L86 86M86 74L74 86"), "breathe", "80% 80%"],
    ],
    party: [
        [
            head() +
                EYES.glad +
                MOUTHS.grin +
                fill("M39 32L52 9L61 33Q50 37 39 32Z", LILAC) +
                line("M44 24L58 27M48 17L55 19", GOLD) +
                oval(52, 9, 3.5, 3.5, GOLD),
            "hop",
        ],
        [
            line("M7 14l3 4M91 44l3-3", GOLD, 3) +
                line("M30 9l4-2M6 78l4 3", GREEN, 3) +
                line("M72 10l3 3M5 48l2-4", BLUE, 3) +
                line("M93 16l-2 4M92 82l3 3", RED, 3),
            "fall",
        ],
    ],
    secret: [
        [head() + eye(36) + line("M68 52L60 56L69 58") + MOUTHS.smile, "sway"],
        [
            line("M73 78V72A7 7 0 0 1 87 72V78", "#d4d4d8", 3.6) +
                fill("M69 77H91V94H69Z", GOLD) +
                oval(80, 84, 2.4, 2.4, INK) +
                line("M80 85V89"),
            "wave",
            "80% 66%",
        ],
    ],
    sleep: [
        [
            `<g transform="rotate(-9 50 70)">${head() + EYES.shut + oval(50, 75, 2.4, 2.8, INK)}</g>`,
            "breathe",
        ],
        [zee(42, 17, 5) + zee(53, 8, 8), "rise"],
    ],
    think: [
        [
            head() +
                EYES.open +
                line("M59 46Q64 42 70 46") +
                line("M46 75L55 73") +
                paw(62, 87),
            "sway",
        ],
        [
            line(
                "M45 9C46 2 58 3 56 10C55 14 50 13 50 18M50 23.5V24",
                GOLD,
                3.2,
            ),
            "wave",
            "50% 26%",
        ],
    ],
    wow: [
        [
            head() +
                both(oval(36, 55, 7.5, 8, "#fff")) +
                eye(36, 3.6) +
                eye(64, 3.6) +
                MOUTHS.round +
                paw(22, 82) +
                paw(78, 82),
            "breathe",
        ],
        [
            line("M50 8V19M38 11L42 20M62 11L58 20", GOLD, 3.2),
            "beat",
            "50% 26%",
        ],
    ],
    yes: [
        [head() + EYES.glad + MOUTHS.grin, "hop"],
        [badge(GREEN, "M73 80L78 86L88 74"), "beat", "80% 80%"],
    ],
} satisfies Record<string, Layer[]>;

export type StickerName = keyof typeof PACK;

/** False for a sticker from a newer app. */
export function isStickerName(name: string): name is StickerName {
    return Object.hasOwn(PACK, name);
}
