import { useEffect, useEffectEvent } from "react";

import { useConfirm, useToast } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useAsOwner } from "./owner";
import { useLock, useSensor } from "./useLock";

/** After the enrolled fingerprints or face changed and the PIN was entered, asks once. */
export function useBiometricsOffer(): void {
    const t = useT();
    const confirm = useConfirm();
    const { isThere, name } = useSensor();
    const { biometrics, lock } = useLock();
    const setBiometrics = useSetBiometrics(name);

    const offer = useAction(async () => {
        const isWanted =
            isThere &&
            (await confirm({
                action: t("lock.biometrics.again.action"),
                body: t("lock.biometrics.again.body"),
                title: t("lock.biometrics.again.title", { sensor: name }),
            }));
        // A lock closes the question without answering it.
        if (lock.state.getState().phase !== "unlocked") return;
        await lock.disableBiometrics();
        if (isWanted) await setBiometrics(true);
        lock.cancelConfirmation();
    });

    const isDue = biometrics === "changed" && isThere !== undefined;
    const offerOnce = useEffectEvent(offer.run);
    useEffect(() => {
        if (isDue) offerOnce();
    }, [isDue]);
}

export function useSetBiometrics(
    sensor: string,
): (on: boolean) => Promise<void> {
    const t = useT();
    const toast = useToast();
    const asOwner = useAsOwner();
    const { lock } = useLock();
    return async (on) => {
        if (!on) return lock.disableBiometrics();
        const failure = await asOwner(() =>
            lock.enableBiometrics(t("lock.biometrics.use", { sensor })),
        );
        if (failure)
            toast(t(`lock.biometrics.${failure}`, { sensor }), "danger");
    };
}
