import { pack, randomId } from "@ems/crypto";
import { damaged, misshapen } from "@ems/crypto/testing";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";

import * as protocol from "../../src/index.ts";
import { crypto, someDigest } from "../charters/support.ts";

const {
    checkInput,
    clientEventSchema,
    decodeFrame,
    encodeFrame,
    LIMITS,
    parseInput,
    ProtocolError,
    serverEventSchema,
} = protocol;

const id = randomId(crypto);
const channelId = someDigest();
const ciphertext = Buffer.alloc(40, 7);
const record = { body: ciphertext, header: ciphertext };
const SIDES = [
    {
        events: [
            { accessToken: "a.b.c", resumeAfter: 5, type: "hello" },
            {
                envelopes: [
                    {
                        copies: [{ ciphertext, deviceId: id }],
                        hint: "notify",
                        id,
                    },
                ],
                listVersions: { recipient: 1, sender: 2 },
                to: id,
                type: "message.send",
            },
            { channelId, records: [record], type: "channel.publish" },
            {
                groupId: channelId,
                messages: [{ ciphertext, hint: "notify", id }],
                revision: 1,
                type: "group.send",
                version: 1,
            },
        ],
        schema: clientEventSchema,
        side: "client",
    },
    {
        events: [
            {
                ciphertext,
                from: id,
                fromDevice: id,
                hint: "silent",
                id,
                sentAt: 1e12,
                seq: 3,
                to: id,
                type: "message.send",
            },
            {
                channelId,
                records: [{ ...record, at: 1, seq: 1 }],
                type: "channel.records",
            },
            { error: { code: "banned", message: "No" }, ref: 1, type: "reply" },
        ],
        schema: serverEventSchema,
        side: "server",
    },
];

test.each(SIDES)(
    "a $side's damaged frame is read or refused with a code",
    ({ events, schema }) => {
        const read = (frame) =>
            decodeFrame(frame).map((event) => parseInput(schema, event));
        expect(read(Buffer.from(encodeFrame(events)))).toEqual(events);
        const frames = events.map((event) => Buffer.from(encodeFrame([event])));
        const outcomes = new Set();
        fc.assert(
            fc.property(
                fc.oneof(
                    damaged(...frames),
                    misshapen([1, events]).map(pack),
                    misshapen(...events).map((event) => encodeFrame([event])),
                ),
                (frame) => {
                    try {
                        read(frame);
                        outcomes.add("read");
                    } catch (error) {
                        expect(error).toBeInstanceOf(ProtocolError);
                        outcomes.add(error.code);
                    }
                },
            ),
            { numRuns: 1000, seed: 1 },
        );
        expect([...outcomes]).toEqual(
            expect.arrayContaining(["bad_request", "read"]),
        );
    },
);

test("a frame past a limit is refused", () => {
    const pings = Array(LIMITS.eventsPerFrame + 1).fill({ type: "ping" });
    expect(() => decodeFrame(encodeFrame(pings))).toThrow(/at most 500/);
    expect(() => decodeFrame(Buffer.alloc(LIMITS.frameBytes + 1))).toThrow(
        /over 1 MiB/,
    );
    expect(() => decodeFrame(Buffer.alloc(LIMITS.frameBytes, 0x92))).toThrow(
        ProtocolError,
    );
});

test("a long list of wrong items is given up at the first", () => {
    const records = Array(100_000).fill({});
    const { error } = checkInput(serverEventSchema, {
        channelId,
        records,
        type: "channel.records",
    });
    expect(error.issues).toHaveLength(1);
});

test("every list that the server reads has a longest length", () => {
    const inputs = Object.entries(protocol)
        .filter(([name]) => name.endsWith("Routes"))
        .flatMap(([, routes]) => Object.values(routes))
        .map(({ input }) => input);
    const lists = listsIn(
        [clientEventSchema, ...inputs].map((schema) =>
            z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }),
        ),
    );
    expect(lists.length).toBeGreaterThan(10);
    expect(lists.filter(({ maxItems }) => !maxItems)).toEqual([]);
});

function listsIn(json) {
    if (typeof json !== "object" || json === null) return [];
    const inner = Object.values(json).flatMap(listsIn);
    return json.type === "array" ? [json, ...inner] : inner;
}
