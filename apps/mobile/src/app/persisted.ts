import { DAY_MS } from "@ems/client";

/** Spread into a query to keep its data between launches, sealed. The data must be plain JSON. */
export const PERSISTED = { gcTime: 7 * DAY_MS, meta: { persist: true } };
