import AsyncStorage from "@react-native-async-storage/async-storage";
import { memoize } from "es-toolkit";
import { getCalendars, getLocales } from "expo-localization";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { createFormat, type Format } from "./format";
import { isLanguage, type Language } from "./languages";
import { createTranslate, type Translate } from "./translate";

const useChoice = create(
    persist((): { chosen: null | string } => ({ chosen: null }), {
        name: "language",
        storage: createJSONStorage(() => AsyncStorage),
        version: 1,
    }),
);

const localeFor = memoize((chosen: null | string) => {
    const deviceLocales = getLocales();
    const language =
        [chosen, ...deviceLocales.map(({ languageCode }) => languageCode)].find(
            isLanguage,
        ) ?? "en";
    // The device's region decides how dates and numbers are written in that language.
    const tag =
        deviceLocales.find(({ languageCode }) => languageCode === language)
            ?.languageTag ?? language;
    const t = createTranslate(language, tag);
    const format = createFormat(t, tag, getCalendars()[0].uses24hourClock);
    return { format, language, t };
});

/** For text made outside a component, such as a notification's. */
export function getT(): Translate {
    return localeFor(useChoice.getState().chosen).t;
}

/** Takes effect at once, and is remembered. */
export function setLanguage(language: Language): void {
    useChoice.setState({ chosen: language });
}

export function useFormat(): Format {
    return useChoice(({ chosen }) => localeFor(chosen).format);
}

/** The one chosen, or else the device's first that the app speaks. */
export function useLanguage(): Language {
    return useChoice(({ chosen }) => localeFor(chosen).language);
}

export function useT(): Translate {
    return useChoice(({ chosen }) => localeFor(chosen).t);
}
