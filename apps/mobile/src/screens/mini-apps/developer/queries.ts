import type { Registration } from "@ems/client";

import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useMessenger } from "../../../app/hooks";

export const STATUS_TONES = {
    draft: "secondary",
    in_review: "link",
    live: "success",
    rejected: "danger",
} as const;

export function useRegistrations(): UseQueryResult<Registration[]> {
    const { developer } = useMessenger();
    return useQuery({
        // Asked again on coming back from a change.
        enabled: useIsFocused(),
        queryFn: () => developer.registrations(),
        queryKey: ["registrations"],
    });
}
