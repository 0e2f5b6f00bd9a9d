import type { HostedApp, Order, WalletTxn } from "@ems/client";
import type { StaticScreenProps } from "@react-navigation/native";

import { useIsFocused } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMessenger, useOwnAccount } from "../../app/hooks";
import {
    EmptyState,
    Identity,
    Loaded,
    LoadingState,
    OfflineBanner,
    Screen,
    useConfirm,
} from "../../components";
import { useLanguage, useT } from "../../i18n";
import { useLoad } from "../../lib/useLoad";
import { useStack } from "../../navigation/useStack";
import { MiniAppFrame } from "../../platform/MiniAppFrame";
import { palette } from "../../theme";
import { iconOf, makerOf, nameOf } from "./names";
import { PaySheet } from "./PaySheet";

interface PayRequest {
    order: Order;
    resolve: (outcome: Promise<WalletTxn>) => void;
}

export function MiniAppScreen({
    route,
}: StaticScreenProps<{ miniAppId: string }>): ReactElement {
    const t = useT();
    const language = useLanguage();
    const { miniApps } = useMessenger();
    const { miniAppId } = route.params;
    // Never from a cache: it may have been taken down.
    const query = useLoad(
        useCallback(async () => {
            const opened = await miniApps.open(miniAppId, language);
            return { ...opened, name: nameOf(t, opened.id, opened.name) };
        }, [language, miniAppId, miniApps, t]),
    );
    const app = query.data;
    // Left running under another screen, a page could take the keys typed there.
    const isOnTop = useIsFocused();

    return (
        <Screen
            banner={<OfflineBanner text={t("errors.offline")} />}
            scroll={false}
            title={
                app ? (
                    <Identity
                        compact
                        detail={makerOf(t, app)}
                        icon={iconOf(app.id)}
                        id={app.id}
                        name={app.name}
                    />
                ) : (
                    t("miniApps.title")
                )
            }
        >
            <Loaded query={query}>
                {(loaded) =>
                    isOnTop && (
                        <Host
                            app={loaded}
                            key={loaded.id}
                            onRetry={query.refetch}
                        />
                    )
                }
            </Loaded>
        </Screen>
    );
}

function Host({
    app,
    onRetry,
}: {
    app: HostedApp;
    onRetry: () => void;
}): ReactElement {
    const t = useT();
    const stack = useStack();
    const confirm = useConfirm();
    const account = useOwnAccount();
    const { miniApps } = useMessenger();
    const [page, setPage] = useState<"failed" | "loading" | "shown">("loading");
    const [request, setRequest] = useState<PayRequest>();

    const [answer, setAnswer] = useState<
        PayRequest & { outcome: Promise<WalletTxn> }
    >();

    // Only once the page is uncovered, since it may well answer by taking the focus.
    useEffect(() => {
        answer?.resolve(answer.outcome);
    }, [answer]);

    const [bridge] = useState(() =>
        miniApps.connect(app, {
            close() {
                if (stack.isFocused()) stack.goBack();
            },
            pay: (order) =>
                new Promise((resolve) => {
                    setRequest({ order, resolve });
                }),
            shareProfile: () =>
                confirm({
                    action: t("common.share"),
                    body: t("miniApps.consent.body", {
                        handle: account.handle ?? "",
                        name: account.displayName ?? "",
                    }),
                    title: t("miniApps.consent.title", { name: app.name }),
                }),
        }),
    );

    return (
        <View style={styles.host}>
            {page === "failed" ? (
                <EmptyState
                    action={{ label: t("common.retry"), onPress: onRetry }}
                    body={t("miniApps.failed")}
                    icon="alert-circle-outline"
                    title={t("common.failed")}
                />
            ) : (
                // Hidden under the sheet, so that nothing it draws can pass for part of that.
                <View style={[styles.host, request && styles.hidden]}>
                    <MiniAppFrame
                        app={app}
                        bridge={bridge}
                        isCovered={request !== undefined}
                        onFailure={() => {
                            setPage("failed");
                        }}
                        onLoad={() => {
                            setPage("shown");
                        }}
                    />
                </View>
            )}
            {page === "loading" && (
                <View style={[StyleSheet.absoluteFill, styles.cover]}>
                    <LoadingState />
                </View>
            )}
            {request && page !== "failed" && (
                <PaySheet
                    app={app}
                    onEnd={(outcome) => {
                        outcome.catch(noop);
                        setAnswer({ ...request, outcome });
                        // A late answer must not close the sheet of a later request.
                        setRequest((now) =>
                            now === request ? undefined : now,
                        );
                    }}
                    order={request.order}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { backgroundColor: palette.page },
    hidden: { display: "none" },
    host: { flex: 1 },
});
