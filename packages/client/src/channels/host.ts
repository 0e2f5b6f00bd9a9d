import { charterRoutes, demand, requireKeyring, rightsOf } from "@ems/protocol";

import type { Acting, CharterHost } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Feed } from "./feed.ts";
import type { Replica, Replicas } from "./replicas.ts";
import type { Seating } from "./seating.ts";

import { createAct, nextEntry } from "../charters/acting.ts";
import { ownMember } from "../charters/own-keys.ts";
import { currentKey } from "./epoch-keys.ts";
import { isMember } from "./replicas.ts";
import { committedKey, openKey, sealKey } from "./sealed-keys.ts";

export function createHost(
    core: Core,
    replicas: Replicas,
    feed: Feed,
    seating: Seating,
): CharterHost {
    const { crypto, http } = core;

    function actingIn(channelId: string): Acting {
        const replica = (): Replica => requireMember(replicas, channelId);
        const acting: Acting = {
            async append(change, linkName) {
                // Whoever has joined by a link gets no seat once it is revoked.
                if (change.type === "revoke" && acting.charter.keyring)
                    await seating.prepareToDrop(acting);
                const { entry, version } = nextEntry(core, acting, change);
                await http.call(charterRoutes.append, {
                    conversationId: channelId,
                    entry,
                    linkName,
                });
                await feed.takeEntry(channelId, version, entry);
            },
            chainLength: (memberKey) => replica().chains[memberKey] ?? 0,
            get charter() {
                return replica().charter;
            },
            me: ownMember(core, replica().charter),
        };
        return acting;
    }

    return {
        act: createAct(core, {
            actingIn,
            catchUp: (channelId) => feed.catchUp(channelId),
            inTurn: (channelId, task) => replicas.inTurn(channelId, task),
        }),
        async keyForLink({ charter }, sealingKey) {
            if (!charter.keyring) return null;
            const { key } = await currentKey(core, replicas, charter);
            return sealKey(crypto, "link-epoch-key", charter, sealingKey, key);
        },
        async keysForRole(acting, { member, rights, sealingKey }) {
            const { charter } = acting;
            const manages = rights.includes("manage");
            const managed = rightsOf(charter, member).includes("manage");
            if (!charter.keyring || manages === managed)
                return { seats: null, seed: null };
            if (managed) {
                const { hash, length } = (await seating.prepareToDrop(acting))
                    .head;
                return { seats: { hash, length }, seed: null };
            }
            const seed = sealKey(
                crypto,
                "seed",
                charter,
                sealingKey,
                seedOf(core, acting),
            );
            return { seats: null, seed };
        },
    };
}

export function requireMember(replicas: Replicas, channelId: string): Replica {
    const replica = replicas.get(channelId);
    demand(replica, "This device does not have that channel", "not_found");
    demand(isMember(replica), "You are not in this channel", "forbidden");
    return replica;
}

export function seedOf({ crypto }: Core, { charter, me }: Acting): Uint8Array {
    const sealed = charter.admins[me.memberKey]?.seed;
    return committedKey(crypto, requireKeyring(charter).seed.commitment, () =>
        openKey(crypto, "seed", charter, me.sealing, sealed),
    );
}
