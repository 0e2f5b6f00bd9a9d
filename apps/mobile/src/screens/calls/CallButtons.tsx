import type { ReactElement } from "react";

import { useStore } from "zustand";

import { useClient } from "../../app/hooks";
import { IconButton } from "../../components";
import { useT } from "../../i18n";

/** For the header of a direct chat or a group. */
export function CallButtons({ chatId }: { chatId: string }): ReactElement {
    const t = useT();
    const { calls } = useClient();
    const isInCall = useStore(calls.state, ({ call }) => call !== undefined);
    return (
        <>
            {(["voice", "video"] as const).map((kind) => (
                <IconButton
                    disabled={isInCall}
                    icon={
                        kind === "video" ? "videocam-outline" : "call-outline"
                    }
                    key={kind}
                    label={t(`calls.start.${kind}`)}
                    onPress={() => {
                        calls.start(chatId, { video: kind === "video" });
                    }}
                />
            ))}
        </>
    );
}
