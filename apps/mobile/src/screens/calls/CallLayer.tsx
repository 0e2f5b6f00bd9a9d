import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useClient, useMessenger } from "../../app/hooks";
import { CoveredContext } from "../../lib/useIsWatched";
import { CallBar } from "./CallBar";
import { CallScreen } from "./CallScreen";
import { EndedScreen } from "./EndedScreen";
import { RingScreen } from "./RingScreen";

/** Lays a call's screen over the app, which stays as it was underneath. */
export function CallLayer({ children }: { children: ReactNode }): ReactElement {
    const { call, ring } = useStore(useClient().calls.state);
    const invited = useStore(
        useMessenger().calls.state,
        ({ live }) => ring && live.get(ring.conversationId),
    );
    const [isMinimized, setMinimized] = useState(false);
    if (isMinimized && (!call || call.phase === "ended")) setMinimized(false);

    let screen: ReactElement | undefined;
    // An answer that failed says why, though the call still rings.
    const hasFailed =
        typeof call?.ending === "object" &&
        call.conversationId === ring?.conversationId;
    if (ring && !hasFailed && invited?.status.id === ring.callId) {
        screen = (
            <RingScreen conversationId={ring.conversationId} live={invited} />
        );
    } else if (call?.phase === "ended") {
        screen = <EndedScreen call={call} />;
    } else if (call && !isMinimized) {
        screen = (
            <CallScreen
                call={call}
                onMinimize={() => {
                    setMinimized(true);
                }}
            />
        );
    }
    const isCovered = screen !== undefined;
    useEffect(() => {
        // In a browser the call's screen takes the focus, and gives it back afterwards.
        if (isCovered && Platform.OS !== "web") Keyboard.dismiss();
    }, [isCovered]);

    return (
        <View style={styles.fill}>
            <View
                aria-hidden={isCovered}
                collapsable={false}
                {...{ inert: isCovered }}
                style={styles.fill}
            >
                <CallBar
                    isHidden={isCovered}
                    onOpen={() => {
                        setMinimized(false);
                    }}
                >
                    <CoveredContext value={isCovered}>
                        {children}
                    </CoveredContext>
                </CallBar>
            </View>
            {screen}
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
