import type { Charter } from "../charters/charter.ts";
import type { Mark } from "../charters/documents.ts";
import type { Admission } from "./admissions.ts";

import { may } from "../charters/permissions.ts";
import { demand } from "../charters/rules.ts";

/** What a group's charter knows of who has been let in. */
export interface Door {
    /** The join log is final up to here. */
    joins: Mark;
    /** For each person who was removed, the hash of the entry that last did it. */
    removals: Record<string, string>;
    /** Keys that can no longer admit anyone, with the join log's length at that time. */
    retired: Record<string, number>;
}

/** `position` is its place in the join log, from 0. It only matters once its signer has retired. */
export function admits(
    charter: Charter,
    admission: Pick<Admission, "person" | "removal" | "signer">,
    position = Infinity,
): boolean {
    const { signer } = admission;
    if (isVoid(charter, admission)) return false;
    return (
        charter.visibility === "public" ||
        mayAdmit(charter, signer) ||
        position < (doorOf(charter).retired[signer] ?? 0)
    );
}

export function doorOf({ door }: Charter): Door {
    demand(door, "That is not a group", "not_found");
    return door;
}

/** Open links come to need approval, or whoever was removed could walk back in. */
export function expel(
    charter: Charter,
    person: string,
    entryHash: string,
): Partial<Charter> {
    const door = doorOf(charter);
    return {
        door: { ...door, removals: { ...door.removals, [person]: entryHash } },
        links: Object.fromEntries(
            Object.entries(charter.links).map(([key, link]) => [
                key,
                { ...link, approval: true },
            ]),
        ),
    };
}

/** A removal voids every admission that the person had, since none of them can name it. */
export function isVoid(
    charter: Charter,
    { person, removal }: Pick<Admission, "person" | "removal">,
): boolean {
    return (doorOf(charter).removals[person] ?? null) !== removal;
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
