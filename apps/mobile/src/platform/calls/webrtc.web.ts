import { noop } from "es-toolkit";

import type { CallAudio, RtcSystem } from "./system";

export const webRtc: RtcSystem = {
    createConnection: (configuration) => new RTCPeerConnection(configuration),
    getUserMedia: (constraints) =>
        navigator.mediaDevices.getUserMedia(constraints),
    openAudio,
    release(stream) {
        for (const track of stream.getTracks()) track.stop();
    },
    // Not from the statistics, which can go on lacking the certificate if they were read before the handshake.
    async remoteFingerprint(connection) {
        const transport: null | Partial<RTCDtlsTransport> | undefined =
            connection.getSenders()[0]?.transport;
        const certificate = transport?.getRemoteCertificates?.()[0];
        if (!certificate) return undefined;
        const hash = await crypto.subtle.digest("SHA-256", certificate);
        return Array.from(new Uint8Array(hash), (byte) =>
            byte.toString(16).padStart(2, "0"),
        ).join(":");
    },
    wrap: (track) => ({ free: noop, stream: new MediaStream([track]) }),
};

/** The players are not in the page, so the sound goes on when the app locks and its screens go. */
function openAudio(): CallAudio {
    const players = new Set<HTMLAudioElement>();
    let isOnSpeaker = false;

    /** A browser has no earpiece: off is the system's own choice, such as headphones. */
    async function route(): Promise<void> {
        const devices = await navigator.mediaDevices.enumerateDevices();
        const speaker = devices.find(
            ({ kind, label }) =>
                kind === "audiooutput" && /speaker/i.test(label),
        );
        const sinkId = (isOnSpeaker && speaker?.deviceId) || "";
        for (const player of players) await player.setSinkId(sinkId);
    }

    return {
        close: noop,
        play(track) {
            const player = new Audio();
            player.autoplay = true;
            player.srcObject = new MediaStream([track]);
            players.add(player);
            route().catch(noop);
            return () => {
                players.delete(player);
                player.srcObject = null;
            };
        },
        setSpeaker(on) {
            isOnSpeaker = on;
            route().catch(noop);
        },
    };
}
