import type { Messenger, PendingApproval } from "@ems/client";

import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useMessenger } from "../../../app/hooks";
import { PERSISTED } from "../../../app/persisted";

export const DEVICES = "devices";

export type ListedDevice = Awaited<
    ReturnType<Messenger["devices"]["list"]>
>[number];

export function useDevices(): UseQueryResult<ListedDevice[]> {
    const { devices } = useMessenger();
    return useLive(
        useQuery({
            ...PERSISTED,
            queryFn: () => devices.list(),
            queryKey: [DEVICES, "list"],
        }),
    );
}

/** Fetches again whenever the relay says that the account changed. */
export function useLive<Data>(
    query: UseQueryResult<Data>,
): UseQueryResult<Data> {
    const { profile } = useMessenger();
    const { refetch } = query;
    useEffect(
        () => profile.onRemoteChange(() => void refetch()),
        [profile, refetch],
    );
    return query;
}

export function usePendingApprovals(): PendingApproval[] {
    const { devices } = useMessenger();
    const query = useQuery({
        queryFn: () => devices.pendingApprovals(),
        queryKey: [DEVICES, "approvals"],
    });
    return useLive(query).data ?? [];
}
