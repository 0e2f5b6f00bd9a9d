import all from "emojibase-data/en/data.json";

export interface CatalogEmoji {
    emoji: string;
    label: string;
    /** Its label and tags in lower case, each word after a space. */
    words: string;
}

/** Later emoji would be empty boxes on phones that are a few years old. */
const NEWEST_VERSION = 15;
const SKIN_AND_HAIR_GROUP = 2;
const DRAWN_AS_EMOJI = 1;

const CATALOG: CatalogEmoji[] = all
    .filter(
        ({ group, version }) =>
            group !== undefined &&
            group !== SKIN_AND_HAIR_GROUP &&
            version <= NEWEST_VERSION,
    )
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
    .map(({ emoji, hexcode, label, tags = [], type }) => ({
        // The data adds a selector that keyboards leave out, which would make one reaction count as two.
        emoji:
            type === DRAWN_AS_EMOJI && !hexcode.includes("-")
                ? emoji.replace("\ufe0f", "")
                : emoji,
        label,
        words: ` ${[label, ...tags].join(" ").toLowerCase()}`,
    }));

/** Those with a word that starts with each word of the query, or the emoji itself if it was typed. */
export function searchEmoji(query: string): CatalogEmoji[] {
    const terms = query.normalize("NFKC").toLowerCase().trim().split(/\s+/);
    return CATALOG.filter(({ emoji, words }) =>
        terms.every((term) => term === emoji || words.includes(` ${term}`)),
    );
}
