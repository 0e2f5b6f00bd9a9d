import type { ReactElement } from "react";

import { useStore } from "zustand";

import { useClient } from "../../app/hooks";
import { Banner, Button, Screen, Section, SwitchRow } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { usePermission } from "./usePermission";

const STATUS = {
    askable: "invite",
    blocked: "blocked",
    granted: "allowed",
} as const;

export function NotificationsScreen(): ReactElement {
    const t = useT();
    const { notifications } = useClient();
    const { previews } = useStore(notifications.state);
    const { ask, permission } = usePermission();
    const setPreviews = useAction((on: boolean) =>
        notifications.setPreviews(on),
    );

    return (
        <Screen title={t("notifications.title")}>
            {permission && (
                <Banner
                    action={
                        permission === "askable" && (
                            <Button
                                compact
                                label={t("notifications.allow")}
                                onPress={ask}
                            />
                        )
                    }
                    boxed
                    icon={
                        permission === "blocked"
                            ? "notifications-off-outline"
                            : "notifications-outline"
                    }
                    text={t(`notifications.${STATUS[permission]}`)}
                />
            )}
            <Section note={t("notifications.note")}>
                <SwitchRow
                    help={t("notifications.previewsHelp")}
                    icon="chatbox-ellipses-outline"
                    label={t("notifications.previews")}
                    onChange={setPreviews.run}
                    value={previews}
                />
            </Section>
        </Screen>
    );
}
