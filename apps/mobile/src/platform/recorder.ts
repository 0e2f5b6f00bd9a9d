import { noop } from "es-toolkit";
import {
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
    useAudioRecorder,
} from "expo-audio";
import { useEffect, useRef } from "react";

import type { Choice } from "./pick-media";

import { openLocalFile } from "./local-file";
import { onErrand } from "./presence";
import { discardTemporaryFile } from "./temporary-file";

const BITS_PER_SECOND = 48_000;

const SPEECH = {
    ...RecordingPresets.HIGH_QUALITY,
    bitRate: BITS_PER_SECOND,
    numberOfChannels: 1,
    // AAC plays everywhere. A browser that cannot record it uses its own format.
    web: {
        bitsPerSecond: BITS_PER_SECOND,
        mimeType: "audio/mp4;codecs=mp4a.40.2",
    },
};

export interface Recorder {
    elapsedMs: () => number;
    start: () => Promise<"recording" | "refused">;
    stop: () => Promise<Choice>;
}

/** Unmounting ends a recording, and deletes it. */
export function useRecorder(): Recorder {
    const recorder = useAudioRecorder(SPEECH);
    const abandon = useRef<() => Promise<void>>(undefined);
    const isMounted = useRef(true);

    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
            abandon.current?.().catch(noop);
        };
    }, []);

    const elapsedMs = () => recorder.getStatus().durationMillis;

    async function end(): Promise<void> {
        abandon.current = undefined;
        try {
            await recorder.stop();
        } finally {
            await setAudioModeAsync({
                allowsRecording: false,
                playsInSilentMode: true,
            });
        }
    }

    return {
        elapsedMs,
        async start() {
            const { granted } = await onErrand(
                requestRecordingPermissionsAsync,
            );
            if (!granted) return "refused";
            await setAudioModeAsync({
                allowsRecording: true,
                playsInSilentMode: true,
            });
            await recorder.prepareToRecordAsync();
            recorder.record();
            // A phone names the file at the start, and has released the recorder by the clean-up.
            const planned = recorder.uri;
            abandon.current = async () => {
                const uri = await end().then(
                    () => recorder.uri,
                    () => planned,
                );
                if (uri) discardTemporaryFile(uri);
            };
            if (!isMounted.current) await abandon.current();
            return "recording";
        },
        async stop() {
            const durationMs = elapsedMs();
            await end();
            const { uri } = recorder;
            if (!uri) throw new Error("Nothing was recorded");
            return {
                discard() {
                    discardTemporaryFile(uri);
                },
                async prepare() {
                    const source = await openLocalFile({ uri });
                    // Phones have several names for the type of an .m4a file.
                    const mime = uri.endsWith(".m4a")
                        ? "audio/mp4"
                        : source.mime;
                    return {
                        durationMs,
                        mime,
                        name: "",
                        source,
                        type: "voice",
                    };
                },
            };
        },
    };
}
