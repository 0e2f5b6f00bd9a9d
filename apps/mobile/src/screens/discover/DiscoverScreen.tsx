import type { ReactElement } from "react";

import { Button, IconButton, OfflineBanner, Screen } from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { QrScanner } from "../../platform/QrScanner";
import { ChannelDirectory } from "./ChannelDirectory";

export function DiscoverScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    return (
        <Screen
            actions={
                QrScanner && (
                    <IconButton
                        icon="scan-outline"
                        label={t("discover.scan.title")}
                        onPress={() => {
                            stack.navigate("Scan");
                        }}
                    />
                )
            }
            banner={<OfflineBanner text={t("discover.offline")} />}
            footer={
                <Button
                    label={t("channels.new")}
                    onPress={() => {
                        stack.navigate("NewChannel");
                    }}
                />
            }
            scroll={false}
            title={t("tabs.discover")}
        >
            <ChannelDirectory />
        </Screen>
    );
}
