import { CHANNEL_LIMITS, HOUR_MS, requireKeyring } from "@ems/protocol";

import type { Acting, CharterHost } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Rekey } from "./rekeying.ts";
import type { Replica, Replicas } from "./replicas.ts";
import type { Roster } from "./roster.ts";
import type { Seating } from "./seating.ts";
import type { Channel } from "./types.ts";

import { openLinks } from "../charters/invites.ts";
import { triggerFor } from "../charters/retrying.ts";
import { seedIsOut } from "./rekeying.ts";
import { isMember, manages } from "./replicas.ts";

export interface UpkeepParts {
    host: CharterHost;
    onProgress: (channelId: string, progress: Channel["rekeying"]) => void;
    rekey: Rekey;
    replicas: Replicas;
    seating: Seating;
}

/**
 * What a manager's device does for a private channel unasked: seats joiners, carries on a reseed,
 * and takes the key from leavers. Returns how to do all that is due now, and wait for it.
 */
export function keepUp(
    core: Core,
    { host, onProgress, rekey, replicas, seating }: UpkeepParts,
): (channelId: string) => Promise<void> {
    const { clock, connection, lifetime } = core;

    async function rekeyIfDue(acting: Acting, roster: Roster): Promise<void> {
        const { keyedLinks, rekeyedAt, rekeyedSeats } = requireKeyring(
            acting.charter,
        );
        // Either way, since the time comes from another admin's clock.
        if (Math.abs(clock.now() - rekeyedAt) < CHANNEL_LIMITS.routineRekeyMs)
            return;
        const keepOpen = await openLinks(core, acting);
        const isDue =
            roster.vacatedAt > rekeyedSeats ||
            seedIsOut(acting.charter, roster) ||
            keyedLinks.some((key) => !keepOpen.includes(key));
        if (isDue) await rekey(acting, roster, { keepOpen });
    }

    /** True while there is more to do. The channel's other work gets its turn between steps. */
    async function step(acting: Acting): Promise<boolean> {
        const { id } = acting.charter;
        const { roster, stale, staleCount } = await seating.settle(acting);
        if (!requireKeyring(acting.charter).reseeding) {
            await rekeyIfDue(acting, roster);
        } else {
            const total = roster.seats.size;
            onProgress(id, { done: Math.max(0, total - staleCount), total });
            await (staleCount > 0
                ? seating.renewGrants(acting, roster, stale)
                : rekey(acting, roster, {
                      keepOpen: await openLinks(core, acting),
                  }));
        }
        return requireKeyring(acting.charter).reseeding;
    }

    async function tend(channelId: string): Promise<void> {
        let more = isKeeper(replicas.get(channelId));
        while (more) more = await host.act(channelId, { type: "manage" }, step);
    }

    const tendSoon = triggerFor(core, tend);

    function tendAll(): void {
        for (const { charter } of replicas.all().filter(isKeeper))
            tendSoon(charter.id);
    }

    function everyHour(): void {
        tendAll();
        lifetime.after(HOUR_MS, everyHour);
    }

    lifetime.after(HOUR_MS, everyHour);
    lifetime.onEnd(connection.onOpen(tendAll));
    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "members.changed")
                tendSoon(event.conversationId);
        }),
    );
    replicas.onChange(({ after, before, id: channelId }) => {
        const isNews =
            !isKeeper(before) ||
            after?.charter.keyring?.reseeding !==
                before?.charter.keyring?.reseeding;
        if (isKeeper(after) && isNews) tendSoon(channelId);
    });
    return tend;
}

function isKeeper(replica: Replica | undefined): boolean {
    return (
        isMember(replica) &&
        replica.accountKey !== undefined &&
        replica.charter.keyring !== null &&
        manages(replica)
    );
}
