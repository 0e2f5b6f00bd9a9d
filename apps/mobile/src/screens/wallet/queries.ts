import type { Currency, WalletSummary } from "@ems/client";

import {
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from "@tanstack/react-query";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";
import { useLanguage } from "../../i18n";

/** Formats an amount in minor units. */
export function useMoney({
    code,
    decimals,
}: Currency): (amountMinor: number) => string {
    const formatter = new Intl.NumberFormat(useLanguage(), {
        currency: code,
        maximumFractionDigits: decimals,
        minimumFractionDigits: decimals,
        style: "currency",
    });
    return (amountMinor) => formatter.format(amountMinor / 10 ** decimals);
}

/** Runs a change, and then fetches the balance and history again, however it ended. */
export function useWalletChange(): <T>(change: Promise<T>) => Promise<T> {
    const queries = useQueryClient();
    return (change) =>
        change.finally(() => {
            void queries.invalidateQueries({ queryKey: ["wallet"] });
        });
}

export function useWalletSummary(
    enabled = true,
): UseQueryResult<WalletSummary> {
    const { wallet } = useMessenger();
    return useQuery({
        ...PERSISTED,
        enabled,
        queryFn: () => wallet.summary(),
        queryKey: ["wallet", "summary"],
    });
}
