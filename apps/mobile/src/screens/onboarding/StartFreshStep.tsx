import type { ReactElement } from "react";

import { useQuery } from "@tanstack/react-query";

import { useMessenger } from "../../app/hooks";
import { Banner, Button, Loaded, Section, SettingsRow } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { Step } from "./Step";

const LOSSES = [
    ["devices", "log-out-outline"],
    ["groups", "people-outline"],
    ["contacts", "shield-outline"],
    ["hold", "time-outline"],
] as const;

export function StartFreshStep({
    onBack,
}: {
    onBack: () => void;
}): ReactElement {
    const t = useT();
    const { account } = useMessenger();
    // This device has no socket yet, so the app does not count as online.
    const roles = useQuery({
        gcTime: 0,
        networkMode: "always",
        queryFn: () => account.roles(),
        queryKey: ["own-roles"],
    });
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
            <Loaded query={roles}>
                {(held) => (
                    <>
                        {held.length > 0 && (
                            <Section label={t("onboarding.fresh.roles.title")}>
                                {held.map(({ kind, name, role }, index) => (
                                    <SettingsRow
                                        help={t(
                                            `onboarding.fresh.roles.${kind}.${role}`,
                                        )}
                                        icon="ribbon-outline"
                                        key={index}
                                        label={name}
                                    />
                                ))}
                            </Section>
                        )}
                        {/* Not in the footer, so that a small screen scrolls past every loss to reach it. */}
                        <Button
                            busy={startFresh.pending}
                            label={t("onboarding.fresh.choice")}
                            onPress={startFresh.run}
                            variant="danger"
                        />
                    </>
                )}
            </Loaded>
        </Step>
    );
}
