import type { ReactElement } from "react";

import { useClient } from "../../app/hooks";
import { Button, useConfirm } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { Step } from "./Step";

export function OtherAccountStep({
    onBack,
}: {
    onBack: () => void;
}): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const client = useClient();
    const erase = useAction(async () => {
        const agreed = await confirm({
            action: t("me.erase.action"),
            body: t("onboarding.otherAccount.warning"),
            danger: true,
            title: t("me.erase.title"),
        });
        if (agreed) await client.erase();
    });

    return (
        <Step
            body={t("onboarding.otherAccount.body")}
            footer={
                <>
                    <Button
                        label={t("onboarding.otherAccount.keep")}
                        onPress={onBack}
                    />
                    <Button
                        label={t("onboarding.otherAccount.erase")}
                        onPress={erase.run}
                        variant="danger"
                    />
                </>
            }
            icon="people-outline"
            onBack={onBack}
            title={t("onboarding.otherAccount.title")}
        />
    );
}
