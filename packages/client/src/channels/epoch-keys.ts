import type { Charter } from "@ems/protocol";

import { fromBase64, randomKey, unwrapEpochKey } from "@ems/crypto";
import { channelRoutes, currentEpoch, demand } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Replicas } from "./replicas.ts";

import { ownMember } from "../charters/own-keys.ts";
import { failureCode } from "../errors.ts";
import { committedKey, openGrant } from "./sealed-keys.ts";

/** The key that posts are sealed under now, fetched only when it is first needed. Call it in turn. */
export async function currentKey(
    core: Core,
    replicas: Replicas,
    charter: Charter,
): Promise<{ key: Uint8Array; number: number }> {
    const { crypto, http, storage } = core;
    const { id, keyring, publishedKey } = charter;
    const number = currentEpoch(charter);
    if (publishedKey) return { key: fromBase64(publishedKey), number };
    const replica = replicas.get(id);
    if (replica?.epoch?.number === number) return replica.epoch;

    const { epoch, grant, wrap } = await http.call(channelRoutes.keys, {
        conversationId: id,
    });
    demand(epoch <= number, "There is a newer epoch", "charter_changed");
    demand(replica && grant, "The membership has just ended", "seats_changed");
    const key = committedKey(
        crypto,
        keyring?.epochs[number]?.commitment,
        () => {
            const held = openGrant(
                crypto,
                id,
                ownMember(core, charter).sealing,
                grant,
            );
            if (held.epoch === number) return held.epochKey;
            return held.path && wrap
                ? unwrapEpochKey(crypto, id, number, held.path, wrap)
                : undefined;
        },
    );
    await storage.write((tx) =>
        replicas.save(tx, { ...replica, epoch: { key, number } }),
    );
    return { key, number };
}

/**
 * For a re-key, which must get past a manager who spoilt the current key. What that key would
 * have opened is lost already, so any bytes can stand in for it.
 */
export async function outgoingKey(
    core: Core,
    replicas: Replicas,
    charter: Charter,
): Promise<{ key: Uint8Array; number: number }> {
    try {
        return await currentKey(core, replicas, charter);
    } catch (error) {
        if (failureCode(error) !== "untrusted_reply") throw error;
        return { key: randomKey(core.crypto), number: currentEpoch(charter) };
    }
}
