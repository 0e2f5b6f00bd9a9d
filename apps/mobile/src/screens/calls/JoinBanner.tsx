import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { useClient, useMessenger } from "../../app/hooks";
import { Banner, Button } from "../../components";
import { useT } from "../../i18n";

/** Shows itself while the group has a call that this device is not in. */
export function JoinBanner({
    chatId,
}: {
    chatId: string;
}): null | ReactElement {
    const t = useT();
    const { calls } = useClient();
    const log = useMessenger().calls;
    const live = useStore(log.state, (state) => state.live.get(chatId));
    const isInCall = useStore(calls.state, ({ call }) => call !== undefined);
    useEffect(() => log.watch(chatId), [chatId, log]);

    if (!live || isInCall) return null;
    return (
        <Banner
            action={
                <Button
                    accessibleName={t("calls.join.name")}
                    compact
                    label={t("calls.join.action")}
                    onPress={() => {
                        calls.start(chatId, { video: false });
                    }}
                    variant="outline"
                />
            }
            icon={live.video ? "videocam" : "call"}
            text={t("calls.join.people", { count: live.status.seats.length })}
        />
    );
}
