import { randomId } from "@ems/protocol";
import { execFile } from "node:child_process";
import { afterAll, beforeAll, onTestFinished } from "vitest";

import { CLI_PATH, startTestServer, testCrypto } from "./support/index.ts";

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

/** A server for this test alone, whose clock stands still until `advance` moves it. */
export async function ownServer(options = {}) {
    let time = Date.UTC(2030, 0, 1);
    const server = await startTestServer({ now: () => time, ...options });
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
    for (const socket of sockets) await socket.request({ type: "ping" });
}

/** One server for all the tests of a file. */
export function sharedServer(options = {}) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await startTestServer(options));
    });
    afterAll(() => server.close());
    return server;
}

export function textsOf(socket) {
    return socket
        .of("message.send")
        .map(({ ciphertext }) => Buffer.from(ciphertext).toString());
}
