import type { Logger } from "pino";

import { chunk, range } from "es-toolkit";
import { availableParallelism } from "node:os";
import { Worker } from "node:worker_threads";

import type { Encoded, Outlet } from "./writer.ts";

import {
    BOARD_BYTES,
    BOARD_SOCKETS,
    createBoard,
    writeToAll,
} from "./write-board.ts";

/** For fewer sockets, waking other threads costs more than it saves. */
const MIN_SOCKETS = 100;
/** Each takes about 20 MB. */
const MAX_HELPERS = 2;

/**
 * Sends the same bytes to many sockets. The kernel's work for each write is nearly all of the cost,
 * so it is shared between threads, which start when a large audience first needs them.
 */
export interface Multicast {
    close: () => Promise<void>;
    /** As `sendEncoded` on each. No outlet may be listed twice. */
    send: (outlets: Outlet[], encoded: Encoded) => void;
}

export function createMulticast(log: Logger): Multicast {
    const board = createBoard();
    let helpers: undefined | Worker[];

    function startHelper(): Worker {
        const helper = new Worker(
            new URL("./multicast.worker.ts", import.meta.url),
            { workerData: board },
        );
        helper.unref();
        return helper.on("error", (err) => {
            log.error({ err }, "A thread for channel posts did not start");
        });
    }

    function share(outlets: Outlet[], encoded: Encoded): void {
        const idle: Outlet[] = [];
        const descriptors: number[] = [];
        for (const outlet of outlets) {
            const descriptor = outlet.idleDescriptor();
            if (descriptor === undefined) {
                outlet.sendEncoded(encoded);
            } else {
                idle.push(outlet);
                descriptors.push(descriptor);
            }
        }
        const written = writeToAll(board, descriptors, encoded);
        for (const [index, count] of written.entries()) {
            if (count < encoded.length)
                idle[index]?.sendEncoded(encoded.subarray(count));
        }
    }

    return {
        async close() {
            const started = helpers ?? [];
            helpers = [];
            await Promise.all(started.map((helper) => helper.terminate()));
        },
        send(outlets, encoded) {
            if (outlets.length < MIN_SOCKETS || encoded.length > BOARD_BYTES) {
                for (const outlet of outlets) outlet.sendEncoded(encoded);
                return;
            }
            helpers ??= range(
                Math.min(availableParallelism() - 1, MAX_HELPERS),
            ).map(startHelper);
            for (const some of chunk(outlets, BOARD_SOCKETS))
                share(some, encoded);
        },
    };
}
