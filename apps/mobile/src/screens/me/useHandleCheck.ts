import { handleSchema } from "@ems/client";
import { useQuery } from "@tanstack/react-query";

import { invalidText, useT } from "../../i18n";
import { useSettled } from "../../lib/useSettled";

interface HandleCheck {
    error?: string;
    /** The handle as it would be saved, once the server has said that it is free. */
    free?: string;
}

interface Holder {
    /** The handle that they have now, which needs no check. */
    current: null | string | undefined;
    isFree: (handle: string) => Promise<boolean>;
}

/** Judges a handle whenever the typing pauses. */
export function useHandleCheck(typed: string, holder: Holder): HandleCheck {
    const t = useT();
    const own = holder.current;
    const settled = useSettled(typed);

    const { data: handle = "", error } = handleSchema.safeParse(settled);
    const { data: isFree } = useQuery({
        enabled: handle !== "" && handle !== own,
        gcTime: 0,
        queryFn: () => holder.isFree(handle),
        queryKey: ["handle-is-free", handle],
    });

    if (typed !== settled || handle === own) return {};
    if (error) {
        const problem = error.issues[0]?.message;
        return problem === "handle_too_short"
            ? {}
            : { error: invalidText(t, problem) };
    }
    if (isFree === undefined) return {};
    return isFree ? { free: handle } : { error: t("errors.handle_taken") };
}
