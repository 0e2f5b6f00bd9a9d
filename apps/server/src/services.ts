import type { Primitives } from "@ems/protocol";
import type { DestinationStream, Logger } from "pino";

import { createNodePrimitives } from "@ems/protocol";
import * as nodeCrypto from "node:crypto";
import { pino } from "pino";

import type { Bus } from "./bus/bus.ts";
import type { Database } from "./database/database.ts";
import type { Limiter } from "./limits/limiter.ts";
import type { BlobStore } from "./media/blob-store.ts";
import type { Settings } from "./settings.ts";

import { createLocalBus } from "./bus/bus.ts";
import { migrate } from "./database/schema.ts";
import { openSqlite } from "./database/sqlite.ts";
import { createLocalLimiter } from "./limits/limiter.ts";
import { openBlobStore } from "./media/open-store.ts";

export interface ServerOptions {
    /** Where the log goes, a JSON object a line. Standard error by default. */
    logStream?: DestinationStream;
    now?: () => number;
    /** Shows the operator a line that must stay out of the log. Standard output by default. */
    print?: (line: string) => void;
}

/** What every feature is built on. */
export interface Services {
    blobs: BlobStore;
    bus: Bus;
    crypto: Primitives;
    database: Database;
    limiter: Limiter;
    log: Logger;
    now: () => number;
    print: (line: string) => void;
    settings: Settings;
}

export async function openServices(
    settings: Settings,
    {
        logStream = process.stderr,
        now = Date.now,
        print = (line) => void process.stdout.write(`${line}\n`),
    }: ServerOptions = {},
): Promise<Services> {
    const blobs = await openBlobStore(settings);
    const database = openSqlite(settings.EMS_DATA_DIR, now);
    await database.write(migrate).catch(async (error: unknown) => {
        await database.close();
        throw error;
    });
    return {
        blobs,
        bus: createLocalBus(),
        crypto: createNodePrimitives<nodeCrypto.KeyObject, Buffer>(
            nodeCrypto,
            (bytes) => Buffer.from(bytes),
        ),
        database,
        limiter: createLocalLimiter(now),
        log: pino(
            {
                base: null,
                level: settings.EMS_LOG_LEVEL,
                serializers: { err: describeError },
            },
            logStream,
        ),
        now,
        print,
        settings,
    };
}

/** Libraries hang requests, addresses and rows on their errors. Only the stack is logged. */
function describeError(error: unknown): string | undefined {
    return error instanceof Error ? error.stack : typeof error;
}
