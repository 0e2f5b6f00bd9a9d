import { range } from "es-toolkit";
import { execFile } from "node:child_process";
import { chown } from "node:fs/promises";
import { promisify } from "node:util";

import type { SpawnedServer, SpawnOptions } from "./spawned.ts";

import { makeDataFolder, removeDataFolder } from "./data-folder.ts";
import { findProgram, sparePort, startProgram } from "./programs.ts";
import { spawnTestServer } from "./spawned.ts";

const NOBODY = 65534;

/** What a test can do without. A crash of PostgreSQL alone still loses nothing. */
const SHORTCUTS = ["fsync=off", "full_page_writes=off"];

export interface TestCluster {
    close: () => Promise<void>;
    nats: TestService;
    nodes: SpawnedServer[];
    postgres: TestService;
}

export interface TestService {
    /** Stops it and deletes its data. */
    close: () => Promise<void>;
    /** Starts again on the same port and data, stopping first if need be. */
    restart: () => Promise<void>;
    /** As a crash does, with no goodbye to its clients. */
    stop: () => Promise<void>;
    url: string;
}

interface ClusterOptions extends SpawnOptions {
    /** Whether PostgreSQL flushes to disk, as a benchmark needs. */
    isDurable?: boolean;
    size?: number;
}

/** PostgreSQL, NATS and spawned demo nodes on loopback. Files are shared only if `settings` name a bucket. */
export async function spawnTestCluster({
    isDurable = false,
    size = 2,
    ...options
}: ClusterOptions = {}): Promise<TestCluster> {
    const [postgres, nats] = await Promise.all([
        startPostgres({ isDurable }),
        startNats(),
    ]);
    const settings = {
        EMS_DATABASE_URL: postgres.url,
        EMS_NATS_URL: nats.url,
        ...options.settings,
    };
    const nodes = await Promise.all(
        range(size).map(() => spawnTestServer({ ...options, settings })),
    );
    return {
        async close() {
            await Promise.all(nodes.map(({ close }) => close()));
            await Promise.all([postgres.close(), nats.close()]);
        },
        nats,
        nodes,
        postgres,
    };
}

export async function startNats(): Promise<TestService> {
    const port = String(await sparePort());
    const args = ["-a", "127.0.0.1", "-p", port, "--user=ems", "--pass=p@ss"];
    return startService(`nats://ems:p%40ss@127.0.0.1:${port}`, () =>
        startProgram("nats-server", args, "Server is ready"),
    );
}

export async function startPostgres({
    isDurable = false,
} = {}): Promise<TestService> {
    const folder = await makeDataFolder();
    const port = await sparePort();
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 ? { gid: NOBODY, uid: NOBODY } : {};
    if (user.uid) await chown(folder, NOBODY, NOBODY);
    const options = { ...user, cwd: folder, env: {} };
    await promisify(execFile)(
        findProgram("initdb") ?? "initdb",
        ["--auth=trust", "--locale=C", "-EUTF8", "--no-sync", "-Uems", folder],
        options,
    );
    const flags = [
        "listen_addresses=127.0.0.1",
        "max_connections=200",
        `port=${port}`,
        "unix_socket_directories=",
        ...(isDurable ? [] : SHORTCUTS),
    ].map((flag) => `--${flag}`);
    const service = await startService(
        `postgresql://ems@127.0.0.1:${port}/postgres`,
        () =>
            startProgram(
                "postgres",
                ["-D", folder, ...flags],
                "ready to accept connections",
                { ...options, killSignal: "SIGQUIT" },
            ),
    );
    return {
        ...service,
        close: () => service.stop().then(() => removeDataFolder(folder)),
    };
}

async function startService(
    url: string,
    start: () => Promise<() => Promise<void>>,
): Promise<TestService> {
    let stopRunning = await start();
    const stop = (): Promise<void> => stopRunning();
    return {
        close: stop,
        async restart() {
            await stop();
            stopRunning = await start();
        },
        stop,
        url,
    };
}
