import type { ReactElement } from "react";

import { useQuery } from "@tanstack/react-query";

import { Banner, Button, IconButton } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { preferences } from "../../platform/preferences";
import { usePermission } from "./usePermission";

const DECLINED = "notifications-declined.v1";

/** Offers notifications until the user has answered, here or to the system. */
export function NotificationInvite(): null | ReactElement {
    const t = useT();
    const { ask, permission } = usePermission();
    const declined = useQuery({
        networkMode: "always",
        queryFn: () => preferences.get(DECLINED),
        queryKey: [DECLINED],
    });
    const decline = useAction(async () => {
        await preferences.set(DECLINED, "yes");
        await declined.refetch();
    });
    if (permission !== "askable" || declined.data !== null) return null;

    return (
        <Banner
            action={
                <>
                    <Button
                        compact
                        label={t("notifications.allow")}
                        onPress={ask}
                        variant="outline"
                    />
                    <IconButton
                        icon="close"
                        label={t("notifications.later")}
                        onPress={decline.run}
                    />
                </>
            }
            icon="notifications-outline"
            text={t("notifications.invite")}
        />
    );
}
