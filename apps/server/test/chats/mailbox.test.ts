import { authRoutes, DAY_MS, LIMITS } from "@ems/protocol";
import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { envelopesOf, ownServer, settle, textsOf } from "../fixtures.ts";
import { addDevice, connect, signUp } from "../support/index.ts";

const lastSeq = (socket) => socket.of("message.send").at(-1).seq;
const ack = (socket, seq = lastSeq(socket)) =>
    socket.request({ seq, type: "mailbox.ack" });

async function chat() {
    const server = await ownServer();
    const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
    const from = await connect(ann);
    return {
        ann,
        bob,
        send: (texts) => from.request(envelopesOf(ann, bob, texts)),
        server,
        waiting: async () =>
            (await server.query("select count(*) as count from mailbox"))[0]
                .count,
    };
}

test("ciphertext is gone from every file once each device has acked it", async () => {
    const { bob, send, server, waiting } = await chat();
    const sockets = [await connect(bob), await connect(await addDevice(bob))];
    await send(["a-marker-ciphertext"]);
    expect((await server.storedBytes()).includes("a-marker-ciphertext")).toBe(
        true,
    );
    for (const [index, socket] of sockets.entries()) {
        await expect.poll(() => textsOf(socket)).toHaveLength(1);
        expect(await waiting()).toBe(2 - index);
        await ack(socket);
    }
    await server.sweep();
    expect((await server.storedBytes()).includes("a-marker-ciphertext")).toBe(
        false,
    );
});

test("a device resumes after the seq that it names, also across a restart", async () => {
    const { bob, send, server, waiting } = await chat();
    await send(["one", "two", "three"]);
    const first = await connect(bob);
    await expect.poll(() => textsOf(first)).toHaveLength(3);
    await server.restart();

    const second = await connect(bob, first.of("message.send")[0].seq);
    await expect.poll(() => textsOf(second)).toEqual(["two", "three"]);
    expect(await waiting()).toBe(2);
});

test("a device whose seq is ahead of the server's, as after a restore, misses nothing new", async () => {
    const { bob, send, server } = await chat();
    const socket = await connect(bob, server.now() + DAY_MS);
    await send(["after the restore"]);
    await expect.poll(() => textsOf(socket)).toEqual(["after the restore"]);
});

test("seqs keep up with the clock, and still rise when it goes back", async () => {
    const { bob, send, server } = await chat();
    const start = server.now();
    await send(["a", "b"]);
    server.advance(-1000);
    await send(["c"]);
    server.advance(2000);
    await send(["d"]);
    const socket = await connect(bob);
    await expect
        .poll(() => socket.of("message.send").map(({ seq }) => seq - start))
        .toEqual([0, 1, 2, 1000]);
});

test.each([
    { batches: 12, size: 1, window: 1000 },
    { batches: 5, size: LIMITS.ciphertextBytes, window: 64 },
])(
    "a reader that does not ack is sent $window envelopes of $size bytes, and no ack drops more",
    async ({ batches, size, window }) => {
        const { bob, send, waiting } = await chat();
        const socket = await connect(bob);
        const batch = range(size === 1 ? 100 : 20).map(() => "x".repeat(size));
        await Promise.all(range(batches).map(() => send(batch)));
        await expect.poll(() => textsOf(socket).length).toBe(window);
        await settle(socket);
        expect(textsOf(socket)).toHaveLength(window);

        const total = batches * batch.length;
        await ack(socket, Number.MAX_SAFE_INTEGER);
        expect(await waiting()).toBe(total - window);
        await expect.poll(() => textsOf(socket).length).toBe(total);
    },
);

test("an envelope is withheld after 30 days, and then purged", async () => {
    const { bob, send, server, waiting } = await chat();
    await Promise.all(
        range(25).map(() => send(range(100).map(() => "an-old-ciphertext"))),
    );
    server.advance(1);
    await send(["newer"]);
    server.advance(LIMITS.relayRetentionMs - 1);
    const socket = await connect({
        ...bob,
        ...(await bob.call(authRoutes.refresh, bob)),
    });
    await expect.poll(() => textsOf(socket)).toEqual(["newer"]);

    await server.sweep();
    expect(await waiting()).toBe(1);
    expect((await server.storedBytes()).includes("an-old-ciphertext")).toBe(
        false,
    );
});

test("an envelope that no wake-up announced arrives within four heartbeats", async () => {
    const { bob, send, server } = await chat();
    const socket = await connect(bob);
    await send(["twice"]);
    await server.query(
        `insert into mailbox select deviceId, seq + 1, id, type, hint, "from", fromDevice, "to", sentAt, ciphertext from mailbox`,
    );
    for (let beat = 0; beat < 4; beat += 1) {
        await settle(socket);
        await server.heartbeat();
    }
    await expect.poll(() => textsOf(socket)).toEqual(["twice", "twice"]);
});
