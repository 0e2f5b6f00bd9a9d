import type {
    Change,
    Charter,
    ConversationProfile,
    ConversationSettings,
    Profile,
} from "@ems/protocol";

import {
    charterRoutes,
    documentHash,
    FIRST_SETTINGS,
    readEntry,
} from "@ems/protocol";
import { isEqual, pickBy } from "es-toolkit";

import type { Core } from "../core.ts";
import type { LogEvent, LogLine, LogPage } from "./types.ts";

import { ClientError } from "../errors.ts";
import { fetchEntries } from "./reading.ts";

type ProfileOf = (memberKey: string) => null | Profile;

/** What the entries so far have made of the things that a later one may change. */
interface Terms {
    profile?: ConversationProfile;
    settings: ConversationSettings;
}

/** A page of the relay's deeds, with the charter's entries from the same span of time. */
export async function readLog(
    core: Core,
    charter: Charter,
    from: LogPage["next"],
): Promise<LogPage> {
    const { http } = core;
    const conversationId = charter.id;
    const [{ admins }, { deeds, more }, { entries }] = await Promise.all([
        http.call(charterRoutes.admins, { conversationId }),
        http.call(charterRoutes.deeds, { before: from?.deed, conversationId }),
        fetchEntries(core, conversationId),
    ]);
    const profiles = new Map(
        admins.map((admin) => [admin.memberKey, admin.profile]),
    );
    const profileOf: ProfileOf = (memberKey) => profiles.get(memberKey) ?? null;
    const oldest = more ? deeds.at(-1) : undefined;
    const next = oldest && { at: oldest.at, deed: oldest.id };

    const lines = [
        ...deeds.map(({ actor, at, id, ...event }) => ({
            actor: profileOf(actor),
            at,
            event,
            id: String(id),
        })),
        ...charterLines(core, charter, entries, profileOf).filter(
            ({ at }) => at < (from?.at ?? Infinity) && at >= (next?.at ?? 0),
        ),
    ];
    return { lines: lines.sort((a, b) => b.at - a.at), next };
}

/** Newest first. The head that the device has checked vouches for each entry before it. */
function charterLines(
    { crypto }: Core,
    charter: Charter,
    entries: Uint8Array[],
    profileOf: ProfileOf,
): LogLine[] {
    let expected: null | string = charter.head;
    const checked = entries
        .slice(0, charter.version)
        .reverse()
        .map((bytes) => {
            const id = documentHash(crypto, bytes);
            if (id !== expected) throw new ClientError("untrusted_reply");
            const entry = readEntry(bytes);
            expected = entry.previous;
            return { ...entry, id };
        });

    const terms: Terms = { settings: FIRST_SETTINGS };
    return checked
        .reverse()
        .flatMap(({ at, change, id, signer }) => {
            const event = eventOf(change, terms, profileOf);
            if ("profile" in change) terms.profile = change.profile;
            if ("settings" in change) terms.settings = change.settings;
            return event ? [{ actor: profileOf(signer), at, event, id }] : [];
        })
        .reverse();
}

function differences<Values extends Record<string, unknown>>(
    before: Record<string, unknown> | undefined,
    after: Values,
): Partial<Values> {
    return pickBy(after, (value, key) => !isEqual(value, before?.[key]));
}

function eventOf(
    change: Change,
    before: Terms,
    profileOf: ProfileOf,
): LogEvent | undefined {
    switch (change.type) {
        case "accept":
        case "link":
        case "revoke":
            return { type: change.type };
        case "epoch":
            return { type: "rekey" };
        case "expel":
            // The relay's deed says who it was.
            return undefined;
        case "found":
            return { name: change.profile.name, type: "found" };
        case "offer":
            return change.heir === null
                ? { type: "withdraw" }
                : { heir: profileOf(change.heir), type: "offer" };
        case "profile":
            return {
                changed: differences(before.profile, change.profile),
                name: change.profile.name,
                type: "profile",
            };
        case "reseed":
            // The epoch that ends it tells the story.
            return undefined;
        case "role":
            return {
                rights: change.rights,
                subject: profileOf(change.member),
                type: "role",
            };
        case "settings":
            return {
                changed: differences(before.settings, change.settings),
                type: "settings",
            };
    }
}
