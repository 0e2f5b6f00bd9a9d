/* SVG pieces on a canvas of 100 by 100, from which the pack draws its one character: a red panda. */

export const INK = "#2b1712";
const FUR = "#f0703a";
export const CREAM = "#fff3e2";
export const RED = "#ff3b4e";
export const GOLD = "#ffd23f";
export const BLUE = "#6cc6ff";
export const GREEN = "#35c878";

const DARK_FUR = "#a63d1c";

/** The piece, and its mirror image on the other side of the face. */
export function both(piece: string): string {
    return `${piece}<g transform="translate(100 0) scale(-1 1)">${piece}</g>`;
}

export function fill(path: string, color: string): string {
    return `<path d="${path}" fill="${color}" stroke="${color}" stroke-linejoin="round"/>`;
}

export function line(path: string, color = INK, width = 2.6): string {
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function oval(
    x: number,
    y: number,
    rx: number,
    ry: number,
    color: string,
): string {
    return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${color}"/>`;
}

function stamp(
    path: string,
): (x: number, y: number, scale: number, color: string) => string {
    return (x, y, scale, color) =>
        `<g transform="translate(${x} ${y}) scale(${scale})">${fill(path, color)}</g>`;
}

export const drop = stamp("M0-6C3-1 4 0 4 2A4 4 0 0 1-4 2C-4 0-3-1 0-6Z");
export const heart = stamp("M0 7C-13-2-6-11 0-4C6-11 13-2 0 7Z");
export const sparkle = stamp("M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z");

export function eye(x: number, size = 4.2): string {
    return (
        oval(x, 55, size, size * 1.1, INK) +
        oval(x + size / 3, 55 - size / 2.5, size / 3, size / 3, "#fff")
    );
}

export function head(fur = FUR): string {
    return [
        both(
            fill("M17 48Q8 26 17 19Q32 18 40 33Z", CREAM) +
                fill("M21 42Q15 29 20 25Q29 25 34 35Z", DARK_FUR),
        ),
        fill(
            "M50 28C72 28 84 42 86 58L90 66L85 67C80 82 66 87 50 87C34 87 20 82 15 67L10 66L14 58C16 42 28 28 50 28Z",
            fur,
        ),
        both(
            fill(
                "M15 66C18 58 27 58 29 65C30 71 31 76 35 83C25 80 18 75 15 66Z",
                CREAM,
            ),
        ),
        both(oval(38, 44, 4.5, 2.8, CREAM)),
        oval(50, 72, 15, 13, CREAM),
        fill("M46 63Q50 61.5 54 63Q53 67 50 67.5Q47 67 46 63Z", INK),
    ].join("");
}

export function paw(x: number, y: number): string {
    const toes = [-4.5, 0, 4.5].map((across) =>
        oval(x + across, y - (across ? 3 : 5), 1.6, 1.9, "#ffb3a0"),
    );
    return (
        oval(x, y, 9, 9.5, DARK_FUR) +
        oval(x, y + 2.5, 3.8, 3, "#ffb3a0") +
        toes.join("")
    );
}

export const EYES = {
    glad: both(line("M31 57Q36 49 41 57")),
    open: eye(36) + eye(64),
    shut: both(line("M31 54Q36 60 41 54")),
    tight: both(line("M32 51L40 55L32 59")),
};

export const MOUTHS = {
    frown: line("M44 77Q50 71 56 77"),
    grin:
        fill("M42 71H58Q57 82 50 82Q43 82 42 71Z", INK) +
        oval(50, 79, 4.4, 2.8, "#ff7b8a"),
    round: oval(50, 76, 4, 5, INK),
    smile: line("M43 72Q46.5 76 50 71Q53.5 76 57 72", INK, 2.2),
};
