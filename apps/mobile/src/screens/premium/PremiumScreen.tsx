import type { Plan, PremiumStatus } from "@ems/client";

import { useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Banner,
    Button,
    Loaded,
    OfflineBanner,
    Screen,
    Section,
    Segmented,
    SettingsRow,
    SwitchRow,
    useConfirm,
    useToast,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useOnline } from "../../lib/useOnline";
import { Benefits } from "./Benefits";
import { PREMIUM_KEY, usePremium } from "./usePremium";

export function PremiumScreen(): ReactElement {
    const t = useT();
    const toast = useToast();
    const queries = useQueryClient();
    const { billing } = useMessenger();
    const isOnline = useOnline();
    const status = usePremium();
    const plans = useQuery({
        queryFn: () => billing.getPlans(),
        queryKey: ["premium-plans"],
    });
    const [plan, setPlan] = useState<Plan>("month");
    const [renewing, setRenewing] = useState(true);
    const isOnSale = status.data?.billing === "local";

    const purchase = useAction(async () => {
        const bought = await billing.purchase(plan, renewing);
        queries.setQueryData(PREMIUM_KEY, bought);
        toast(t("premium.bought"));
    });
    const restore = useAction(async () => {
        const found = await billing.restore();
        queries.setQueryData(PREMIUM_KEY, found);
        toast(
            t(
                `premium.restore.${found.subscription?.isActive ? "found" : "none"}`,
            ),
        );
    });

    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            footer={
                isOnSale && (
                    <Button
                        busy={purchase.pending}
                        disabled={!isOnline}
                        label={t(
                            status.data?.subscription?.isActive
                                ? "premium.extend"
                                : "premium.buy",
                        )}
                        onPress={purchase.run}
                    />
                )
            }
            title={t("premium.title")}
        >
            <Loaded query={status}>
                {({ promotion, subscription }) => (
                    <>
                        {promotion && (
                            <Banner
                                boxed
                                icon="gift-outline"
                                text={t("premium.promotion")}
                            />
                        )}
                        {subscription && <OwnPlan {...subscription} />}
                        <Benefits />
                        <Section
                            label={t("premium.choose")}
                            note={t(
                                isOnSale
                                    ? "premium.testBilling"
                                    : "errors.billing_off",
                            )}
                        >
                            {isOnSale && (
                                <Loaded query={plans}>
                                    {(all) => (
                                        <>
                                            <Segmented
                                                label={t("premium.choose")}
                                                onChange={setPlan}
                                                options={all.map((each) => ({
                                                    label: t(
                                                        `premium.plans.${each.plan}`,
                                                    ),
                                                    value: each.plan,
                                                }))}
                                                value={plan}
                                            />
                                            <SwitchRow
                                                icon="repeat-outline"
                                                label={t("premium.renew")}
                                                onChange={setRenewing}
                                                value={renewing}
                                            />
                                        </>
                                    )}
                                </Loaded>
                            )}
                        </Section>
                        <Button
                            busy={restore.pending}
                            label={t("premium.restore.action")}
                            onPress={restore.run}
                            variant="quiet"
                        />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

function OwnPlan({
    expiresAt,
    isActive,
    plan,
    renewing,
}: NonNullable<PremiumStatus["subscription"]>): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const queries = useQueryClient();
    const { billing } = useMessenger();
    const date = useFormat().date(expiresAt);
    const standing = renewing ? "renews" : isActive ? "ends" : "ended";

    const cancel = useAction(async () => {
        const sure = await confirm({
            action: t("premium.cancel.action"),
            body: t("premium.cancel.body", { date }),
            danger: true,
            title: t("premium.cancel.title"),
        });
        if (sure) queries.setQueryData(PREMIUM_KEY, await billing.cancel());
    });

    return (
        <Section label={t("premium.yours")}>
            <SettingsRow
                help={t(`premium.standing.${standing}`, { date })}
                icon="diamond-outline"
                label={t(`premium.plans.${plan}`)}
            />
            {renewing && (
                <SettingsRow
                    danger
                    disabled={cancel.pending}
                    icon="close-circle-outline"
                    label={t("premium.cancel.action")}
                    onPress={cancel.run}
                />
            )}
        </Section>
    );
}
