import type { ReactElement } from "react";

import {
    Button,
    ListRow,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
} from "../../../components";
import { useFormat, useT } from "../../../i18n";
import { useStack } from "../../../navigation/useStack";
import { DeviceRow } from "./DeviceRow";
import { useDevices, usePendingApprovals } from "./queries";

export function DevicesScreen(): ReactElement {
    const t = useT();
    const format = useFormat();
    const stack = useStack();
    const devices = useDevices();
    const approvals = usePendingApprovals();

    return (
        <Screen
            banner={<OfflineBanner text={t("me.offline")} />}
            title={t("me.devices.title")}
        >
            {approvals.length > 0 && (
                <Section label={t("me.devices.waiting")}>
                    {approvals.map(({ createdAt, deviceName, id }) => (
                        <ListRow
                            action={
                                <Button
                                    accessibleName={t("me.devices.reviewName", {
                                        name: deviceName,
                                    })}
                                    compact
                                    label={t("me.devices.review")}
                                    onPress={() => {
                                        stack.navigate("ApproveDevice", {
                                            approvalId: id,
                                            deviceName,
                                        });
                                    }}
                                />
                            }
                            highlighted
                            key={id}
                            subtitle={t("me.devices.asked", {
                                time: format.time(createdAt),
                            })}
                            title={deviceName}
                        />
                    ))}
                </Section>
            )}
            <Section
                label={t("me.devices.yours")}
                note={t("me.devices.howToAdd")}
            >
                <Loaded query={devices}>
                    {(list) =>
                        list.map((device) => (
                            <DeviceRow device={device} key={device.id} />
                        ))
                    }
                </Loaded>
            </Section>
            <Section label={t("me.recovery.section")}>
                <SettingsRow
                    help={t("me.recovery.help")}
                    icon="key-outline"
                    label={t("me.recovery.title")}
                    onPress={() => {
                        stack.navigate("RecoveryCode");
                    }}
                />
            </Section>
        </Screen>
    );
}
