import { createNoblePrimitives } from "@ems/client/platform";

// The most that one call to getRandomValues fills.
const RANDOM_QUOTA = 65_536;

export const primitives = createNoblePrimitives((bytes) => {
    for (let start = 0; start < bytes.length; start += RANDOM_QUOTA) {
        crypto.getRandomValues(bytes.subarray(start, start + RANDOM_QUOTA));
    }
    return bytes;
});
