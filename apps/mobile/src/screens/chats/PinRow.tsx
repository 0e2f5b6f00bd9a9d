import type { Conversation } from "@ems/client";
import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { SwitchRow } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

export function PinRow({ chat }: { chat: Conversation }): ReactElement {
    const t = useT();
    const { timeline } = useMessenger();
    const pin = useAction((pinned: boolean) => timeline.pin(chat.id, pinned));
    return (
        <SwitchRow
            icon="bookmark-outline"
            label={t("chats.pin.label")}
            onChange={pin.run}
            value={chat.pinnedAt !== null}
        />
    );
}
