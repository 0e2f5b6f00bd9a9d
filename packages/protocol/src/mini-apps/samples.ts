const SAMPLES = ["bills", "credit", "crypto", "flights", "hotels"] as const;

/** One of the mini-apps that come with the server. */
export type Sample = (typeof SAMPLES)[number];

/** A sample is told the language, which any other mini-app learns only with consent. */
export function inLanguage(url: string, language: string | undefined): string {
    return language ? `${url}?language=${encodeURIComponent(language)}` : url;
}

export function sampleId(sample: Sample): string {
    return `sample-${sample}`.padEnd(22, "-");
}

/** No developer can take a sample's id, even while the samples are off. */
export function sampleOf(miniAppId: null | string): Sample | undefined {
    return SAMPLES.find((sample) => sampleId(sample) === miniAppId);
}
