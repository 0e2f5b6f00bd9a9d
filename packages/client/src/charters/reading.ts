import type { Primitives } from "@ems/crypto";
import type { Charter } from "@ems/protocol";

import { charterRoutes, foldEntry } from "@ems/protocol";

import type { Core } from "../core.ts";

import { ClientError } from "../errors.ts";
import { mapInSteps } from "../support/steps.ts";

/** The whole charter as the relay has it, unchecked. */
export async function fetchEntries(
    { http }: Core,
    conversationId: string,
    pass?: Uint8Array,
): Promise<{ entries: Uint8Array[]; memberCount: number }> {
    const entries: Uint8Array[] = [];
    for (;;) {
        const page = await http.call(charterRoutes.charter, {
            after: entries.length,
            conversationId,
            pass,
        });
        entries.push(...page.entries);
        if (page.more && page.entries.length > 0) continue;
        return { entries, memberCount: page.memberCount };
    }
}

/** Folds entries that the relay sent. One that breaks the rules makes it an `untrusted_reply`. */
export async function foldEntries(
    crypto: Primitives,
    conversationId: string,
    from: Charter | undefined,
    entries: readonly Uint8Array[],
): Promise<Charter> {
    let charter = from;
    try {
        await mapInSteps(entries, (entry) => {
            charter = foldEntry(crypto, charter, entry);
        });
    } catch (cause) {
        throw new ClientError("untrusted_reply", { cause });
    }
    if (charter?.id !== conversationId)
        throw new ClientError("untrusted_reply");
    return charter;
}
