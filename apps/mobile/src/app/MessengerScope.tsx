import { isTransient, type Messenger } from "@ems/client";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";

import { MessengerContext } from "./hooks";
import { PERSISTED } from "./persisted";

const CACHE_VERSION = "1";
const RETRIES = 2;

interface Props {
    children: ReactNode;
    messenger: Messenger;
}

/**
 * Provides an open messenger, and a query cache that is dropped with it.
 */
export function MessengerScope({ children, messenger }: Props): ReactElement {
    const [queryClient] = useState(createQueryClient);

    useEffect(() => {
        const [stopSaving] = persistQueryClient({
            buster: CACHE_VERSION,
            dehydrateOptions: {
                shouldDehydrateMutation: () => false,
                shouldDehydrateQuery: ({ meta, state }) =>
                    meta?.["persist"] === true && state.data !== undefined,
            },
            hydrateOptions: {
                defaultOptions: { queries: { gcTime: PERSISTED.gcTime } },
            },
            maxAge: PERSISTED.gcTime,
            persister: createAsyncStoragePersister({
                key: "queries",
                storage: messenger.cache,
            }),
            queryClient,
        });
        return () => {
            stopSaving();
            // After the screens below have let go: each sets a timer that would keep its data alive.
            queueMicrotask(() => {
                queryClient.clear();
            });
        };
    }, [messenger, queryClient]);

    return (
        <MessengerContext value={messenger}>
            <QueryClientProvider client={queryClient}>
                {children}
            </QueryClientProvider>
        </MessengerContext>
    );
}

function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            // A write made offline fails at once and says so. What must wait goes through the outbox.
            mutations: { networkMode: "always" },
            queries: {
                retry: (failures, error) =>
                    failures < RETRIES && isTransient(error),
            },
        },
    });
}
