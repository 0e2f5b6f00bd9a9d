import { type MiniApp, sampleOf } from "@ems/client";

import type { IconName } from "../../components";
import type { Translate } from "../../i18n";

const SAMPLE_ICONS = {
    bills: "receipt-outline",
    credit: "phone-portrait-outline",
    crypto: "logo-bitcoin",
    flights: "airplane-outline",
    hotels: "bed-outline",
} as const;

export function iconOf(id: null | string): IconName | undefined {
    const sample = sampleOf(id);
    return sample && SAMPLE_ICONS[sample];
}

/** Who stands behind a mini-app, in words that it cannot choose for itself. */
export function makerOf(t: Translate, { developer, url }: MiniApp): string {
    return developer === null
        ? t("miniApps.sample")
        : `@${developer} · ${new URL(url).host}`;
}

/** A sample is named in the user's language, and any other as its developer named it. */
export function nameOf(t: Translate, id: null | string, name: string): string {
    const sample = sampleOf(id);
    return sample ? t(`miniApps.samples.${sample}`) : name;
}
