import type { ListedDevice, RosterRow } from "@ems/protocol";

import { equalBytes, unlessRefused } from "@ems/crypto";
import { groupResults, openDeviceList } from "@ems/protocol";
import { pick } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type { Serial } from "../support/serial.ts";
import type { Admissions } from "./admissions.ts";
import type { RosterEntry } from "./records.ts";
import type { Replica } from "./replicas.ts";

import { ask } from "../charters/asking.ts";
import { createSerial } from "../support/serial.ts";
import { mapInSteps } from "../support/steps.ts";
import { admissionFor } from "./admissions.ts";
import { noteKeyChange } from "./key-changes.ts";
import { rosterOf, rosterRevisions } from "./records.ts";

/** Who is in a group. It is fetched only when first needed, and after that only what has changed. */
export interface Rosters {
    forget(groupId: string): void;
    read(
        replica: Replica,
        onProgress?: (checked: number) => void,
    ): Promise<{ members: VerifiedMember[]; revision: number }>;
}

/** Admitted by a key that the charter honours, with the devices that their account key lists. */
export interface VerifiedMember {
    admissionHash: string;
    devices: ListedDevice[];
    userId: string;
}

interface Roster {
    entries: Map<string, RosterEntry>;
    revision: number;
}

export function createRosters(
    core: Core,
    directory: Directory,
    admissions: Admissions,
): Rosters {
    const { clock, crypto, storage } = core;
    const loaded = new Map<string, Roster>();
    const turns = new Map<string, Serial>();

    const load = (groupId: string): Promise<Roster> =>
        storage.read(async (reader) => {
            const entries = await rosterOf(groupId).all(reader);
            return {
                entries: new Map(entries.map((entry) => [entry.userId, entry])),
                revision: (await rosterRevisions.get(reader, groupId)) ?? 0,
            };
        });

    function check(groupId: string, { member, userId }: RosterRow) {
        if (member?.profile.id !== userId) return [];
        const { accountKey } = member.deviceList;
        const admission = admissionFor(core, groupId, member.admission, {
            accountKey,
            userId,
        });
        const list = unlessRefused(() =>
            openDeviceList(crypto, userId, member.deviceList),
        );
        return admission && list
            ? [{ accountKey, admission, list, profile: member.profile }]
            : [];
    }

    async function apply(
        groupId: string,
        roster: Roster,
        rows: RosterRow[],
        through: number,
    ): Promise<void> {
        const genuine = (
            await mapInSteps(rows, (row) => check(groupId, row))
        ).flat();
        const present = new Map<string, RosterEntry>();
        const gone = rows.filter(
            ({ member, userId }) => !member && roster.entries.has(userId),
        );
        for (const { member, userId } of rows)
            if (member) present.set(userId, { checked: undefined, userId });
        await storage.write(async (tx) => {
            const people = await directory.pinAll(tx, genuine);
            for (const {
                accountKey,
                admission: { hash, userId, ...signed },
            } of genuine) {
                const person = people.get(userId);
                if (!person || !equalBytes(person.accountKey, accountKey))
                    continue;
                await noteKeyChange(core, tx, groupId, person);
                const earlier = roster.entries.get(userId)?.checked;
                const knownSince =
                    earlier?.admission.hash === hash
                        ? earlier.knownSince
                        : clock.now();
                const checked = {
                    admission: {
                        hash,
                        ...pick(signed, ["person", "removal", "signer"]),
                    },
                    devices: person.list.devices,
                    knownSince,
                };
                present.set(userId, { checked, userId });
            }
            await rosterOf(groupId).putMany(tx, present);
            for (const { userId } of gone)
                await rosterOf(groupId).delete(tx, userId);
            await rosterRevisions.put(tx, groupId, through);
        });
        for (const { userId } of gone) roster.entries.delete(userId);
        for (const [userId, entry] of present)
            roster.entries.set(userId, entry);
        roster.revision = through;
    }

    /** Resolves with how many members the relay says there are. */
    async function fetchChanges(
        groupId: string,
        roster: Roster,
        onProgress?: (checked: number) => void,
    ): Promise<number> {
        for (;;) {
            const page = await ask(core, groupResults["group.roster"], {
                after: roster.revision,
                groupId,
                type: "group.roster",
            });
            await apply(groupId, roster, page.rows, page.through);
            if (!page.more || page.rows.length === 0) return page.memberCount;
            onProgress?.(roster.entries.size);
        }
    }

    const read: Rosters["read"] = async ({ charter, revision }, onProgress) => {
        const groupId = charter.id;
        let roster = loaded.get(groupId) ?? (await load(groupId));
        loaded.set(groupId, roster);
        // The relay forgets who left long ago, or deleted their account. Then only the count tells.
        if (
            roster.revision < revision &&
            (await fetchChanges(groupId, roster, onProgress)) <
                roster.entries.size
        ) {
            await storage.write(async (tx) => {
                await rosterOf(groupId).clear(tx);
                await rosterRevisions.delete(tx, groupId);
            });
            roster = { entries: new Map(), revision: 0 };
            loaded.set(groupId, roster);
            await fetchChanges(groupId, roster, onProgress);
        }
        const honoured = await admissions.honoured(
            charter,
            [...roster.entries.values()],
            ({ checked }) => checked?.admission,
        );
        return {
            members: honoured.flatMap(({ checked, userId }) =>
                checked
                    ? [
                          {
                              admissionHash: checked.admission.hash,
                              devices: checked.devices,
                              userId,
                          },
                      ]
                    : [],
            ),
            revision: roster.revision,
        };
    };

    return {
        forget: (groupId) => loaded.delete(groupId),
        read(replica, onProgress) {
            const turn = turns.get(replica.charter.id) ?? createSerial();
            turns.set(replica.charter.id, turn);
            return turn(() => read(replica, onProgress));
        },
    };
}
