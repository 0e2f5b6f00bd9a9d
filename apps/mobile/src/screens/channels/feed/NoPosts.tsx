import type { Channel } from "@ems/client";

import { type ReactElement, useState } from "react";

import { EmptyState } from "../../../components";
import { useT } from "../../../i18n";
import { useStack } from "../../../navigation/useStack";
import { ShareSheet } from "../../charters/ShareLink";

export function NoPosts({ channel }: { channel: Channel }): ReactElement {
    const t = useT();
    const stack = useStack();
    const [sharing, setSharing] = useState(false);
    const { can, history, id, shareUrl } = channel;
    const invite = {
        label: t("channels.empty.invite"),
        onPress() {
            if (shareUrl === undefined)
                stack.navigate("InviteLinks", { conversationId: id });
            else setSharing(true);
        },
    };
    return (
        <>
            <EmptyState
                action={can({ type: "manage" }) ? invite : undefined}
                body={t(
                    can({ type: "post" })
                        ? "channels.empty.poster"
                        : `channels.empty.${history}`,
                )}
                icon="megaphone-outline"
                title={t("channels.empty.title")}
            />
            {sharing && shareUrl !== undefined && (
                <ShareSheet
                    kind="channel"
                    onClose={() => {
                        setSharing(false);
                    }}
                    url={shareUrl}
                />
            )}
        </>
    );
}
