import { MINUTE_MS } from "@ems/protocol";

import type { Clock } from "../platform.ts";

import { ClientError } from "../errors.ts";

const VALID_FOR_MS = 2 * MINUTE_MS;

/** Proof that the PIN was just entered. It is good for one action. */
export interface Clearance {
    grant(dataKey: Uint8Array): void;
    revoke(): void;
    /** Hands over the data key that the PIN opened, for the caller to wipe. */
    spend(): Uint8Array;
}

export function createClearance(clock: Clock): Clearance {
    let held: undefined | { dataKey: Uint8Array; grantedAt: number };

    function revoke(): void {
        held?.dataKey.fill(0);
        held = undefined;
    }

    return {
        grant(dataKey) {
            revoke();
            held = {
                dataKey: Uint8Array.from(dataKey),
                grantedAt: clock.now(),
            };
        },
        revoke,
        spend() {
            if (held && Math.abs(clock.now() - held.grantedAt) > VALID_FOR_MS)
                revoke();
            if (!held) throw new ClientError("pin_required");
            const { dataKey } = held;
            held = undefined;
            return dataKey;
        },
    };
}
