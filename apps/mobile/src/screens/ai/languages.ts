import { getLocales } from "expo-localization";

/** What a chat can be translated into, each named as its speakers write it. */
export const TARGET_LANGUAGES = new Map([
    ["ar", "العربية"],
    ["de", "Deutsch"],
    ["en", "English"],
    ["es", "Español"],
    ["fil", "Filipino"],
    ["fr", "Français"],
    ["hi", "हिन्दी"],
    ["id", "Bahasa Indonesia"],
    ["it", "Italiano"],
    ["ja", "日本語"],
    ["km", "ខ្មែរ"],
    ["ko", "한국어"],
    ["ms", "Bahasa Melayu"],
    ["pt", "Português"],
    ["ru", "Русский"],
    ["th", "ไทย"],
    ["tr", "Türkçe"],
    ["vi", "Tiếng Việt"],
    ["zh-Hans", "简体中文"],
    ["zh-Hant", "繁體中文"],
]);

/** The device's own, even one that the app does not speak. */
export function deviceLanguage(): string {
    const [{ languageCode, languageTag }] = getLocales();
    if (languageCode !== "zh") return languageCode ?? "en";
    return /^zh-(Hant|TW|HK|MO)/.test(languageTag) ? "zh-Hant" : "zh-Hans";
}

export function languageName(tag: string): string {
    return TARGET_LANGUAGES.get(tag) ?? tag;
}
