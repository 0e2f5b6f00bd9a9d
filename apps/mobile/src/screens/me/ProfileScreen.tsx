import type { ReactElement } from "react";

import { useOwnAccount } from "../../app/hooks";
import {
    Button,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useDiscardGuard } from "../../lib/useDiscardGuard";
import { ProfileFields } from "./ProfileFields";
import { useProfileForm } from "./useProfileForm";

export function ProfileScreen(): ReactElement {
    const t = useT();
    const toast = useToast();
    const { email, phone } = useOwnAccount();
    const form = useProfileForm(() => {
        toast(t("common.saved"));
    });
    const { isDirty } = form.formState;
    useDiscardGuard(isDirty);

    return (
        <Screen
            banner={<OfflineBanner text={t("me.offline")} />}
            footer={
                <Button
                    busy={form.pending}
                    disabled={!isDirty}
                    label={t("common.save")}
                    onPress={form.submit}
                />
            }
            title={t("me.profile.title")}
        >
            <ProfileFields form={form} />
            <Section label={t("me.profile.signIn")}>
                <SettingsRow
                    help={t("me.profile.signInHelp")}
                    icon={email ? "mail-outline" : "call-outline"}
                    label={email ?? phone ?? ""}
                />
            </Section>
        </Screen>
    );
}
