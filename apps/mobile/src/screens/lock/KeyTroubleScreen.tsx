import type { ReactElement } from "react";

import { useClient } from "../../app/hooks";
import { Button, Hero, Screen } from "../../components";
import { codeText, useT } from "../../i18n";
import { EraseButton } from "./EraseButton";

/** The secure store failed, or has lost the key. Only the user may decide to erase. */
export function KeyTroubleScreen({ reason }: { reason: string }): ReactElement {
    const t = useT();
    const client = useClient();
    return (
        <Screen
            backdrop
            footer={
                <>
                    <Button
                        label={t("common.retry")}
                        onPress={() => void client.start()}
                    />
                    <EraseButton label={t("lock.erase.action")} />
                </>
            }
        >
            <Hero
                body={codeText(t, reason)}
                icon="lock-closed"
                title={t("lock.stillLocked")}
            />
        </Screen>
    );
}
