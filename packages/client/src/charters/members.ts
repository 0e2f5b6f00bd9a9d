import type { Card, Charter, MemberRow } from "@ems/protocol";

import { toBase64, unlessRefused } from "@ems/crypto";
import { charterRoutes, demand, openCard, rightsOf } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Directory } from "../devices/directory.ts";
import type {
    KeyConsent,
    MemberPage,
    MemberQuery,
    MemberSummary,
} from "./types.ts";

import { ClientError, failureCode } from "../errors.ts";
import { mapInSteps } from "../support/steps.ts";

/** The cards of a conversation's members, for the admins who may see them. */
export interface Members {
    /** Nothing if the person is neither in, nor asking, nor banned. */
    find(
        charter: Charter,
        userId: string,
    ): Promise<undefined | { card: Card; row: MemberRow }>;
    /** Leaves out anyone whose card the relay made up. */
    list(charter: Charter, query: MemberQuery): Promise<MemberPage>;
    /** Before trusting a person with anything: their card, checked against their pinned key. */
    verify(
        charter: Charter,
        userId: string,
        standing: MemberRow["standing"],
        consent: KeyConsent | undefined,
    ): Promise<Card>;
}

export function createMembers(core: Core, directory: Directory): Members {
    const { crypto, http, storage } = core;

    function cardOf(charter: Charter, row: MemberRow): Card | undefined {
        const card = unlessRefused(() =>
            openCard(crypto, charter.id, row.card),
        );
        return card?.userId === row.profile.id ? card : undefined;
    }

    const find: Members["find"] = async (charter, userId) => {
        try {
            const row = await http.call(charterRoutes.member, {
                conversationId: charter.id,
                userId,
            });
            const card = cardOf(charter, row);
            if (card?.userId === userId) return { card, row };
            throw new ClientError("untrusted_reply");
        } catch (error) {
            if (failureCode(error) === "not_found") return undefined;
            throw error;
        }
    };

    return {
        find,
        async list(charter, query) {
            const { members, next } = await http.call(charterRoutes.members, {
                ...query,
                conversationId: charter.id,
            });
            const summaries = await mapInSteps(members, (row) => {
                const card = cardOf(charter, row);
                return card ? [summarize(charter, card, row)] : [];
            });
            return { members: summaries.flat(), next: next ?? undefined };
        },
        async verify(charter, userId, standing, consent) {
            const found = await find(charter, userId);
            demand(
                found?.row.standing === standing,
                "That person is no longer here",
                "not_found",
            );
            const { card, row } = found;
            const { accountKey, former } = await directory.refresh(userId);
            const isNew = former !== undefined || hasNewKey(row);
            if (
                toBase64(accountKey) !== card.accountKey ||
                (isNew && !consent?.acceptNewKey)
            ) {
                throw new ClientError("safety_number_changed");
            }
            if (former) {
                await storage.write((tx) =>
                    directory.accept(tx, userId, accountKey),
                );
            }
            return card;
        },
    };
}

export function summarize(
    charter: Charter,
    { memberKey }: Card,
    row: MemberRow,
): MemberSummary {
    return {
        isOwner: memberKey === charter.owner,
        memberKey,
        newKey: hasNewKey(row),
        profile: row.profile,
        rights: rightsOf(charter, memberKey),
        since: row.since,
    };
}

/** Only someone who was already in can ask without a link. */
function hasNewKey({ admission, standing }: MemberRow): boolean {
    return standing === "requested" && admission === null;
}
