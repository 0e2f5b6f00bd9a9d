// The messenger tells its own samples its language, in their address.

export const language =
    new URLSearchParams(location.search).get("language") ?? "en";

const words = await (
    await fetch(`words/${encodeURIComponent(language)}.json`)
).json();

document.documentElement.lang = language;

export function t(key, values = {}) {
    return words[key].replace(/%\{(\w+)\}/g, (_, name) => values[name]);
}
