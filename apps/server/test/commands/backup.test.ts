import { mediaRoutes, randomId } from "@ems/protocol";
import { range } from "es-toolkit";
import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { bodiesOf, fetchFeed, publicChannel } from "../channels/helpers.ts";
import { envelopesOf, ownServer, runCli, textsOf } from "../fixtures.ts";
import { makeDataFolder, removeDataFolder } from "../support/data-folder.ts";
import {
    caller,
    connect,
    publish,
    signUp,
    testCrypto,
} from "../support/index.ts";

async function scratchFolder() {
    const folder = await makeDataFolder();
    onTestFinished(() => removeDataFolder(folder));
    return folder;
}

test("a backup of a running server restores logins, waiting messages, channels and files", async () => {
    const old = await ownServer({ now: Date.now });
    const { channel, owner, subscribers } = await publicChannel(old.url, 1);
    const [bob] = subscribers;
    await publish(channel, owner, { body: "A post" });
    const texts = range(450).map(String);
    const socket = await owner.socket();
    await Promise.all(
        texts.map((text) => socket.request(envelopesOf(owner, bob, [text]))),
    );
    const file = randomBytes(100);
    const { id } = await owner.call(mediaRoutes.upload, {
        ciphertext: file,
        conversationId: bob.userId,
        id: randomBytes(32).toString("hex"),
        messageId: randomId(testCrypto),
        sizeBytes: file.length,
    });

    const folder = await scratchFolder();
    const backup = join(folder, "monday");
    expect(await runCli(["backup", backup], old.storage)).toEqual({
        code: 0,
        output: `Backed up to ${backup}.\n`,
    });
    expect(await readdir(folder)).toEqual(["monday"]);

    const { restart, stop, storage, url } = await ownServer({ now: Date.now });
    await stop();
    expect((await runCli(["restore", backup], storage)).code).toBe(0);
    await restart();

    const restored = await connect({ ...bob, url });
    await expect.poll(() => textsOf(restored)).toEqual(texts);
    const { records } = await fetchFeed(channel, { socket: () => restored });
    expect(bodiesOf(records)).toEqual(["A post"]);
    const download = await fetch(`${url}/media/${id}/0`, {
        headers: { authorization: `Bearer ${bob.accessToken}` },
    });
    expect(Buffer.from(await download.arrayBuffer())).toEqual(file);
    await caller(url, owner.accessToken)(mediaRoutes.withdraw, { id });

    const again = await runCli(["restore", backup], storage);
    expect(again.output).toContain("This server has accounts already");
    expect(again.code).toBe(1);
});

test("neither command overwrites anything, or takes a folder that is no backup", async () => {
    const server = await ownServer();
    await signUp(server.url);
    const folder = await scratchFolder();
    const backup = await runCli(["backup", folder], server.storage);
    expect(backup.output).toContain("exists already");
    const restore = await runCli(["restore", folder], server.storage);
    expect(restore.output).toContain("There is no backup");
    expect(await readdir(folder)).toEqual([]);
});
