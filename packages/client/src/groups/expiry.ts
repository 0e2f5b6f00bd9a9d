import type { Charter } from "@ems/protocol";

import { may, MINUTE_MS } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { GroupHost } from "./host.ts";
import type { Replicas } from "./replicas.ts";

import { triggerFor } from "../charters/retrying.ts";
import { isMember } from "./replicas.ts";

const MANAGE = { type: "manage" } as const;

/**
 * An admission has no time that a device could trust, so to devices an expired link still admits.
 * The first manager online revokes it, which names the join log's end and so binds the relay too.
 */
export function revokeExpiredLinks(
    core: Core,
    replicas: Replicas,
    host: GroupHost,
): void {
    const { clock, connection, lifetime } = core;

    const expiredIn = ({ links }: Charter): string[] =>
        Object.entries(links)
            .filter(
                ([, { approval, expiresAt }]) =>
                    !approval && (expiresAt ?? Infinity) <= clock.now(),
            )
            .map(([key]) => key);

    const revoke = triggerFor(core, (groupId) =>
        host.act(groupId, MANAGE, async (acting) => {
            const keys = expiredIn(acting.charter);
            if (keys.length > 0) await acting.append({ keys, type: "revoke" });
        }),
    );

    function check(): void {
        for (const { charter, memberKey } of replicas.all().filter(isMember)) {
            if (
                expiredIn(charter).length > 0 &&
                may(charter, memberKey, MANAGE)
            )
                revoke(charter.id);
        }
    }

    function watch(): void {
        check();
        lifetime.after(MINUTE_MS, watch);
    }

    lifetime.onEnd(connection.onOpen(check));
    lifetime.after(MINUTE_MS, watch);
}
