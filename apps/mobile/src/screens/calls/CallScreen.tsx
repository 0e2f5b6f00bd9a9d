import type { CallView } from "@ems/client";
import type { ReactElement } from "react";

import { StyleSheet, View } from "react-native";

import { Icon, IconButton, Text } from "../../components";
import { useT } from "../../i18n";
import { palette, size, space } from "../../theme";
import { Controls } from "./Controls";
import { Grid, hasTiles } from "./Grid";
import { Portrait, Stage } from "./Stage";
import { Trouble } from "./Trouble";
import { useCallee } from "./useCallee";
import { useCallStatus } from "./useCallStatus";

export function CallScreen({
    call,
    onMinimize,
}: {
    call: CallView;
    onMinimize: () => void;
}): ReactElement {
    const t = useT();
    const callee = useCallee(call.conversationId);
    const isTiled = hasTiles(call);
    const [other] = call.participants;
    return (
        <Stage
            controls={<Controls call={call} />}
            label={t("calls.screen")}
            onLeave={onMinimize}
        >
            <View style={styles.header}>
                <IconButton
                    icon="chevron-down"
                    label={t("calls.minimize")}
                    onPress={onMinimize}
                />
                <View style={styles.title}>
                    {isTiled && (
                        <>
                            <Text
                                numberOfLines={1}
                                role="heading"
                                variant="heading"
                            >
                                {callee.name}
                            </Text>
                            <Status call={call} variant="preview" />
                        </>
                    )}
                </View>
                {call.isEncrypted && (
                    <View style={styles.badge}>
                        <Icon name="lock-closed" size={12} tone="success" />
                        <Text
                            maxFontSizeMultiplier={1.3}
                            tone="success"
                            variant="detail"
                        >
                            {t("calls.encrypted")}
                        </Text>
                    </View>
                )}
            </View>
            {call.cameraTrouble && <Trouble code={call.cameraTrouble} />}
            <Grid call={call}>
                <Portrait avatar={callee}>
                    <Status call={call} variant="message" />
                    <View style={styles.muted}>
                        {other?.muted && (
                            <>
                                <Icon name="mic-off" size={14} tone="accent" />
                                <Text variant="preview">
                                    {t("calls.muted")}
                                </Text>
                            </>
                        )}
                    </View>
                </Portrait>
            </Grid>
        </Stage>
    );
}

function Status({
    call,
    variant,
}: {
    call: CallView;
    variant: "message" | "preview";
}): ReactElement {
    const status = useCallStatus(call);
    const isTiming = call.phase === "connected";
    return (
        <Text
            aria-live={isTiming ? "off" : "polite"}
            role={isTiming ? "timer" : "status"}
            style={styles.status}
            tone={call.phase === "reconnecting" ? "danger" : "secondary"}
            variant={variant}
        >
            {status}
        </Text>
    );
}

const styles = StyleSheet.create({
    badge: {
        alignItems: "center",
        borderColor: palette.outline,
        borderWidth: 1,
        flexDirection: "row",
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
    },
    header: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        minHeight: size.header,
        paddingLeft: space.xs,
        paddingRight: space.sm,
    },
    muted: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.xs,
        minHeight: 20,
    },
    status: { fontVariant: ["tabular-nums"] },
    title: { flex: 1 },
});
