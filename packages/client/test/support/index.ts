export * from "./device.ts";
export * from "./people.ts";
