import type { Message } from "@ems/client";

import { useMessenger } from "../../app/hooks";
import { type SheetAction, useConfirm } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

/** The menu item that throws away a message that could not be sent, after asking `question`. */
export function useDiscard(
    { conversationId, id }: Message,
    question: string,
): SheetAction {
    const t = useT();
    const confirm = useConfirm();
    const { timeline } = useMessenger();
    const label = t("common.discard.action");
    const discard = useAction(async () => {
        const sure = await confirm({
            action: label,
            body: t("chats.discard.body"),
            danger: true,
            title: question,
        });
        if (sure) await timeline.discard(conversationId, id);
    });
    return { danger: true, icon: "trash-outline", label, onPress: discard.run };
}
