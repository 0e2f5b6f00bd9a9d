import type { Change } from "@ems/protocol";

import {
    charterRoutes,
    demand,
    foldEntry,
    requireKeyring,
    requirePermission,
    rightsOf,
    signEntry,
} from "@ems/protocol";

import type { Acting, CharterHost } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Feed } from "./feed.ts";
import type { Replica, Replicas } from "./replicas.ts";
import type { Rosters } from "./roster.ts";

import { isConflict } from "../charters/host.ts";
import { ownMember } from "../charters/own-keys.ts";
import { failureCode } from "../errors.ts";
import { currentKey } from "./epoch-keys.ts";
import { isMember } from "./replicas.ts";
import { committedKey, openKey, sealKey } from "./sealed-keys.ts";

const MOST_TRIES = 10;
const JITTER_MS = 20;

export function createHost(
    core: Core,
    replicas: Replicas,
    feed: Feed,
    rosters: Rosters,
): CharterHost {
    const { crypto, http, lifetime } = core;

    function actingIn(channelId: string): Acting {
        const replica = (): Replica => requireMember(replicas, channelId);
        const acting: Acting = {
            async append(change, linkName) {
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
        act: (channelId, action, work) =>
            replicas.inTurn(channelId, async () => {
                for (let tries = 1; ; tries += 1) {
                    try {
                        const acting = actingIn(channelId);
                        if (action)
                            requirePermission(
                                acting.charter,
                                acting.me.memberKey,
                                action,
                            );
                        return await work(acting);
                    } catch (error) {
                        // A refusal may rest on a role that has since changed, either way.
                        const mayBeStale =
                            tries === 1 && failureCode(error) === "forbidden";
                        if (
                            tries === MOST_TRIES ||
                            !(isConflict(error) || mayBeStale)
                        )
                            throw error;
                    }
                    if (tries > 1)
                        await lifetime.sleep(Math.random() * tries * JITTER_MS);
                    await feed.catchUp(channelId);
                }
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
                const { hash, length } = (await rosters.read(charter)).head;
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

/** Signs an entry, and refuses it here if the relay would. */
export function nextEntry(
    { clock, crypto }: Core,
    { charter, me }: Acting,
    change: Change,
): { entry: Uint8Array; version: number } {
    const entry = signEntry(crypto, me.signing, charter, change, clock.now());
    return { entry, version: foldEntry(crypto, charter, entry).version };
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
