import { type ReactElement, useState } from "react";

import {
    Button,
    IconButton,
    ListControls,
    OfflineBanner,
    Screen,
    Segmented,
} from "../../components";
import { useT } from "../../i18n";
import { useStack } from "../../navigation/useStack";
import { QrScanner } from "../../platform/QrScanner";
import { Gallery } from "../mini-apps/Gallery";
import { ChannelDirectory } from "./ChannelDirectory";

export function DiscoverScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const [part, setPart] = useState<"channels" | "mini-apps">("channels");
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
                part === "channels" && (
                    <Button
                        label={t("channels.new")}
                        onPress={() => {
                            stack.navigate("NewChannel");
                        }}
                    />
                )
            }
            scroll={false}
            title={t("tabs.discover")}
        >
            <ListControls>
                <Segmented
                    label={t("tabs.discover")}
                    onChange={setPart}
                    options={[
                        { label: t("miniApps.channels"), value: "channels" },
                        { label: t("miniApps.title"), value: "mini-apps" },
                    ]}
                    value={part}
                />
            </ListControls>
            {part === "channels" ? <ChannelDirectory /> : <Gallery />}
        </Screen>
    );
}
