import type { ReactElement } from "react";

import { useStore } from "zustand";

import { useT } from "../i18n";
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
        case "starting":
            return <Starting />;
        case "open":
            return (
                <MessengerScope messenger={state.messenger}>
                    <AccountGate />
                </MessengerScope>
            );
    }
}
