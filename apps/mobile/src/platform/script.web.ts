import { NotoSansJP_400Regular } from "@expo-google-fonts/noto-sans-jp/400Regular";
import { NotoSansKhmer_400Regular } from "@expo-google-fonts/noto-sans-khmer/400Regular";
import { NotoSansKR_400Regular } from "@expo-google-fonts/noto-sans-kr/400Regular";
import { NotoSansSC_400Regular } from "@expo-google-fonts/noto-sans-sc/400Regular";
import { NotoSansTC_400Regular } from "@expo-google-fonts/noto-sans-tc/400Regular";
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular";
import { Asset } from "expo-asset";

import { SCRIPT_FONT } from "../theme/type";

const EAST_ASIAN =
    "U+1100-11FF, U+2E80-9FFF, U+AC00-D7AF, U+F900-FAFF, U+FF00-FFEF";

/** Each is 5 to 11 MB and draws the same characters in its own way, so only the chosen one is used. */
const EAST_ASIAN_FONTS: Partial<Record<string, number>> = {
    ja: NotoSansJP_400Regular,
    ko: NotoSansKR_400Regular,
    "zh-Hans": NotoSansSC_400Regular,
    "zh-Hant": NotoSansTC_400Regular,
};

let eastAsianFace: FontFace | undefined;

addFace(NotoSansThai_400Regular, "U+0E00-0E7F");
addFace(NotoSansKhmer_400Regular, "U+1780-17FF, U+19E0-19FF");

export function adoptScript(language: string): void {
    document.documentElement.lang = language;
    if (eastAsianFace) document.fonts.delete(eastAsianFace);
    const file = EAST_ASIAN_FONTS[language];
    eastAsianFace = file === undefined ? undefined : addFace(file, EAST_ASIAN);
}

/** The browser fetches it when the page first shows a character in its range. */
function addFace(file: number, unicodeRange: string): FontFace {
    const source = `url("${Asset.fromModule(file).uri}")`;
    const face = new FontFace(SCRIPT_FONT, source, {
        display: "swap",
        unicodeRange,
    });
    document.fonts.add(face);
    return face;
}
