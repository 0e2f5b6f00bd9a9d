import { writeSync } from "node:fs";

export const BOARD_SOCKETS = 500;
export const BOARD_BYTES = 256 * 1024;

const UNCLAIMED = 0;
const UNFINISHED = 1;
const LENGTH = 2;

/** Memory shared between threads, on which one posts writes for all of them to make. */
export interface WriteBoard {
    bytes: Uint8Array;
    counts: Int32Array;
    descriptors: Int32Array;
    written: Int32Array;
}

export function createBoard(): WriteBoard {
    const integers = (count: number): Int32Array =>
        new Int32Array(
            new SharedArrayBuffer(count * Int32Array.BYTES_PER_ELEMENT),
        );
    return {
        bytes: new Uint8Array(new SharedArrayBuffer(BOARD_BYTES)),
        counts: integers(3),
        descriptors: integers(BOARD_SOCKETS),
        written: integers(BOARD_SOCKETS),
    };
}

export function helpForever(board: WriteBoard): never {
    for (;;) {
        Atomics.wait(board.counts, UNCLAIMED, 0);
        makeWrites(board);
    }
}

/**
 * Returns how many bytes each socket took. It blocks until every write is made, so no descriptor
 * can be closed, reused or written to meanwhile. What no other thread claims, this one writes.
 */
export function writeToAll(
    board: WriteBoard,
    descriptors: number[],
    bytes: Uint8Array,
): Int32Array {
    const { counts } = board;
    board.bytes.set(bytes);
    board.descriptors.set(descriptors);
    Atomics.store(counts, LENGTH, bytes.length);
    Atomics.store(counts, UNFINISHED, descriptors.length);
    Atomics.store(counts, UNCLAIMED, descriptors.length);
    Atomics.notify(counts, UNCLAIMED);
    makeWrites(board);
    for (let left; (left = Atomics.load(counts, UNFINISHED)) > 0;)
        Atomics.wait(counts, UNFINISHED, left);
    return board.written.slice(0, descriptors.length);
}

function makeWrites({ bytes, counts, descriptors, written }: WriteBoard): void {
    for (let left; (left = Atomics.load(counts, UNCLAIMED)) > 0;) {
        const index = left - 1;
        if (Atomics.compareExchange(counts, UNCLAIMED, left, index) !== left)
            continue;
        try {
            written[index] = writeSync(
                Atomics.load(descriptors, index),
                bytes,
                0,
                Atomics.load(counts, LENGTH),
            );
        } catch {
            // The socket is full or broken. Its own stream waits, or reports it.
            written[index] = 0;
        }
        if (Atomics.sub(counts, UNFINISHED, 1) === 1)
            Atomics.notify(counts, UNFINISHED);
    }
}
