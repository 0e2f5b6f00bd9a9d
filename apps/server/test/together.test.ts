import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";

import { together } from "../src/together.ts";

test("a failure is reported only once the other tasks have ended", async () => {
    let hasEnded = false;
    const tasks = [
        Promise.reject(new Error("first")),
        nextTurn().then(() => (hasEnded = true)),
    ];
    await expect(together(tasks)).rejects.toThrow("first");
    expect(hasEnded).toBe(true);
});
