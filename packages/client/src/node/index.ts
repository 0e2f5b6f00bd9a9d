import { mkdirSync } from "node:fs";
import { uptime } from "node:os";
import { join } from "node:path";
import { WebSocket } from "ws";
import { createStore } from "zustand/vanilla";

import type { BiometricResult, Platform, Presence } from "../platform.ts";

import { ClientError } from "../errors.ts";
import { nodePrimitives } from "./crypto.ts";
import { nodeFiles } from "./files.ts";
import { folderStore } from "./folder-store.ts";
import { nodeSqliteFile } from "./sqlite.ts";

export { fileSource } from "./files.ts";
export { nodePrimitives };

const noSensor = (): Promise<BiometricResult> =>
    Promise.resolve({ failure: "unavailable" });

/** A headless device that keeps everything in one folder. */
export function createNodePlatform(
    folder: string,
    deviceName: string,
): Platform {
    mkdirSync(folder, { mode: 0o700, recursive: true });
    return {
        biometrics: {
            enrol: noSensor,
            forget: () => Promise.resolve(),
            release: noSensor,
        },
        clock: {
            now: Date.now,
            uptime: () =>
                Promise.resolve({ ms: uptime() * 1000, source: "system" }),
        },
        crypto: nodePrimitives,
        deviceName,
        files: nodeFiles(folder),
        network: { watch: () => () => undefined },
        openSocket(url, listener) {
            const socket = new WebSocket(url);
            socket.on("open", () => {
                listener.onOpen();
            });
            socket.on("message", (frame: Buffer) => {
                listener.onFrame(frame);
            });
            socket.on("close", (code) => {
                listener.onClose(code);
            });
            // An error is always followed by a close.
            socket.on("error", () => undefined);
            return socket;
        },
        preferences: folderStore(join(folder, "preferences")),
        presence: createStore<Presence>(() => ({
            errands: 0,
            visibility: "foreground",
        })),
        rtc: {
            capture: () =>
                Promise.reject(new ClientError("microphone_unavailable")),
        },
        secrets: folderStore(join(folder, "secrets")),
        sqlite: nodeSqliteFile(join(folder, "messages.db")),
    };
}
