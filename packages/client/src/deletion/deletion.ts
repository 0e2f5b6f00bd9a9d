import type { Holding } from "@ems/protocol";

import {
    charterRoutes,
    deletionRoutes,
    demand,
    signAccountDeletion,
} from "@ems/protocol";

import type { Channels } from "../channels/types.ts";
import type { Core } from "../core.ts";
import type { Timeline } from "../timeline/timeline.ts";

import { createEraseAfter } from "./erasure.ts";

/** Something to settle, or to know, before the account goes. */
export interface Concern {
    /** The account cannot be deleted while this stands. */
    blocks: boolean;
    id: string;
    kind: "admin-role" | "balance" | "mini-app" | Holding["kind"];
    /** Empty if this device does not know it. */
    name: string;
}

export interface Deletion {
    concerns(): Promise<Concern[]>;
    /** Deletes the account and erases this device. With a lock set, it needs the PIN. */
    deleteAccount(): Promise<void>;
    /** Deletes a channel or group that you own, for everyone, even one whose key is lost. */
    deleteOwned(conversationId: string): Promise<void>;
    /** For features: adds what would be lost. What blocks is the server's to say. */
    warnOf(find: FindLosses): void;
}

type FindLosses = () => Loss[] | Promise<Loss[]>;

interface Loss extends Omit<Concern, "blocks"> {
    /** Runs just before the deletion, for what needs the keys, such as resigning. */
    giveUp?: () => Promise<void>;
}

export function createDeletion(
    core: Core,
    timeline: Timeline,
    channels: Channels,
): Deletion {
    const { crypto, http, identity, outbox } = core;
    const finders: FindLosses[] = [];
    const eraseAfter = createEraseAfter(core);

    const findHoldings = async (): Promise<Holding[]> =>
        (await http.call(deletionRoutes.holdings, {})).holdings;

    async function findLosses(): Promise<Loss[]> {
        const losses: Loss[] = [];
        for (const find of finders) losses.push(...(await find()));
        return losses;
    }

    return {
        async concerns() {
            const [holdings, losses] = await Promise.all([
                findHoldings(),
                findLosses(),
            ]);
            const { byId } = timeline.list.getState();
            return [
                ...holdings.map((holding) => ({
                    ...holding,
                    blocks: true,
                    name: byId.get(holding.id)?.title ?? "",
                })),
                ...losses.map(({ id, kind, name }) => ({
                    blocks: false,
                    id,
                    kind,
                    name,
                })),
            ];
        },
        async deleteAccount() {
            core.requireOwner();
            // Asked first, so that nothing is given up for a deletion that the server would refuse.
            demand(
                (await findHoldings()).length === 0,
                "Hand over or delete what you own first",
                "still_owner",
            );
            for (const { giveUp } of await findLosses()) await giveUp?.();
            // Whatever was just deleted for everyone must still be told.
            await outbox.idle();
            const { account, userId } = identity.get();
            await eraseAfter(() =>
                http.call(deletionRoutes.deleteAccount, {
                    signature: signAccountDeletion(
                        crypto,
                        account.secretKey,
                        userId,
                    ),
                }),
            );
        },
        async deleteOwned(conversationId) {
            // Subscribers' devices drop a channel's posts only for its owner's signature.
            const channel = channels.state.getState().byId.get(conversationId);
            await (channel?.role === "owner"
                ? channels.delete(conversationId)
                : http.call(charterRoutes.delete, { conversationId }));
        },
        warnOf: (find) => finders.push(find),
    };
}
