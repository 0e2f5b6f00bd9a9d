import type { ConversationKeys } from "@ems/crypto";
import type { Charter } from "@ems/protocol";

import { memberKeys, toBase64 } from "@ems/crypto";
import { signCard } from "@ems/protocol";

import type { Core } from "../core.ts";

export interface OwnMember extends ConversationKeys {
    memberKey: string;
}

/** Who this account is in a conversation. */
export function ownMember(
    core: Core,
    { founder, id, salt }: Pick<Charter, "founder" | "id" | "salt">,
): OwnMember {
    const asFounder = memberFor(core, salt);
    return asFounder.memberKey === founder ? asFounder : memberFor(core, id);
}

// Entries die with the account key that they came from.
const derived = new WeakMap<Uint8Array, Map<string, OwnMember>>();

export function memberFor(
    { crypto, identity }: Core,
    scope: string,
): OwnMember {
    const { secretKey } = identity.get().account;
    const byScope = derived.get(secretKey) ?? new Map<string, OwnMember>();
    derived.set(secretKey, byScope);
    const known = byScope.get(scope);
    if (known) return known;
    const keys = memberKeys(crypto, secretKey, scope);
    const member = { ...keys, memberKey: toBase64(keys.signing.publicKey) };
    byScope.set(scope, member);
    return member;
}

export function newCard(core: Core, charter: Charter): Uint8Array {
    const { account: key, userId } = core.identity.get();
    const member = ownMember(core, charter);
    return signCard(core.crypto, charter.id, { key, userId }, member);
}
