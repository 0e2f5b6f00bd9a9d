import type { ClientEvent, ServerEvent } from "@ems/protocol";

import { decodeFrame, encodeFrame } from "@ems/protocol";
import { mkdtempSync } from "node:fs";
import { readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Client, ClientOptions, Messenger } from "../../src/index.ts";
import type { Platform, Socket } from "../../src/platform.ts";

import { createClient } from "../../src/index.ts";
import { createNodePlatform } from "../../src/node/index.ts";

export interface DeviceOptions extends Pick<ClientOptions, "requestTimeoutMs"> {
    /** Swaps parts of the Node platform, on every start. */
    adapt?: (platform: Platform) => Platform;
    folder?: string;
}

/** A real client on real files, with a clock and a socket that a test can interfere with. */
export interface TestDevice {
    client: Client;
    clockOffsetMs: number;
    /** Stops the client and deletes its files. */
    close(): Promise<void>;
    /** What background work reported. A healthy run leaves it empty. */
    errors: unknown[];
    folder: string;
    /** Every socket frame, both ways. */
    frames: Uint8Array[];
    readonly messenger: Messenger;
    /** Plays a dishonest relay: returns what the device gets in place of each event. */
    onIncoming?: ((event: ServerEvent) => ServerEvent[]) | undefined;
    onOutgoing?: ((event: ClientEvent) => ClientEvent[]) | undefined;
    restart(): Promise<void>;
    /** Cuts the socket, and refuses new ones. HTTP is not affected. */
    setOnline(online: boolean): void;
    storedBytes(): Promise<Buffer>;
}

export async function startDevice(
    serverUrl: string,
    {
        adapt = (platform) => platform,
        folder = mkdtempSync(join(tmpdir(), "ems-device-")),
        ...options
    }: DeviceOptions = {},
): Promise<TestDevice> {
    const node = createNodePlatform(folder, "Test device");
    let online = true;
    let tellNetwork: ((online: boolean) => void) | undefined;
    let socket: Socket | undefined;

    function relay<Event extends ClientEvent | ServerEvent>(
        frame: Uint8Array,
        rewrite: ((event: Event) => Event[]) | undefined,
    ): Uint8Array {
        device.frames.push(frame);
        if (!rewrite) return frame;
        return encodeFrame((decodeFrame(frame) as Event[]).flatMap(rewrite));
    }

    const platform: Platform = {
        ...node,
        clock: { ...node.clock, now: () => Date.now() + device.clockOffsetMs },
        network: {
            watch(listener) {
                tellNetwork = listener;
                return () => (tellNetwork = undefined);
            },
        },
        openSocket(url, listener) {
            const real = node.openSocket(url, {
                ...listener,
                onFrame(frame) {
                    listener.onFrame(relay(frame, device.onIncoming));
                },
            });
            socket = real;
            if (!online) real.close();
            return {
                close() {
                    real.close();
                },
                send(frame) {
                    real.send(relay(frame, device.onOutgoing));
                },
            };
        },
    };

    const newClient = (): Client =>
        createClient(adapt(platform), {
            ...options,
            report: (error) => device.errors.push(error),
            serverUrl,
        });

    const device: TestDevice = {
        client: newClient(),
        clockOffsetMs: 0,
        async close() {
            await device.client.close();
            await rm(folder, { force: true, recursive: true });
        },
        errors: [],
        folder,
        frames: [],
        get messenger() {
            const state = device.client.state.getState();
            if (state.status === "open") return state.messenger;
            throw new Error(`The client is ${state.status}`);
        },
        async restart() {
            await device.client.close();
            device.client = newClient();
            await device.client.start();
        },
        setOnline(next) {
            online = next;
            if (!online) socket?.close();
            tellNetwork?.(online);
        },
        async storedBytes() {
            const entries = await readdir(folder, {
                recursive: true,
                withFileTypes: true,
            });
            const files = entries.filter((entry) => entry.isFile());
            return Buffer.concat(
                await Promise.all(
                    files.map((file) =>
                        readFile(join(file.parentPath, file.name)),
                    ),
                ),
            );
        },
    };
    await device.client.start();
    return device;
}
