import type { Charter, Keyring, Link } from "../charters/charter.ts";
import type { Mark } from "../charters/documents.ts";
import type { ChangeOf, LinkTerms } from "../charters/entries.ts";

import { EMPTY_CHAIN } from "../charters/documents.ts";
import { rightsOf } from "../charters/permissions.ts";
import { demand } from "../charters/rules.ts";

/* What charter entries do to a channel's keys. The fold has already checked who signed them. */

export function changeManager(
    charter: Charter,
    change: ChangeOf<"role">,
): Keyring | null {
    const { keyring } = charter;
    const manages = change.rights.includes("manage");
    const managed = rightsOf(charter, change.member).includes("manage");
    if (!keyring || manages === managed) return keyring;
    if (managed) {
        demand(change.seats, "Demoting a manager names the seat log's end");
        return { ...keyring, seats: advanced(keyring.seats, change.seats) };
    }
    demand(change.seed, "A new manager needs the seed");
    const holders = [...new Set([...keyring.seed.holders, change.member])];
    return { ...keyring, seed: { ...keyring.seed, holders } };
}

export function foundKeyring(
    { keys, kind, visibility }: ChangeOf<"found">,
    founder: string,
    at: number,
): Pick<Charter, "keyring" | "publishedKey"> & { seed: null | string } {
    const none = { keyring: null, publishedKey: null, seed: null };
    demand((kind === "channel") === (keys !== null), "Only a channel has keys");
    if (!keys) return none;
    demand(
        "published" in keys === (visibility === "public"),
        "Only a public channel publishes its key",
    );
    if ("published" in keys) return { ...none, publishedKey: keys.published };
    const keyring: Keyring = {
        epochs: [{ commitment: keys.epochCommitment, previous: null }],
        keyedLinks: [],
        rekeyedAt: at,
        rekeyedSeats: 0,
        reseeding: false,
        seats: EMPTY_CHAIN,
        seed: {
            commitment: keys.seedCommitment,
            generation: 0,
            holders: [founder],
        },
    };
    return { ...none, keyring, seed: keys.seed };
}

export function keyLink(
    keyring: Keyring | null,
    key: string,
    link: LinkTerms,
): Keyring | null {
    const keyed = keyring !== null && !link.approval;
    demand(
        keyed === (link.epochKey !== null),
        "Exactly the open links of a private channel carry its key",
    );
    if (!keyed) return keyring;
    return { ...keyring, keyedLinks: [...keyring.keyedLinks, key] };
}

export function requireKeyring({ keyring }: Charter): Keyring {
    demand(keyring, "Only a private channel has seats and epochs");
    return keyring;
}

export function startEpoch(
    charter: Charter,
    { commitment, openLinks, previous, seats }: ChangeOf<"epoch">,
    at: number,
): Partial<Charter> {
    const keyring = requireKeyring(charter);
    const keyedLinks = Object.keys(openLinks);
    return {
        keyring: {
            ...keyring,
            epochs: [...keyring.epochs, { commitment, previous }],
            keyedLinks,
            rekeyedAt: at,
            rekeyedSeats: seats.length,
            reseeding: false,
            seats: advanced(keyring.seats, seats),
        },
        links: closeLinks(charter, keyedLinks, openLinks),
    };
}

export function startReseed(
    charter: Charter,
    { commitment, openLinks, seats, seeds }: ChangeOf<"reseed">,
): Partial<Charter> {
    const keyring = requireKeyring(charter);
    const admins = { ...charter.admins };
    const holders = [];
    for (const [member, admin] of Object.entries(admins)) {
        if (!admin.rights.includes("manage")) continue;
        const seed = seeds[member];
        demand(seed, "Every manager gets the new seed");
        admins[member] = { ...admin, seed };
        holders.push(member);
    }
    demand(
        holders.length === Object.keys(seeds).length,
        "Only managers get the new seed",
    );
    const generation = keyring.seed.generation + 1;
    return {
        admins,
        keyring: {
            ...keyring,
            keyedLinks: openLinks,
            reseeding: true,
            seats: advanced(keyring.seats, seats),
            seed: { commitment, generation, holders },
        },
        links: closeLinks(charter, openLinks, {}),
    };
}

function advanced(from: Mark, to: Mark): Mark {
    demand(
        to.length > from.length ||
            (to.length === from.length && to.hash === from.hash),
        "The seat log cannot go back",
        "seats_changed",
    );
    return to;
}

function closeLinks(
    { links }: Charter,
    stayOpen: readonly string[],
    newKeys: Record<string, string>,
): Record<string, Link> {
    demand(
        stayOpen.every((key) => links[key]?.approval === false),
        "Only an open link can stay open",
    );
    return Object.fromEntries(
        Object.entries(links).map(([key, link]) => [
            key,
            stayOpen.includes(key)
                ? { ...link, epochKey: newKeys[key] ?? link.epochKey }
                : { ...link, approval: true, epochKey: null },
        ]),
    );
}
