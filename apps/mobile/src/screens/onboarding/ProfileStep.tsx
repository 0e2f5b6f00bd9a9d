import type { ReactElement } from "react";

import { Button } from "../../components";
import { useT } from "../../i18n";
import { ProfileFields } from "../me/ProfileFields";
import { useProfileForm } from "../me/useProfileForm";
import { Step } from "./Step";

export function ProfileStep({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const form = useProfileForm();
    return (
        <Step
            body={t("onboarding.profile.body")}
            footer={
                <Button
                    busy={form.pending}
                    label={t("onboarding.profile.create")}
                    onPress={form.submit}
                />
            }
            icon="person-outline"
            onBack={onBack}
            title={t("onboarding.profile.title")}
        >
            <ProfileFields form={form} />
        </Step>
    );
}
