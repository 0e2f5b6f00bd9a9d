import { type BookMatch, DAY_MS } from "@ems/client";
import { skipToken, useQuery } from "@tanstack/react-query";
import { getLocales } from "expo-localization";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";
import { addressBook } from "../../platform/address-book";

export interface AddressBookState {
    ask: () => Promise<void>;
    error: unknown;
    isMatching: boolean;
    /** Nothing until the server has answered once. */
    matches: BookMatch[] | undefined;
    /** Nothing where there is no address book. */
    permission: "denied" | "granted" | "undetermined" | undefined;
    refresh: () => void;
}

/** Who in the address book has an account. With permission, the server is asked once a day. */
export function useAddressBook(): AddressBookState {
    const { finder } = useMessenger();
    const book = addressBook;
    const permission = useQuery({
        networkMode: "always",
        queryFn: book ? () => book.permission() : skipToken,
        queryKey: ["address-book", "permission"],
        staleTime: 0,
    });
    const isAllowed = permission.data === "granted";
    const matching = useQuery({
        ...PERSISTED,
        queryFn:
            book && isAllowed
                ? async () =>
                      finder.inAddressBook(
                          await book.read(),
                          getLocales()[0].regionCode ?? undefined,
                      )
                : skipToken,
        queryKey: ["address-book", "matches"],
        // Each try spends the day's allowance.
        refetchOnWindowFocus: false,
        retry: false,
        staleTime: DAY_MS,
    });
    return {
        async ask() {
            await book?.ask();
            await permission.refetch();
        },
        error: matching.error,
        isMatching: matching.isFetching,
        matches: isAllowed ? matching.data : undefined,
        permission: permission.data,
        refresh: () => void matching.refetch(),
    };
}
