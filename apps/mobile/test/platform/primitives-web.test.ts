import { createNoblePrimitives } from "@ems/client/platform";

import { primitives } from "../../src/platform/primitives.web";

test("the browser's Argon2id agrees with @noble's", async () => {
    const input = [
        new TextEncoder().encode("482916"),
        new Uint8Array(32).fill(7),
        { memoryKiB: 64, parallelism: 2, passes: 3 },
    ];
    const expected = await createNoblePrimitives((bytes) => bytes).argon2id(
        ...input,
    );

    expect([...(await primitives.argon2id(...input))]).toEqual([...expected]);
});
