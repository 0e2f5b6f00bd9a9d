import type { KeyPair } from "@ems/crypto";
import type { Charter } from "@ems/protocol";

import { randomId, toBase64 } from "@ems/crypto";
import {
    charterRoutes,
    conversationProfileSchema,
    foldEntry,
    groupRoutes,
    may,
    parseInput,
    signAdmission,
    signEntry,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Groups, NewGroup } from "./types.ts";

import { findEntrance } from "../charters/entrance.ts";
import { memberFor, newCard, ownMember } from "../charters/own-keys.ts";

/** Makes a group on the relay, and resolves with its id. */
export async function foundGroup(
    core: Core,
    { visibility, ...typed }: NewGroup,
): Promise<string> {
    const { clock, crypto, http } = core;
    const handle = visibility === "public" ? (typed.handle ?? "") : null;
    const salt = randomId(crypto);
    const { sealing, signing } = memberFor(core, salt);
    const founding = {
        history: "new-posts",
        keys: null,
        kind: "group",
        profile: parseInput(conversationProfileSchema, { ...typed, handle }),
        salt,
        sealingKey: toBase64(sealing.publicKey),
        type: "found",
        visibility,
    } as const;
    const entry = signEntry(crypto, signing, undefined, founding, clock.now());
    const charter = foldEntry(crypto, undefined, entry);
    await http.call(charterRoutes.create, {
        admission: admitSelf(core, charter, signing),
        card: newCard(core, charter),
        entry,
    });
    return charter.id;
}

export async function joinGroup(
    core: Core,
    idOrLink: string,
): ReturnType<Groups["join"]> {
    const { charter, invite } = await findEntrance(core, idOrLink);
    return {
        id: charter.id,
        standing: await presentCard(core, charter, invite?.keys.signing),
    };
}

/** A public group takes anyone's word for themself. With no link, a private one takes only a manager's. */
export async function presentCard(
    core: Core,
    charter: Charter,
    link?: KeyPair,
): Promise<"member" | "requested"> {
    const { memberKey, signing } = ownMember(core, charter);
    const vouchesForSelf =
        charter.visibility === "public" ||
        (!link && may(charter, memberKey, { type: "manage" }));
    const signer = vouchesForSelf ? signing : link;
    const { standing } = await core.http.call(groupRoutes.join, {
        admission: signer && admitSelf(core, charter, signer),
        card: newCard(core, charter),
        conversationId: charter.id,
    });
    return standing;
}

function admitSelf(
    { crypto, identity }: Core,
    charter: Charter,
    signer: KeyPair,
): Uint8Array {
    const { account, userId } = identity.get();
    return signAdmission(crypto, signer, charter, {
        accountKey: toBase64(account.publicKey),
        userId,
    });
}
