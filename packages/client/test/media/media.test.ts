import {
    blobSize,
    chunkCount,
    fromBase64,
    sealChunk,
    SEALED_CHUNK_BYTES,
} from "@ems/crypto";
import { DAY_MS, LIMITS, MEDIA_LIMITS, MIB } from "@ems/protocol";
import Sqlite from "better-sqlite3";
import { randomBytes } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";

import { blobNameOf } from "../../src/index.ts";
import { nodePrimitives } from "../../src/node/index.ts";
import { messagesOf, textsOf, until } from "../support/index.ts";
import { createWorld } from "../support/world.ts";
import {
    eventually,
    filesUnder,
    newFile,
    plaintextOf,
    received,
    sendFile,
} from "./support.ts";

const SECRET = "The meeting is at the harbour. ";
const THREE_CHUNKS = Buffer.from(SECRET.repeat(40_000));
const LARGE = randomBytes(11 * MIB);

const isEmptied = (...path) =>
    eventually(async () => expect(await filesUnder(...path)).toEqual([]));

async function pairWith(world, annOptions, bobOptions) {
    const [ann, bob] = await Promise.all([
        world.person("ann", annOptions),
        world.person("bob", bobOptions),
    ]);
    await ann.messenger.chats.open(bob.id);
    return { ann, bob };
}

/** Device options that note each chunk read, and hold the first read of one until `release`. */
function pausingAt(stop) {
    const reached = Promise.withResolvers();
    const released = Promise.withResolvers();
    const reads = [];
    const adapt = (platform) => ({
        ...platform,
        files: {
            ...platform.files,
            async readChunk(folder, index) {
                reads.push(index);
                if (index === stop) {
                    reached.resolve();
                    await released.promise;
                }
                return platform.files.readChunk(folder, index);
            },
        },
    });
    return {
        adapt,
        reached: reached.promise,
        reads,
        release: released.resolve,
    };
}

test.each([0, 900, THREE_CHUNKS.length])(
    "a file of %i bytes arrives whole, and then leaves the server",
    async (size) => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const bytes = THREE_CHUNKS.subarray(0, size);
        const { attachment, id } = await sendFile(ann, bob, bytes, "The plan");

        const { content } = await received(bob, ann.id, id);
        expect(content).toEqual({
            attachment,
            kind: "attachment",
            text: "The plan",
        });
        await isEmptied(world.server.dataDir, "media");
        expect(bytes.equals(await plaintextOf(bob, attachment))).toBe(true);
        expect(bytes.equals(await plaintextOf(ann, attachment))).toBe(true);
    },
);

test("neither the server nor a device stores the bytes, the name or the key", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    bob.setOnline(false);
    const { attachment } = await sendFile(ann, bob, THREE_CHUNKS);
    await ann.messenger.sendsSettled();
    const onServer = await world.server.storedBytes();
    expect(onServer.length).toBeGreaterThan(THREE_CHUNKS.length);
    bob.setOnline(true);
    await eventually(async () =>
        expect(await bob.messenger.media.isStored(attachment)).toBe(true),
    );

    for (const stored of [
        onServer,
        await ann.storedBytes(),
        await bob.storedBytes(),
    ]) {
        for (const secret of [
            SECRET,
            "plan.pdf",
            attachment.key,
            fromBase64(attachment.key),
        ])
            expect(stored.includes(secret)).toBe(false);
    }
});

test("a large file waits on the server until every device has opened it", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    const tablet = await world.addDevice(bob);
    const { attachment, id } = await sendFile(ann, bob, LARGE);
    await received(bob, ann.id, id);
    await received(tablet, ann.id, id);
    expect(await tablet.messenger.media.isStored(attachment)).toBe(false);

    expect(LARGE.equals(await plaintextOf(bob, attachment))).toBe(true);
    await eventually(() =>
        expect(world.server.query("SELECT * FROM blobReleases")).toHaveLength(
            2,
        ),
    );
    await world.server.sweep();
    expect(LARGE.equals(await plaintextOf(tablet, attachment))).toBe(true);
    await isEmptied(world.server.dataDir, "media");
});

test("after 30 days, a file that was never fetched says that it is gone", async () => {
    let ahead = 0;
    const world = await createWorld({ now: () => Date.now() + ahead });
    const { ann, bob } = await world.pair();
    const { attachment, id } = await sendFile(ann, bob, LARGE);
    await received(bob, ann.id, id);
    ahead = 30 * DAY_MS;
    await world.server.sweep();

    expect(await filesUnder(world.server.dataDir, "media")).toEqual([]);
    await expect(plaintextOf(bob, attachment)).rejects.toMatchObject({
        code: "media_gone",
    });
});

