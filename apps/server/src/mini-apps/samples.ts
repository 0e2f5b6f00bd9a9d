import type { MiniApp, Sample } from "@ems/protocol";

import { sampleId } from "@ems/protocol";

import type { Settings } from "../settings.ts";

export const SAMPLES_PATH = "/mini-app-samples/";

const SAMPLES = [
    sample("hotels", "Hotels", "travel", ["pay", "profile", "close"]),
    sample("flights", "Flights", "travel", ["pay", "profile", "close"]),
    sample("bills", "Bills", "bills", ["pay", "close"]),
    sample("credit", "Mobile credit", "top-up", ["pay", "close"]),
    sample("crypto", "Crypto holdings", "crypto", ["storage"]),
];

export function liveSamples(settings: Settings): MiniApp[] {
    return (settings.EMS_SAMPLE_MINI_APPS ?? settings.demo) ? SAMPLES : [];
}

function sample(
    page: Sample,
    name: string,
    category: MiniApp["category"],
    permissions: MiniApp["permissions"],
): MiniApp {
    return {
        category,
        developer: null,
        id: sampleId(page),
        name,
        permissions,
        url: `${SAMPLES_PATH}${page}.html`,
    };
}
