import { type CallView, SECOND_MS } from "@ems/client";
import { useEffect, useState } from "react";

import { useFormat, useT } from "../../i18n";

/** What the call is doing, in a word, or for how long it has run. */
export function useCallStatus({
    connectedAt,
    ending,
    phase,
}: CallView): string {
    const t = useT();
    const format = useFormat();
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => {
            setNow(Date.now());
        }, SECOND_MS / 2);
        return () => {
            clearInterval(timer);
        };
    }, []);

    if (typeof ending === "string") return t(`calls.ending.${ending}`);
    if (phase !== "connected") return t(`calls.phase.${phase}`);
    return format.clock(Math.max(0, now - (connectedAt ?? now)));
}
