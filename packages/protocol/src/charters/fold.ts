import type { Primitives } from "@ems/crypto";

import type { Charter } from "./charter.ts";
import type { ChangeOf, ConversationProfile, Entry } from "./entries.ts";

import {
    foundKeyring,
    keyLink,
    startEpoch,
    startReseed,
} from "../channels/keyring.ts";
import { expel, retireKeys } from "../groups/door.ts";
import { documentHash, EMPTY_CHAIN } from "./documents.ts";
import { FIRST_SETTINGS, openEntry, RIGHTS } from "./entries.ts";
import { CHARTER_LIMITS } from "./limits.ts";
import { requirePermission } from "./permissions.ts";
import { changeRole, offerOwnership } from "./roles.ts";
import { demand, keepWhere } from "./rules.ts";

/**
 * The charter after one more signed entry; pass no charter with the first. It throws
 * `charter_changed` if the entry does not follow the head, and `forbidden` if its signer may not.
 */
export function foldEntry(
    crypto: Primitives,
    charter: Charter | undefined,
    bytes: Uint8Array,
): Charter {
    const entry = openEntry(crypto, charter?.id, bytes);
    const head = documentHash(crypto, bytes);
    demand(
        entry.previous === (charter?.head ?? null),
        "The entry does not follow the charter's last one",
        "charter_changed",
    );
    if (!charter) return found(entry, head);
    const reserved =
        entry.signer === charter.owner ? 0 : CHARTER_LIMITS.ownerEntries;
    demand(
        charter.version < CHARTER_LIMITS.entries - reserved,
        "The charter is full",
        "too_large",
    );
    const version = charter.version + 1;
    const after = {
        ...charter,
        ...effectOf(charter, entry, head),
        head,
        version,
    };
    return retireKeys(charter, after, entry.joins);
}

function addLink(
    charter: Charter,
    maker: string,
    { key, link }: ChangeOf<"link">,
): Partial<Charter> {
    demand(!(key in charter.links), "The link exists already");
    demand(
        charter.kind === "group" || charter.visibility === "private",
        "A public channel needs no invites",
    );
    demand(
        Object.keys(charter.links).length < CHARTER_LIMITS.links,
        `At most ${CHARTER_LIMITS.links} links can be active`,
        "too_many_links",
    );
    return {
        keyring: keyLink(charter.keyring, key, link),
        links: { ...charter.links, [key]: { ...link, maker } },
    };
}

function checkedProfile(
    visibility: Charter["visibility"],
    profile: ConversationProfile,
): ConversationProfile {
    demand(
        (visibility === "public") === (profile.handle !== null),
        "A public conversation has a handle, and a private one has none",
    );
    return profile;
}

function effectOf(
    charter: Charter,
    { at, change, signer }: Entry,
    hash: string,
): Partial<Charter> {
    demand(change.type !== "found", "A charter is founded once");
    switch (change.type) {
        case "accept":
            requirePermission(charter, signer, { type: "acceptOwnership" });
            return { heir: null, owner: signer };
        case "epoch":
            requirePermission(charter, signer, { type: "manage" });
            return startEpoch(charter, change, at);
        case "expel":
            requirePermission(charter, signer, { type: "manage" });
            return expel(charter, change.person, hash);
        case "link":
            requirePermission(charter, signer, { type: "manage" });
            return addLink(charter, signer, change);
        case "offer":
            return offerOwnership(charter, signer, change);
        case "profile":
            requirePermission(charter, signer, { type: "changeSettings" });
            return {
                profile: checkedProfile(charter.visibility, change.profile),
            };
        case "reseed":
            requirePermission(charter, signer, { type: "manage" });
            return startReseed(charter, change);
        case "revoke":
            requirePermission(charter, signer, { type: "manage" });
            return {
                links: keepWhere(
                    charter.links,
                    (_, key) => !change.keys.includes(key),
                ),
            };
        case "role":
            return changeRole(charter, signer, change, at);
        case "settings":
            requirePermission(charter, signer, { type: "changeSettings" });
            return { settings: change.settings };
    }
}

function found({ at, change, signer }: Entry, id: string): Charter {
    demand(change.type === "found", "A charter starts with its founding");
    const { history, kind, salt, sealingKey, visibility } = change;
    const { keyring, publishedKey, seed } = foundKeyring(change, signer, at);
    return {
        admins: {
            [signer]: { rights: [...RIGHTS], sealingKey, seed, since: 1 },
        },
        door:
            kind === "group"
                ? { joins: EMPTY_CHAIN, removals: {}, retired: {} }
                : null,
        founder: signer,
        head: id,
        heir: null,
        history,
        id,
        keyring,
        kind,
        links: {},
        owner: signer,
        pastTerms: [],
        profile: checkedProfile(visibility, change.profile),
        publishedKey,
        salt,
        settings: FIRST_SETTINGS,
        version: 1,
        visibility,
    };
}
