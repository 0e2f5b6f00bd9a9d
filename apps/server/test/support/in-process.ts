import type { Environment, Server } from "../../src/index.ts";

import { readSettings, startServer } from "../../src/index.ts";
import {
    makeDataFolder,
    queryDataFolder,
    readDataFolder,
    removeDataFolder,
} from "./data-folder.ts";

export interface TestServer extends Omit<Server, "close"> {
    /** Stops the server and deletes its folder. */
    close: () => Promise<void>;
    dataDir: string;
    /** Everything logged so far, at the debug level. */
    logs: () => string;
    /** What the operator's console has shown. */
    printed: () => string;
    /** Runs SQL on the server's database, to look behind the API or to tamper with it. */
    query: <Row>(text: string, ...parameters: unknown[]) => Row[];
    /** Starts again on the same port and folder, stopping first if need be. */
    restart: () => Promise<void>;
    /** Stops the server and keeps its folder. */
    stop: () => Promise<void>;
    /** The settings that lead a command to its data. */
    storage: Environment;
    /** Every file of the server, end to end. */
    storedBytes: () => Promise<Buffer>;
}

export interface TestServerOptions {
    demo?: boolean;
    now?: () => number;
    /** As environment variables: `{ EMS_SMTP_URL: "smtp://…" }`. */
    settings?: Environment;
}

/** The real server in this process: a demo, on a temporary folder and a free loopback port. */
export async function startTestServer({
    demo = true,
    now = Date.now,
    settings,
}: TestServerOptions = {}): Promise<TestServer> {
    const dataDir = await makeDataFolder();
    const logLines: string[] = [];
    const printedLines: string[] = [];
    const start = (port: number): Promise<Server> =>
        startServer(
            readSettings(
                {
                    EMS_DATA_DIR: dataDir,
                    EMS_LOG_LEVEL: "debug",
                    PORT: String(port),
                    ...settings,
                },
                demo,
            ),
            {
                logStream: { write: (line) => logLines.push(line) },
                now,
                print: (line) => printedLines.push(line),
            },
        );

    let running: Server | undefined = await start(0);
    const { metricsUrl, port, url } = running;

    async function stop(): Promise<void> {
        const server = running;
        running = undefined;
        await server?.close();
    }

    return {
        async close() {
            await stop();
            await removeDataFolder(dataDir);
        },
        dataDir,
        heartbeat: async () => running?.heartbeat(),
        logs: () => logLines.join(""),
        metricsUrl,
        port,
        printed: () => printedLines.join("\n"),
        query: (text, ...values) => queryDataFolder(dataDir, text, values),
        async restart() {
            await stop();
            running = await start(port);
        },
        stop,
        storage: { EMS_DATA_DIR: dataDir },
        storedBytes: () => readDataFolder(dataDir),
        sweep: async () => running?.sweep(),
        url,
    };
}
