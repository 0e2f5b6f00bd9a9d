import type { OpenApproval } from "@ems/client";

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useMessenger } from "../../../app/hooks";
import { DEVICES } from "./queries";

interface Approval {
    confirm: (code: string) => Promise<void>;
    /** Why the new device will show no code. */
    failure: unknown;
}

/** Answers a request while mounted. It can be answered only once, so leaving it refuses it. */
export function useApproval(approvalId: string): Approval {
    const { devices } = useMessenger();
    const queryClient = useQueryClient();
    const answered = useRef<Promise<OpenApproval>>(undefined);
    const isGranted = useRef(false);
    const [failure, setFailure] = useState<unknown>();

    useEffect(() => {
        const waiting = new AbortController();
        answered.current = devices.approve(approvalId, waiting.signal);
        answered.current.catch(setFailure);
        return () => {
            waiting.abort();
            const ended = isGranted.current
                ? Promise.resolve()
                : devices.refuse(approvalId);
            // A request that the refusal does not reach expires by itself.
            void ended
                .catch(() => undefined)
                .then(() =>
                    queryClient.invalidateQueries({ queryKey: [DEVICES] }),
                );
        };
    }, [approvalId, devices, queryClient]);

    return {
        async confirm(code) {
            await (await answered.current)?.confirm(code);
            isGranted.current = true;
        },
        failure,
    };
}
