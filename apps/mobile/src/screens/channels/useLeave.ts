import type { Channel } from "@ems/client";

import { useMessenger } from "../../app/hooks";
import { useConfirm } from "../../components";
import { useT } from "../../i18n";
import { type Action, useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";

/** Leaves a channel, takes back a request to join it, or clears it away once it has ended. */
export function useLeave({
    id,
    profile,
    role,
    standing,
    visibility,
}: Channel): Action<[]> & { label: string } {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const { channels } = useMessenger();
    const way =
        standing === "member"
            ? visibility
            : standing === "requested"
              ? "request"
              : "ended";
    const label = t(`channels.leave.${way}.label`);

    const leave = useAction(async () => {
        const losses = [
            t(`channels.leave.${way}.body`),
            standing === "member" &&
                role === "admin" &&
                t("channels.leave.admin"),
        ];
        const sure = await confirm({
            action: label,
            body: losses.filter(Boolean).join(" "),
            danger: true,
            title: t(`channels.leave.${way}.title`, { name: profile.name }),
        });
        if (!sure) return;
        await channels.leave(id);
        stack.popToTop();
    });
    return { ...leave, label };
}
