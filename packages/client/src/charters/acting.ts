import type { Change, ConversationProfile, Mark } from "@ems/protocol";

import {
    conversationProfileSchema,
    foldEntry,
    parseInput,
    requirePermission,
    signEntry,
} from "@ems/protocol";
import { isEqual } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Acting, CharterHost } from "./host.ts";

import { failureCode } from "../errors.ts";
import { isConflict } from "./host.ts";

const MOST_TRIES = 10;
const JITTER_MS = 20;

interface Keeper {
    actingIn: (id: string) => Acting;
    catchUp: (id: string) => Promise<void>;
    inTurn: <T>(id: string, task: () => Promise<T>) => Promise<T>;
}

export function changeProfile(
    host: CharterHost,
    id: string,
    change: Partial<ConversationProfile>,
): Promise<void> {
    return host.act(id, { type: "changeSettings" }, async (acting) => {
        const before = acting.charter.profile;
        const after = parseInput(conversationProfileSchema, {
            ...before,
            ...change,
        });
        if (!isEqual(after, before))
            await acting.append({ profile: after, type: "profile" });
    });
}

export function createAct(
    { lifetime }: Core,
    { actingIn, catchUp, inTurn }: Keeper,
): CharterHost["act"] {
    return (id, action, work) =>
        inTurn(id, async () => {
            for (let tries = 1; ; tries += 1) {
                try {
                    const acting = actingIn(id);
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
                await catchUp(id);
            }
        });
}

/** Signs an entry, and refuses it here if the relay would. */
export function nextEntry(
    { clock, crypto }: Core,
    { charter, me }: Acting,
    change: Change,
    joins?: Mark,
): { entry: Uint8Array; version: number } {
    const entry = signEntry(
        crypto,
        me.signing,
        charter,
        change,
        clock.now(),
        joins,
    );
    return { entry, version: foldEntry(crypto, charter, entry).version };
}
