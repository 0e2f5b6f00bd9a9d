import type { Change } from "@ems/protocol";

import { charterRoutes, groupRoutes, personIn } from "@ems/protocol";

import type { Acting, CharterHost } from "../charters/host.ts";
import type { Core } from "../core.ts";
import type { Admissions } from "./admissions.ts";
import type { CatchUp } from "./feed.ts";
import type { Replicas } from "./replicas.ts";

import { createAct, nextEntry } from "../charters/acting.ts";
import { ownMember } from "../charters/own-keys.ts";
import { requireMember } from "./replicas.ts";

/** The changes that can take away a key's power to admit. */
const RETIRING: Change["type"][] = ["expel", "revoke", "role"];

export interface GroupHost extends CharterHost {
    /** Removes a member, and voids their admissions. */
    expel(
        acting: Acting,
        userId: string,

        ban: boolean,
    ): Promise<void>;
}

export function createHost(
    core: Core,
    replicas: Replicas,
    admissions: Admissions,
    catchUp: CatchUp,
): GroupHost {
    const { http } = core;

    async function sign(acting: Acting, change: Change): Promise<Uint8Array> {
        const { charter } = acting;
        const namesJoins =
            charter.visibility === "private" && RETIRING.includes(change.type);
        const joins = namesJoins
            ? await admissions.endOfLog(charter)
            : undefined;
        return nextEntry(core, acting, change, joins).entry;
    }

    function actingIn(conversationId: string): Acting {
        const acting: Acting = {
            async append(change, linkName) {
                await http.call(charterRoutes.append, {
                    conversationId,
                    entry: await sign(acting, change),
                    linkName,
                });
                await catchUp(conversationId);
            },
            chainLength: () => 0,
            get charter() {
                return requireMember(replicas, conversationId).charter;
            },
            me: ownMember(
                core,
                requireMember(replicas, conversationId).charter,
            ),
        };
        return acting;
    }

    return {
        act: createAct(core, {
            actingIn,
            catchUp,
            inTurn: (id, task) => replicas.inTurn(id, task),
        }),
        async expel(acting, userId, ban) {
            const conversationId = acting.charter.id;
            const entry = await sign(acting, {
                person: personIn(core.crypto, conversationId, userId),
                type: "expel",
            });
            await http.call(groupRoutes.remove, {
                ban,
                conversationId,
                entry,
                userId,
            });
            await catchUp(conversationId);
        },
        keyForLink: () => Promise.resolve(null),
        keysForRole: () => Promise.resolve({ seats: null, seed: null }),
    };
}
