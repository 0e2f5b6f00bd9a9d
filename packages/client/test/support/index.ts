export { messageContext } from "../../src/groups/payloads.ts";
export { envelopeContext } from "../../src/sessions/payloads.ts";
export { backoffMs } from "../../src/support/backoff.ts";
export * from "./device.ts";
export * from "./history.ts";
export * from "./people.ts";
