import { noop } from "es-toolkit";
import { PermissionsAndroid, Platform } from "react-native";
import InCallManager from "react-native-incall-manager";
import * as Native from "react-native-webrtc";

import type { RtcSystem } from "./system";

interface Statistic {
    fingerprint?: string;
    remoteCertificateId?: string;
}

/** react-native-webrtc follows the standard, but declares types of its own for it. */
const standard = Native as unknown as {
    mediaDevices: MediaDevices;
    MediaStream: typeof MediaStream;
    RTCPeerConnection: typeof RTCPeerConnection;
};

const ANDROID_12 = 31;

const asNative = (stream: unknown): Native.MediaStream =>
    stream as Native.MediaStream;

export const webRtc: RtcSystem = {
    createConnection: (configuration) =>
        new standard.RTCPeerConnection(configuration),
    async getUserMedia(constraints) {
        if (constraints.audio) await askForHeadsets();
        return standard.mediaDevices.getUserMedia(constraints);
    },
    openAudio() {
        InCallManager.start({ media: "audio" });
        return {
            close() {
                InCallManager.stop();
            },
            // A phone plays each remote track by itself.
            play: () => noop,
            setSpeaker(on) {
                // False would force the earpiece, even with headphones on. Null leaves it to the system.
                InCallManager.setForceSpeakerphoneOn((on || null) as boolean);
            },
        };
    },
    release(stream) {
        for (const track of stream.getTracks()) track.stop();
        asNative(stream).release();
    },
    async remoteFingerprint(connection) {
        const report: ReadonlyMap<string, Statistic> =
            await connection.getStats();
        const id = [...report.values()].find(
            ({ remoteCertificateId }) => remoteCertificateId,
        )?.remoteCertificateId;
        return report.get(id ?? "")?.fingerprint;
    },
    wrap(track) {
        const stream = new standard.MediaStream([track]);
        return {
            free() {
                asNative(stream).release(false);
            },
            stream,
        };
    },
};

/** Without it, a call's sound never goes to a Bluetooth headset. A refusal costs no more than that. */
async function askForHeadsets(): Promise<void> {
    if (Platform.OS !== "android" || Platform.Version < ANDROID_12) return;
    await PermissionsAndroid.request(
        "android.permission.BLUETOOTH_CONNECT",
    ).catch(noop);
}
