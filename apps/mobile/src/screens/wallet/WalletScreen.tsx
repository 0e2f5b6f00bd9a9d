import type { WalletHistoryPage, WalletSummary } from "@ems/client";

import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { useMessenger } from "../../app/hooks";
import { PERSISTED } from "../../app/persisted";
import {
    Banner,
    Button,
    EmptyState,
    IconButton,
    Loaded,
    OfflineBanner,
    PagedList,
    Screen,
    Section,
    Sheet,
    Text,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useOnline } from "../../lib/useOnline";
import { useStack } from "../../navigation/useStack";
import { Amount } from "./Amount";
import { useMoney, useWalletSummary } from "./queries";
import { TopUpForm } from "./TopUpForm";
import { TxnRow } from "./TxnRow";

export function WalletScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const isOnline = useOnline();
    // A tab stays mounted, so this is what fetches again on coming back to it.
    const query = useWalletSummary(useIsFocused());
    const [isToppingUp, setToppingUp] = useState(false);
    const choosePin = (): void => {
        stack.navigate("WalletPin");
    };
    const stopToppingUp = (): void => {
        setToppingUp(false);
    };

    return (
        <Screen
            actions={
                <IconButton
                    icon="keypad-outline"
                    label={t("wallet.pin.title")}
                    onPress={choosePin}
                />
            }
            banner={<OfflineBanner text={t("wallet.offline")} />}
            footer={
                query.data?.topUp === "local" && (
                    <Button
                        disabled={!isOnline}
                        label={t("wallet.topUp.title")}
                        onPress={() => {
                            setToppingUp(true);
                        }}
                    />
                )
            }
            scroll={false}
            title={t("tabs.wallet")}
        >
            <Loaded query={query}>
                {(summary) => (
                    <>
                        <History
                            header={
                                <Balance
                                    onChoosePin={choosePin}
                                    summary={summary}
                                />
                            }
                            summary={summary}
                        />
                        {isToppingUp && (
                            <Sheet
                                onClose={stopToppingUp}
                                title={t("wallet.topUp.title")}
                            >
                                <TopUpForm
                                    currency={summary.currency}
                                    onDone={stopToppingUp}
                                />
                            </Sheet>
                        )}
                    </>
                )}
            </Loaded>
        </Screen>
    );
}

function Balance({
    onChoosePin,
    summary,
}: {
    onChoosePin: () => void;
    summary: WalletSummary;
}): ReactElement {
    const t = useT();
    const format = useFormat();
    const { balanceMinor, currency, hasPin, pinReset, topUp } = summary;
    const money = useMoney(currency);
    const mayChoose = !hasPin || pinReset?.isDue;
    return (
        <Section>
            <Amount label={t("wallet.balance")} text={money(balanceMinor)}>
                {(topUp === "local" || balanceMinor > 0) && (
                    <Text centered tone="accent" variant="small">
                        {t("wallet.testMoney")}
                    </Text>
                )}
                {topUp === "off" && (
                    <Text centered variant="detail">
                        {t("errors.top_up_off")}
                    </Text>
                )}
            </Amount>
            {mayChoose ? (
                <Banner
                    action={
                        <Button
                            compact
                            label={t("wallet.pin.setShort")}
                            onPress={onChoosePin}
                            variant="outline"
                        />
                    }
                    boxed
                    icon="keypad-outline"
                    text={t(
                        hasPin ? "wallet.pin.reset.due" : "wallet.pin.needed",
                    )}
                />
            ) : (
                pinReset && (
                    <Banner
                        boxed
                        danger
                        icon="time-outline"
                        text={t("wallet.pin.reset.waiting", {
                            time: format.dateTime(pinReset.at),
                        })}
                    />
                )
            )}
        </Section>
    );
}

function History({
    header,
    summary,
}: {
    header: ReactElement;
    summary: WalletSummary;
}): ReactElement {
    const t = useT();
    const { wallet } = useMessenger();
    const history = useInfiniteQuery({
        ...PERSISTED,
        enabled: useIsFocused(),
        getNextPageParam: ({ next }: WalletHistoryPage) => next,
        initialPageParam: "",
        queryFn: ({ pageParam }) => wallet.history(pageParam || undefined),
        queryKey: ["wallet", "history"],
        select: ({ pages }) => pages.flatMap(({ txns }) => txns),
    });
    return (
        <PagedList
            empty={
                <EmptyState
                    body={t("wallet.history.empty.body")}
                    icon="receipt-outline"
                    title={t("wallet.history.empty.title")}
                />
            }
            header={header}
            idOf={({ amountMinor, id }) => `${id} ${amountMinor}`}
            label={t("wallet.history.label")}
            query={history}
            renderItem={(txn) => (
                <TxnRow currency={summary.currency} key={txn.id} txn={txn} />
            )}
        />
    );
}
