import type { Primitives } from "../primitives/primitives.ts";

import { concatBytes } from "../bytes.ts";
import { context } from "../context.ts";
import { CryptoError } from "../errors.ts";
import { KEY_BYTES } from "../primitives/primitives.ts";
import { seal, SEAL_OVERHEAD_BYTES, unseal } from "../sealing.ts";

/*
 * The complete-subtree method of Naor, Naor and Lotspiech. Every node of a binary tree has a key
 * derived from the managers' seed, and a subscriber holds the keys above their own leaf.
 */

export const SEAT_TREE_DEPTH = 32;
export const SEAT_PATH_BYTES = (SEAT_TREE_DEPTH + 1) * KEY_BYTES;

const SUBTREE_BYTES = 5;
/** `first leaf (4) | height (1) | sealed epoch key`. */
export const WRAP_BYTES = SUBTREE_BYTES + SEAL_OVERHEAD_BYTES + KEY_BYTES;

export interface SeatTree {
    channelId: string;
    seed: Uint8Array;
}

/** The `2 ** height` leaves from `first` on. */
export interface Subtree {
    first: number;
    height: number;
}

/** The fewest subtrees that hold every leaf below `leaves` and no vacated one, left to right. */
export function coverSeats(
    leaves: number,
    vacated: Iterable<number>,
): Subtree[] {
    const cover: Subtree[] = [];
    let first = 0;
    for (const gap of [...Float64Array.from(vacated).sort(), leaves]) {
        while (first < gap) {
            let height = 0;
            while (fits(first, height + 1, gap)) height += 1;
            cover.push({ first, height });
            first += 2 ** height;
        }
        first = gap + 1;
    }
    return cover;
}

/** The keys from a leaf up to the root, one after another. */
export function seatPath(
    crypto: Primitives,
    tree: SeatTree,
    leaf: number,
): Uint8Array {
    const keys = Array.from({ length: SEAT_TREE_DEPTH + 1 }, (_, height) =>
        nodeKey(crypto, tree, { first: leaf - (leaf % 2 ** height), height }),
    );
    return concatBytes(...keys);
}

/** Cuts a re-key's wraps apart, so that the relay can hand each subscriber only their own. */
export function splitWraps(
    wraps: Uint8Array,
): { first: number; last: number; wrap: Uint8Array }[] {
    const length = Math.floor(wraps.length / WRAP_BYTES);
    return Array.from({ length }, (_, index) => {
        const start = index * WRAP_BYTES;
        const wrap = wraps.subarray(start, start + WRAP_BYTES);
        const { first, height } = subtreeOf(wrap);
        return { first, last: first + 2 ** height - 1, wrap };
    });
}

export function unwrapEpochKey(
    crypto: Primitives,
    channelId: string,
    epoch: number,
    path: Uint8Array,
    wrap: Uint8Array,
): Uint8Array {
    if (wrap.length !== WRAP_BYTES) throw new CryptoError("Not a wrap");
    const start = subtreeOf(wrap).height * KEY_BYTES;
    const key = path.subarray(start, start + KEY_BYTES);
    const purpose = context("epoch-wrap", channelId, epoch);
    return unseal(crypto, key, purpose, wrap.subarray(SUBTREE_BYTES));
}

export function wrapEpochKey(
    crypto: Primitives,
    tree: SeatTree,
    cover: readonly Subtree[],
    epoch: number,
    epochKey: Uint8Array,
): Uint8Array {
    const purpose = context("epoch-wrap", tree.channelId, epoch);
    const wraps = new Uint8Array(cover.length * WRAP_BYTES);
    const view = new DataView(wraps.buffer);
    for (const [index, subtree] of cover.entries()) {
        const start = index * WRAP_BYTES;
        const key = nodeKey(crypto, tree, subtree);
        view.setUint32(start, subtree.first);
        view.setUint8(start + 4, subtree.height);
        wraps.set(seal(crypto, key, purpose, epochKey), start + SUBTREE_BYTES);
    }
    return wraps;
}

function fits(first: number, height: number, end: number): boolean {
    const size = 2 ** height;
    return first % size === 0 && first + size <= end;
}

function nodeKey(
    crypto: Primitives,
    { channelId, seed }: SeatTree,
    { first, height }: Subtree,
): Uint8Array {
    const purpose = context("seat-node", channelId, height, first);
    return crypto.hmacSha256(seed, purpose);
}

function subtreeOf(wrap: Uint8Array): Subtree {
    const view = new DataView(wrap.buffer, wrap.byteOffset, SUBTREE_BYTES);
    return { first: view.getUint32(0), height: view.getUint8(4) };
}
