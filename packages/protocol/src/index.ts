export * from "./auth/routes.ts";
export * from "./chats/events.ts";
export * from "./devices/approval-routes.ts";
export * from "./devices/device-list.ts";
export * from "./devices/routes.ts";
export * from "./errors.ts";
export * from "./limits.ts";
export * from "./profiles/routes.ts";
export * from "./routes.ts";
export * from "./socket/events.ts";
export * from "./socket/frames.ts";
export * from "./typed-input.ts";
export * from "./values.ts";

// All the cryptography that the relay needs: it checks signatures and makes ids, and opens nothing.
export type { Primitives } from "@ems/crypto";
export {
    createNodePrimitives,
    equalBytes,
    fromBase64,
    randomId,
    toBase64,
    verifyPreKey,
} from "@ems/crypto";
