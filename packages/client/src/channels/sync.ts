import type { ServerEvent } from "@ems/protocol";

import { channelResults, CHARTER_LIMITS, SECOND_MS } from "@ems/protocol";
import { chunk } from "es-toolkit";

import type { Core } from "../core.ts";
import type { Feed } from "./feed.ts";
import type { Intake } from "./intake.ts";
import type { Replica, Replicas } from "./replicas.ts";

import { ask } from "../charters/asking.ts";
import { triggerFor } from "../charters/retrying.ts";
import { cursorOf } from "./feed.ts";
import { isMember, manages } from "./replicas.ts";

const ACK_DELAY_MS = 30 * SECOND_MS;
const EVERY_CHANNEL = "";

type Pushed = Extract<
    ServerEvent,
    { type: "channel.records" | "charter.entry" }
>;

/** Keeps every replica current: in one round trip for each new socket, and then from its events. */
export function followRelay(
    core: Core,
    replicas: Replicas,
    intake: Intake,
    feed: Feed,
): void {
    const { connection, lifetime } = core;
    const acknowledge = lazyAcks(core, replicas);
    const inbox = new Map<string, Pushed[]>();

    const catchUpSoon = triggerFor(core, (channelId) =>
        replicas.inTurn(channelId, () => feed.catchUp(channelId)),
    );

    /** Whatever goes wrong with what was handed to the device, it asks for itself. */
    const take = (
        channelId: string,
        work: () => Promise<void>,
    ): Promise<void> =>
        replicas.inTurn(channelId, work).catch(() => {
            catchUpSoon(channelId);
        });

    async function emptyInbox(channelId: string): Promise<void> {
        const events = inbox.get(channelId) ?? [];
        inbox.delete(channelId);
        for (const event of events) {
            await (event.type === "charter.entry"
                ? feed.takeEntry(channelId, event.version, event.entry)
                : feed.takeRecords(channelId, event.records));
        }
    }

    /** Records that arrive while the channel is busy are stored in one transaction. */
    function receive(channelId: string, event: Pushed): void {
        const events = inbox.get(channelId);
        const last = events?.at(-1);
        if (last?.type === "channel.records" && event.type === last.type) {
            last.records.push(...event.records);
        } else if (events) events.push(event);
        else {
            inbox.set(channelId, [event]);
            void take(channelId, () => emptyInbox(channelId));
        }
    }

    const sync = triggerFor(core, async () => {
        const known = new Map(
            replicas.all().map((replica) => [replica.charter.id, replica]),
        );
        const cursors = [...known]
            .filter(([, { ending }]) => !ending)
            .map(([channelId, replica]) => cursorOf(channelId, replica));
        const { ended, pages } = await ask(
            core,
            channelResults["channel.sync"],
            {
                cursors,
                type: "channel.sync",
            },
        );
        // One at a time, so that direct chats get their turns at the database in between.
        const unlessOvertaken = (
            channelId: string,
            work: () => Promise<void>,
        ): Promise<void> =>
            take(channelId, () =>
                replicas.get(channelId) === known.get(channelId)
                    ? work()
                    : feed.catchUp(channelId),
            );
        for (const { channelId, ...end } of ended) {
            await unlessOvertaken(channelId, () =>
                intake.takeEnding(channelId, end),
            );
        }
        for (const page of pages) {
            const { channelId } = page;
            const replica = known.get(channelId);
            const isUsable = replica
                ? !replica.ending
                : page.entries.length > 0;
            const first = { fromVersion: replica?.charter.version ?? 0, page };
            await unlessOvertaken(channelId, () =>
                feed.catchUp(channelId, isUsable ? first : undefined),
            );
        }
    });

    replicas.onChange(({ after, before }) => {
        if (after?.seq !== before?.seq) acknowledge(after);
        // Only a manager is told how many join requests wait.
        if (after && before && manages(after) && !manages(before))
            catchUpSoon(after.charter.id);
    });
    lifetime.onEnd(
        connection.onOpen(() => {
            sync(EVERY_CHANNEL);
        }),
    );
    lifetime.onEnd(
        connection.onEvent((event) => {
            if (event.type === "channel.records")
                receive(event.channelId, event);
            if (event.type === "charter.entry")
                receive(event.conversationId, event);
            if (
                event.type === "membership.changed" ||
                event.type === "members.changed"
            )
                catchUpSoon(event.conversationId);
        }),
    );
}

/** Only a channel with no history drops posts once they are delivered, so only it needs acks. */
function lazyAcks(
    { connection, lifetime }: Core,
    replicas: Replicas,
): (replica: Replica | undefined) => void {
    const due = new Set<string>();

    function send(): void {
        const cursors = [...due].map((channelId) => ({
            channelId,
            seq: replicas.get(channelId)?.seq ?? 0,
        }));
        due.clear();
        for (const some of chunk(cursors, CHARTER_LIMITS.conversations)) {
            connection.send({ cursors: some, type: "channel.ack" });
        }
    }

    return (replica) => {
        if (!isMember(replica) || replica.charter.history !== "new-posts")
            return;
        if (due.size === 0) lifetime.after(ACK_DELAY_MS, send);
        due.add(replica.charter.id);
    };
}
