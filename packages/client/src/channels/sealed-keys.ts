import type { KeyPair, Primitives } from "@ems/crypto";
import type { Charter } from "@ems/protocol";

import {
    commitToKey,
    context,
    fromBase64,
    openPreviousKey,
    pack,
    sealTo,
    SEAT_PATH_BYTES,
    toBase64,
    unlessRefused,
    unsealWith,
} from "@ems/crypto";
import { bytesSchema, keySchema, parsePacked } from "@ems/protocol";
import { z } from "zod";

import { ClientError } from "../errors.ts";

/* A private channel's keys on their way to a member or a link. */

const grantSchema = z.object({
    epoch: z.int().min(0),
    epochKey: keySchema,
    /** Once the member has a seat. */
    path: bytesSchema(SEAT_PATH_BYTES, SEAT_PATH_BYTES).optional(),
});

type Grant = z.infer<typeof grantSchema>;

/** Anyone can seal to a public key, so a key counts only if the charter commits to it. */
export function committedKey(
    crypto: Primitives,
    commitment: string | undefined,
    open: () => Uint8Array | undefined,
): Uint8Array {
    const key = unlessRefused(open);
    if (key && commitToKey(crypto, key) === commitment) return key;
    throw new ClientError("untrusted_reply");
}

/** Each epoch's key, from the one given back to `oldest`, or as far as the chain opens. */
export function keysBackFrom(
    crypto: Primitives,
    charter: Charter,
    newest: { key: Uint8Array; number: number },
    oldest: number,
): Map<number, Uint8Array> {
    const keys = new Map([[newest.number, newest.key]]);
    for (let epoch = newest.number; epoch > oldest; epoch -= 1) {
        const key = keys.get(epoch);
        const sealed = charter.keyring?.epochs[epoch]?.previous;
        const previous =
            key &&
            sealed &&
            unlessRefused(() =>
                openPreviousKey(crypto, charter.id, key, fromBase64(sealed)),
            );
        if (!previous) break;
        keys.set(epoch - 1, previous);
    }
    return keys;
}

export function openGrant(
    crypto: Primitives,
    channelId: string,
    member: KeyPair,
    sealed: Uint8Array,
): Grant {
    const purpose = context("grant", channelId);
    return parsePacked(
        grantSchema,
        unsealWith(crypto, member, purpose, sealed),
    );
}

export function openKey(
    crypto: Primitives,
    kind: "link-epoch-key" | "seed",
    { salt }: Pick<Charter, "salt">,
    holder: KeyPair,
    sealed: null | string | undefined,
): Uint8Array {
    return unsealWith(
        crypto,
        holder,
        context(kind, salt),
        fromBase64(sealed ?? ""),
    );
}

export function sealGrant(
    crypto: Primitives,
    channelId: string,
    sealingKey: Uint8Array,
    grant: Grant,
): Uint8Array {
    return sealTo(crypto, sealingKey, context("grant", channelId), pack(grant));
}

/** Bound to the charter's salt, since the first seed is sealed before the channel has an id. */
export function sealKey(
    crypto: Primitives,
    kind: "link-epoch-key" | "seed",
    { salt }: Pick<Charter, "salt">,
    sealingKey: string,
    key: Uint8Array,
): string {
    return toBase64(
        sealTo(crypto, fromBase64(sealingKey), context(kind, salt), key),
    );
}
