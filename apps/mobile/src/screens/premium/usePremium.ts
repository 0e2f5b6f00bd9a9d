import type { PremiumStatus } from "@ems/client";

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";

export const PREMIUM_KEY = ["premium"];

export function usePremium(): UseQueryResult<PremiumStatus> {
    const { billing } = useMessenger();
    return useQuery({
        ...PERSISTED,
        queryFn: () => billing.status(),
        queryKey: PREMIUM_KEY,
    });
}
