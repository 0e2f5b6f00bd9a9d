import type { ReactElement } from "react";

import { type Currency, TOP_UP_RANGE, topUpAmountSchema } from "@ems/client";
import { z } from "zod";

import { useMessenger } from "../../app/hooks";
import { Button, Field, SettingsRow, useToast } from "../../components";
import { useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { useSchemaForm } from "../../lib/useSchemaForm";
import { useMoney, useWalletChange } from "./queries";

interface Props {
    currency: Currency;
    onDone: () => void;
}

/** There is no field for a card: the local top-up needs none, so none can be sent. */
export function TopUpForm({ currency, onDone }: Props): ReactElement {
    const t = useT();
    const toast = useToast();
    const money = useMoney(currency);
    const change = useWalletChange();
    const { wallet } = useMessenger();
    const unit = 10 ** currency.decimals;
    const form = useSchemaForm({
        defaultValues: { amount: "" },
        async onSubmit({ amount }) {
            await change(wallet.topUp(amount));
            feel("success");
            toast(t("wallet.topUp.added", { amount: money(amount) }));
            onDone();
        },
        schema: z.object({ amount: topUpAmountSchema(currency) }),
    });

    return (
        <>
            <Field
                autoComplete="off"
                autoFocus
                control={form.control}
                help={t("wallet.topUp.range", {
                    max: money(TOP_UP_RANGE.max * unit),
                    min: money(TOP_UP_RANGE.min * unit),
                })}
                inputMode="decimal"
                label={t("wallet.topUp.amount", { code: currency.code })}
                name="amount"
                onSubmitEditing={form.submit}
            />
            <SettingsRow
                help={t("wallet.topUp.card.help")}
                icon="card-outline"
                label={t("wallet.topUp.card.label")}
            />
            <Button
                busy={form.pending}
                label={t("wallet.topUp.action")}
                onPress={form.submit}
            />
        </>
    );
}
