import type { CallView } from "@ems/client";

import { type ReactElement, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { Icon, IconButton, Text } from "../../components";
import { useT } from "../../i18n";
import { palette, size, space } from "../../theme";
import { Controls } from "./Controls";
import { Grid } from "./Grid";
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
    const status = useCallStatus(call);
    const isTiming = call.phase === "connected";

    const goBack = useEffectEvent(() => {
        onMinimize();
        return true;
    });
    useEffect(() => {
        if (Platform.OS !== "android") return;
        const listener = BackHandler.addEventListener(
            "hardwareBackPress",
            goBack,
        );
        return () => {
            listener.remove();
        };
    }, []);

    return (
        <Stage controls={<Controls call={call} />} label={t("calls.screen")}>
            <View style={styles.header}>
                <IconButton
                    icon="chevron-down"
                    label={t("calls.minimize")}
                    onPress={onMinimize}
                />
                <View style={styles.title}>
                    <Text numberOfLines={1} role="heading" variant="heading">
                        {callee.name}
                    </Text>
                    <Text
                        aria-live={isTiming ? "off" : "polite"}
                        role={isTiming ? "timer" : "status"}
                        style={styles.status}
                        tone={
                            call.phase === "reconnecting"
                                ? "danger"
                                : "secondary"
                        }
                        variant="preview"
                    >
                        {status}
                    </Text>
                </View>
                {call.isEncrypted && (
                    <View style={styles.badge}>
                        <Icon name="lock-closed" size={12} tone="success" />
                        <Text tone="success" variant="detail">
                            {t("calls.encrypted")}
                        </Text>
                    </View>
                )}
            </View>
            {call.cameraTrouble && <Trouble code={call.cameraTrouble} />}
            <Grid call={call}>
                <Portrait avatar={callee} />
            </Grid>
        </Stage>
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
    status: { fontVariant: ["tabular-nums"] },
    title: { flex: 1 },
});
