import { parseInvite } from "@ems/client";
import { type ReactElement, useRef, useState } from "react";

import { Banner, Screen } from "../../components";
import { useT } from "../../i18n";
import { feel } from "../../lib/haptics";
import { useStack } from "../../navigation/useStack";
import { QrScanner } from "../../platform/QrScanner";

export function ScanScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const isDone = useRef(false);
    const [isForeign, setIsForeign] = useState(false);

    // The camera reports a code in every frame that shows it.
    function read(target: string): void {
        if (isDone.current) return;
        isDone.current = parseInvite(target) !== undefined;
        setIsForeign(!isDone.current);
        if (!isDone.current) return;
        feel("success");
        stack.replace("ChannelPreview", { target });
    }

    return (
        <Screen
            banner={
                <Banner
                    danger={isForeign}
                    icon="qr-code-outline"
                    text={t(
                        isForeign
                            ? "discover.scan.foreign"
                            : "discover.scan.help",
                    )}
                />
            }
            scroll={false}
            title={t("discover.scan.title")}
        >
            {QrScanner && <QrScanner onRead={read} />}
        </Screen>
    );
}
