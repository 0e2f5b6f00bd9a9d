import { AwsClient } from "aws4fetch";
import { retry } from "es-toolkit";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Environment } from "../../src/index.ts";

import { makeDataFolder, removeDataFolder } from "./data-folder.ts";
import { sparePort, startProgram } from "./programs.ts";

const PARTS = ["master", "volume", "filer", "s3"];
const S3_KEYS = { accessKeyId: "ems", secretAccessKey: "a-test-key" };

export interface TestBucket {
    countObjects: () => Promise<number>;
    settings: Environment;
    stop: () => Promise<void>;
}

/** SeaweedFS, with one bucket and one key. */
export async function startSeaweed(): Promise<TestBucket> {
    const folder = await makeDataFolder();
    const credentials = [
        { accessKey: S3_KEYS.accessKeyId, secretKey: S3_KEYS.secretAccessKey },
    ];
    await writeFile(
        join(folder, "s3.json"),
        JSON.stringify({
            identities: [{ actions: ["Admin"], credentials, name: "ems" }],
        }),
    );
    const ports: Record<string, number> = {};
    for (const part of PARTS) {
        ports[`${part}.port`] = await sparePort();
        ports[`${part}.port.grpc`] = await sparePort();
    }
    const flags = {
        ...ports,
        dir: folder,
        "filer.localSocket": join(folder, "filer.sock"),
        ip: "127.0.0.1",
        "ip.bind": "127.0.0.1",
        "master.telemetry": false,
        "master.volumeSizeLimitMB": 64,
        s3: true,
        "s3.config": join(folder, "s3.json"),
        "s3.localSocket": join(folder, "s3.sock"),
        "s3.port.iceberg": 0,
        "volume.minFreeSpace": 0,
    };
    const stopWeed = await startProgram(
        "weed",
        [
            "-logtostderr",
            "server",
            ...Object.entries(flags).map(([key, value]) => `-${key}=${value}`),
        ],
        "Start Seaweed S3 API Server",
        { cwd: folder },
    );
    const url = `http://127.0.0.1:${ports["s3.port"]}/media`;
    const client = new AwsClient({ ...S3_KEYS, service: "s3" });
    async function stop(): Promise<void> {
        await stopWeed();
        // No flag moves these.
        for (const part of PARTS) {
            const port = String(ports[`${part}.port`]);
            await rm(`/tmp/seaweedfs-${part}-grpc-${port}.sock`, {
                force: true,
            });
        }
        await removeDataFolder(folder);
    }
    // It answers some seconds before it has a volume to write to.
    async function prepareBucket(): Promise<void> {
        await client.fetch(url, { method: "PUT" });
        const put = await client.fetch(`${url}/probe`, {
            body: "x",
            method: "PUT",
        });
        if (!put.ok) throw new Error(`SeaweedFS answered ${put.status}`);
    }
    await retry(prepareBucket, { delay: 100, retries: 1500 }).catch(
        async (error: unknown) => {
            await stop();
            throw error;
        },
    );
    return {
        async countObjects() {
            const page = await client.fetch(`${url}?list-type=2`);
            return (await page.text()).match(/\d<\/Key>/g)?.length ?? 0;
        },
        settings: {
            EMS_S3_ACCESS_KEY: S3_KEYS.accessKeyId,
            EMS_S3_SECRET_KEY: S3_KEYS.secretAccessKey,
            EMS_S3_URL: url,
        },
        stop,
    };
}
