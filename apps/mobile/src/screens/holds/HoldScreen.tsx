import type { Hold } from "@ems/client";

import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Hero,
    OfflineBanner,
    Screen,
    Section,
    SettingsRow,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { RecoveryPrompt } from "../onboarding/RecoveryStep";
import { Step } from "../onboarding/Step";
import { PinPrompt } from "../wallet/PinPrompt";

/** Says why things are shut after "Start fresh", and takes the proof that opens them. */
export function HoldScreen({ hold }: { hold: Hold }): ReactElement {
    const t = useT();
    const format = useFormat();
    const queries = useQueryClient();
    const { holds } = useMessenger();
    const [proof, setProof] = useState<"code" | "pin">();
    const choose = (next?: typeof proof) => () => {
        setProof(next);
    };

    async function lift(lifting: Promise<void>): Promise<undefined> {
        await lifting;
        await queries.invalidateQueries();
    }

    if (proof === "code")
        return (
            <RecoveryPrompt
                body={t("onboarding.recovery.body")}
                onBack={choose()}
                onCode={(code) => lift(holds.liftWithRecoveryCode(code))}
                title={t("hold.useCode")}
            />
        );
    if (proof === "pin")
        return (
            <Step
                icon="keypad-outline"
                onBack={choose()}
                title={t("wallet.pin.title")}
            >
                <PinPrompt
                    hint={t("hold.usePin")}
                    onPin={(pin) => lift(holds.liftWithWalletPin(pin))}
                />
            </Step>
        );
    return (
        <Screen backdrop banner={<OfflineBanner text={t("errors.offline")} />}>
            <Hero
                body={t("hold.body", { time: format.dateTime(hold.until) })}
                icon="time-outline"
                title={t("hold.title")}
            />
            <Section note={t("hold.afterwards")}>
                {hold.hasWalletPin && (
                    <SettingsRow
                        icon="keypad-outline"
                        label={t("hold.usePin")}
                        onPress={choose("pin")}
                    />
                )}
                <SettingsRow
                    icon="key-outline"
                    label={t("hold.useCode")}
                    onPress={choose("code")}
                />
            </Section>
        </Screen>
    );
}
