import type { LinkCipher } from "@ems/crypto";

import { unlessRefused } from "@ems/crypto";
import { z } from "zod";

export const MAX_CANDIDATES = 32;

const sideSchema = z.object({
    candidates: z.array(z.string().max(256)).max(MAX_CANDIDATES),
    hasCamera: z.boolean(),
    /** It was connected, and no longer is. */
    isLost: z.boolean(),
    muted: z.boolean(),
    /** Which offer `sdp` is, or answers. Zero before the first. */
    round: z.int(),
    sdp: z.string(),
    version: z.int(),
});

const signalSchema = z.object({
    seen: z.int(),
    side: sideSchema.nullable(),
});

/**
 * Shows each end of a link the other's whole side, and repeats it until it has been seen. Signals
 * can so be lost, repeated or reordered, as they are when the socket reopens, and change nothing.
 */
export interface Mirror {
    own(): Side;
    /** False if it was not genuine, or brought no news. */
    receive(sealed: Uint8Array): boolean;
    repeat(): void;
    theirs(): Side;
    update(change: Partial<Side>): void;
}

export type Side = z.infer<typeof sideSchema>;

const BLANK: Side = {
    candidates: [],
    hasCamera: false,
    isLost: false,
    muted: false,
    round: 0,
    sdp: "",
    version: 0,
};

export function createMirror(
    cipher: LinkCipher,
    send: (sealed: Uint8Array) => void,
): Mirror {
    let own = BLANK;
    let theirs = BLANK;
    let seenByThem = 0;

    function tell(side: null | Side): void {
        send(cipher.seal({ seen: theirs.version, side }));
    }

    return {
        own: () => own,
        receive(sealed) {
            const { data: signal } = signalSchema.safeParse(
                unlessRefused(() => cipher.open(sealed)),
            );
            if (!signal) return false;
            seenByThem = Math.max(seenByThem, signal.seen);
            if (!signal.side) return false;
            const isNews = signal.side.version > theirs.version;
            if (isNews) theirs = signal.side;
            tell(null);
            return isNews;
        },
        repeat() {
            if (seenByThem < own.version) tell(own);
        },
        theirs: () => theirs,
        update(change) {
            own = { ...own, ...change, version: own.version + 1 };
            tell(own);
        },
    };
}
