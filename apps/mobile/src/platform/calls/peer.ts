import type { Peer, PeerListener } from "@ems/client/platform";

import { once } from "es-toolkit";

import type { CallAudio } from "./system";

import { webRtc } from "./webrtc";

/** Bits a second, for all of a call's connections together. */
const VIDEO_BUDGET = 1_200_000;
/** With more connections than this, each tile is small, and a quarter of the pixels will do. */
const FULL_SIZE_CONNECTIONS = 2;

const RELAY_ONLY = {
    bundlePolicy: "max-bundle",
    iceTransportPolicy: "relay",
} as const;

export interface VideoPeer extends Peer {
    /** Sends whatever the camera now gives. */
    refreshVideo(): Promise<void>;
}

interface Sources {
    audio: CallAudio;
    microphone: MediaStream;
    onClose: () => void;
    picture: () => MediaStreamTrack | null;
}

export function openPeer(
    listener: PeerListener,
    { audio, microphone, onClose, picture }: Sources,
): VideoPeer {
    const connection = webRtc.createConnection(RELAY_ONLY);
    const cleanUps = [onClose];
    let video: RTCRtpTransceiver | undefined;

    for (const track of microphone.getAudioTracks())
        connection.addTrack(track, microphone);
    connection.onicecandidate = ({ candidate }) => {
        if (candidate) listener.onCandidate(candidate.candidate);
    };
    connection.onconnectionstatechange = () => {
        listener.onConnected(connection.connectionState === "connected");
    };
    connection.ontrack = ({ track }) => {
        if (track.kind === "audio") {
            cleanUps.push(audio.play(track));
            return;
        }
        const { free, stream } = webRtc.wrap(track);
        cleanUps.push(free);
        listener.onVideo(stream);
    };

    async function refreshVideo(): Promise<void> {
        await video?.sender.replaceTrack(picture());
    }

    async function describe(
        making: Promise<RTCSessionDescriptionInit>,
    ): Promise<string> {
        const description = await making;
        await connection.setLocalDescription(description);
        return description.sdp ?? "";
    }

    return {
        acceptAnswer: (sdp) =>
            connection.setRemoteDescription({ sdp, type: "answer" }),
        // Everything is bundled on the first section.
        addCandidate: (candidate) =>
            connection.addIceCandidate({ candidate, sdpMLineIndex: 0 }),
        async answer(sdp, turn) {
            connection.setConfiguration({ ...RELAY_ONLY, iceServers: [turn] });
            await connection.setRemoteDescription({ sdp, type: "offer" });
            video ??= connection
                .getTransceivers()
                .find(({ receiver }) => receiver.track.kind === "video");
            if (video) video.direction = "sendrecv";
            await refreshVideo();
            return describe(connection.createAnswer());
        },
        close: once(() => {
            connection.onconnectionstatechange = null;
            connection.onicecandidate = null;
            for (const cleanUp of cleanUps) cleanUp();
            connection.close();
        }),
        async divideVideo(connections) {
            if (!video) return;
            const parameters = video.sender.getParameters();
            for (const encoding of parameters.encodings) {
                encoding.maxBitrate = Math.round(VIDEO_BUDGET / connections);
                encoding.scaleResolutionDownBy =
                    connections > FULL_SIZE_CONNECTIONS ? 2 : 1;
            }
            await video.sender.setParameters(parameters);
        },
        async offer(turn) {
            connection.setConfiguration({ ...RELAY_ONLY, iceServers: [turn] });
            const iceRestart = video !== undefined;
            // Made even for a voice call, so that turning the camera on needs no new offer.
            video ??= connection.addTransceiver("video", {
                direction: "sendrecv",
            });
            await refreshVideo();
            return describe(connection.createOffer({ iceRestart }));
        },
        refreshVideo,
        remoteFingerprint: () => webRtc.remoteFingerprint(connection),
    };
}
