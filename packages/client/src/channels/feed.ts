import type {
    ChannelCursor,
    Charter,
    FeedPage,
    StoredRecord,
} from "@ems/protocol";

import { channelResults, charterRoutes } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Intake } from "./intake.ts";
import type { ReceivedRecord } from "./opening.ts";
import type { Replica, Replicas } from "./replicas.ts";

import { ask } from "../charters/asking.ts";
import { isConflict } from "../charters/host.ts";
import { newCard } from "../charters/own-keys.ts";
import { foldEntries } from "../charters/reading.ts";
import { ClientError } from "../errors.ts";
import { checkSignatures } from "./opening.ts";
import { isMember } from "./replicas.ts";

const CATCH_UP_TRIES = 5;

/** Brings a replica up to date. Call each of these in the channel's turn. */
export interface Feed {
    /** `first` is a page that is already here, with the charter version that it starts from. */
    catchUp(channelId: string, first?: AnsweredPage): Promise<void>;
    /** An entry or records that were pushed, or just written. After a gap it catches up instead. */
    takeEntry(
        channelId: string,
        version: number,
        entry: Uint8Array,
    ): Promise<void>;
    takeRecords(
        channelId: string,
        records: readonly StoredRecord[],
    ): Promise<void>;
}

interface AnsweredPage {
    fromVersion: number;
    page: FeedPage;
}

export function createFeed(
    core: Core,
    replicas: Replicas,
    intake: Intake,
): Feed {
    const { crypto, http } = core;

    async function fetchPage(
        cursor: ChannelCursor,
    ): Promise<AnsweredPage | undefined> {
        const { channelId, seq, version } = cursor;
        const { ended, pages } = await ask(
            core,
            channelResults["channel.fetch"],
            {
                ...cursor,
                type: "channel.fetch",
            },
        );
        const page = pages.find((answer) => answer.channelId === channelId);
        if (!page) {
            await intake.takeEnding(channelId, ended[0] ?? { ending: "left" });
            return undefined;
        }
        if (page.more && page.entries.length === 0 && page.seq <= seq) {
            throw new ClientError("untrusted_reply");
        }
        return { fromVersion: version, page };
    }

    async function takePageCharter(
        channelId: string,
        { fromVersion, page }: AnsweredPage,
    ): Promise<Replica> {
        if (!page.membership) throw new ClientError("untrusted_reply");
        const known = replicas.get(channelId)?.charter;
        const entries = page.entries.slice((known?.version ?? 0) - fromVersion);
        const charter = await foldEntries(crypto, channelId, known, entries);
        return intake.takeCharter(
            charter,
            page.membership,
            page.records.at(-1)?.at,
        );
    }

    /** After "Start fresh" the account has a new member key, which needs a new card. */
    async function renewCard(charter: Charter): Promise<void> {
        await http.call(charterRoutes.join, {
            card: newCard(core, charter),
            charterHead: charter.head,
            conversationId: charter.id,
        });
    }

    async function readPages(
        channelId: string,
        first: AnsweredPage | undefined,
    ): Promise<void> {
        let answer =
            first ??
            (await fetchPage(cursorOf(channelId, replicas.get(channelId))));
        let waiting: ReceivedRecord[] = [];
        while (answer) {
            const { more, records, seq } = answer.page;
            const replica = await takePageCharter(channelId, answer);
            const { accountKey, charter } = replica;
            if (!isMember(replica) && accountKey) {
                if (!more) return;
            } else if (accountKey) {
                waiting.push(
                    ...(await checkSignatures(crypto, channelId, records)),
                );
                const cursor = { mayWait: more, seq };
                if (await intake.takeRecords(charter, waiting, cursor))
                    waiting = [];
                if (!more) return;
            } else return renewCard(charter);
            answer = await fetchPage({
                channelId,
                seq,
                version: charter.version,
            });
        }
    }

    const catchUp: Feed["catchUp"] = async (channelId, first) => {
        for (let tries = 1; ; tries += 1) {
            try {
                await readPages(channelId, tries === 1 ? first : undefined);
                return;
            } catch (error) {
                if (!isConflict(error) || tries === CATCH_UP_TRIES) throw error;
            }
        }
    };

    return {
        catchUp,
        async takeEntry(channelId, version, entry) {
            const replica = replicas.get(channelId);
            if (replica && version <= replica.charter.version) return;
            if (!isMember(replica) || version !== replica.charter.version + 1) {
                return catchUp(channelId);
            }
            const charter = await foldEntries(
                crypto,
                channelId,
                replica.charter,
                [entry],
            );
            await intake.takeCharter(charter, replica.membership);
        },
        async takeRecords(channelId, pushed) {
            const replica = replicas.get(channelId);
            const from = (replica?.seq ?? 0) + 1;
            const fresh = pushed.filter(({ seq }) => seq >= from);
            if (fresh.length === 0) return;
            if (
                isMember(replica) &&
                fresh.every(({ seq }, index) => seq === from + index)
            ) {
                const { charter } = replica;
                const records = await checkSignatures(crypto, channelId, fresh);
                const cursor = {
                    mayWait: true,
                    seq: replica.seq + fresh.length,
                };
                const isTaken =
                    records.every(
                        ({ charterVersion }) =>
                            charterVersion <= charter.version,
                    ) && (await intake.takeRecords(charter, records, cursor));
                if (isTaken) return;
            }
            await catchUp(channelId);
        },
    };
}

export function cursorOf(
    channelId: string,
    replica: Replica | undefined,
): ChannelCursor {
    return {
        channelId,
        seq: replica?.seq ?? 0,
        version: replica?.charter.version ?? 0,
    };
}
