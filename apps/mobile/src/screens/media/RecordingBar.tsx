import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { Icon, IconButton, Text } from "../../components";
import { useFormat, useT } from "../../i18n";
import { useTakeFocus } from "../../lib/useTakeFocus";
import { palette, space } from "../../theme";

const TICK_MS = 200;

interface Props {
    elapsedMs: () => number;
    onDiscard: () => void;
    onSend: () => void;
    /** Keeps the note as a draft, to hear and to caption. Leaving the app does the same. */
    onStop: () => void;
}

/** Takes the composer's place while the microphone is on. */
export function RecordingBar({
    elapsedMs,
    onDiscard,
    onSend,
    onStop,
}: Props): ReactElement {
    const t = useT();
    const format = useFormat();
    const id = useTakeFocus();
    const [shownMs, setShownMs] = useState(0);
    const tick = useEffectEvent(() => {
        setShownMs(elapsedMs());
    });
    const stop = useEffectEvent(onStop);

    useEffect(() => {
        const timer = setInterval(tick, TICK_MS);
        const leaving = AppState.addEventListener("change", (status) => {
            if (status === "background") stop();
        });
        return () => {
            clearInterval(timer);
            leaving.remove();
        };
    }, []);

    return (
        <View style={styles.bar}>
            <IconButton
                icon="trash-outline"
                label={t("media.record.discard")}
                onPress={onDiscard}
                tone="secondary"
            />
            <View id={id} style={styles.status} tabIndex={-1}>
                <Icon name="ellipse" size={10} tone="accent" />
                <Text
                    numberOfLines={1}
                    role="status"
                    style={styles.word}
                    variant="preview"
                >
                    {t("media.record.status")}
                </Text>
                <Text role="timer" variant="code">
                    {format.clock(shownMs)}
                </Text>
            </View>
            <IconButton
                icon="stop"
                label={t("media.record.stop")}
                onPress={onStop}
                variant="outline"
            />
            <IconButton
                icon="arrow-up"
                label={t("timeline.send")}
                onPress={onSend}
                variant="filled"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        backgroundColor: palette.panel,
        borderTopColor: palette.hairline,
        borderTopWidth: 1,
        flexDirection: "row",
        gap: 5,
        paddingHorizontal: 5,
        paddingVertical: 7,
    },
    status: {
        alignItems: "center",
        backgroundColor: palette.accentWash,
        borderColor: palette.accentEdge,
        borderWidth: 1,
        flex: 1,
        flexDirection: "row",
        gap: space.sm,
        paddingHorizontal: space.md,
    },
    word: { flex: 1 },
});
