import type { ChangeOf } from "@ems/protocol";

import { commitToKey, randomId, randomKey, toBase64 } from "@ems/crypto";
import {
    charterRoutes,
    conversationProfileSchema,
    foldEntry,
    parseInput,
    signEntry,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { NewChannel } from "./types.ts";

import { memberFor, newCard } from "../charters/own-keys.ts";
import { sealGrant, sealKey } from "./sealed-keys.ts";

/** Makes a channel on the relay, and resolves with its id. */
export async function foundChannel(
    core: Core,
    { history, visibility, ...typed }: NewChannel,
): Promise<string> {
    const { clock, crypto, http } = core;
    const isPublic = visibility === "public";
    const handle = isPublic ? (typed.handle ?? "") : null;
    const profile = parseInput(conversationProfileSchema, { ...typed, handle });
    const salt = randomId(crypto);
    const me = memberFor(core, salt);
    const sealingKey = toBase64(me.sealing.publicKey);
    const epochKey = randomKey(crypto);
    const seed = randomKey(crypto);
    const founding: ChangeOf<"found"> = {
        history,
        keys: isPublic
            ? { published: toBase64(epochKey) }
            : {
                  epochCommitment: commitToKey(crypto, epochKey),
                  seed: sealKey(crypto, "seed", { salt }, sealingKey, seed),
                  seedCommitment: commitToKey(crypto, seed),
              },
        kind: "channel",
        profile,
        salt,
        sealingKey,
        type: "found",
        visibility,
    };
    const entry = signEntry(
        crypto,
        me.signing,
        undefined,
        founding,
        clock.now(),
    );
    const charter = foldEntry(crypto, undefined, entry);
    await http.call(charterRoutes.create, {
        card: newCard(core, charter),
        entry,
        grant: isPublic
            ? undefined
            : sealGrant(crypto, charter.id, me.sealing.publicKey, {
                  epoch: 0,
                  epochKey,
              }),
    });
    return charter.id;
}
