import { DAY_MS, mediaRoutes, randomId } from "@ems/protocol";
import { range } from "es-toolkit";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";

import { readSettings } from "../../src/index.ts";
import { openBlobStore } from "../../src/media/open-store.ts";
import { ownServer, runCli } from "../fixtures.ts";
import { signUp, testCrypto } from "../support/index.ts";
import { startSeaweed } from "../support/seaweed.ts";

let s3;
beforeAll(async () => {
    s3 = await startSeaweed();
}, 180_000);
afterAll(() => s3?.stop());

async function download(url, { accessToken }, id) {
    const response = await fetch(`${url}/media/${id}/0`, {
        headers: { authorization: `Bearer ${accessToken}` },
    });
    return Buffer.from(await response.arrayBuffer());
}

async function sendFile(url) {
    const [ann, bob] = [await signUp(url), await signUp(url)];
    const file = randomBytes(1000);
    const { id } = await ann.call(mediaRoutes.upload, {
        ciphertext: file,
        conversationId: bob.userId,
        id: randomBytes(32).toString("hex"),
        messageId: randomId(testCrypto),
        sizeBytes: file.length,
    });
    return { bob, file, id };
}

test("chunks come back as they were put, and a blob is removed whole and alone", async () => {
    const store = await openBlobStore(readSettings(s3.settings));
    const chunks = range(20).map((index) => randomBytes(index ? 10 : 2 ** 19));
    for (const [index, chunk] of chunks.entries())
        await store.put("blob", index, chunk);
    await store.put("blob2", 0, chunks[1]);
    expect(chunks[0].equals(await store.get("blob", 0))).toBe(true);
    expect(await store.get("blob", 19)).toEqual(chunks[19]);
    expect(await store.get("blob", 20)).toBeUndefined();

    await store.remove("blob");
    await store.remove("blob");
    expect(await store.get("blob", 19)).toBeUndefined();
    expect(await s3.countObjects()).toBe(1);
    await store.remove("blob2");
});

test("a file waits in the bucket and not in the folder, until it expires", async () => {
    const server = await ownServer({ settings: s3.settings });
    const before = await s3.countObjects();
    const { bob, file, id } = await sendFile(server.url);
    expect(await download(server.url, bob, id)).toEqual(file);
    expect(await s3.countObjects()).toBe(before + 1);
    expect(existsSync(join(server.dataDir, "media"))).toBe(false);

    server.advance(31 * DAY_MS);
    await server.sweep();
    expect(await s3.countObjects()).toBe(before);
});

test("a restore moves files into the bucket, and a backup takes them out", async () => {
    const old = await ownServer();
    const { bob, file, id } = await sendFile(old.url);
    await old.stop();

    const moved = await ownServer({ settings: s3.settings });
    const settings = { ...moved.storage, ...s3.settings };
    await moved.stop();
    expect((await runCli(["restore", old.dataDir], settings)).code).toBe(0);
    await moved.restart();
    expect(await download(moved.url, bob, id)).toEqual(file);

    const backup = join(old.dataDir, "backup");
    expect((await runCli(["backup", backup], settings)).code).toBe(0);
    const back = await ownServer({ settings: { EMS_DATA_DIR: backup } });
    expect(await download(back.url, bob, id)).toEqual(file);
});

test.each([
    [
        "EMS_S3_URL: The S3 store answered 403",
        () => ({ EMS_S3_SECRET_KEY: "wrong" }),
    ],
    [
        "EMS_S3_URL: The S3 store answered 404",
        () => ({ EMS_S3_URL: `${s3.settings.EMS_S3_URL}-none` }),
    ],
    [
        "EMS_S3_ACCESS_KEY: Needed",
        () => ({ AWS_ACCESS_KEY_ID: "ems", EMS_S3_ACCESS_KEY: "" }),
    ],
])("the server does not start: %s", async (reason, wrong) => {
    const settings = { ...s3.settings, ...wrong() };
    await expect(ownServer({ settings })).rejects.toThrow(reason);
});
