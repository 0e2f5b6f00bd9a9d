import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { WebSocket } from "ws";

import type { Platform } from "../platform.ts";

import { nodePrimitives } from "./crypto.ts";
import { folderStore } from "./folder-store.ts";
import { nodeSqliteFile } from "./sqlite.ts";

export { nodePrimitives };

/** A headless device that keeps everything in one folder. */
export function createNodePlatform(
    folder: string,
    deviceName: string,
): Platform {
    mkdirSync(folder, { mode: 0o700, recursive: true });
    return {
        clock: { now: Date.now },
        crypto: nodePrimitives,
        deviceName,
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
        secrets: folderStore(join(folder, "secrets")),
        sqlite: nodeSqliteFile(join(folder, "messages.db")),
    };
}
