export * from "./device.ts";
export * from "./history.ts";
export * from "./people.ts";
