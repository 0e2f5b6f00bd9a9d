import { encodeFrame } from "@ems/protocol";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { Sender } from "ws";

import { encodeOnce } from "../../src/socket/writer.ts";

test.each([100, 65_490, 1_000_000])(
    "from %i bytes up, frames are byte for byte those of ws",
    (from) => {
        for (const size of range(from - 40, from + 40)) {
            const events = [{ result: Buffer.alloc(size), type: "reply" }];
            const theirs = Sender.frame(Buffer.from(encodeFrame(events)), {
                fin: true,
                opcode: 2,
            });
            expect(encodeOnce(events).equals(Buffer.concat(theirs))).toBe(true);
        }
    },
);
