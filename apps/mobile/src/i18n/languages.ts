import * as plurals from "make-plural/cardinals";

import en from "./locales/en.json";

interface LanguageEntry {
    load: () => Promise<{ default: object }>;
    name: string;
    plural: (count: number) => string;
}

const language = (
    name: string,
    plural: LanguageEntry["plural"],
    load: LanguageEntry["load"],
): LanguageEntry => ({ load, name, plural });

/** Each under its BCP 47 tag, and named as its speakers write it. Browsers fetch only the one in use. */
export const LANGUAGES = {
    de: language("Deutsch", plurals.de, () => import("./locales/de.json")),
    en: language("English", plurals.en, () => Promise.resolve({ default: en })),
    es: language("Español", plurals.es, () => import("./locales/es.json")),
    fr: language("Français", plurals.fr, () => import("./locales/fr.json")),
    id: language(
        "Bahasa Indonesia",
        plurals.id,
        () => import("./locales/id.json"),
    ),
    ja: language("日本語", plurals.ja, () => import("./locales/ja.json")),
    km: language("ខ្មែរ", plurals.km, () => import("./locales/km.json")),
    ko: language("한국어", plurals.ko, () => import("./locales/ko.json")),
    ms: language(
        "Bahasa Melayu",
        plurals.ms,
        () => import("./locales/ms.json"),
    ),
    pt: language("Português", plurals.pt, () => import("./locales/pt.json")),
    ru: language("Русский", plurals.ru, () => import("./locales/ru.json")),
    th: language("ไทย", plurals.th, () => import("./locales/th.json")),
    vi: language("Tiếng Việt", plurals.vi, () => import("./locales/vi.json")),
    "zh-Hans": language(
        "简体中文",
        plurals.zh,
        () => import("./locales/zh-Hans.json"),
    ),
    "zh-Hant": language(
        "繁體中文",
        plurals.zh,
        () => import("./locales/zh-Hant.json"),
    ),
};

export type Language = keyof typeof LANGUAGES;

/** The language that serves a device's tag, such as `pt-BR` or `zh-TW`. */
export function languageFor(tag: string): Language | undefined {
    const [code = ""] = tag.split("-");
    if (code === "zh") {
        return /^zh-(Hant|HK|MO|TW)/.test(tag) ? "zh-Hant" : "zh-Hans";
    }
    return Object.hasOwn(LANGUAGES, code) ? (code as Language) : undefined;
}
