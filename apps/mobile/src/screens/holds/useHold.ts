import type { Hold } from "@ems/client";

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useMessenger } from "../../app/hooks";
import { useLive } from "../me/devices/queries";

export function useHold(): UseQueryResult<Hold | null> {
    const { holds } = useMessenger();
    return useLive(
        useQuery({
            // A device that has no key yet has no socket, so the app does not count as online.
            networkMode: "always",
            queryFn: () => holds.current(),
            queryKey: ["hold"],
            staleTime: 0,
        }),
    );
}
