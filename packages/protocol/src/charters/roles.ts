import type { Charter } from "./charter.ts";
import type { ChangeOf } from "./entries.ts";

import { changeManager } from "../channels/keyring.ts";
import { RIGHTS } from "./entries.ts";
import { CHARTER_LIMITS } from "./limits.ts";
import { requirePermission, rightsOf } from "./permissions.ts";
import { demand, keepWhere } from "./rules.ts";

export function changeRole(
    charter: Charter,
    signer: string,
    change: ChangeOf<"role">,
    at: number,
): Partial<Charter> {
    const { lastRecord, member } = change;
    const rights = RIGHTS.filter((right) => change.rights.includes(right));
    requirePermission(charter, signer, {
        rights,
        target: member,
        type: "setRole",
    });
    const before = charter.admins[member];
    demand(
        rights.join() !== rightsOf(charter, member).join(),
        "The entry changes no right",
    );

    const version = charter.version + 1;
    const manages = rights.includes("manage");
    const admins = keepWhere(charter.admins, (_, key) => key !== member);
    if (rights.length > 0) {
        admins[member] = {
            rights,
            sealingKey: before?.sealingKey ?? change.sealingKey,
            seed: manages ? (before?.seed ?? change.seed) : null,
            since: version,
        };
    }
    demand(
        Object.keys(admins).length <= CHARTER_LIMITS.admins,
        `There can be at most ${CHARTER_LIMITS.admins} admins`,
        "too_many_admins",
    );
    const ended = before && {
        endedAt: at,
        lastRecord,
        member,
        rights: before.rights,
        since: before.since,
        until: version,
    };
    return {
        admins,
        heir: charter.heir === member ? null : charter.heir,
        keyring: changeManager(charter, change),
        // Only a link's maker can derive its secret, so these are all the links that they knew.
        links: keepWhere(
            charter.links,
            ({ maker }) => manages || maker !== member,
        ),
        pastTerms: ended ? [...charter.pastTerms, ended] : charter.pastTerms,
    };
}

/** The heir already has every right, so accepting needs no keys and the charter names no subscriber. */
export function offerOwnership(
    charter: Charter,
    signer: string,
    { heir }: ChangeOf<"offer">,
): Partial<Charter> {
    if (heir === null) {
        requirePermission(charter, signer, { type: "withdrawOffer" });
        return { heir };
    }
    requirePermission(charter, signer, {
        target: heir,
        type: "offerOwnership",
    });
    demand(
        rightsOf(charter, heir).length === RIGHTS.length,
        "Ownership goes to an admin who has every right",
    );
    return { heir };
}
