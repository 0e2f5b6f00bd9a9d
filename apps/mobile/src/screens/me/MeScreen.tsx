import type { ReactElement } from "react";

import { useAvatarUrl, useOwnAccount } from "../../app/hooks";
import { Identity, Screen, Section, SettingsRow } from "../../components";
import { LANGUAGES, useLanguage, useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { AssistantRow } from "../assistant/AssistantRow";
import { BusinessRow } from "../business/BusinessRow";
import { useLock } from "../lock/useLock";
import { usePendingApprovals } from "./devices/queries";
import { SignOutRows } from "./SignOutRows";

export function MeScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const language = useLanguage();
    const account = useOwnAccount();
    const hasLock = useLock().phase !== "off";
    const waiting = usePendingApprovals().length;

    return (
        <Screen title={t("tabs.me")}>
            <Identity
                detail={`@${account.handle ?? ""}`}
                id={account.id}
                name={account.displayName ?? ""}
                uri={useAvatarUrl(account.avatarId)}
            />
            <Section label={t("me.account")}>
                <SettingsRow
                    help={t("me.profile.help")}
                    icon="person-outline"
                    label={t("me.profile.title")}
                    onPress={() => {
                        stack.navigate("Profile");
                    }}
                />
                <SettingsRow
                    icon="language-outline"
                    label={t("me.language")}
                    onPress={() => {
                        stack.navigate("Language");
                    }}
                    value={LANGUAGES[language].name}
                />
                <SettingsRow
                    help={t("notifications.help")}
                    icon="notifications-outline"
                    label={t("notifications.title")}
                    onPress={() => {
                        stack.navigate("Notifications");
                    }}
                />
                <SettingsRow
                    help={t("premium.help")}
                    icon="diamond-outline"
                    label={t("premium.title")}
                    onPress={() => {
                        stack.navigate("Premium");
                    }}
                />
            </Section>
            <Section label={t("me.security")}>
                <SettingsRow
                    help={t("lock.help")}
                    icon="lock-closed-outline"
                    label={t("lock.title")}
                    onPress={() => {
                        stack.navigate("AppLock");
                    }}
                    value={t(hasLock ? "common.on" : "common.off")}
                />
                <SettingsRow
                    help={t("me.privacy.help")}
                    icon="eye-off-outline"
                    label={t("me.privacy.title")}
                    onPress={() => {
                        stack.navigate("Privacy");
                    }}
                />
                <SettingsRow
                    badge={waiting}
                    help={t(
                        waiting > 0
                            ? "me.devices.someoneWaits"
                            : "me.devices.help",
                    )}
                    icon="phone-portrait-outline"
                    label={t("me.devices.title")}
                    onPress={() => {
                        stack.navigate("Devices");
                    }}
                />
            </Section>
            <Section label={t("me.tools")}>
                <AssistantRow />
                <BusinessRow />
                <SettingsRow
                    help={t("miniApps.developer.help")}
                    icon="code-slash-outline"
                    label={t("miniApps.developer.title")}
                    onPress={() => {
                        stack.navigate("Developer");
                    }}
                />
            </Section>
            <Section label={t("me.leave")}>
                <SignOutRows />
            </Section>
            <Section>
                <SettingsRow
                    danger
                    help={t("me.deletion.help")}
                    icon="person-remove-outline"
                    label={t("me.deletion.title")}
                    onPress={() => {
                        stack.navigate("DeleteAccount");
                    }}
                />
            </Section>
        </Screen>
    );
}
