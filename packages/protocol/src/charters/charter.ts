import type { Door } from "../groups/door.ts";
import type { Mark } from "./documents.ts";
import type {
    ChangeOf,
    ConversationProfile,
    ConversationSettings,
    LinkTerms,
    Right,
} from "./entries.ts";

export interface Admin {
    rights: Right[];
    sealingKey: string;
    /** A manager's copy of a private channel's seed. */
    seed: null | string;
    /** The charter version from which these rights hold. */
    since: number;
}

/** What a charter's entries add up to. It is plain JSON, and names people only by member key. */
export interface Charter extends Pick<
    ChangeOf<"found">,
    "history" | "kind" | "salt" | "visibility"
> {
    /** The owner too, with every right. */
    admins: Record<string, Admin>;
    /** Only a group has one. */
    door: Door | null;
    founder: string;
    /** The last entry's hash. */
    head: string;
    /** The admin who has been offered the ownership. */
    heir: null | string;
    id: string;
    /** Only a private channel has one. */
    keyring: Keyring | null;
    /** By signing key. A revoked link is dropped. */
    links: Record<string, Link>;
    owner: string;
    pastTerms: PastTerm[];
    profile: ConversationProfile;
    /** A public channel's one epoch key. */
    publishedKey: null | string;
    settings: ConversationSettings;
    /** How many entries there are. */
    version: number;
}

export interface Keyring {
    /** Epoch numbers index this. The last is current. */
    epochs: { commitment: string; previous: null | string }[];
    /** The links that were given the current epoch key, revoked ones too. */
    keyedLinks: string[];
    rekeyedAt: number;
    /** The seat log's length at that time. */
    rekeyedSeats: number;
    reseeding: boolean;
    /** The seat log is final up to here. Past it, only present managers' entries count. */
    seats: Mark;
    seed: { commitment: string; generation: number; holders: string[] };
}

export interface Link extends LinkTerms {
    maker: string;
}

/** Rights that an admin held from version `since` up to, but not at, version `until`. */
export interface PastTerm {
    /** By the clock of whoever ended it. */
    endedAt: number;
    lastRecord: Mark;
    member: string;
    rights: Right[];
    since: number;
    until: number;
}

export function currentEpoch({ keyring }: Charter): number {
    return keyring ? keyring.epochs.length - 1 : 0;
}
