import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import { Banner, Button, Section } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { Step } from "./Step";

const LOSSES = [
    ["devices", "log-out-outline"],
    ["roles", "ribbon-outline"],
    ["groups", "people-outline"],
    ["contacts", "shield-outline"],
] as const;

export function StartFreshStep({
    onBack,
}: {
    onBack: () => void;
}): ReactElement {
    const t = useT();
    const { account } = useMessenger();
    const startFresh = useAction(() => account.startFresh());

    return (
        <Step
            body={t("onboarding.fresh.body")}
            icon="warning-outline"
            onBack={onBack}
            title={t("onboarding.fresh.title")}
        >
            <Section>
                {LOSSES.map(([loss, icon]) => (
                    <Banner
                        boxed
                        icon={icon}
                        key={loss}
                        text={t(`onboarding.fresh.losses.${loss}`)}
                    />
                ))}
            </Section>
            {/* Not in the footer, so that a small screen scrolls past every loss to reach it. */}
            <Button
                busy={startFresh.pending}
                label={t("onboarding.fresh.choice")}
                onPress={startFresh.run}
                variant="danger"
            />
        </Step>
    );
}
