export * from "./accounts.ts";
export * from "./api.ts";
export * from "./channels.ts";
export * from "./groups.ts";
export * from "./in-process.ts";
export * from "./model.ts";
export * from "./socket.ts";
export * from "./spawned.ts";
