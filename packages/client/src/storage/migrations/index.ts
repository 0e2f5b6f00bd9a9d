import { foundation } from "./001-foundation.ts";
import { media } from "./002-media.ts";
import { erasure } from "./erasure.ts";
import { resending } from "./resending.ts";
import { search } from "./search.ts";

/** The database's version is how many of these it has run. A released one never changes. */
export const migrations: readonly (readonly string[])[] = [
    foundation,
    erasure,
    media,
    search,
    resending,
];
