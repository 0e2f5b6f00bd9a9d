import { AwsClient } from "aws4fetch";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { expect, vi } from "vitest";

import { makeDataFolder, removeDataFolder } from "../support/data-folder.ts";
import { startProgram } from "../support/programs.ts";

const S3_KEYS = { accessKeyId: "ems", secretAccessKey: "a-test-key" };

/** SeaweedFS, with one bucket and one key. */
export async function startSeaweed() {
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
    const ports = {};
    for (const part of ["master", "volume", "filer", "s3"]) {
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
        folder,
    );
    const url = `http://127.0.0.1:${ports["s3.port"]}/media`;
    const client = new AwsClient({ ...S3_KEYS, service: "s3" });
    async function stop() {
        await stopWeed();
        await removeDataFolder(folder);
    }
    // It answers some seconds before it has a volume to write to.
    async function prepareBucket() {
        await client.fetch(url, { method: "PUT" });
        const put = await client.fetch(`${url}/probe`, {
            body: "x",
            method: "PUT",
        });
        expect(put.status).toBe(200);
    }
    await vi.waitFor(prepareBucket, 150_000).catch(async (error) => {
        await stop();
        throw error;
    });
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

const given = new Set();

/** Below the range that the system hands out, so that no other test can be given it meanwhile. */
async function sparePort() {
    const port = randomInt(20_000, 30_000);
    if (given.has(port)) return sparePort();
    given.add(port);
    const probe = createServer().listen(port, "127.0.0.1");
    try {
        await once(probe, "listening");
    } catch {
        return sparePort();
    }
    await once(probe.close(), "close");
    return port;
}
