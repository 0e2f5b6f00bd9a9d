import type { WalletSummary } from "@ems/client";
import type { ReactElement } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    Hero,
    Loaded,
    OfflineBanner,
    Screen,
    useConfirm,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { useAsOwner } from "../lock/owner";
import { ChoosePin } from "./ChoosePin";
import { useWalletChange, useWalletSummary } from "./queries";

export function WalletPinScreen(): ReactElement {
    const t = useT();
    return (
        <Screen backdrop banner={<OfflineBanner text={t("errors.offline")} />}>
            <Loaded query={useWalletSummary()}>
                {(summary) => <Choice summary={summary} />}
            </Loaded>
        </Screen>
    );
}

function Choice({ summary }: { summary: WalletSummary }): ReactElement {
    const t = useT();
    const stack = useStack();
    const toast = useToast();
    const confirm = useConfirm();
    const asOwner = useAsOwner();
    const change = useWalletChange();
    const { wallet } = useMessenger();
    const { hasPin, pinReset } = summary;

    const reset = useAction(async () => {
        const sure = await confirm({
            action: t("wallet.pin.reset.action"),
            body: t("wallet.pin.reset.body"),
            title: t("wallet.pin.reset.title"),
        });
        if (!sure) return;
        await asOwner(async () => {
            await change(wallet.resetPin());
            stack.goBack();
        });
    });

    return (
        <>
            <Hero
                icon="keypad-outline"
                title={t(hasPin ? "wallet.pin.change" : "wallet.pin.set")}
            />
            <ChoosePin
                needsCurrent={hasPin && !pinReset?.isDue}
                onChosen={() => {
                    toast(t("wallet.pin.saved"));
                    stack.goBack();
                }}
            />
            {hasPin && !pinReset && (
                <Button
                    busy={reset.pending}
                    label={t("wallet.pin.forgot")}
                    onPress={reset.run}
                    variant="quiet"
                />
            )}
        </>
    );
}
