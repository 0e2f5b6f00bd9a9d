import type { ReactElement } from "react";

import { useQuery } from "@tanstack/react-query";

import { useMessenger } from "../../app/hooks";
import { Banner } from "../../components";
import { useFormat, useT } from "../../i18n";

/** Tells a signed-out device that it was "Start fresh" which signed it out. */
export function HoldNotice(): null | ReactElement {
    const t = useT();
    const format = useFormat();
    const { holds } = useMessenger();
    const { data: until } = useQuery({
        gcTime: 0,
        networkMode: "always",
        queryFn: () => holds.notice(),
        queryKey: ["hold-notice"],
    });
    if (!until) return null;
    return (
        <Banner
            boxed
            danger
            icon="warning-outline"
            text={t("hold.notice", { time: format.dateTime(until) })}
        />
    );
}
