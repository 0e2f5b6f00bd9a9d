import { pack } from "@ems/crypto";
import { encodeFrame, LIMITS, SOCKET_CLOSE } from "@ems/protocol";
import { range } from "es-toolkit";
import * as fc from "fast-check";
import { once } from "node:events";
import { describe, expect, test } from "vitest";

import {
    envelopesOf,
    ownServer,
    settle,
    sharedServer,
    textsOf,
} from "../fixtures.ts";
import {
    connect,
    openSocket,
    outcomeOf,
    signIn,
    signUp,
} from "../support/index.ts";

const server = sharedServer();
const errorsOf = (socket) => socket.of("reply").map(({ error }) => error?.code);

describe("hello", () => {
    test.each([
        ["unauthorized", () => ({ type: "ping" })],
        ["unauthorized", () => ({ accessToken: "wrong", type: "hello" })],
        [
            "device_required",
            async () => ({
                accessToken: (await signIn(server.url)).accessToken,
                type: "hello",
            }),
        ],
    ])("is refused as %s, and the socket closed", async (code, first) => {
        const socket = await openSocket(server.url);
        expect(await outcomeOf(socket.request(await first()))).toBe(code);
        expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    });

    test("may have other events right behind it, but no second hello", async () => {
        const hello = {
            accessToken: (await signUp(server.url)).accessToken,
            resumeAfter: 0,
            type: "hello",
        };
        const socket = await openSocket(server.url);
        socket.send(
            { ...hello, ref: 101 },
            { ref: 102, type: "ping" },
            { ...hello, ref: 103 },
        );
        await settle(socket);
        expect(socket.events[0]).toEqual({ ref: 101, type: "reply" });
        expect(errorsOf(socket)).toEqual([undefined, undefined, "bad_request"]);
    });

    test("from the same device replaces the older socket", async () => {
        const device = await signUp(server.url);
        const [older, newer] = [await connect(device), await connect(device)];
        expect(await older.closed).toBe(SOCKET_CLOSE.replaced);
        await (
            await connect(await signUp(server.url))
        ).request({ to: device.userId, type: "typing" });
        await expect.poll(() => newer.of("typing")).toHaveLength(1);
    });
});

describe("bad input", () => {
    test.each([
        ["text", "bad_request", "hello"],
        ["not MessagePack", "bad_request", Buffer.from([0xdc, 0xff, 0xff])],
        ["empty", "bad_request", Buffer.alloc(0)],
        ["nested 100,000 deep", "bad_request", Buffer.alloc(100_000, 0x91)],
        ["of another version", "unsupported_version", pack([2, []])],
        [
            "of too many events",
            "bad_request",
            encodeFrame(
                range(LIMITS.eventsPerFrame + 1).map(() => ({ type: "ping" })),
            ),
        ],
    ])(
        "a frame that is %s gets %s, and ends its socket alone",
        async (_, code, frame) => {
            const [bystander, socket] = [
                await connect(await signUp(server.url)),
                await connect(await signUp(server.url)),
            ];
            socket.raw.send(frame);
            expect(await socket.closed).toBe(SOCKET_CLOSE.badFrame);
            expect(errorsOf(socket)).toEqual([code]);
            await settle(bystander);
        },
    );

    test("a frame over 1 MiB is refused unread, with the standard close code", async () => {
        const socket = await openSocket(server.url);
        socket.raw.send(Buffer.alloc(LIMITS.frameBytes + 1));
        expect(await socket.closed).toBe(1009);
    });

    test("a malformed event is answered by name, and its neighbours are applied", async () => {
        const [ann, bob] = [await signUp(server.url), await signUp(server.url)];
        const [from, to] = [await connect(ann), await connect(bob)];
        const oversized = envelopesOf(ann, bob, [
            "x".repeat(LIMITS.ciphertextBytes + 1),
        ]);
        from.send({ ...oversized, ref: 101 }, envelopesOf(ann, bob, ["fine"]));
        await expect.poll(() => textsOf(to)).toEqual(["fine"]);
        await settle(from);
        expect(from.of("reply")).toMatchObject([
            {
                error: {
                    code: "bad_request",
                    message: expect.stringContaining(
                        "envelopes.0.copies.0.ciphertext",
                    ),
                },
                ref: 101,
            },
        ]);
    });

    test("any value in place of an event is a bad_request", async () => {
        const socket = await connect(await signUp(server.url));
        const type = fc.constantFrom(
            "message.send",
            "mailbox.ack",
            "typing",
            "hello",
            "constructor",
        );
        const junk = fc.oneof(
            fc.jsonValue(),
            fc.record({ envelopes: fc.jsonValue(), to: fc.jsonValue(), type }),
        );
        const events = await fc.sample(junk, { numRuns: 400, seed: 1 });
        socket.send(...events);
        await settle(socket);
        expect(errorsOf(socket)).toEqual(events.map(() => "bad_request"));
    });
});

describe("heartbeats", () => {
    test("close a socket that never says hello", async () => {
        const own = await ownServer();
        const socket = await openSocket(own.url);
        await own.heartbeat();
        await own.heartbeat();
        expect(await socket.closed).toBe(SOCKET_CLOSE.tooSlow);
    });

    test("ping a quiet socket, and drop one that does not answer", async () => {
        const own = await ownServer();
        const [alive, dead] = [
            await connect(await signUp(own.url)),
            await connect(await signUp(own.url)),
        ];
        dead.raw.pause();
        for (let round = 0; round < 2; round += 1) {
            await Promise.all([
                once(alive.raw, "ping"),
                own.heartbeat().then(own.heartbeat),
            ]);
            await settle(alive);
        }
        dead.raw.resume();
        expect(await dead.closed).toBe(1006);
    });

    test("notice a login that ended without a signal", async () => {
        const own = await ownServer();
        const socket = await connect(await signUp(own.url));
        await own.query("delete from logins");
        for (let beat = 0; beat < 4; beat += 1) {
            await settle(socket);
            await own.heartbeat();
        }
        expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
    });
});

test("a client that acks without reading is cut off, and its mail waits on disk", async () => {
    const own = await ownServer();
    const [ann, bob] = [await signUp(own.url), await signUp(own.url)];
    const [from, slow] = [await connect(ann), await connect(bob)];
    const batch = range(30).map(() => "x".repeat(LIMITS.ciphertextBytes));
    const waiting = async () =>
        (await own.query("select count(*) as count from mailbox"))[0].count;
    slow.raw.pause();
    for (let round = 0; round < 100 && (await waiting()) < 150; round += 1) {
        await from.request(envelopesOf(ann, bob, batch));
        slow.send({ seq: Number.MAX_SAFE_INTEGER, type: "mailbox.ack" });
    }
    slow.raw.resume();
    expect(await slow.closed).toBe(SOCKET_CLOSE.tooSlow);
    expect(await waiting()).toBeGreaterThanOrEqual(150);
});

test("a flood of events is refused with a time to wait", async () => {
    const own = await ownServer();
    const socket = await connect(await signUp(own.url));
    const pings = range(LIMITS.eventsPerFrame).map(() => ({ type: "ping" }));
    for (let frame = 0; frame < 101; frame += 1) socket.send(...pings);
    await expect
        .poll(() => socket.of("reply")[0]?.error)
        .toMatchObject({
            code: "rate_limited",
            retryAfterMs: expect.any(Number),
        });
    own.advance(60_000);
    await settle(socket);
});
