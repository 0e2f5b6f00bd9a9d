import { handleSchema } from "@ems/client";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import { invalidText, useT } from "../../i18n";

const PAUSE_MS = 300;

interface HandleCheck {
    error?: string;
    /** The handle as it would be saved, once the server has said that it is free. */
    free?: string;
}

/** Judges a handle whenever the typing pauses. */
export function useHandleCheck(typed: string): HandleCheck {
    const t = useT();
    const { profile } = useMessenger();
    const own = useOwnAccount().handle;
    const [settled, setSettled] = useState(typed);
    useEffect(() => {
        const timer = setTimeout(setSettled, PAUSE_MS, typed);
        return () => {
            clearTimeout(timer);
        };
    }, [typed]);

    const { data: handle = "", error } = handleSchema.safeParse(settled);
    const { data: isFree } = useQuery({
        enabled: handle !== "" && handle !== own,
        gcTime: 0,
        queryFn: () => profile.isHandleFree(handle),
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
