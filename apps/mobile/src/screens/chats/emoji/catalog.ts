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

/** Loaded on first use, since it is most of a megabyte. */
export async function loadEmoji(): Promise<CatalogEmoji[]> {
    const { default: all } = await import("emojibase-data/en/data.json");
    return all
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
}

/** Those with a word that starts with each word of the query, or the emoji itself if it was typed. */
export function searchEmoji(
    catalog: CatalogEmoji[],
    query: string,
): CatalogEmoji[] {
    const terms = query.normalize("NFKC").toLowerCase().trim().split(/\s+/);
    return catalog.filter(({ emoji, words }) =>
        terms.every((term) => term === emoji || words.includes(` ${term}`)),
    );
}
