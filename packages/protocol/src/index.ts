export * from "./ai/routes.ts";
export * from "./assistant/chat.ts";
export * from "./auth/routes.ts";
export * from "./business/limits.ts";
export * from "./business/routes.ts";
export * from "./calls/events.ts";
export * from "./calls/routes.ts";
export * from "./channels/events.ts";
export { requireKeyring } from "./channels/keyring.ts";
export * from "./channels/limits.ts";
export * from "./channels/records.ts";
export * from "./channels/routes.ts";
export * from "./channels/seat-log.ts";
export * from "./charters/cards.ts";
export * from "./charters/charter.ts";
export * from "./charters/documents.ts";
export * from "./charters/endings.ts";
export * from "./charters/entries.ts";
export * from "./charters/fold.ts";
export * from "./charters/invites.ts";
export * from "./charters/limits.ts";
export * from "./charters/membership.ts";
export * from "./charters/permissions.ts";
export * from "./charters/routes.ts";
export { demand } from "./charters/rules.ts";
export * from "./chats/events.ts";
export * from "./contacts/addresses.ts";
export * from "./contacts/routes.ts";
export * from "./deletion/routes.ts";
export * from "./devices/approval-routes.ts";
export * from "./devices/device-list.ts";
export * from "./devices/routes.ts";
export * from "./errors.ts";
export * from "./groups/admissions.ts";
export { admits, doorOf, isVoid, mayAdmit } from "./groups/door.ts";
export * from "./groups/events.ts";
export * from "./groups/limits.ts";
export * from "./groups/routes.ts";
export * from "./holds/routes.ts";
export * from "./limits.ts";
export * from "./media/routes.ts";
export * from "./mini-apps/places.ts";
export * from "./mini-apps/routes.ts";
export * from "./mini-apps/samples.ts";
export * from "./premium/routes.ts";
export * from "./profiles/routes.ts";
export * from "./routes.ts";
export * from "./socket/events.ts";
export * from "./socket/frames.ts";
export * from "./typed-input.ts";
export * from "./values.ts";
export * from "./wallet/amounts.ts";
export * from "./wallet/pin.ts";
export * from "./wallet/routes.ts";

// All the cryptography that the relay needs: it checks signatures and makes ids, and opens nothing.
export type { Primitives } from "@ems/crypto";
export {
    chunkCount,
    chunkLength,
    createNodePrimitives,
    equalBytes,
    fromBase64,
    randomId,
    splitWraps,
    toBase64,
    verifyPreKey,
} from "@ems/crypto";
