import { randomId } from "@ems/protocol";
import { execFile } from "node:child_process";
import { afterAll, beforeAll, inject, onTestFinished } from "vitest";

import { createDatabase } from "./cluster/own-database.ts";
import { queryDataFolder } from "./support/data-folder.ts";
import {
    CLI_PATH,
    spawnTestServer,
    startTestServer,
    testCrypto,
} from "./support/index.ts";

const READS_PER_DELIVERY = 6;

/** A send of these texts, with a copy for every device of both accounts but the sender's own. */
export function envelopesOf(from, to, texts, hint = "notify") {
    const deviceIds = new Set(
        [...to.account.list.devices, ...from.account.list.devices].map(
            ({ id }) => id,
        ),
    );
    deviceIds.delete(from.deviceId);
    return {
        envelopes: texts.map((text) => ({
            copies: [...deviceIds].map((deviceId) => ({
                ciphertext: Buffer.from(text),
                deviceId,
            })),
            hint,
            id: randomId(testCrypto),
        })),
        listVersions: {
            recipient: to.account.list.version,
            sender: from.account.list.version,
        },
        to: to.userId,
        type: "message.send",
    };
}

/** The server as a child process, for this test alone. */
export async function ownProcess(options = {}) {
    const server = await onEitherDatabase(spawnTestServer, options);
    onTestFinished(server.close);
    return server;
}

/** A server for this test alone, whose clock stands still until `advance` moves it. */
export async function ownServer(options = {}) {
    let time = Date.UTC(2030, 0, 1);
    const server = await onEitherDatabase(startTestServer, {
        now: () => time,
        ...options,
    });
    onTestFinished(server.close);
    return { ...server, advance: (ms) => (time += ms), now: () => time };
}

export function runCli(args, env) {
    return new Promise((resolve) => {
        execFile(
            process.execPath,
            [CLI_PATH, ...args],
            { env },
            (error, stdout, stderr) => {
                resolve({ code: error?.code ?? 0, output: stdout + stderr });
            },
        );
    });
}

/** Resolves once the server has dealt with everything that it had for these sockets. */
export async function settle(...sockets) {
    // PostgreSQL answers reads in order, so each of these lets all work under way take a step.
    if (inject("postgresUrl")) {
        const ready = new URL(
            "/ready",
            sockets[0].raw.url.replace("ws", "http"),
        );
        for (let step = 0; step < READS_PER_DELIVERY; step++)
            await (await fetch(ready)).text();
    }
    for (const socket of sockets) await socket.request({ type: "ping" });
}

/** One server for all the tests of a file. */
export function sharedServer(options = {}) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await onEitherDatabase(startTestServer, options));
    });
    afterAll(() => server.close());
    return server;
}

export function textsOf(socket) {
    return socket
        .of("message.send")
        .map(({ ciphertext }) => Buffer.from(ciphertext).toString());
}

/** On a database of the run's kind, unless the settings name one or, with `""`, ask for SQLite. */
async function onEitherDatabase(start, { settings = {}, ...options }) {
    const postgres =
        "EMS_DATABASE_URL" in settings ? undefined : await createDatabase();
    const { EMS_DATABASE_URL = postgres?.url } = settings;
    const server = await start({
        ...options,
        settings: { ...settings, EMS_DATABASE_URL },
    });
    // The clean-up at the start must not run into what the test does.
    await server.sweep?.();
    return {
        ...server,
        close: () => server.close().then(postgres?.drop),
        query:
            postgres?.query ??
            (async (text, ...values) =>
                queryDataFolder(server.dataDir, text, values)),
        storage: { EMS_DATA_DIR: server.dataDir, EMS_DATABASE_URL },
        storedBytes: async () =>
            Buffer.concat([
                await server.storedBytes(),
                (await postgres?.storedBytes()) ?? Buffer.of(),
            ]),
    };
}
