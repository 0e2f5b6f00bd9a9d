import * as nodeCrypto from "node:crypto";

import {
    createNoblePrimitives,
    createNodePrimitives,
} from "../../src/index.ts";

export const noble = createNoblePrimitives((bytes) =>
    crypto.getRandomValues(bytes),
);
export const node = createNodePrimitives<nodeCrypto.KeyObject, Buffer>(
    nodeCrypto,
    (bytes) => Buffer.from(bytes),
);
export const adapters = Object.entries({ noble, node });

export const fromHex = (hex: string): Uint8Array =>
    Uint8Array.from(Buffer.from(hex, "hex"));
export const toHex = (bytes: Uint8Array): string =>
    Buffer.from(bytes).toString("hex");
