import { DAY_MS, mediaRoutes, randomId } from "@ems/protocol";
import { range } from "es-toolkit";
import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";

import { readSettings } from "../../src/index.ts";
import { openBlobStore } from "../../src/media/open-store.ts";
import { envelopesOf, ownServer, runCli, textsOf } from "../fixtures.ts";
import { connect, signUp, testCrypto } from "../support/index.ts";
import { startSeaweed } from "../support/seaweed.ts";
import { twoNodes, via } from "./two-nodes.ts";

const ON_SQLITE = { EMS_DATABASE_URL: "" };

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
    return { ann, bob, file, id };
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

test("a file put through one node is read through the other, and both clean it up at once", async () => {
    const { east, nodes, west } = await twoNodes(s3.settings);
    const before = await s3.countObjects();
    const { bob, file, id } = await sendFile(east.url);
    expect(await download(west.url, bob, id)).toEqual(file);
    expect(await s3.countObjects()).toBe(before + 1);
    expect(existsSync(join(east.dataDir, "media"))).toBe(false);

    east.advance(31 * DAY_MS);
    await Promise.all(nodes.map(({ sweep }) => sweep()));
    expect(await s3.countObjects()).toBe(before);
    expect(east.logs() + west.logs()).not.toContain("failed");
});

test("an embedded server's data moves to the nodes and back, and nobody signs in again", async () => {
    const old = await ownServer({ settings: ON_SQLITE });
    const { ann, bob, file, id } = await sendFile(old.url);
    await (await connect(ann)).request(envelopesOf(ann, bob, ["Waiting"]));
    await old.query("insert into secrets values ('note', ?)", "a\0b");
    await old.stop();

    const { east, nodes, west } = await twoNodes(s3.settings);
    const settings = { ...east.storage, ...s3.settings };
    await Promise.all(nodes.map(({ stop }) => stop()));
    expect((await runCli(["restore", old.dataDir], settings)).code).toBe(0);
    await Promise.all(nodes.map(({ restart }) => restart()));
    const inbox = await connect(via(west, bob));
    const socket = await connect(via(east, ann));
    await socket.request(envelopesOf(ann, bob, ["New"]));
    await expect.poll(() => textsOf(inbox)).toEqual(["Waiting", "New"]);
    expect(await download(west.url, bob, id)).toEqual(file);

    const backup = join(old.dataDir, "backup");
    expect((await runCli(["backup", backup], settings)).code).toBe(0);
    const back = await ownServer({
        settings: { ...ON_SQLITE, EMS_DATA_DIR: backup },
    });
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
