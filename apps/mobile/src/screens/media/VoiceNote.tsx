import { type Attachment, SECOND_MS } from "@ems/client";
import { noop } from "es-toolkit";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { createStore } from "zustand/vanilla";

import { IconButton, Progress, Text } from "../../components";
import { errorText, useFormat, useT } from "../../i18n";
import { palette, space } from "../../theme";
import { describeAttachment } from "./describe";
import { SaveButton } from "./SaveButton";
import { MEDIA_WIDTH } from "./Tile";
import { useViewing } from "./useViewing";

/** The note that was started last. Any other one pauses. */
const speaker = createStore<{ uri?: string }>(() => ({}));

interface FaceProps extends Props {
    /** Shown under the note. */
    failure?: string | undefined;
    isBusy?: boolean;
    isPlaying?: boolean;
    onToggle: () => void;
    playedMs?: number;
}

interface Props {
    attachment: Attachment;
    canSave: boolean;
}

/** It has no player, and no plaintext, until it is first played. */
export function VoiceNote(props: Props): ReactElement {
    const t = useT();
    const { error, isOpening, open, uri } = useViewing(props.attachment);
    if (uri) return <Playing {...props} uri={uri} />;
    return (
        <Face
            {...props}
            failure={error === undefined ? undefined : errorText(t, error)}
            isBusy={isOpening}
            onToggle={open}
        />
    );
}

function Face({
    attachment,
    canSave,
    failure,
    isBusy,
    isPlaying,
    onToggle,
    playedMs = 0,
}: FaceProps): ReactElement {
    const t = useT();
    const format = useFormat();
    const totalMs = attachment.durationMs ?? 0;
    const shownMs = Math.min(playedMs, totalMs);
    return (
        <>
            <View style={styles.note}>
                <IconButton
                    disabled={isBusy}
                    icon={isPlaying ? "pause" : "play"}
                    label={t(isPlaying ? "media.pause" : "media.play")}
                    onPress={onToggle}
                    variant="filled"
                />
                <View style={styles.track}>
                    <Progress
                        fraction={totalMs && shownMs / totalMs}
                        label={
                            shownMs > 0
                                ? `${format.clock(shownMs)} / ${format.clock(totalMs)}`
                                : describeAttachment(t, attachment)
                        }
                    />
                </View>
                {canSave && <SaveButton attachment={attachment} />}
            </View>
            {failure !== undefined && (
                <Text role="alert" tone="danger" variant="detail">
                    {failure}
                </Text>
            )}
        </>
    );
}

function Playing({ uri, ...props }: Props & { uri: string }): ReactElement {
    const t = useT();
    const player = useAudioPlayer(uri, { updateInterval: 100 });
    const { currentTime, didJustFinish, error, playing } =
        useAudioPlayerStatus(player);

    function play(): void {
        speaker.setState({ uri });
        player.play();
    }

    const start = useEffectEvent(play);
    useEffect(() => {
        start();
        return speaker.subscribe((latest) => {
            if (latest.uri !== uri) player.pause();
        });
    }, [player, uri]);
    useEffect(() => {
        if (!didJustFinish) return;
        player.pause();
        player.seekTo(0).catch(noop);
    }, [didJustFinish, player]);

    return (
        <Face
            {...props}
            failure={error ? t("media.unplayable.body") : undefined}
            isPlaying={playing}
            onToggle={() => {
                if (playing) player.pause();
                else play();
            }}
            playedMs={currentTime * SECOND_MS}
        />
    );
}

const styles = StyleSheet.create({
    note: {
        alignItems: "center",
        backgroundColor: palette.card,
        borderColor: palette.hairline,
        borderWidth: 1,
        flexDirection: "row",
        maxWidth: MEDIA_WIDTH,
        padding: space.xs,
    },
    track: { flex: 1, marginHorizontal: space.sm },
});
