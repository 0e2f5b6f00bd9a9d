import { decodeFrame } from "@ems/protocol";
import { range } from "es-toolkit";
import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";

import { createBroadcast } from "../../src/channels/broadcast.ts";

test("posts that come during a round join it, and every socket gets each once and in order", async () => {
    const { admit, send } = createBroadcast("channel", () => 0, {
        send(outlets, encoded) {
            for (const outlet of outlets) outlet.sendEncoded(encoded);
        },
    });
    const listen = (servedAfter = 0) => {
        const socket = { seqs: [], writes: 0 };
        const take = ({ records }) =>
            socket.seqs.push(...records.map(({ seq }) => seq));
        const sendEncoded = (encoded) => {
            socket.writes += 1;
            decodeFrame(encoded.subarray(encoded[1] === 126 ? 4 : 2)).forEach(
                take,
            );
        };
        admit(
            { isLocked: false, send: take, sendEncoded },
            { memberKey: "", mutedUntil: null, servedAfter },
        );
        return socket;
    };
    const audience = range(8000).map(() => listen());
    const joinedAtTwo = listen(2);
    let latecomer;
    for (const position of range(1, 7)) {
        if (position === 5) latecomer = listen();
        send({
            entries: [],
            rows: [
                {
                    announcerId: null,
                    at: 0,
                    body: null,
                    header: Buffer.alloc(1),
                    position,
                },
            ],
        });
        await nextTurn();
    }

    await expect
        .poll(() => new Set(audience.map(({ seqs }) => seqs.join())))
        .toEqual(new Set(["1,2,3,4,5,6"]));
    expect(Math.max(...audience.map(({ writes }) => writes))).toBe(2);
    expect([joinedAtTwo.seqs, latecomer.seqs]).toEqual([
        [3, 4, 5, 6],
        [5, 6],
    ]);
});
