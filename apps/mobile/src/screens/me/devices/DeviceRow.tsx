import type { ReactElement } from "react";

import { useQueryClient } from "@tanstack/react-query";

import { useMessenger } from "../../../app/hooks";
import { IconButton, SettingsRow, Tag, useConfirm } from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { DEVICES, type ListedDevice } from "./queries";

export function DeviceRow({ device }: { device: ListedDevice }): ReactElement {
    const t = useT();
    const format = useFormat();
    const confirm = useConfirm();
    const queryClient = useQueryClient();
    const { devices } = useMessenger();
    const { createdAt, id, isThisDevice, lastSeenAt, name } = device;

    const remove = useAction(async () => {
        const agreed = await confirm({
            action: t("common.remove"),
            body: t("me.devices.removeBody"),
            danger: true,
            title: t("me.devices.removeTitle", { name }),
        });
        if (!agreed) return;
        await devices.remove(id);
        await queryClient.invalidateQueries({ queryKey: [DEVICES] });
    });

    return (
        <SettingsRow
            help={
                isThisDevice
                    ? t("me.devices.added", { date: format.date(createdAt) })
                    : t("me.devices.lastSeen", {
                          time: format.dateTime(lastSeenAt),
                      })
            }
            icon="hardware-chip-outline"
            label={name}
            trailing={
                isThisDevice ? (
                    <Tag label={t("me.devices.thisDevice")} tone="success" />
                ) : (
                    <IconButton
                        icon="trash-outline"
                        label={t("me.devices.removeName", { name })}
                        onPress={remove.run}
                        tone="danger"
                    />
                )
            }
        />
    );
}
