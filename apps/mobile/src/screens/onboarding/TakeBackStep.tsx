import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { Button } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useHold } from "../holds/useHold";
import { RecoveryPrompt } from "./RecoveryStep";
import { Step } from "./Step";

/** Undoes someone else's "Start fresh", with the key on this device or else its recovery code. */
export function TakeBackStep({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const { account } = useMessenger();
    const hold = useHold().data;
    const takeBack = useAction(() => account.takeBack());
    const title = t("onboarding.takeBack.choice");
    const page = { body: t("onboarding.takeBack.body"), onBack, title };

    if (!hold?.hasFormerKey)
        return (
            <RecoveryPrompt
                {...page}
                onCode={(code) => account.takeBack(code)}
            />
        );
    return (
        <Step
            {...page}
            footer={
                <Button
                    busy={takeBack.pending}
                    label={title}
                    onPress={takeBack.run}
                />
            }
            icon="shield-outline"
        />
    );
}