test("an upload keeps its place, shows progress, and goes on after a restart", async () => {
    const world = await createWorld();
    const pause = pausingAt(2);
    const { ann, bob } = await pairWith(world, pause);
    await ann.messenger.chats.sendText(bob.id, "Before");
    const { attachment } = await sendFile(ann, bob, THREE_CHUNKS, "The plan");
    await ann.messenger.chats.sendText(bob.id, "After");
    await pause.reached;

    expect(ann.messenger.media.progress.getState()).toEqual({
        [blobNameOf(attachment)]: 2 / 3,
    });
    const waiting = (await messagesOf(ann, bob.id)).slice(1);
    expect(waiting.map(({ state }) => state)).toEqual(["sending", "sending"]);
    await ann.restart();
    pause.release();

    await eventually(async () =>
        expect(await textsOf(bob, ann.id)).toEqual([
            "Before",
            "The plan",
            "After",
        ]),
    );
    expect(pause.reads).toEqual([0, 1, 2, 2]);
    expect(THREE_CHUNKS.equals(await plaintextOf(bob, attachment))).toBe(true);
});

test.each([1, 2])(
    "cancelling at chunk %i sends nothing, leaves nothing, and lets the next message go",
    async (chunk) => {
        const world = await createWorld();
        const pause = pausingAt(chunk);
        const { ann, bob } = await pairWith(world, pause);
        const { id } = await sendFile(ann, bob, THREE_CHUNKS, "Wrong file");
        await ann.messenger.chats.sendText(bob.id, "After");
        await pause.reached;
        await ann.messenger.timeline.discard(bob.id, id);
        pause.release();

        await eventually(async () =>
            expect(await textsOf(bob, ann.id)).toEqual(["After"]),
        );
        await isEmptied(ann.folder, "media");
        await isEmptied(world.server.dataDir, "media");
    },
);

test("past the quota a message fails with the reason, and its retry works once there is room", async () => {
    const world = await createWorld({ settings: { EMS_MEDIA_QUOTA_MIB: "2" } });
    const { ann, bob } = await world.pair();
    bob.setOnline(false);
    await sendFile(ann, bob, THREE_CHUNKS);
    const { attachment, id } = await sendFile(ann, bob, THREE_CHUNKS);
    await ann.messenger.sendsSettled();
    expect(await ann.messenger.timeline.find(bob.id, id)).toMatchObject({
        failure: "media_quota",
        state: "failed",
    });

    bob.setOnline(true);
    await isEmptied(world.server.dataDir, "media");
    await ann.messenger.timeline.retry(bob.id, id);
    await received(bob, ann.id, id);
    expect(THREE_CHUNKS.equals(await plaintextOf(bob, attachment))).toBe(true);
});

test("a file past the limit is refused unread, and one that shrinks leaves nothing behind", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    const attach = (source) =>
        ann.messenger.media.attach(bob.id, {
            ...newFile(THREE_CHUNKS),
            source,
        });

    await expect(
        attach({ size: MEDIA_LIMITS.fileBytes + 1 }),
    ).rejects.toMatchObject({ code: "file_too_large" });
    await expect(
        attach({ ...newFile(THREE_CHUNKS).source, size: 2 * MIB }),
    ).rejects.toMatchObject({ code: "file_unreadable" });
    expect(await filesUnder(ann.folder, "media")).toEqual([]);
});

test("a download that is stopped goes on from the chunks that it has", async () => {
    const world = await createWorld();
    const pause = pausingAt(5);
    const { ann, bob } = await pairWith(world, {}, pause);
    const { attachment, id } = await sendFile(ann, bob, LARGE);
    await received(bob, ann.id, id);
    const first = expect(plaintextOf(bob, attachment)).rejects.toMatchObject({
        code: "cancelled",
    });
    await pause.reached;
    const stopping = bob.messenger.media.stopDownload(attachment);
    await bob.messenger.media.isStored(attachment);
    pause.release();
    await Promise.all([stopping, first]);

    // Were these fetched again, the file would be refused.
    const [{ location }] = world.server.query("SELECT location FROM blobs");
    await writeFile(
        join(world.server.dataDir, "media", location, "4"),
        randomBytes(SEALED_CHUNK_BYTES),
    );
    expect(await filesUnder(bob.folder, "media")).toHaveLength(5);
    expect(LARGE.equals(await plaintextOf(bob, attachment))).toBe(true);
});

