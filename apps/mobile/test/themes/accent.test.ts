import { accentOf, accentSchema } from "../../src/screens/themes/themes";
import { palette } from "../../src/theme";

const LEVELS = ["00", "33", "66", "99", "cc", "ff"];

function brightness(color) {
    const weights = [0.2126, 0.7152, 0.0722];
    return Buffer.from(color.slice(1), "hex").reduce((sum, byte, at) => {
        const level = byte / 255;
        return (
            sum +
            weights[at] *
                (level <= 0.04045
                    ? level / 12.92
                    : ((level + 0.055) / 1.055) ** 2.4)
        );
    }, 0.05);
}

test("any accent keeps a contrast of 4.5, as a fill and as text", () => {
    for (const red of LEVELS)
        for (const green of LEVELS)
            for (const blue of LEVELS) {
                const { accent, accentText } = accentOf(
                    `#${red}${green}${blue}`,
                );
                expect(
                    brightness(palette.onAccent) / brightness(accent),
                ).toBeGreaterThanOrEqual(4.5);
                expect(
                    brightness(accentText) / brightness(palette.field),
                ).toBeGreaterThanOrEqual(4.5);
            }
});

test.each(["#ff8800", " FF8800 ", "#F80", "＃ｆｆ８８００"])(
    "%s is a colour",
    (typed) => {
        expect(accentSchema.parse(typed)).toBe("#ff8800");
    },
);

test.each([null, undefined, "from-a-newer-app", "#12", "constructor"])(
    "the theme %s is the standard one",
    (theme) => {
        expect(accentOf(theme)).toBe(palette);
    },
);
