import type { Charter, End, GroupPage } from "@ems/protocol";

import { equalBytes, unlessRefused } from "@ems/crypto";
import { doorOf, groupResults, openCard } from "@ems/protocol";
import { isEqual, pick, uniq } from "es-toolkit";

import type { Core } from "../core.ts";
import type { TakeMessages } from "./intake.ts";
import type { Replica, Replicas } from "./replicas.ts";

import { ask } from "../charters/asking.ts";
import { ownMember } from "../charters/own-keys.ts";
import { foldEntries } from "../charters/reading.ts";
import { triggerFor } from "../charters/retrying.ts";
import { ClientError } from "../errors.ts";
import {
    findConversation,
    saveConversation,
} from "../timeline/conversations.ts";
import { presentCard } from "./joining.ts";
import { isMember } from "./replicas.ts";

const EVERY_GROUP = "";

/** Fetches all that is new in a group. Call it in the group's turn. */
export type CatchUp = (groupId: string) => Promise<void>;

export function createCatchUp(
    core: Core,
    replicas: Replicas,
    takeMessages: TakeMessages,
): CatchUp {
    const { clock, connection, crypto, identity, storage } = core;

    async function takeEnding(groupId: string, end: End): Promise<void> {
        const { ending } = end;
        const replica = replicas.get(groupId);
        if (!replica || replica.ending === ending) return;
        await storage.write((tx) =>
            ending === "left" && replicas.isSigned(groupId, end)
                ? replicas.forget(tx, groupId)
                : replicas.save(tx, { ...replica, ending }),
        );
    }

    function adminsIn(
        charter: Charter,
        cards: Uint8Array[],
    ): Replica["admins"] {
        const opened = cards.flatMap(
            (card) =>
                unlessRefused(() => openCard(crypto, charter.id, card)) ?? [],
        );
        return Object.fromEntries(
            opened
                .filter(({ memberKey }) => memberKey in charter.admins)
                .map(({ accountKey, memberKey, userId }) => [
                    userId,
                    { accountKey, memberKey },
                ]),
        );
    }

    async function takeState(
        groupId: string,
        page: GroupPage,
        isAdmitted: boolean,
    ): Promise<Replica> {
        const known = replicas.get(groupId);
        const charter = await foldEntries(
            crypto,
            groupId,
            known?.charter,
            page.entries,
        );
        doorOf(charter);
        const replica: Replica = {
            ...pick(page, ["memberCount", "owns", "requests", "revision"]),
            admins: { ...known?.admins, ...adminsIn(charter, page.adminCards) },
            charter,
            ending: undefined,
            memberKey: ownMember(core, charter).memberKey,
            seq: known?.seq ?? 0,
            standing: isAdmitted ? page.standing : "requested",
        };
        if (known?.charter === charter && isEqual(known, replica)) return known;
        await storage.write(async (tx) => {
            const { avatarId, handle, name: title } = charter.profile;
            const chat = await findConversation(tx, groupId);
            const fresh = {
                activeAt: clock.now(),
                id: groupId,
                mutedUntil: null,
                pinnedAt: null,
                type: "group",
            } as const;
            await saveConversation(tx, {
                ...(chat ?? fresh),
                avatarId,
                handle,
                title,
            });
            await replicas.save(tx, replica);
        });
        return replica;
    }

    return async (groupId) => {
        for (let hasPresented = false; ;) {
            const known = replicas.get(groupId);
            const [seq, version] = [
                known?.seq ?? 0,
                known?.charter.version ?? 0,
            ];
            const page = await ask(core, groupResults["group.fetch"], {
                groupId,
                seq,
                type: "group.fetch",
                version,
            });
            if ("ending" in page) return takeEnding(groupId, page);
            // After "Start fresh" the account's place is that of a key it no longer has.
            const isAdmitted = equalBytes(
                page.accountKey,
                identity.get().account.publicKey,
            );
            const replica = await takeState(groupId, page, isAdmitted);
            if (page.through > seq) await takeMessages(replica, page);
            if (page.more) {
                if (page.through <= seq && page.entries.length === 0)
                    throw new ClientError("untrusted_reply");
            } else if (hasPresented || (isAdmitted && page.hasCard)) {
                if (isMember(replica) && page.through > 0)
                    connection.send({
                        groupId,
                        seq: page.through,
                        type: "group.ack",
                    });
                return;
            } else {
                await presentCard(core, replica.charter);
                hasPresented = true;
            }
        }
    };
}

/** Keeps every replica current: from one list for each new socket, and then from its hints. */
export function followRelay(
    core: Core,
    replicas: Replicas,
    refresh: (groupId: string) => Promise<void>,
): void {
    const { connection, lifetime } = core;
    const refreshSoon = triggerFor(core, refresh);

    const compare = triggerFor(core, async () => {
        const listed = await ask(core, groupResults["group.list"], {
            type: "group.list",
        });
        const positions = new Map(
            listed.map(({ groupId, ...position }) => [groupId, position]),
        );
        const live = replicas
            .all()
            .filter(({ ending }) => !ending)
            .map(({ charter }) => charter.id);
        for (const groupId of uniq([...positions.keys(), ...live])) {
            const replica = replicas.get(groupId);
            const position = replica && {
                ...pick(replica, ["revision", "seq"]),
                version: replica.charter.version,
            };
            if (!isEqual(position, positions.get(groupId)))
                refreshSoon(groupId);
        }
    });

    lifetime.onEnd(
        connection.onOpen(() => {
            compare(EVERY_GROUP);
        }),
    );
    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "group.changed") refreshSoon(event.groupId);
        }),
    );
}
