import { decodeFrame } from "@ems/protocol";
import { range } from "es-toolkit";
import { once } from "node:events";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { WebSocket, WebSocketServer } from "ws";

import { createMulticast } from "../../src/socket/multicast.ts";
import { createWriter, encodeOnce } from "../../src/socket/writer.ts";

const reply = (ref, size) => ({
    ref,
    result: Buffer.alloc(size, ref),
    type: "reply",
});

async function openAudience(count) {
    const server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
    await once(server, "listening");
    const errors = [];
    const multicast = createMulticast({ error: (err) => errors.push(err) });
    const members = [];
    while (members.length < count) {
        const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
        const [[socket, { socket: stream }]] = await Promise.all([
            once(server, "connection"),
            once(client, "open"),
        ]);
        const refs = [];
        client.on("message", (frame) => {
            for (const { ref, result } of decodeFrame(frame)) {
                const isWhole = reply(ref, result.length).result.equals(result);
                refs.push(isWhole ? ref : "damaged");
            }
        });
        members.push({
            client,
            refs,
            stream,
            writer: createWriter(socket, stream),
        });
    }
    onTestFinished(async () => {
        for (const { client } of members) client.terminate();
        server.close();
        await multicast.close();
        expect(errors).toEqual([]);
    });
    const send = (event) => {
        multicast.send(
            members.map(({ writer }) => writer),
            encodeOnce([event]),
        );
    };
    return { members, send };
}

test("every socket gets shared and own events whole and in order, whichever thread writes", async () => {
    const { members, send } = await openAudience(600);
    const [broken, ...others] = members;
    for (const ref of range(0, 60, 2)) {
        if (ref === 10) broken.stream.destroy();
        for (const { writer } of members) writer.send(reply(ref, 10));
        send(reply(ref + 1, 300));
        await nextTurn();
    }

    await expect
        .poll(() => new Set(others.map(({ refs }) => refs.join())))
        .toEqual(new Set([range(60).join()]));
    // Node counts only what went through the stream.
    expect(others[0].stream.bytesWritten).toBeLessThan(30 * 300);
});

test("a socket that takes only part of a frame gets the rest when it reads again", async () => {
    const { members, send } = await openAudience(100);
    const [slow, ...others] = members;
    for (const { stream } of others) stream.destroy();
    slow.client.pause();
    let sent = 0;
    while (slow.stream.writableLength < 500_000) send(reply(sent++, 100_001));
    slow.client.resume();

    await expect.poll(() => slow.refs).toEqual(range(sent));
});
