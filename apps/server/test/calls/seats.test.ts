import { CALL_LIMITS, profileRoutes, randomId } from "@ems/protocol";
import { expect, test } from "vitest";

import { ownServer, settle } from "../fixtures.ts";
import { connect, signUp, testCrypto } from "../support/index.ts";
import { joinOf, seated } from "./support.ts";

async function threePeople() {
    const server = await ownServer();
    const [ann, bob, cat] = await Promise.all(
        [1, 2, 3].map(async () => seated(await signUp(server.url))),
    );
    const callId = randomId(testCrypto);
    return { ann, bob, callId, cat, server };
}

const look = (who, other) =>
    who.socket.request({ conversationId: other.userId, type: "call.look" });

test("a locked app is told of a call, also when it connects after the call began", async () => {
    const { ann, bob, callId } = await threePeople();
    await ann.socket.request(joinOf(bob.userId, callId, true));
    const locked = await connect(bob, "locked");
    await settle(locked);

    expect(locked.of("call.changed")).toEqual([
        { conversationId: ann.userId, type: "call.changed" },
    ]);
    expect(await look({ socket: locked }, ann)).toMatchObject({
        id: callId,
        ringMs: CALL_LIMITS.ringMs,
    });
});

test("a third person can neither join a direct call, end it, nor signal into it", async () => {
    const { ann, bob, callId, cat } = await threePeople();
    await ann.socket.request(joinOf(bob.userId, callId, true));
    const signal = {
        callId,
        signal: Uint8Array.of(1),
        toDevice: ann.deviceId,
        type: "call.relay",
    };

    await expect(
        cat.socket.request(joinOf(ann.userId, callId)),
    ).rejects.toMatchObject({ code: "call_ended" });
    await expect(
        cat.socket.request(joinOf(ann.userId, callId, true)),
    ).rejects.toMatchObject({ code: "bad_request" });
    await cat.socket.request({
        callId,
        conversationId: ann.userId,
        type: "call.leave",
    });
    await cat.socket.request(signal);
    await bob.socket.request(joinOf(ann.userId, callId));
    await bob.socket.request(signal);
    await settle(ann.socket);

    expect(ann.socket.of("call.relay")).toMatchObject([
        { fromDevice: bob.deviceId },
    ]);
});

test("a blocked caller rings nothing, and is told nothing", async () => {
    const { ann, bob, callId } = await threePeople();
    await bob.call(profileRoutes.block, { userId: ann.userId });
    const status = await ann.socket.request(joinOf(bob.userId, callId, true));
    await settle(bob.socket);
    const later = await connect(bob);
    await settle(later);

    expect(status).toMatchObject({ id: callId, reply: null });
    expect([
        ...bob.socket.of("call.changed"),
        ...later.of("call.changed"),
    ]).toEqual([]);
    expect(await look({ socket: later }, ann)).toBeNull();
});

test("a call lasts while its devices stay, and nothing of it is kept afterwards", async () => {
    const { ann, bob, callId, server } = await threePeople();
    await ann.socket.request(joinOf(bob.userId, callId, true));
    await bob.socket.request(joinOf(ann.userId, callId));
    for (let round = 0; round < 5; round += 1) {
        server.advance(CALL_LIMITS.seatMs - 1);
        await ann.socket.request({
            callId,
            conversationId: bob.userId,
            type: "call.stay",
        });
        await server.sweep();
    }
    expect(await look(ann, bob)).toMatchObject({
        seats: [{ userId: ann.userId }],
    });

    server.advance(2 * CALL_LIMITS.seatMs);
    await server.sweep();
    for (const table of ["calls", "callSeats", "callReplies"])
        expect(await server.query(`select * from ${table}`)).toEqual([]);
});
