import { foldText } from "@ems/client";
import { sortBy } from "es-toolkit";

import type { Language } from "../../../i18n";

export interface CatalogEmoji {
    emoji: string;
    label: string;
    /** Its label and tags, folded, with a space on each side of every word. */
    words: string;
}

/** As metro.transformer.js leaves it. */
interface Named {
    emoji: string;
    label: string;
    tags?: string[];
}

type Source = () => Promise<{ default: readonly Named[] }>;

const english: Source = () => import("emojibase-data/en/data.json");

const SOURCES: Record<Language, Source> = {
    de: () => import("emojibase-data/de/data.json"),
    en: english,
    es: () => import("emojibase-data/es/data.json"),
    fr: () => import("emojibase-data/fr/data.json"),
    id: english,
    ja: () => import("emojibase-data/ja/data.json"),
    km: english,
    ko: () => import("emojibase-data/ko/data.json"),
    ms: () => import("emojibase-data/ms/data.json"),
    pt: () => import("emojibase-data/pt/data.json"),
    ru: () => import("emojibase-data/ru/data.json"),
    th: () => import("emojibase-data/th/data.json"),
    vi: () => import("emojibase-data/vi/data.json"),
    "zh-Hans": () => import("emojibase-data/zh/data.json"),
    "zh-Hant": () => import("emojibase-data/zh-hant/data.json"),
};

/** Browsers fetch only this language's names. */
export async function loadCatalog(language: Language): Promise<CatalogEmoji[]> {
    return toCatalog((await SOURCES[language]()).default);
}

/** Whole words come first, then starts of words. A part counts too, since not every script has spaces. */
export function searchEmoji(
    catalog: readonly CatalogEmoji[],
    query: string,
): CatalogEmoji[] {
    const terms = fold(query).split(/\s+/).filter(Boolean);
    const lacks = (words: string, before: string, after: string) =>
        terms.some((term) => !words.includes(before + term + after));
    return sortBy(
        catalog.filter(({ words }) => !lacks(words, "", "")),
        [
            ({ words }) =>
                Number(lacks(words, " ", " ")) + Number(lacks(words, " ", "")),
        ],
    );
}

export function toCatalog(all: readonly Named[]): CatalogEmoji[] {
    return all.map(({ emoji, label, tags = [] }) => ({
        emoji,
        label,
        words: ` ${fold([emoji, label, ...tags].join(" "))} `,
    }));
}

/** Japanese is typed in hiragana, and many of its names are in katakana. */
function fold(text: string): string {
    return foldText(text).replace(/[ァ-ヶ]/g, (kana) =>
        String.fromCharCode(kana.charCodeAt(0) - 0x60),
    );
}
