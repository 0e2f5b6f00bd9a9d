import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useClient } from "../../app/hooks";
import { reportFailure } from "../../app/report";
import { Backdrop, Icon } from "../../components";
import { hideInAppSwitcher } from "../../platform/app-switcher";
import { palette } from "../../theme";

/** With a lock set, hides the app from when it is left until it is known that it need not lock. */
export function Cover({ children }: { children: ReactNode }): ReactElement {
    const { state } = useClient().lock;
    const hasLock = useStore(state, ({ phase }) => phase !== "off");
    const isCovered = useStore(state, ({ covered }) => covered) && hasLock;

    useEffect(() => {
        if (!hasLock) return;
        hideInAppSwitcher(true).catch(reportFailure);
        return () => {
            hideInAppSwitcher(false).catch(reportFailure);
        };
    }, [hasLock]);

    return (
        <>
            <View
                aria-hidden={isCovered}
                collapsable={false}
                style={styles.content}
            >
                {children}
            </View>
            {isCovered && (
                <View style={[StyleSheet.absoluteFill, styles.cover]}>
                    <Backdrop />
                    <Icon name="lock-closed" size={36} tone="accent" />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    cover: {
        alignItems: "center",
        backgroundColor: palette.page,
        justifyContent: "center",
    },
});
