import { groupResults } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Replicas } from "./replicas.ts";

import { ask } from "../charters/asking.ts";
import { triggerFor } from "../charters/retrying.ts";
import { defineRecords } from "../storage/records.ts";
import { chainsIn } from "./records.ts";
import { isMember } from "./replicas.ts";

/** By group: the envelope that last brought a key while this device was not known to be in it. */
const strays = defineRecords<{ envelopeId: string; groupId: string }>(
    "group-stray-keys",
);

export type NoteKey = (
    tx: Transaction,
    groupId: string,
    envelopeId: string,
) => Promise<void>;

/**
 * A key can come before the news of its group, so it is stored. But anyone can send one, for any id,
 * so the relay is asked at once, and keys to a group that the account is not in are deleted.
 */
export function watchStrayKeys(core: Core, replicas: Replicas): NoteKey {
    const { connection, lifetime, storage } = core;

    const trigger = triggerFor(core, async () => {
        const doubted = await storage.read((reader) => strays.all(reader));
        if (doubted.length === 0) return;
        const listed = await ask(core, groupResults["group.list"], {
            type: "group.list",
        });
        const joined = new Set(listed.map(({ groupId }) => groupId));
        await storage.write(async (tx) => {
            for (const { envelopeId, groupId } of doubted) {
                if (!isMember(replicas.get(groupId))) {
                    // A key that came since the list was asked for has a round of its own.
                    const latest = await strays.get(tx, groupId);
                    if (
                        joined.has(groupId) ||
                        latest?.envelopeId !== envelopeId
                    )
                        continue;
                    await chainsIn(groupId).clear(tx);
                }
                await strays.delete(tx, groupId);
            }
        });
    });
    const check = (): void => {
        trigger("");
    };
    lifetime.onEnd(connection.onOpen(check));

    return async (tx, groupId, envelopeId) => {
        if (isMember(replicas.get(groupId))) return;
        await strays.put(tx, groupId, { envelopeId, groupId });
        tx.afterCommit(check);
    };
}
