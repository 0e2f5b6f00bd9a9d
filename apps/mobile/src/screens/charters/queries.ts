import type {
    AdminSummary,
    InviteLink,
    KeyConsent,
    MemberPage,
    MemberQuery,
    MemberSummary,
} from "@ems/client";

import { CHARTER_LIMITS } from "@ems/client";
import {
    keepPreviousData,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from "@tanstack/react-query";
import { throttle } from "es-toolkit";
import { useEffect } from "react";

import type { Charter } from "./useCharter";

import { useConfirm } from "../../components";
import { errorCode, useT } from "../../i18n";
import { type Action, useAction } from "../../lib/useAction";
import { useSettled } from "../../lib/useSettled";

/** A busy conversation changes many times a second. */
const REFRESH_MS = 1000;

export function charterKey(
    conversationId: string,
    ...rest: string[]
): string[] {
    return ["charter", conversationId, ...rest];
}

export function useAdmins({
    id,
    roles,
}: Charter): UseQueryResult<AdminSummary[]> {
    return useQuery({
        queryFn: () => roles.admins(id),
        queryKey: charterKey(id, "admins"),
    });
}

/** An action that changes the conversation's lists. They are fetched again, even if it fails. */
export function useCharterAction<Args extends unknown[]>(
    { id }: Charter,
    work: (...args: Args) => Promise<unknown>,
): Action<Args> {
    const queryClient = useQueryClient();
    return useAction(async (...args: Args) => {
        try {
            await work(...args);
        } finally {
            void queryClient.invalidateQueries({ queryKey: charterKey(id) });
        }
    });
}

/** Runs work on a person, asking first if their key has changed. False if the user backs out. */
export function useKeyConsent(): (
    name: string,
    work: (consent: KeyConsent) => Promise<void>,
) => Promise<boolean> {
    const t = useT();
    const confirm = useConfirm();
    return async (name, work) => {
        try {
            await work({});
            return true;
        } catch (error) {
            if (errorCode(error) !== "safety_number_changed") throw error;
        }
        const acceptNewKey = await confirm({
            action: t("charters.newKey.action"),
            body: t("charters.newKey.body", { name }),
            danger: true,
            title: t("charters.newKey.title"),
        });
        if (acceptNewKey) await work({ acceptNewKey });
        return acceptNewKey;
    };
}

export function useLinks({
    id,
    invites,
}: Charter): UseQueryResult<InviteLink[]> {
    return useQuery({
        queryFn: () => invites.list(id),
        queryKey: charterKey(id, "links"),
    });
}

/** Fetches the conversation's lists again whenever its people change. */
export function useLiveLists(
    conversationId: string,
    members: Charter["members"] | undefined,
): void {
    const queryClient = useQueryClient();
    useEffect(() => {
        const refresh = throttle(
            () =>
                void queryClient.invalidateQueries({
                    queryKey: charterKey(conversationId),
                }),
            REFRESH_MS,
        );
        const stop = members?.onChange((changedId) => {
            if (changedId === conversationId) refresh();
        });
        return () => {
            stop?.();
            refresh.cancel();
        };
    }, [conversationId, members, queryClient]);
}

export function useMembers(
    { id, members }: Charter,
    standing: MemberQuery["standing"],
    typed = "",
): UseInfiniteQueryResult<MemberSummary[]> {
    const query = useSettled(typed).trim().slice(0, CHARTER_LIMITS.queryLength);
    return useInfiniteQuery({
        getNextPageParam: ({ next }: MemberPage) => next,
        initialPageParam: undefined as string | undefined,
        placeholderData: keepPreviousData,
        queryFn: ({ pageParam }) =>
            members.list(id, {
                after: pageParam,
                query: query || undefined,
                standing,
            }),
        queryKey: charterKey(id, standing, query),
        select: ({ pages }) => pages.flatMap((page) => page.members),
    });
}
