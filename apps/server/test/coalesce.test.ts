import { setImmediate as nextTurn } from "node:timers/promises";
import { expect, test } from "vitest";

import { coalesce } from "../src/coalesce.ts";

test("requests during a run are all served by one more, and runs never overlap", async () => {
    const runs = [];
    const request = coalesce(() => new Promise((finish) => runs.push(finish)));
    request();
    request();
    await expect.poll(() => runs).toHaveLength(1);
    request();
    request();
    await nextTurn();
    expect(runs).toHaveLength(1);

    runs[0]();
    await expect.poll(() => runs).toHaveLength(2);
    runs[1]();
    await nextTurn().then(() => nextTurn());
    expect(runs).toHaveLength(2);
});
