/** Readies the page for a language's writing. Phones carry a font for every script, and pick it themselves. */
export const adoptScript: (language: string) => void = () => undefined;
