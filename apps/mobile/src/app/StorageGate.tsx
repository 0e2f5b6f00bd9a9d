import { type ReactNode, useEffect, useState } from "react";

import { useT } from "../i18n";
import { storageClaim, type StorageClaim } from "../platform/storage-claim";
import { useClient } from "./hooks";
import { Obstacle } from "./Obstacle";
import { Starting } from "./Starting";

/** Starts the client once this copy of the app has the storage to itself. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
    const t = useT();
    const client = useClient();
    const [claim, setClaim] = useState<"asking" | StorageClaim>("asking");

    useEffect(() => {
        void storageClaim.ask(() => client.close()).then(setClaim);
    }, [client]);

    useEffect(() => {
        if (claim === "held") void client.start();
    }, [claim, client]);

    function takeOver(): void {
        setClaim("asking");
        void storageClaim.takeOver(() => client.close()).then(setClaim);
    }

    switch (claim) {
        case "asking":
            return <Starting />;
        case "elsewhere":
            return (
                <Obstacle
                    action={{
                        label: t("app.elsewhere.action"),
                        onPress: takeOver,
                    }}
                    body={t("app.elsewhere.body")}
                    icon="albums-outline"
                    title={t("app.elsewhere.title")}
                />
            );
        case "held":
            return children;
        case "unavailable":
            return (
                <Obstacle
                    body={t("app.unavailable.body")}
                    icon="lock-open-outline"
                    title={t("app.unavailable.title")}
                />
            );
    }
}
