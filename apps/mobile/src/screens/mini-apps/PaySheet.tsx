import {
    failureCode,
    type HostedApp,
    type Order,
    type WalletSummary,
    type WalletTxn,
} from "@ems/client";
import { noop } from "es-toolkit";
import { type ReactElement, useState } from "react";

import {
    Banner,
    Button,
    Loaded,
    Sheet,
    Text,
    useToast,
} from "../../components";
import { useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { Amount } from "../wallet/Amount";
import { ChoosePin } from "../wallet/ChoosePin";
import { PinPrompt } from "../wallet/PinPrompt";
import { useMoney, useWalletChange, useWalletSummary } from "../wallet/queries";
import { TopUpForm } from "../wallet/TopUpForm";
import { makerOf } from "./names";
import { type Payment, usePayment } from "./usePayment";

interface Props {
    app: HostedApp;
    /** Only ever on the user's own action, so that a page cannot probe the balance. */
    onEnd: (outcome: Promise<WalletTxn>) => void;
    order: Order;
}

/** The app's own drawing of a pay request: who, how much, and the PIN. */
export function PaySheet(props: Props): ReactElement {
    const { app, onEnd, order } = props;
    const t = useT();
    const change = useWalletChange();
    const payment = usePayment(app.id, order);
    return (
        <Sheet
            onClose={() => {
                onEnd(change(payment.giveUp()));
            }}
            title={t("wallet.pay.title", { name: app.name })}
        >
            <Loaded query={useWalletSummary()}>
                {(summary) => (
                    <Steps {...props} payment={payment} summary={summary} />
                )}
            </Loaded>
        </Sheet>
    );
}

function Shortfall({
    onToppedUp,
    summary,
}: {
    onToppedUp: () => void;
    summary: WalletSummary;
}): ReactElement {
    const t = useT();
    const [isToppingUp, setToppingUp] = useState(false);
    if (isToppingUp)
        return <TopUpForm currency={summary.currency} onDone={onToppedUp} />;
    return (
        <>
            <Banner
                boxed
                danger
                icon="alert-circle-outline"
                text={t("wallet.pay.short")}
            />
            {summary.topUp === "local" && (
                <Button
                    label={t("wallet.topUp.title")}
                    onPress={() => {
                        setToppingUp(true);
                    }}
                />
            )}
        </>
    );
}

function Steps({
    app,
    onEnd,
    order,
    payment: { confirm, opening },
    summary,
}: Props & { payment: Payment; summary: WalletSummary }): ReactElement {
    const t = useT();
    const toast = useToast();
    const change = useWalletChange();
    const money = useMoney(summary.currency);
    const amount = money(order.amountMinor);

    async function pay(pin: string): Promise<undefined> {
        const paid = await change(confirm(pin));
        if (!paid) return;
        feel("success");
        toast(t("wallet.pay.paid", { amount, name: app.name }));
        onEnd(Promise.resolve(paid));
    }

    function step(txn: WalletTxn): ReactElement {
        if (txn.status === "succeeded")
            return (
                <Button
                    label={t("wallet.pay.already")}
                    onPress={() => {
                        onEnd(Promise.resolve(txn));
                    }}
                />
            );
        return summary.hasPin ? (
            <PinPrompt hint={t("wallet.pay.hint")} onPin={pay} />
        ) : (
            <ChoosePin needsCurrent={false} onChosen={noop} />
        );
    }

    return (
        <>
            <Amount label={makerOf(t, app)} text={amount}>
                <Text centered>{order.description}</Text>
                <Text centered variant="detail">
                    {t("wallet.pay.balance", {
                        amount: money(summary.balanceMinor),
                    })}
                </Text>
            </Amount>
            {failureCode(opening.error) === "insufficient_funds" ? (
                <Shortfall onToppedUp={opening.refetch} summary={summary} />
            ) : (
                <Loaded query={opening}>{step}</Loaded>
            )}
        </>
    );
}
