const upstream = require(require("expo/metro-config").unstable_transformerPath);

const { onceForBothPhones } = require("./metro.phones.js");

const compile = onceForBothPhones(upstream.transform);

const EMOJI_DATA = /emojibase-data[\\/][\w-]+[\\/]data\.json$/;
/** Later emoji would be empty boxes on phones that are a few years old. */
const NEWEST_VERSION = 15;
const SKIN_AND_HAIR_GROUP = 2;
const DRAWN_AS_EMOJI = 1;

/** What the picker shows and searches, in its order. That is a fifth of a language's file, and phones carry them all. */
function trimEmoji(all) {
    return all
        .filter(
            ({ group, version }) =>
                group !== undefined &&
                group !== SKIN_AND_HAIR_GROUP &&
                version <= NEWEST_VERSION,
        )
        .sort((a, b) => a.order - b.order)
        .map(({ emoji, hexcode, label, tags = [], type }) => ({
            // The data adds a selector that keyboards leave out, which would make one reaction count as two.
            emoji:
                type === DRAWN_AS_EMOJI && !hexcode.includes("-")
                    ? emoji.replace("\ufe0f", "")
                    : emoji,
            label,
            tags: [tags.join(" ")],
        }));
}

module.exports = {
    ...upstream,
    transform(config, projectRoot, filename, source, options) {
        const kept = EMOJI_DATA.test(filename)
            ? Buffer.from(JSON.stringify(trimEmoji(JSON.parse(source))))
            : source;
        return compile(config, projectRoot, filename, kept, options);
    },
    trimEmoji,
};
