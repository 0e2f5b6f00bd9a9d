import type { CallLine } from "@ems/client";
import type { ReactElement } from "react";

import { useFormat, useT } from "../../i18n";
import { Notice } from "../chats/timeline";
import { describeCall } from "./describe";

export function CallNotice({
    at,
    line,
}: {
    at: number;
    line: CallLine;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const durationMs = line.result?.durationMs;
    const call = describeCall(t, line);
    const time = format.time(at);
    return (
        <Notice
            icon={line.video ? "videocam-outline" : "call-outline"}
            text={
                durationMs === undefined
                    ? t("calls.line.at", { call, time })
                    : t("calls.line.lasted", {
                          call,
                          duration: format.clock(durationMs),
                          time,
                      })
            }
        />
    );
}
