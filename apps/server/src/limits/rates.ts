import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ems/protocol";

import type { Rate } from "./limiter.ts";

/** For each account, unless the name says otherwise. The rates for each IP address are settings. */
export const RATES = {
    approvalRequests: { count: 20, perMs: HOUR_MS, what: "approval requests" },
    avatars: { count: 60, perMs: DAY_MS, what: "pictures" },
    channelReadsPerDevice: {
        count: 20_000,
        perMs: 10 * MINUTE_MS,
        what: "channel reads",
    },
    charterEntries: {
        count: 2000,
        perMs: HOUR_MS,
        what: "changes to channels and groups",
    },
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
    eventsPerDevice: {
        count: 50_000,
        perMs: MINUTE_MS,
        perNode: true,
        what: "events",
    },
    foundings: { count: 100, perMs: DAY_MS, what: "new channels and groups" },
    groupAdditions: {
        count: 20_000,
        perMs: DAY_MS,
        what: "people added to groups",
    },
    handleLookups: { count: 1000, perMs: HOUR_MS, what: "handle look-ups" },
    joins: { count: 2000, perMs: HOUR_MS, what: "joins" },
    /** Each copy of an envelope counts as its size in KiB, rounded up. */
    mailKiB: { count: 500_000, perMs: HOUR_MS, what: "messages" },
    miniAppChanges: {
        count: 500,
        perMs: HOUR_MS,
        what: "changes to mini-apps",
    },
    payments: { count: 1000, perMs: HOUR_MS, what: "payments" },
    preKeyBundles: { count: 100_000, perMs: HOUR_MS, what: "prekey claims" },
    purchases: { count: 20, perMs: DAY_MS, what: "purchases" },
    /** Each record counts as its size in KiB, rounded up. */
    recordKiB: { count: 200_000, perMs: HOUR_MS, what: "posts" },
    reports: { count: 50, perMs: DAY_MS, what: "reports" },
    requests: { count: 30_000, perMs: 5 * MINUTE_MS, what: "requests" },
    searches: { count: 600, perMs: 10 * MINUTE_MS, what: "searches" },
    topUps: { count: 100, perMs: DAY_MS, what: "top-ups" },
    walletPins: { count: 1000, perMs: HOUR_MS, what: "wallet PINs" },
} satisfies Record<string, Rate>;
