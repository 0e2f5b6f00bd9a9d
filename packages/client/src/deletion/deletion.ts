import type { Holding } from "@ems/protocol";

import {
    charterRoutes,
    deletionRoutes,
    signAccountDeletion,
} from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Timeline } from "../timeline/timeline.ts";

/** Something to settle, or to know, before the account goes. */
export interface Concern {
    /** The account cannot be deleted while this stands. */
    blocks: boolean;
    id: string;
    kind: "admin-role" | Holding["kind"];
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

type Loss = Omit<Concern, "blocks">;

export function createDeletion(core: Core, timeline: Timeline): Deletion {
    const { crypto, http, identity, outbox } = core;
    const finders: FindLosses[] = [];

    return {
        async concerns() {
            const { holdings } = await http.call(deletionRoutes.holdings, {});
            const { byId } = timeline.list.getState();
            const concerns: Concern[] = holdings.map((holding) => ({
                ...holding,
                blocks: true,
                name: byId.get(holding.id)?.title ?? "",
            }));
            for (const find of finders) {
                for (const loss of await find())
                    concerns.push({ ...loss, blocks: false });
            }
            return concerns;
        },
        async deleteAccount() {
            core.requireOwner();
            // Whatever was just deleted for everyone must still be told.
            await outbox.idle();
            const { account, userId } = identity.get();
            await http.call(deletionRoutes.deleteAccount, {
                signature: signAccountDeletion(
                    crypto,
                    account.secretKey,
                    userId,
                ),
            });
            await core.erase();
        },
        async deleteOwned(conversationId) {
            await http.call(charterRoutes.delete, { conversationId });
        },
        warnOf: (find) => finders.push(find),
    };
}
