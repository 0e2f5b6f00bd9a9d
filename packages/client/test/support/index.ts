export { messageContext } from "../../src/groups/payloads.ts";
export { envelopeContext } from "../../src/sessions/payloads.ts";
export * from "./device.ts";
export * from "./history.ts";
export * from "./people.ts";
