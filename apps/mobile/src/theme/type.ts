import { ChivoMono_400Regular } from "@expo-google-fonts/chivo-mono/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Platform, type TextStyle } from "react-native";

const FONT_FILES = {
    ChivoMono_400Regular,
    Inter_400Regular,
    Inter_600SemiBold,
    SpaceGrotesk_700Bold,
};

/** In browsers: Noto Sans, for the scripts that the fonts above lack. */
export const SCRIPT_FONT = "NotoScript";

/** Phones find missing characters by themselves. A browser may pick a serif, or emoji with no colour. */
const WEB_FALLBACKS =
    '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", system-ui, sans-serif';

function family(name: keyof typeof FONT_FILES): string {
    return Platform.OS === "web"
        ? `${name}, ${SCRIPT_FONT}, ${WEB_FALLBACKS}`
        : name;
}

export const fonts = {
    display: family("SpaceGrotesk_700Bold"),
    mono: family("ChivoMono_400Regular"),
    regular: family("Inter_400Regular"),
    strong: family("Inter_600SemiBold"),
};

export const textStyles = {
    body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    code: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 26 },
    detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
    display: { fontFamily: fonts.display, fontSize: 28, lineHeight: 36 },
    figure: { fontFamily: fonts.mono, fontSize: 34, lineHeight: 44 },
    heading: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
    message: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    name: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
    preview: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
    section: {
        fontFamily: fonts.strong,
        fontSize: 12,
        letterSpacing: 1.2,
        lineHeight: 17,
        textTransform: "uppercase",
    },
    small: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
    subtitle: { fontFamily: fonts.display, fontSize: 20, lineHeight: 27 },
    title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Whether the app can draw. Fonts that fail to load leave the system's in their place. */
export function useAppFonts(): boolean {
    const [loaded, error] = useFonts({ ...FONT_FILES, ...Ionicons.font });
    return loaded || error !== null;
}
