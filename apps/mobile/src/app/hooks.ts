import type { Client, Messenger, OwnAccount } from "@ems/client";

import { createContext, use } from "react";
import { useStore } from "zustand";

export const ClientContext = createContext<Client | null>(null);
export const MessengerContext = createContext<Messenger | null>(null);

export function useAvatarUrl(
    avatarId: null | string | undefined,
): string | undefined {
    const { profile } = useMessenger();
    return avatarId ? profile.avatarUrl(avatarId) : undefined;
}

/** What works with or without the data key. */
export function useClient(): Client {
    const client = use(ClientContext);
    if (!client) throw new Error("There is no client above this.");
    return client;
}

/** Only under `MessengerScope`, which is unmounted before the messenger closes. */
export function useMessenger(): Messenger {
    const messenger = use(MessengerContext);
    if (!messenger) throw new Error("There is no open messenger above this.");
    return messenger;
}

/** From the profile step of onboarding on, and offline too. */
export function useOwnAccount(): OwnAccount {
    const account = useStore(
        useMessenger().profile.state,
        (state) => state.account,
    );
    if (!account) throw new Error("Nobody has signed in on this device.");
    return account;
}
