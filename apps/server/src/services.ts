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
import { openNatsBus } from "./bus/nats.ts";
import { openPostgres } from "./database/postgres.ts";
import { migrate } from "./database/schema.ts";
import { openSqlite } from "./database/sqlite.ts";
import { createLocalLimiter } from "./limits/limiter.ts";
import {
    createAllowances,
    createSharedLimiter,
} from "./limits/shared-limiter.ts";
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
    /** Finishes the writes under way, and closes every connection. */
    close: () => Promise<void>;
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
    const log = pino(
        {
            base: null,
            level: settings.EMS_LOG_LEVEL,
            serializers: { err: describeError },
        },
        logStream,
    );
    const { EMS_DATABASE_URL, EMS_NATS_URL } = settings;
    const blobs = await openBlobStore(settings);
    const database = EMS_DATABASE_URL
        ? await openPostgres(EMS_DATABASE_URL, log)
        : openSqlite(settings.EMS_DATA_DIR, now);
    const limiter = EMS_DATABASE_URL
        ? createSharedLimiter(EMS_DATABASE_URL, { log, now, settings })
        : createLocalLimiter(now);
    let bus = createLocalBus();

    async function close(): Promise<void> {
        await database.close();
        await Promise.all([limiter.close(), bus.close()]);
    }

    try {
        await database.write(migrate);
        if (EMS_DATABASE_URL) await database.write(createAllowances);
        if (EMS_NATS_URL) bus = await openNatsBus(EMS_NATS_URL, log);
    } catch (error) {
        await close();
        throw error;
    }
    return {
        blobs,
        bus,
        close,
        crypto: createNodePrimitives<nodeCrypto.KeyObject, Buffer>(
            nodeCrypto,
            (bytes) => Buffer.from(bytes),
        ),
        database,
        limiter,
        log,
        now,
        print,
        settings,
    };
}

/** Libraries hang requests, addresses and rows on their errors. Only the stack is logged. */
function describeError(error: unknown): string | undefined {
    return error instanceof Error ? error.stack : typeof error;
}
