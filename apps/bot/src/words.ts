import { foldText, normalizeTyped } from "@ems/client";

const WORDS = new Intl.Segmenter("en", { granularity: "word" });

/** Scripts that put no spaces between words, and Korean, which joins particles to them. */
const UNSPACED =
    /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Khmer}\p{sc=Lao}\p{sc=Myanmar}]/u;
const RUNS = new RegExp(
    `(?:${UNSPACED.source})+|(?:(?!${UNSPACED.source})[\\p{L}\\p{M}\\p{N}])+`,
    "gu",
);
const HANGUL = /^\p{sc=Hangul}+$/u;

/** Segmenting takes time that grows with the square of a run's length. */
const SEGMENTED_AT_ONCE = /.{1,500}/gsu;

/**
 * Tests whether a text holds a keyword as whole words, whatever the case, width and punctuation.
 * Accents count, since in Vietnamese they tell words apart.
 */
export function keywordTest(text: string): (keyword: string) => boolean {
    const edges = new Set([0]);
    let letters = "";
    for (const word of wordsOf(text)) {
        // A Korean keyword may be followed by a particle, as 영업시간 is in 영업시간은.
        for (const piece of HANGUL.test(word) ? word : [word]) {
            letters += piece;
            edges.add(-letters.length);
        }
        edges.add(letters.length);
    }
    return (keyword) => {
        const wanted = wordsOf(keyword).join("");
        if (wanted === "") return false;
        for (
            let at = letters.indexOf(wanted);
            at !== -1;
            at = letters.indexOf(wanted, at + 1)
        ) {
            if (edges.has(at) && edges.has(-(at + wanted.length))) return true;
        }
        return false;
    };
}

/** What is indexed and searched: words without accents, and for Korean each pair of syllables. */
export function termsOf(text: string): string[] {
    return wordsOf(text).flatMap((word) =>
        HANGUL.test(word) && word.length > 2
            ? Array.from(word.slice(1), (_, index) =>
                  word.slice(index, index + 2),
              )
            : foldText(word),
    );
}

function wordsOf(text: string): string[] {
    const runs =
        normalizeTyped(text)
            .toLowerCase()
            .replaceAll("ß", "ss")
            .replaceAll("i\u0307", "i")
            .replace(/\p{P}/gu, " ")
            .match(RUNS) ?? [];
    return runs.flatMap((run) =>
        UNSPACED.test(run)
            ? (run.match(SEGMENTED_AT_ONCE) ?? []).flatMap((part) =>
                  Array.from(WORDS.segment(part), ({ segment }) => segment),
              )
            : run,
    );
}
