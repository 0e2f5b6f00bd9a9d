import { useQuery } from "@tanstack/react-query";

import type { NotificationPermission } from "../../platform/notifier-types";

import { useClient } from "../../app/hooks";
import { useAction } from "../../lib/useAction";
import { notifier } from "../../platform/notifier";
import { createLocalPush } from "./push";

/** Read again whenever the app comes back, as from the system's settings. */
export function usePermission(): {
    ask: () => void;
    permission: NotificationPermission | undefined;
} {
    const client = useClient();
    const { data, refetch } = useQuery({
        networkMode: "always",
        queryFn: () => notifier.permission(),
        queryKey: ["notification-permission"],
    });
    const ask = useAction(async () => {
        await createLocalPush(client).register();
        await refetch();
    });
    return { ask: ask.run, permission: data };
}
