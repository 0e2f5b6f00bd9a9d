import type { Card, Charter, RouteOutput } from "@ems/protocol";

import { fromBase64, seatPath, unlessRefused } from "@ems/crypto";
import {
    CHANNEL_LIMITS,
    channelRoutes,
    demand,
    may,
    openCard,
    openVoucher,
    requireKeyring,
    signSeatEntry,
} from "@ems/protocol";

import type { Acting } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Replicas } from "./replicas.ts";
import type { Roster, Rosters } from "./roster.ts";

import { failureCode } from "../errors.ts";
import { mapInSteps } from "../support/steps.ts";
import { currentKey, outgoingKey } from "./epoch-keys.ts";
import { seedOf } from "./host.ts";
import { sealGrant } from "./sealed-keys.ts";

/** For a card whose sealing key is no key. It harms only its owner, and must not block the rest. */
const EMPTY_GRANT = Uint8Array.of(0);

/** A manager's work on a private channel's seats. */
export interface Seating {
    /** Before a link or a person is dropped. It settles, unless a manager has spoilt the keys for that. */
    prepareToDrop(acting: Acting): Promise<Roster>;
    /** During a reseed: gives a batch of seats their new path keys. */
    renewGrants(
        acting: Acting,
        roster: Roster,
        stale: Applicant[],
    ): Promise<void>;
    seat(
        acting: Acting,
        roster: Roster,
        cards: Card[],
        vacate?: string[],
    ): Promise<void>;
    /** Seats everyone whom an open link let in, and vacates the seats of those who have gone. */
    settle(
        acting: Acting,
    ): Promise<Pick<Chores, "stale" | "staleCount"> & { roster: Roster }>;
}

type Applicant = Chores["unseated"][number];
type Chores = RouteOutput<typeof channelRoutes.chores>;

export function createSeating(
    core: Core,
    replicas: Replicas,
    rosters: Rosters,
): Seating {
    const { crypto, http } = core;

    async function upload(
        acting: Acting,
        seats: { card: Card; leaf: number }[],
        seatEntry?: Uint8Array,
    ): Promise<void> {
        const { charter } = acting;
        const tree = { channelId: charter.id, seed: seedOf(core, acting) };
        const keyOf = requireKeyring(charter).reseeding
            ? outgoingKey
            : currentKey;
        const { key: epochKey, number: epoch } = await keyOf(
            core,
            replicas,
            charter,
        );
        const grants = await mapInSteps(seats, ({ card, leaf }) => {
            const held = {
                epoch,
                epochKey,
                path: seatPath(crypto, tree, leaf),
            };
            const grant = unlessRefused(() =>
                sealGrant(
                    crypto,
                    charter.id,
                    fromBase64(card.sealingKey),
                    held,
                ),
            );
            return {
                card: card.hash,
                grant: grant ?? EMPTY_GRANT,
                userId: card.userId,
            };
        });
        await http.call(channelRoutes.seat, {
            charterHead: charter.head,
            conversationId: charter.id,
            grants,
            seatEntry,
        });
    }

    async function cardsWhere(
        charter: Charter,
        applicants: Applicant[],
        holds: (card: Card, admission: null | Uint8Array) => boolean,
    ): Promise<Card[]> {
        const cards = await mapInSteps(applicants, (applicant) =>
            unlessRefused(() => {
                const card = openCard(crypto, charter.id, applicant.card);
                return holds(card, applicant.admission) ? card : undefined;
            }),
        );
        return cards.filter((card) => card !== undefined);
    }

    /** A seat gives nothing away to someone whose link already had the key, or to a manager. */
    function isAdmitted(
        charter: Charter,
        card: Card,
        admission: null | Uint8Array,
    ): boolean {
        if (may(charter, card.memberKey, { type: "manage" })) return true;
        const voucher = {
            conversationId: charter.id,
            subject: card.hash,
            type: "admission",
        } as const;
        const key = admission && openVoucher(crypto, voucher, admission);
        // A revoked link has the key until the next epoch, and a seat would outlast that.
        return (
            key !== null &&
            key in charter.links &&
            requireKeyring(charter).keyedLinks.includes(key)
        );
    }

    const seat: Seating["seat"] = async (
        acting,
        { head },
        cards,
        vacate = [],
    ) => {
        const { charter, me } = acting;
        const entry = signSeatEntry(crypto, me.signing, charter.id, head, {
            seat: cards.map(({ hash, memberKey, userId }) => ({
                card: hash,
                memberKey,
                userId,
            })),
            vacate,
        });
        await upload(
            acting,
            cards.map((card, offset) => ({ card, leaf: head.leaves + offset })),
            entry,
        );
        await rosters.extend(charter, entry);
    };

    const settle: Seating["settle"] = async (acting) => {
        const { charter } = acting;
        for (;;) {
            const { departed, unseated, ...renewals } = await http.call(
                channelRoutes.chores,
                {
                    conversationId: charter.id,
                },
            );
            const roster = await rosters.read(charter);
            const cards = await cardsWhere(
                charter,
                unseated,
                (card, admission) =>
                    !roster.usedCards.has(card.hash) &&
                    isAdmitted(charter, card, admission),
            );
            const vacate = departed.filter((userId) =>
                roster.seats.has(userId),
            );
            const most = Math.max(cards.length, vacate.length);
            if (most > 0) await seat(acting, roster, cards, vacate);
            const wasFull =
                Math.max(unseated.length, departed.length) >=
                CHANNEL_LIMITS.seatsPerEntry;
            if (most === 0 || !wasFull) return { ...renewals, roster };
        }
    };

    return {
        async prepareToDrop(acting) {
            try {
                return (await settle(acting)).roster;
            } catch (error) {
                if (failureCode(error) !== "untrusted_reply") throw error;
                return rosters.read(acting.charter);
            }
        },
        async renewGrants(acting, { seats }, stale) {
            const cards = await cardsWhere(
                acting.charter,
                stale,
                ({ hash, userId }) => seats.get(userId)?.card === hash,
            );
            demand(cards.length > 0, "Those seats have ended", "seats_changed");
            await upload(
                acting,
                cards.flatMap((card) => {
                    const held = seats.get(card.userId);
                    return held ? [{ card, leaf: held.leaf }] : [];
                }),
            );
        },
        seat,
        settle,
    };
}
