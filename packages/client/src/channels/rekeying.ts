import type { Change, Charter, Mark } from "@ems/protocol";

import {
    commitToKey,
    coverSeats,
    randomKey,
    sealPreviousKey,
    toBase64,
    wrapEpochKey,
} from "@ems/crypto";
import {
    channelRoutes,
    openSeatEntry,
    requireKeyring,
    signSeatEntry,
} from "@ems/protocol";
import { mapValues, pick } from "es-toolkit";

import type { Acting } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Feed } from "./feed.ts";
import type { Replicas } from "./replicas.ts";
import type { Roster, Rosters } from "./roster.ts";

import { nextEntry } from "../charters/acting.ts";
import { outgoingKey } from "./epoch-keys.ts";
import { seedOf } from "./host.ts";
import { sealKey } from "./sealed-keys.ts";

/** Starts a new epoch or, if anyone who held the seed has lost their seat, a reseed. */
export type Rekey = (
    acting: Acting,
    roster: Roster,
    plan: RekeyPlan,
) => Promise<void>;

interface RekeyPlan {
    /** The keys of the open links that stay so. */
    keepOpen: string[];
    /** Whom the relay cuts off in the same step. */
    remove?: undefined | { ban: boolean; userId: string };
    /** Whose seat ends. */
    vacate?: string;
}

interface Turnover {
    change: Change;
    wraps: Uint8Array;
}

export function createRekey(
    core: Core,
    replicas: Replicas,
    feed: Feed,
    rosters: Rosters,
): Rekey {
    const { crypto, http } = core;

    async function newEpoch(
        acting: Acting,
        seats: Mark,
        open: Charter["links"],
        cover: ReturnType<typeof coverSeats>,
    ): Promise<Turnover> {
        const { charter } = acting;
        const old = await outgoingKey(core, replicas, charter);
        const key = randomKey(crypto);
        const tree = { channelId: charter.id, seed: seedOf(core, acting) };
        return {
            change: {
                commitment: commitToKey(crypto, key),
                openLinks: mapValues(open, ({ sealingKey }) =>
                    sealKey(crypto, "link-epoch-key", charter, sealingKey, key),
                ),
                previous: toBase64(
                    sealPreviousKey(crypto, charter.id, key, old.key),
                ),
                seats,
                type: "epoch",
            },
            wraps: wrapEpochKey(crypto, tree, cover, old.number + 1, key),
        };
    }

    function newSeed(
        charter: Charter,
        seats: Mark,
        open: Charter["links"],
    ): Turnover {
        const seed = randomKey(crypto);
        const managers = Object.entries(charter.admins).filter(
            ([, { rights }]) => rights.includes("manage"),
        );
        return {
            change: {
                commitment: commitToKey(crypto, seed),
                openLinks: Object.keys(open),
                seats,
                seeds: Object.fromEntries(
                    managers.map(([memberKey, { sealingKey }]) => [
                        memberKey,
                        sealKey(crypto, "seed", charter, sealingKey, seed),
                    ]),
                ),
                type: "reseed",
            },
            wraps: new Uint8Array(),
        };
    }

    return async (acting, roster, { keepOpen, remove, vacate }) => {
        const { charter, me } = acting;
        const ended =
            vacate === undefined ? undefined : roster.seats.get(vacate);
        const seatEntry =
            vacate === undefined
                ? undefined
                : signSeatEntry(crypto, me.signing, charter.id, roster.head, {
                      seat: [],
                      vacate: [vacate],
                  });
        const { leaves, ...seats } = seatEntry
            ? openSeatEntry(crypto, charter, roster.head, seatEntry).head
            : roster.head;
        const open = pick(charter.links, keepOpen);
        const vacated = ended
            ? [...roster.vacatedLeaves, ended.leaf]
            : roster.vacatedLeaves;
        // A removal during a reseed starts it again, so that it never has to wait for one.
        const restarts =
            vacate !== undefined && requireKeyring(charter).reseeding;
        const { change, wraps } =
            restarts || seedIsOut(charter, roster, vacate)
                ? newSeed(charter, seats, open)
                : await newEpoch(
                      acting,
                      seats,
                      open,
                      coverSeats(leaves, vacated),
                  );
        const { entry, version } = nextEntry(core, acting, change);
        await http.call(channelRoutes.rekey, {
            conversationId: charter.id,
            entry,
            remove,
            seatEntry,
            wraps,
        });
        if (seatEntry) await rosters.extend(charter, seatEntry);
        await feed.takeEntry(charter.id, version, entry);
    };
}

/** Whether someone who held the seed is neither an admin nor, after this step, seated. */
export function seedIsOut(
    charter: Charter,
    { seats }: Roster,
    leaving?: string,
): boolean {
    const { holders } = requireKeyring(charter).seed;
    const missing = new Set(holders.filter((key) => !(key in charter.admins)));
    for (const [userId, { memberKey }] of seats) {
        if (missing.size === 0) break;
        if (userId !== leaving) missing.delete(memberKey);
    }
    return missing.size > 0;
}
