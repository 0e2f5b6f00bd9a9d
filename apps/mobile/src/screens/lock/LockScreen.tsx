import { type ReactElement, useEffect, useEffectEvent } from "react";

import { Screen } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { EraseButton } from "./EraseButton";
import { PasscodeCheck } from "./PasscodeCheck";
import { useLock, useSensor } from "./useLock";

export function LockScreen(): ReactElement {
    const t = useT();
    const sensor = useSensor();
    const {
        biometricFailure,
        biometrics,
        covered,
        lock,
        method,
        promptDue,
        waitMs,
    } = useLock();
    const prompt = useAction(() =>
        lock.unlockWithBiometrics(t("lock.biometrics.prompt")),
    );
    const failure = biometrics === "changed" ? "changed" : biometricFailure;

    const shouldPrompt = promptDue && !covered && waitMs === 0;
    const promptOnce = useEffectEvent(prompt.run);
    useEffect(() => {
        if (shouldPrompt) promptOnce();
    }, [shouldPrompt]);

    const why =
        failure &&
        t(`lock.${method}.use`, {
            reason: t(`lock.biometrics.${failure}`, { sensor: sensor.name }),
        });

    return (
        <Screen backdrop>
            <PasscodeCheck
                action={t("lock.unlock")}
                alternative={
                    biometrics === "on"
                        ? {
                              icon: sensor.icon,
                              label: t("lock.biometrics.use", {
                                  sensor: sensor.name,
                              }),
                              onPress: prompt.run,
                          }
                        : undefined
                }
                check={(typed) => lock.unlock(typed)}
                hint={why ?? t("lock.waiting")}
                trouble={biometricFailure && why}
            />
            <EraseButton
                label={t(`lock.${method}.forgot`)}
                reason={t(`lock.${method}.lost`)}
            />
        </Screen>
    );
}
