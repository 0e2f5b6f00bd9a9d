import type { Messenger } from "@ems/client";
import type { ReactElement } from "react";

import { useClient, useMessenger } from "../../app/hooks";
import { SettingsRow, useConfirm } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

export function SignOutRows(): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const client = useClient();
    const { devices } = useMessenger();

    const signOut = useAction(async () => {
        const agreed = await confirm({
            action: t("me.signOut.action"),
            body: t("me.signOut.body"),
            title: t("me.signOut.title"),
        });
        if (agreed) await client.signIn.signOut();
    });
    const erase = useAction(async () => {
        const agreed = await confirm({
            action: t("me.erase.action"),
            body: t("me.erase.body"),
            danger: true,
            title: t("me.erase.title"),
        });
        if (!agreed) return;
        // Erasing must work with no server. The device then stays listed until another removes it.
        await leaveAccount(devices).catch(() => undefined);
        await client.erase();
    });

    return (
        <>
            <SettingsRow
                help={t("me.signOut.help")}
                icon="log-out-outline"
                label={t("me.signOut.action")}
                onPress={signOut.run}
            />
            <SettingsRow
                danger
                help={t("me.erase.help")}
                icon="trash-outline"
                label={t("me.erase.label")}
                onPress={erase.run}
            />
        </>
    );
}

async function leaveAccount(devices: Messenger["devices"]): Promise<void> {
    const own = (await devices.list()).find(({ isThisDevice }) => isThisDevice);
    if (own) await devices.remove(own.id);
}
