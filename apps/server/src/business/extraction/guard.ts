import { buffer } from "node:stream/consumers";
import { Worker } from "node:worker_threads";

import type { Job, Outcome } from "./reader.ts";

/*
 * A process that reads one file. A heap limit does not count the buffers that a zip or a PDF
 * inflates into, so the work runs in a thread while this one watches the whole process's memory.
 */

const WATCH_INTERVAL_MS = 10;

const [format, memoryBytes, longestText] = process.argv.slice(2);
const job = {
    file: await buffer(process.stdin),
    format,
    longestText: Number(longestText),
} as Job;

function die(): void {
    process.kill(process.pid, "SIGKILL");
}

setInterval(() => {
    if (process.memoryUsage.rss() > Number(memoryBytes)) die();
}, WATCH_INTERVAL_MS).unref();

// Whatever the libraries print stays in the thread's own streams.
new Worker(new URL("reader.ts", import.meta.url), {
    stderr: true,
    stdout: true,
    workerData: job,
}).once("message", (outcome: Outcome) => {
    process.stdout.write(JSON.stringify(outcome), () => process.exit());
});
