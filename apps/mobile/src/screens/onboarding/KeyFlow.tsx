import { type ReactElement, useState } from "react";

import { Section, SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useHold } from "../holds/useHold";
import { ApprovalStep } from "./ApprovalStep";
import { RecoveryStep } from "./RecoveryStep";
import { StartFreshStep } from "./StartFreshStep";
import { Step } from "./Step";
import { TakeBackStep } from "./TakeBackStep";

const WAYS = [
    { icon: "shield-outline", name: "takeBack", Page: TakeBackStep },
    { icon: "phone-portrait-outline", name: "approval", Page: ApprovalStep },
    { icon: "key-outline", name: "recovery", Page: RecoveryStep },
    { icon: "refresh-outline", name: "fresh", Page: StartFreshStep },
] as const;

/** The ways onto an account whose key is on other devices. */
export function KeyFlow({ onBack }: { onBack: () => void }): ReactElement {
    const t = useT();
    const [chosen, setChosen] = useState<(typeof WAYS)[number]>();
    const hold = useHold().data;
    const ways = WAYS.filter(({ name }) => hold ?? name !== "takeBack");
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
                {ways.map((way) => (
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
