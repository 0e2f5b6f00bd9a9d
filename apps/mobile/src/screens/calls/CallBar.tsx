import type { CallView } from "@ems/client";
import type { ReactElement, ReactNode } from "react";

import { StyleSheet, View } from "react-native";
import {
    SafeAreaInsetsContext,
    useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useClient } from "../../app/hooks";
import {
    Button,
    Column,
    Icon,
    IconButton,
    Text,
    Touchable,
} from "../../components";
import { useT } from "../../i18n";
import { useTakeFocus } from "../../lib/useTakeFocus";
import { palette, size, space } from "../../theme";
import { useCallStatus } from "./useCallStatus";

interface Props {
    children: ReactNode;
    /** While the call has the whole screen. */
    isHidden?: boolean | undefined;
    /** Absent on the lock screen, where there is no call screen to return to. */
    onOpen?: (() => void) | undefined;
}

/** Puts a strip above its children while a call rings or runs. It never shows a name. */
export function CallBar({ children, isHidden, onOpen }: Props): ReactElement {
    const insets = useSafeAreaInsets();
    const { call, ring } = useStore(useClient().calls.state);
    const isLive = call && call.phase !== "ended";
    const hasBar = !isHidden && (isLive || ring !== undefined);
    return (
        <View style={styles.fill}>
            {hasBar && (
                <View style={[styles.bar, { paddingTop: insets.top }]}>
                    <Column style={styles.row}>
                        {isLive ? (
                            <Ongoing call={call} onOpen={onOpen} />
                        ) : (
                            <Ringing isLocked={!onOpen} />
                        )}
                    </Column>
                </View>
            )}
            <SafeAreaInsetsContext
                value={hasBar ? { ...insets, top: 0 } : insets}
            >
                <View style={styles.fill}>{children}</View>
            </SafeAreaInsetsContext>
        </View>
    );
}

function Ongoing({
    call,
    onOpen,
}: Pick<Props, "onOpen"> & { call: CallView }): ReactElement {
    const t = useT();
    const { calls } = useClient();
    const id = useTakeFocus();
    const words = (
        <Words
            detail={useCallStatus(call)}
            title={t(onOpen ? "calls.return" : "calls.ongoing")}
        />
    );
    return (
        <>
            {onOpen ? (
                <Touchable id={id} onPress={onOpen} style={styles.fill}>
                    {words}
                </Touchable>
            ) : (
                <View style={styles.fill}>{words}</View>
            )}
            <IconButton
                icon={call.muted ? "mic-off" : "mic-outline"}
                label={t(`calls.control.${call.muted ? "unmute" : "mute"}`)}
                onPress={() => {
                    calls.setMuted(!call.muted);
                }}
                tone={call.muted ? "accent" : "title"}
            />
            <Button
                compact
                label={t("calls.control.end")}
                onPress={() => {
                    calls.hangUp();
                }}
            />
        </>
    );
}

function Ringing({ isLocked }: { isLocked: boolean }): ReactElement {
    const t = useT();
    const { calls } = useClient();
    return (
        <>
            <View role="alert" style={styles.fill}>
                <Words
                    detail={t(
                        isLocked
                            ? "calls.unlockToAnswer"
                            : "calls.phase.starting",
                    )}
                    title={t("calls.incoming.any")}
                />
            </View>
            <Button
                compact
                label={t("calls.decline")}
                onPress={() => {
                    calls.decline();
                }}
                variant="outline"
            />
        </>
    );
}

function Words({
    detail,
    title,
}: {
    detail: string;
    title: string;
}): ReactElement {
    return (
        <View style={styles.words}>
            <Icon name="call" size={18} tone="success" />
            <View style={styles.fill}>
                <Text numberOfLines={1} tone="title" variant="label">
                    {title}
                </Text>
                <Text numberOfLines={1} variant="detail">
                    {detail}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: palette.panel,
        borderBottomWidth: 1,
        borderColor: palette.accentEdge,
    },
    fill: { flex: 1 },
    row: {
        alignItems: "center",
        borderLeftWidth: 0,
        borderRightWidth: 0,
        flexDirection: "row",
        gap: space.xs,
        paddingHorizontal: space.gutter,
        paddingVertical: space.xs,
    },
    words: {
        alignItems: "center",
        flexDirection: "row",
        gap: space.md,
        minHeight: size.target,
    },
});
