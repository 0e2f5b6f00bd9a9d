import type { TurnAccess } from "@ems/protocol";

/** The microphone and camera of one call, shared by all of its connections. */
export interface CallMedia {
    /** Lets go of the microphone and camera. */
    close(): void;
    connect(listener: PeerListener): Peer;
    /** Nothing turns it off. Fails with `camera_refused` or `camera_unavailable`. */
    setCamera(camera: Camera | undefined): Promise<undefined | VideoFeed>;
    setMuted(muted: boolean): void;
    setSpeaker(on: boolean): void;
}

export type Camera = "back" | "front";

/** One relay-only WebRTC connection. It carries audio and video both ways from the start. */
export interface Peer {
    acceptAnswer(sdp: string): Promise<void>;
    addCandidate(candidate: string): Promise<void>;
    answer(offer: string, turn: TurnAccess): Promise<string>;
    close(): void;
    /** Sends less video, since this many connections share the uplink and the processor. */
    divideVideo(connections: number): Promise<void>;
    /** Each offer after the first restarts ICE. */
    offer(turn: TurnAccess): Promise<string>;
    /** That of the certificate that the other end really used, if the system tells. */
    remoteFingerprint(): Promise<string | undefined>;
}

export interface PeerListener {
    onCandidate(candidate: string): void;
    onConnected(isConnected: boolean): void;
    onVideo(feed: VideoFeed): void;
}

export interface Rtc {
    /** Fails with `microphone_refused` or `microphone_unavailable`. */
    capture(): Promise<CallMedia>;
}

/** The platform's own media stream, which the client only passes on to the screen. */
export type VideoFeed = object;
