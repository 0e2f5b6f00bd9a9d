import type { CallMedia, Rtc } from "@ems/client/platform";

import { ClientError } from "@ems/client";

import type { VideoPeer } from "./peer";

import { onErrand } from "../presence";
import { openPeer } from "./peer";
import { webRtc } from "./webrtc";

const PICTURE = { frameRate: 24, height: 480, width: 640 };
const FACING = { back: "environment", front: "user" } as const;

/** A browser's name for a refusal, and react-native-webrtc's. */
const REFUSALS: unknown[] = ["NotAllowedError", "SecurityError"];

export const rtc: Rtc = {
    capture: async () =>
        shareMedia(await openDevice("microphone", { audio: true })),
};

async function openDevice(
    device: "camera" | "microphone",
    constraints: MediaStreamConstraints,
): Promise<MediaStream> {
    try {
        return await onErrand(() => webRtc.getUserMedia(constraints));
    } catch (cause) {
        const isRefused = REFUSALS.includes((cause as { name?: string }).name);
        throw new ClientError(
            `${device}_${isRefused ? "refused" : "unavailable"}`,
            { cause },
        );
    }
}

function shareMedia(microphone: MediaStream): CallMedia {
    const audio = webRtc.openAudio();
    const peers = new Set<VideoPeer>();
    let camera: MediaStream | undefined;
    let isClosed = false;

    const picture = (): MediaStreamTrack | null =>
        camera?.getVideoTracks()[0] ?? null;

    async function sendCamera(next: MediaStream | undefined): Promise<void> {
        const former = camera;
        camera = next;
        await Promise.allSettled([...peers].map((peer) => peer.refreshVideo()));
        if (former) webRtc.release(former);
    }

    return {
        close() {
            isClosed = true;
            for (const peer of peers) peer.close();
            webRtc.release(microphone);
            if (camera) webRtc.release(camera);
            camera = undefined;
            audio.close();
        },
        connect(listener) {
            const peer = openPeer(listener, {
                audio,
                microphone,
                onClose: () => peers.delete(peer),
                picture,
            });
            peers.add(peer);
            return peer;
        },
        async setCamera(facing) {
            // Many phones cannot open one camera while the other is on.
            await sendCamera(undefined);
            if (!facing) return undefined;
            const opened = await openDevice("camera", {
                video: { ...PICTURE, facingMode: FACING[facing] },
            });
            if (isClosed) webRtc.release(opened);
            else await sendCamera(opened);
            return camera;
        },
        setMuted(muted) {
            for (const track of microphone.getTracks()) track.enabled = !muted;
        },
        setSpeaker(on) {
            audio.setSpeaker(on);
        },
    };
}
