import type { Charter } from "../charters/charter.ts";
import type { Mark } from "../charters/documents.ts";
import type { Admission } from "./admissions.ts";

import { may } from "../charters/permissions.ts";
import { demand } from "../charters/rules.ts";

/** What a group's charter knows of who has been let in. */
export interface Door {
    /** The join log is final up to here. */
    joins: Mark;
    /** Keys that can no longer admit anyone, with the join log's length at that time. */
    retired: Record<string, number>;
    /** The admissions of those who were removed, by hash. */
    voided: Record<string, true>;
}

/** `position` is its place in the join log, from 0. It only matters once its signer has retired. */
export function admits(
    charter: Charter,
    { hash, signer }: Pick<Admission, "hash" | "signer">,
    position = Infinity,
): boolean {
    const { retired, voided } = doorOf(charter);
    if (hash in voided) return false;
    return (
        charter.visibility === "public" ||
        mayAdmit(charter, signer) ||
        position < (retired[signer] ?? 0)
    );
}

export function doorOf({ door }: Charter): Door {
    demand(door, "That is not a group", "not_found");
    return door;
}

/** Open links come to need approval, or whoever was removed could walk back in. */
export function expel(charter: Charter, admission: string): Partial<Charter> {
    const door = doorOf(charter);
    return {
        door: { ...door, voided: { ...door.voided, [admission]: true } },
        links: Object.fromEntries(
            Object.entries(charter.links).map(([key, link]) => [
                key,
                { ...link, approval: true },
            ]),
        ),
    };
}

/** A manager, or an open link. */
export function mayAdmit(charter: Charter, key: string): boolean {
    return (
        charter.links[key]?.approval === false ||
        may(charter, key, { type: "manage" })
    );
}

/**
 * An entry that takes away a key's power to admit names the join log's end, so that the key's
 * earlier admissions stand and it can backdate no others.
 */
export function retireKeys(
    before: Charter,
    after: Charter,
    joins: Mark | undefined,
): Charter {
    if (!after.door || after.visibility === "public") return after;
    const keys = Object.keys({ ...before.links, ...before.admins }).filter(
        (key) => mayAdmit(before, key) && !mayAdmit(after, key),
    );
    if (keys.length === 0) return after;
    demand(
        joins && joins.length >= after.door.joins.length,
        "The entry does not name the join log's end",
    );
    const retired = { ...after.door.retired };
    for (const key of keys) retired[key] = joins.length;
    return { ...after, door: { ...after.door, joins, retired } };
}
