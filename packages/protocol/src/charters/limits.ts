import { KIB, MINUTE_MS } from "../limits.ts";

export const CHARTER_LIMITS = {
    admins: 50,
    allowedReactions: 64,
    cardBytes: KIB,
    /** How far apart two devices' clocks are taken to be. */
    clockSkewMs: 10 * MINUTE_MS,
    /** Joined or asked to join, for one account. */
    conversations: 1000,
    descriptionLength: 500,
    entries: 100_000,
    entryBytes: 32 * KIB,
    grantBytes: 2 * KIB,
    linkNameLength: 64,
    /** Not yet revoked. */
    links: 100,
    linkUses: 1_000_000,
    nameLength: 64,
    /** The last of the `entries`. With them the owner can dismiss an admin who wrote the rest. */
    ownerEntries: 10_000,
    /** Rows in one page of members, log lines or search results. */
    page: 100,
    /** Entries or records in one answer. A page ends with the item that passes this. */
    pageBytes: 512 * KIB,
    queryLength: 100,
    reportLength: 1000,
} as const;
