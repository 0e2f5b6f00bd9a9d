import type { ReactElement } from "react";

import { useStore } from "zustand";

import { OverlayHost } from "../components";
import { useT } from "../i18n";
import { CallBar } from "../screens/calls/CallBar";
import { Cover } from "../screens/lock/Cover";
import { KeyTroubleScreen } from "../screens/lock/KeyTroubleScreen";
import { LockScreen } from "../screens/lock/LockScreen";
import { AccountGate } from "./AccountGate";
import { useClient } from "./hooks";
import { MessengerScope } from "./MessengerScope";
import { Obstacle } from "./Obstacle";
import { Starting } from "./Starting";

/** Nothing that holds content is mounted unless the client is open. */
export function ClientGate(): ReactElement {
    const t = useT();
    const client = useClient();
    const state = useStore(client.state);

    switch (state.status) {
        case "failed":
            if (
                state.reason === "data_key_missing" ||
                state.reason === "secure_store_failed"
            ) {
                return (
                    <OverlayHost>
                        <KeyTroubleScreen reason={state.reason} />
                    </OverlayHost>
                );
            }
            return (
                <Obstacle
                    action={{
                        label: t("common.retry"),
                        onPress: () => void client.start(),
                    }}
                    body={t(
                        state.reason === "storage_too_new"
                            ? "errors.storage_too_new"
                            : "app.failed.body",
                    )}
                    icon="alert-circle-outline"
                    title={t("app.failed.title")}
                />
            );
        case "locked":
            return (
                <OverlayHost>
                    <CallBar>
                        <LockScreen />
                    </CallBar>
                </OverlayHost>
            );
        case "open":
            return (
                <MessengerScope messenger={state.messenger}>
                    <Cover>
                        <AccountGate />
                    </Cover>
                </MessengerScope>
            );
        case "starting":
            return <Starting />;
    }
}
