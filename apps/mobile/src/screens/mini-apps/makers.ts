import type { MiniApp } from "@ems/client";

import type { Translate } from "../../i18n";

/** Who stands behind a mini-app, in words that it cannot choose for itself. */
export function makerOf(t: Translate, { developer, url }: MiniApp): string {
    return developer === null
        ? t("miniApps.sample")
        : `@${developer} · ${new URL(url).host}`;
}
