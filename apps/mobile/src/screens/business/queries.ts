import type { Case, Messenger, Rule } from "@ems/client";

import {
    keepPreviousData,
    useQuery,
    useQueryClient,
    type UseQueryResult,
} from "@tanstack/react-query";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";

type Result<Call extends "bot" | "documents"> = Awaited<
    ReturnType<Messenger["business"][Call]>
>;

const BUSINESS = "business";

/** The cases in which the next word is the operator's. */
export function isWaiting({ lines, status }: Case): boolean {
    return status === "waiting" || lines.at(-1)?.from === "customer";
}

export function useBot(enabled = true): UseQueryResult<Result<"bot">> {
    const { business } = useMessenger();
    return useQuery({
        ...PERSISTED,
        enabled,
        queryFn: () => business.bot(),
        queryKey: [BUSINESS, "bot"],
    });
}

/** Nothing for a person, or while it is not known. */
export function useBotStatus(userId: string): "off" | "on" | undefined {
    const { business } = useMessenger();
    const { data } = useQuery({
        ...PERSISTED,
        queryFn: () => business.statusOf(userId),
        queryKey: ["bot-status", userId],
        // A person never becomes a bot.
        staleTime: ({ state }) => (state.data === "person" ? Infinity : 0),
    });
    return data === "person" ? undefined : data;
}

/** Anyone can send a case, so only those from the user's own bot are shown. */
export function useCases(): Case[] {
    const { cases } = useStore(useMessenger().inbox.state);
    const botId = useBot(cases.length > 0).data?.bot?.id;
    return cases.filter((item) => item.botId === botId);
}

export function useDocuments(query = ""): UseQueryResult<Result<"documents">> {
    const { business } = useMessenger();
    return useQuery({
        ...(query === "" && PERSISTED),
        placeholderData: keepPreviousData,
        queryFn: () => business.documents(query),
        queryKey: [BUSINESS, "documents", query],
    });
}

/** Call it after a change, so that the lists show it. */
export function useRefresh(): () => Promise<void> {
    const queries = useQueryClient();
    return () => queries.invalidateQueries({ queryKey: [BUSINESS] });
}

export function useRules(): UseQueryResult<Rule[]> {
    const { business } = useMessenger();
    return useQuery({
        ...PERSISTED,
        queryFn: () => business.rules(),
        queryKey: [BUSINESS, "rules"],
    });
}
