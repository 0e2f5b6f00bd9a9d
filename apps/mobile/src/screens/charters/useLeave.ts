import type { Charter } from "./useCharter";

import { useConfirm } from "../../components";
import { useT } from "../../i18n";
import { type Action, useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";

/** Leaves a channel or group, takes back a request to join it, or clears it away once it has ended. */
export function useLeave({
    actions,
    id,
    kind,
    profile,
    role,
    standing,
    visibility,
}: Charter): Action<[]> & { label: string } {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const way =
        standing === "member"
            ? visibility
            : standing === "requested"
              ? "request"
              : "ended";
    const label = t(`${kind}s.leave.${way}.label`);

    const leave = useAction(async () => {
        const losses = [
            t(`${kind}s.leave.${way}.body`),
            standing === "member" &&
                role === "admin" &&
                t("channels.leave.admin"),
        ];
        const sure = await confirm({
            action: label,
            body: losses.filter(Boolean).join(" "),
            danger: true,
            title: t(`${kind}s.leave.${way}.title`, { name: profile.name }),
        });
        if (!sure) return;
        await actions.leave(id);
        stack.popToTop();
    });
    return { ...leave, label };
}
