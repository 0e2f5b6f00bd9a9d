import * as plurals from "make-plural/cardinals";

import { en } from "./locales/en";

/** Each under its BCP 47 tag, and named as its speakers write it. */
export const LANGUAGES = {
    en: { name: "English", plural: plurals.en, strings: en },
};

export type Language = keyof typeof LANGUAGES;

export function isLanguage(tag: unknown): tag is Language {
    return typeof tag === "string" && Object.hasOwn(LANGUAGES, tag);
}
