import { createNoblePrimitives, type Primitives } from "@ems/client/platform";
import { argon2id } from "hash-wasm";

// The most that one call to getRandomValues fills.
const RANDOM_QUOTA = 65_536;

const noble = createNoblePrimitives((bytes) => {
    for (let start = 0; start < bytes.length; start += RANDOM_QUOTA) {
        crypto.getRandomValues(bytes.subarray(start, start + RANDOM_QUOTA));
    }
    return bytes;
});

export const primitives: Primitives = {
    ...noble,
    // In WebAssembly, because the user waits for it at every unlock.
    argon2id: (password, salt, cost) =>
        argon2id({
            hashLength: 32,
            iterations: cost.passes,
            memorySize: cost.memoryKiB,
            outputType: "binary",
            parallelism: cost.parallelism,
            password,
            salt,
        }),
};
