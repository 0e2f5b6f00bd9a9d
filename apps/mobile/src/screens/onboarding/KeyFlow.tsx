import { type ReactElement, useState } from "react";

import { Section, SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { ApprovalStep } from "./ApprovalStep";
import { RecoveryStep } from "./RecoveryStep";
import { StartFreshStep } from "./StartFreshStep";
import { Step } from "./Step";

const WAYS = [
    { icon: "phone-portrait-outline", name: "approval", Page: ApprovalStep },
    { icon: "key-outline", name: "recovery", Page: RecoveryStep },
    { icon: "refresh-outline", name: "fresh", Page: StartFreshStep },
] as const;

/** The three ways onto an account whose key is on other devices. */
export function KeyFlow({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const [chosen, setChosen] = useState<(typeof WAYS)[number]>();
    if (chosen)
        return (
            <chosen.Page
                onBack={() => {
                    setChosen(undefined);
                }}
            />
        );

    return (
        <Step
            body={t("onboarding.key.body")}
            icon="shield-checkmark-outline"
            onBack={onBack}
            title={t("onboarding.key.title")}
        >
            <Section>
                {WAYS.map((way) => (
                    <SettingsRow
                        danger={way.name === "fresh"}
                        help={t(`onboarding.${way.name}.help`)}
                        icon={way.icon}
                        key={way.name}
                        label={t(`onboarding.${way.name}.choice`)}
                        onPress={() => {
                            setChosen(way);
                        }}
                    />
                ))}
            </Section>
        </Step>
    );
}
