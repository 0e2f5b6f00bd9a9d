import { type ReactElement, useState } from "react";

import { useMessenger } from "../../../app/hooks";
import { Banner, Button, CodeBlock, Hero, Screen } from "../../../components";
import { useT } from "../../../i18n";
import { useAction } from "../../../lib/useAction";
import { useCopy } from "../../../lib/useCopy";
import { useAsOwner } from "../../lock/owner";

export function RecoveryCodeScreen(): ReactElement {
    const t = useT();
    const copy = useCopy();
    const { devices } = useMessenger();
    const [code, setCode] = useState<string>();
    const asOwner = useAsOwner();
    const show = useAction(async () => {
        setCode(await asOwner(() => devices.recoveryCode()));
    });

    return (
        <Screen
            footer={
                code === undefined ? (
                    <Button
                        icon="eye-outline"
                        label={t("me.recovery.show")}
                        onPress={show.run}
                    />
                ) : (
                    <Button
                        icon="copy-outline"
                        label={t("common.copy")}
                        onPress={() => {
                            copy(code);
                        }}
                        variant="outline"
                    />
                )
            }
            title={t("me.recovery.title")}
        >
            <Hero
                body={t("me.recovery.body")}
                icon="key-outline"
                modest
                title={t("me.recovery.heading")}
            />
            <Banner
                boxed
                danger
                icon="warning-outline"
                text={t("me.recovery.warning")}
            />
            {code !== undefined && <CodeBlock text={inLines(code)} />}
        </Screen>
    );
}

/** Four groups to a line, for copying by hand. */
function inLines(code: string): string {
    return code.replace(/((?:\w+-){3}\w+)-/g, "$1\n");
}
