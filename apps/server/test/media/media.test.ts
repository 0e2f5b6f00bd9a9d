import { SEALED_CHUNK_BYTES } from "@ems/crypto";
import {
    BLOB_MIME,
    DAY_MS,
    MEDIA_LIMITS,
    mediaRoutes,
    MIB,
    MINUTE_MS,
    randomId,
} from "@ems/protocol";
import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";

import { ownServer } from "../fixtures.ts";
import { addDevice, outcomeOf, signUp, testCrypto } from "../support/index.ts";

const FIRST = randomBytes(SEALED_CHUNK_BYTES);
const LAST = randomBytes(100);

/** The chunk, "ok" for an upload, or the code of the refusal. */
async function chunk({ accessToken, url }, id, index, body) {
    const response = await fetch(`${url}/media/${id}/${index}`, {
        body,
        headers: {
            authorization: `Bearer ${accessToken}`,
            ...(body && { "content-type": BLOB_MIME }),
        },
        method: body ? "PUT" : "GET",
    });
    if (!response.ok) return (await response.json()).error.code;
    const bytes = Buffer.from(await response.arrayBuffer());
    return body ? "ok" : bytes;
}

async function setUp(settings) {
    const server = await ownServer({ settings });
    const [ann, bob] = await Promise.all([
        signUp(server.url),
        signUp(server.url),
    ]);
    const draft = (fields) => ({
        conversationId: bob.userId,
        id: randomBytes(32).toString("hex"),
        messageId: randomId(testCrypto),
        sizeBytes: FIRST.length + LAST.length,
        ...fields,
    });
    return {
        ann,
        bob,
        draft,
        server,
        stored: async () =>
            (await readdir(join(server.dataDir, "media"))).length,
        uploadSmall: () =>
            ann.call(
                mediaRoutes.upload,
                draft({ ciphertext: LAST, sizeBytes: LAST.length }),
            ),
    };
}

test("POST /media takes an encrypted blob and says where it is", async () => {
    const { bob, uploadSmall } = await setUp();
    const blob = await uploadSmall();
    expect(blob).toMatchObject({
        encryptedUrl: `/media/${blob.id}`,
        mime: BLOB_MIME,
        sizeBytes: 100,
    });
    expect(await chunk(bob, blob.id, 0)).toEqual(LAST);
    expect(await chunk({ ...bob, accessToken: "" }, blob.id, 0)).toBe(
        "unauthorized",
    );
    expect(await chunk(bob, blob.id, 1)).toBe("media_gone");
    expect(await chunk(bob, blob.id, "..%2F0")).toBe("bad_request");
});

test("an upload goes on after a restart, and is served only once it is whole", async () => {
    const { ann, bob, draft, server } = await setUp();
    const request = draft();
    await ann.call(mediaRoutes.upload, request);
    expect(await chunk(ann, request.id, 0, FIRST)).toBe("ok");
    expect(await chunk(bob, request.id, 0)).toBe("media_gone");
    await server.restart();

    expect(await ann.call(mediaRoutes.upload, request)).toMatchObject({
        storedChunks: 1,
    });
    expect(await chunk(ann, request.id, 1, LAST)).toBe("ok");
    expect(FIRST.equals(await chunk(bob, request.id, 0))).toBe(true);
});

test("only the owner writes, in order, at the stated size, and never over a chunk", async () => {
    const { ann, bob, draft } = await setUp();
    const request = draft();
    const { id } = await ann.call(mediaRoutes.upload, request);
    expect(await chunk(bob, id, 0, FIRST)).toBe("forbidden");
    expect(await outcomeOf(bob.call(mediaRoutes.upload, request))).toBe(
        "forbidden",
    );
    expect(await chunk(ann, id, 1, LAST)).toBe("bad_request");
    expect(await chunk(ann, id, 0, LAST)).toBe("bad_request");
    await chunk(ann, id, 0, FIRST);
    await chunk(ann, id, 1, LAST);
    expect(await chunk(ann, id, 2, LAST)).toBe("bad_request");

    await chunk(ann, id, 1, randomBytes(100));
    await bob.call(mediaRoutes.withdraw, { id });
    expect(await chunk(bob, id, 1)).toEqual(LAST);
});

test("the size limit, the quota and the rate are met before any chunk is sent", async () => {
    const { ann, draft } = await setUp({ EMS_MEDIA_QUOTA_MIB: "3" });
    const begin = (fields) =>
        outcomeOf(ann.call(mediaRoutes.upload, draft(fields)));
    expect(await begin({ sizeBytes: MEDIA_LIMITS.blobBytes + 1 })).toBe(
        "too_large",
    );
    const racing = await Promise.all([
        begin({ sizeBytes: 2 * MIB }),
        begin({ sizeBytes: 2 * MIB }),
    ]);
    expect(racing.sort()).toEqual(["media_quota", "ok"]);

    const outcomes = [];
    while (outcomes.length < 1000)
        outcomes.push(
            ...(await Promise.all(
                Array.from({ length: 50 }, () => begin({ sizeBytes: 1 })),
            )),
        );
    expect(outcomes.filter((outcome) => outcome !== "ok")).toEqual([
        "rate_limited",
    ]);
});

test("a blob goes when the devices that its message went to have let it go", async () => {
    const { ann, bob, server, stored, uploadSmall } = await setUp();
    const [laptop, stranger] = [await addDevice(ann), await signUp(server.url)];
    const { id } = await uploadSmall();
    server.advance(2 * MINUTE_MS);
    await addDevice(bob);

    for (const device of [stranger, bob, bob])
        await device.call(mediaRoutes.release, { id });
    expect(await stored()).toBe(1);
    await laptop.call(mediaRoutes.release, { id });
    expect(await stored()).toBe(0);
    expect(await server.query("SELECT * FROM blobs")).toEqual([]);
});

test("an unfinished blob lasts two days, and a whole one thirty", async () => {
    const { ann, draft, server, stored, uploadSmall } = await setUp();
    await uploadSmall();
    const { id } = await ann.call(mediaRoutes.upload, draft());
    await chunk(ann, id, 0, FIRST);
    for (const [days, left] of [
        [1, 2],
        [1, 1],
        [27, 1],
        [1, 0],
    ]) {
        server.advance(days * DAY_MS);
        await server.sweep();
        expect(await stored()).toBe(left);
    }
});

test("a deleted account's blobs go with it", async () => {
    const { ann, server, stored, uploadSmall } = await setUp();
    await uploadSmall();
    await server.query("DELETE FROM users WHERE id = ?", ann.userId);
    await server.sweep();
    expect(await stored()).toBe(0);
});