test("a relay that has the key still cannot swap the bytes", async () => {
    const world = await createWorld();
    const { ann, bob } = await world.pair();
    bob.setOnline(false);
    const { attachment, id } = await sendFile(ann, bob, Buffer.from("Pay Ann"));
    await ann.messenger.sendsSettled();
    const [path] = await filesUnder(world.server.dataDir, "media");
    const blob = { key: fromBase64(attachment.key), size: attachment.size };
    await writeFile(
        path,
        sealChunk(nodePrimitives, blob, 0, Buffer.from("Pay Eve")),
    );
    bob.setOnline(true);

    await received(bob, ann.id, id);
    await expect(plaintextOf(bob, attachment)).rejects.toMatchObject({
        code: "media_damaged",
    });
    expect(await filesUnder(bob.folder, "plaintext")).toEqual([]);
});

test("a draft outlives a restart, gives way to the next, and ends when it is sent", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    await ann.messenger.media.attach(bob.id, newFile(THREE_CHUNKS));
    const attachment = await ann.messenger.media.attach(
        bob.id,
        newFile(Buffer.from("Second")),
    );
    await ann.restart();

    const { drafts } = ann.messenger.media;
    expect(drafts.getState().get(bob.id)).toEqual(attachment);
    await eventually(async () =>
        expect(await filesUnder(ann.folder, "media")).toHaveLength(1),
    );
    await ann.messenger.chats.send(bob.id, {
        attachment,
        kind: "attachment",
        text: "",
    });
    await until(drafts, ({ size }) => size === 0);
    expect(String(await plaintextOf(ann, attachment))).toBe("Second");
});

test.each([
    ["deleting its row", "DELETE FROM messages"],
    ["clearing its blob", "UPDATE messages SET blob = NULL"],
    ["deleting its conversation", "DELETE FROM conversations"],
])(
    "%s takes a message's file and plaintext, and leaves the recipient theirs",
    async (_, statement) => {
        const world = await createWorld();
        const { ann, bob } = await world.pair();
        const cat = await world.person("cat");
        bob.setOnline(false);
        const { attachment, id } = await sendFile(ann, bob, THREE_CHUNKS);
        await ann.messenger.sendsSettled();
        await ann.messenger.media.open(attachment).uri;

        new Sqlite(join(ann.folder, "messages.db")).exec(statement).close();
        await ann.messenger.chats.open(cat.id);
        await isEmptied(ann.folder, "media");
        expect(await filesUnder(ann.folder, "plaintext")).toEqual([]);

        bob.setOnline(true);
        await received(bob, ann.id, id);
        expect(THREE_CHUNKS.equals(await plaintextOf(bob, attachment))).toBe(
            true,
        );
    },
);

test("plaintext goes when the messenger closes and at the next start, and erasing takes the rest", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    const { attachment } = await sendFile(ann, bob, THREE_CHUNKS);
    await ann.messenger.media.open(attachment).uri;
    expect(await filesUnder(ann.folder, "plaintext")).toHaveLength(1);
    await ann.client.close();
    expect(await filesUnder(ann.folder, "plaintext")).toEqual([]);

    await mkdir(join(ann.folder, "plaintext"));
    await writeFile(join(ann.folder, "plaintext", "left by a crash"), SECRET);
    await ann.restart();
    expect(await filesUnder(ann.folder, "plaintext")).toEqual([]);
    expect(await filesUnder(ann.folder, "media")).toHaveLength(
        chunkCount(blobSize(attachment.size)),
    );

    await ann.client.erase();
    await isEmptied(ann.folder, "media");
});

test("the longest caption, name and thumbnail fit in one message", async () => {
    const { ann, bob } = await (await createWorld()).pair();
    const attachment = await ann.messenger.media.attach(
        bob.id,
        newFile(Buffer.from("x"), {
            mime: `${"a".repeat(127)}/${"b".repeat(127)}`,
            name: "港".repeat(400),
            thumbnail: "A".repeat(MEDIA_LIMITS.thumbnailLength),
        }),
    );
    const content = {
        attachment,
        kind: "attachment",
        text: "港".repeat(LIMITS.messageLength),
    };
    const id = await ann.messenger.chats.send(bob.id, content);
    expect((await received(bob, ann.id, id)).content).toEqual(content);
});
