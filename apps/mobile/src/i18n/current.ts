import AsyncStorage from "@react-native-async-storage/async-storage";
import { getCalendars, getLocales } from "expo-localization";
import { create } from "zustand";

import { adoptScript } from "../platform/script";
import { createFormat, type Format } from "./format";
import { type Language, languageFor, LANGUAGES } from "./languages";
import en from "./locales/en.json";
import { createTranslate, type Translate } from "./translate";

const CHOICE_KEY = "language.v1";

interface Locale {
    format: Format;
    language: Language;
    t: Translate;
}

const useLocale = create(() => localeOf("en", en));

let wanted: Language | undefined;

/** For text made outside a component, such as a notification's. */
export function getT(): Translate {
    return useLocale.getState().t;
}

/** The one chosen before, or else the device's first that the app speaks. */
export async function restoreLanguage(): Promise<void> {
    const chosen = await AsyncStorage.getItem(CHOICE_KEY);
    const tags = [chosen ?? "", ...deviceTags()];
    await show(tags.map(languageFor).find(Boolean) ?? "en");
}

/** Takes effect at once, and is remembered. A browser that is offline may fail to fetch it. */
export async function setLanguage(language: Language): Promise<void> {
    if (await show(language)) await AsyncStorage.setItem(CHOICE_KEY, language);
}

export function useFormat(): Format {
    return useLocale(({ format }) => format);
}

export function useLanguage(): Language {
    return useLocale(({ language }) => language);
}

export function useT(): Translate {
    return useLocale(({ t }) => t);
}

function deviceTags(): string[] {
    return getLocales().map(({ languageTag }) => languageTag);
}

function localeOf(language: Language, strings: object): Locale {
    // The device's region decides how dates and numbers are written in that language.
    const tag =
        deviceTags().find((each) => languageFor(each) === language) ?? language;
    const t = createTranslate(language, tag, strings);
    const format = createFormat(t, tag, getCalendars()[0].uses24hourClock);
    return { format, language, t };
}

/** False if another language was asked for while this one loaded. */
async function show(language: Language): Promise<boolean> {
    wanted = language;
    const { default: strings } = await LANGUAGES[language].load();
    if (wanted !== language) return false;
    adoptScript(language);
    useLocale.setState(localeOf(language, strings));
    return true;
}
