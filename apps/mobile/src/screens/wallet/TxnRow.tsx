import type { Currency, WalletTxn } from "@ems/client";

import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    CodeBlock,
    Icon,
    ListRow,
    Section,
    Sheet,
    Text,
    useToast,
} from "../../components";
import { type Translate, useFormat, useT } from "../../i18n";
import { iconOf, nameOf } from "../mini-apps/names";
import { Amount } from "./Amount";
import { PinPrompt } from "./PinPrompt";
import { useMoney, useWalletChange } from "./queries";

interface Props {
    currency: Currency;
    txn: WalletTxn;
}

const ICONS = {
    payment: "receipt-outline",
    refund: "return-down-back-outline",
    topup: "card-outline",
} as const;

export function TxnRow({ currency, txn }: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const money = useMoney(currency);
    const [isOpen, setOpen] = useState(false);
    const hasMoved = txn.status === "succeeded";
    const isIncome = txn.amountMinor > 0;
    return (
        <>
            <ListRow
                leading={
                    <Icon
                        name={iconOf(txn.miniAppId) ?? ICONS[txn.kind]}
                        tone="secondary"
                    />
                }
                onPress={() => {
                    setOpen(true);
                }}
                subtitle={`${standing(t, txn)} · ${format.recent(txn.createdAt)}`}
                title={titleOf(t, txn)}
                trailing={
                    <Text
                        style={
                            txn.failure && {
                                textDecorationLine: "line-through",
                            }
                        }
                        tone={
                            !hasMoved
                                ? "secondary"
                                : isIncome
                                  ? "success"
                                  : "title"
                        }
                        variant="code"
                    >
                        {`${isIncome ? "+" : "−"}${money(Math.abs(txn.amountMinor))}`}
                    </Text>
                }
            />
            {isOpen && (
                <Receipt
                    currency={currency}
                    onClose={() => {
                        setOpen(false);
                    }}
                    txn={txn}
                />
            )}
        </>
    );
}

function Receipt({
    currency,
    onClose,
    txn,
}: Props & { onClose: () => void }): ReactElement {
    const t = useT();
    const toast = useToast();
    const format = useFormat();
    const change = useWalletChange();
    const { wallet } = useMessenger();
    const amount = useMoney(currency)(Math.abs(txn.amountMinor));
    const [isRefunding, setRefunding] = useState(false);
    const isSale = txn.kind === "payment" && txn.amountMinor > 0;

    async function refund(pin: string): Promise<undefined> {
        await change(wallet.refund(txn.id, pin));
        toast(t("wallet.refund.done", { amount }));
        onClose();
    }

    return (
        <Sheet onClose={onClose} title={titleOf(t, txn)}>
            <Amount label={standing(t, txn)} text={amount}>
                {txn.description !== "" && (
                    <Text centered>{txn.description}</Text>
                )}
                <Text variant="detail">{format.dateTime(txn.createdAt)}</Text>
            </Amount>
            {isRefunding ? (
                <PinPrompt
                    hint={t("wallet.refund.hint", { amount })}
                    onPin={refund}
                />
            ) : (
                <Section label={t("wallet.reference")}>
                    <CodeBlock text={txn.id} />
                </Section>
            )}
            {isSale && !txn.isRefunded && !isRefunding && (
                <Button
                    label={t("wallet.refund.action")}
                    onPress={() => {
                        setRefunding(true);
                    }}
                    variant="outline"
                />
            )}
        </Sheet>
    );
}

function standing(t: Translate, txn: WalletTxn): string {
    if (txn.failure) return t(`wallet.standing.${txn.failure}`);
    if (txn.status === "pending") return t("wallet.standing.pending");
    if (txn.isRefunded || txn.kind === "refund")
        return t("wallet.standing.refunded");
    return t(`wallet.standing.${txn.amountMinor > 0 ? "received" : "paid"}`);
}

function titleOf(
    t: Translate,
    { kind, miniAppId, miniAppName }: WalletTxn,
): string {
    return t(`wallet.kinds.${kind}`, {
        name: nameOf(t, miniAppId, miniAppName),
    });
}
