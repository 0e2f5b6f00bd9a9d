import type { ReactElement } from "react";

import { useClient } from "../../app/hooks";
import { Button, useConfirm } from "../../components";
import { useT } from "../../i18n";
import { useAction } from "../../lib/useAction";

interface Props {
    label: string;
    /** Why nothing less will do. */
    reason?: string | undefined;
}

/** The way out when the key cannot be had. It says what will be lost, and leads to sign-in. */
export function EraseButton({ label, reason }: Props): ReactElement {
    const t = useT();
    const confirm = useConfirm();
    const client = useClient();
    const erase = useAction(async () => {
        const isSure = await confirm({
            action: t("lock.erase.action"),
            body: [reason, t("lock.erase.body")].filter(Boolean).join("\n\n"),
            danger: true,
            title: t("lock.erase.title"),
        });
        if (isSure) await client.erase();
    });
    return <Button label={label} onPress={erase.run} variant="quiet" />;
}
