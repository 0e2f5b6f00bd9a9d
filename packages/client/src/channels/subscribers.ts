import { charterRoutes, demand, requirePermission } from "@ems/protocol";

import type { Acting } from "../charters/host.ts";
import type { Members } from "../charters/members.ts";
import type { RemoveOptions, Subscribers } from "../charters/types.ts";
import type { Core } from "../core.ts";
import type { Rosters } from "./roster.ts";
import type { UpkeepParts } from "./upkeep.ts";

import { openLinks } from "../charters/invites.ts";
import { changeRole, dismissFormerKeys } from "../charters/roles.ts";
import { createEmitter } from "../support/emitter.ts";

const MANAGE = { type: "manage" } as const;

interface SubscriberParts extends Omit<UpkeepParts, "onProgress"> {
    members: Members;
    rosters: Rosters;
    tend: (channelId: string) => Promise<void>;
}

export function createSubscribers(
    core: Core,
    { host, members, rekey, replicas, rosters, seating, tend }: SubscriberParts,
): Subscribers {
    const { connection, http, lifetime } = core;
    const changed = createEmitter<string>();

    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "members.changed")
                changed.emit(event.conversationId);
        }),
    );
    replicas.onChange(({ after, before, id: channelId }) => {
        if (after?.charter !== before?.charter) changed.emit(channelId);
    });

    async function manage(
        channelId: string,
        work: (acting: Acting) => Promise<unknown>,
    ): Promise<void> {
        await host.act(channelId, MANAGE, work);
        changed.emit(channelId);
    }

    const dismiss = (
        conversationId: string,
        userId: string,
        ban: boolean,
    ): Promise<unknown> =>
        http.call(charterRoutes.dismiss, { ban, conversationId, userId });

    async function remove(
        acting: Acting,
        userId: string,
        { ban = false, keepLinksOpen = false }: RemoveOptions,
    ): Promise<void> {
        const { id, keyring } = acting.charter;
        const found = await members.find(acting.charter, userId);
        if (found) {
            const target = found.card.memberKey;
            demand(
                target !== acting.me.memberKey,
                "Leave instead",
                "forbidden",
            );
            if (target in acting.charter.admins)
                await changeRole(core, host, acting, found.card, []);
            requirePermission(acting.charter, acting.me.memberKey, {
                target,
                type: "remove",
            });
        }
        await dismissFormerKeys(core, host, acting, userId);
        const standing = found?.row.standing;
        const isAtomic = keyring !== null && standing === "member";
        if (!isAtomic && standing !== "banned" && (ban || found))
            await dismiss(id, userId, ban);
        if (!keyring) return;
        // Even if the relay says that they have gone: they may have left to keep the key.
        const roster = await seating.prepareToDrop(acting);
        await rekey(acting, roster, {
            keepOpen: keepLinksOpen ? await openLinks(core, acting) : [],
            remove: isAtomic ? { ban, userId } : undefined,
            vacate: userId,
        });
    }

    return {
        approve: (channelId, userId, consent) =>
            manage(channelId, async (acting) => {
                const { charter } = acting;
                const card = await members.verify(
                    charter,
                    userId,
                    "requested",
                    consent,
                );
                const roster = await rosters.read(charter);
                demand(
                    !roster.usedCards.has(card.hash),
                    "That request was dealt with",
                    "not_found",
                );
                await seating.seat(acting, roster, [card]);
            }),
        decline: (channelId, userId, { ban = false } = {}) =>
            manage(channelId, () => dismiss(channelId, userId, ban)),
        list: (channelId, query) =>
            host.act(channelId, MANAGE, ({ charter }) =>
                members.list(charter, query),
            ),
        onChange: changed.on,
        async remove(channelId, userId, options = {}) {
            await manage(channelId, (acting) =>
                remove(acting, userId, options),
            );
            if (replicas.get(channelId)?.charter.keyring?.reseeding)
                await tend(channelId);
        },
        unban: (conversationId, userId) =>
            manage(conversationId, () =>
                http.call(charterRoutes.unban, { conversationId, userId }),
            ),
    };
}
