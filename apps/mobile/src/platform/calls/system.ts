/** How the system draws attention to a call. Its words never hold a name while the app is locked. */
export interface CallAlerts {
    /** Keeps the call alive in the background, where the system needs a notification for that. */
    showOngoing(words: CallWords | undefined): Promise<void>;
    showRing(words: CallWords | undefined): Promise<void>;
    sound(tone: "ringback" | "ringtone" | undefined): void;
}

export interface CallAudio {
    close(): void;
    /** Returns how to stop. */
    play(track: MediaStreamTrack): () => void;
    setSpeaker(on: boolean): void;
}

export interface CallWords {
    body?: string | undefined;
    /** What Android's settings call this kind of notification. */
    category: string;
    title: string;
}

/** All that differs between a browser's WebRTC and a phone's. The rest is written once, to the standard. */
export interface RtcSystem {
    createConnection(configuration: RTCConfiguration): RTCPeerConnection;
    getUserMedia(constraints: MediaStreamConstraints): Promise<MediaStream>;
    /** Takes over the device's sound for one call. */
    openAudio(): CallAudio;
    /** Turns off the microphone or camera behind a captured stream. */
    release(stream: MediaStream): void;
    remoteFingerprint(
        connection: RTCPeerConnection,
    ): Promise<string | undefined>;
    /** A stream for a view to show, and how to free it. */
    wrap(track: MediaStreamTrack): { free: () => void; stream: MediaStream };
}

export interface VideoProps {
    feed: object;
    /** Drawn over another video. */
    isInset?: boolean | undefined;
    mirrored?: boolean | undefined;
}
