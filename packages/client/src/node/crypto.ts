import { createNodePrimitives } from "@ems/crypto";
import * as nodeCrypto from "node:crypto";

export const nodePrimitives = createNodePrimitives<
    nodeCrypto.KeyObject,
    Buffer
>(nodeCrypto, (bytes) => Buffer.from(bytes));
