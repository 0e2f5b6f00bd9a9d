import type { DestinationStream } from "pino";

import { failureCode, listBots, SECOND_MS } from "@ems/client";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { pino } from "pino";

import type { Bot } from "./bot.ts";
import type { Settings } from "./settings.ts";

import { createBot } from "./bot.ts";
import { connectModel } from "./model.ts";

export { readSettings } from "./settings.ts";

const ROUND_INTERVAL_MS = SECOND_MS;
const BOT_FOLDER = /^[\w-]{22}$/;

export interface BotService {
    close(): Promise<void>;
}

/** Runs every bot of one server, following the server's list. It waits for a server that is down. */
export async function startBots(
    settings: Settings,
    logStream: DestinationStream = process.stderr,
): Promise<BotService> {
    const {
        EMS_BOT_DATA_DIR: folder,
        EMS_BOT_TOKEN,
        EMS_SERVER_URL,
    } = settings;
    const log = pino({ base: null, level: settings.EMS_LOG_LEVEL }, logStream);
    const model = connectModel(settings, log);
    const bots = new Map<string, Bot>();
    const stopping = new AbortController();
    const report = (error: unknown): void => {
        log.error(
            {
                code: failureCode(error),
                err: error instanceof Error ? error.stack : undefined,
            },
            "A bot's work failed",
        );
    };

    async function round(): Promise<void> {
        const ids = new Set(await listBots(EMS_SERVER_URL, EMS_BOT_TOKEN));
        for (const id of ids) {
            const bot = bots.get(id) ?? createBot(id, settings, model, report);
            bots.set(id, bot);
            await bot.tend().catch(report);
        }
        // A deleted bot's keys and chats go too, even if it was deleted while this was stopped.
        for (const id of await readdir(folder)) {
            if (
                ids.has(id) ||
                !BOT_FOLDER.test(id) ||
                !(await readdir(join(folder, id))).includes("messages.db")
            )
                continue;
            await bots.get(id)?.close();
            bots.delete(id);
            await rm(join(folder, id), { force: true, recursive: true });
        }
    }

    async function run({ signal }: AbortController): Promise<void> {
        let trouble: string | undefined;
        while (!signal.aborted) {
            const now = await round().then(
                () => undefined,
                (error: unknown) => String(error),
            );
            if (now && now !== trouble)
                log.warn(
                    { cause: now },
                    "The list of bots could not be followed",
                );
            trouble = now;
            await sleep(ROUND_INTERVAL_MS, undefined, { signal }).catch(
                () => undefined,
            );
        }
        await Promise.all([...bots.values()].map((bot) => bot.close()));
    }

    await mkdir(folder, { mode: 0o700, recursive: true });
    const running = run(stopping);
    return {
        async close() {
            stopping.abort();
            await running;
        },
    };
}
