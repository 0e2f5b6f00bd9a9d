import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ems/protocol";

import type { Rate } from "./limiter.ts";

/** For each account, unless the name says otherwise. The rates for each IP address are settings. */
export const RATES = {
    approvalRequests: { count: 20, perMs: HOUR_MS, what: "approval requests" },
    avatars: { count: 60, perMs: DAY_MS, what: "pictures" },
    codesPerAddressDay: {
        count: 30,
        perMs: DAY_MS,
        what: "codes for this address today",
    },
    codesPerAddressHour: {
        count: 10,
        perMs: HOUR_MS,
        what: "codes for this address",
    },
    enrolments: { count: 60, perMs: HOUR_MS, what: "new devices" },
    eventsPerDevice: { count: 50_000, perMs: MINUTE_MS, what: "events" },
    handleLookups: { count: 1000, perMs: HOUR_MS, what: "handle look-ups" },
    /** Each copy of an envelope counts as its size in KiB, rounded up. */
    mailKiB: { count: 500_000, perMs: HOUR_MS, what: "messages" },
    preKeyBundles: { count: 100_000, perMs: HOUR_MS, what: "prekey claims" },
    requests: { count: 30_000, perMs: 5 * MINUTE_MS, what: "requests" },
} satisfies Record<string, Rate>;
