// The phone's side of react-native-webrtc and react-native-incall-manager.
const { View } = require("react-native");

const track = (kind) => ({ enabled: true, kind, stop: jest.fn() });

class MediaStream {
    release = jest.fn();

    constructor(tracks) {
        this.tracks = tracks;
    }

    getAudioTracks = () => this.tracks.filter(({ kind }) => kind === "audio");
    getTracks = () => this.tracks;
    getVideoTracks = () => this.tracks.filter(({ kind }) => kind === "video");
    toURL = () => "stream";
}

class RTCPeerConnection {
    static latest;

    addIceCandidate = jest.fn(async () => undefined);
    addTrack = jest.fn();
    close = jest.fn();
    createAnswer = jest.fn(async () => ({ sdp: "answer", type: "answer" }));
    createOffer = jest.fn(async () => ({ sdp: "offer", type: "offer" }));
    getStats = jest.fn(async () => new Map());
    setLocalDescription = jest.fn(async () => undefined);
    setRemoteDescription = jest.fn(async () => undefined);
    video = {
        direction: "recvonly",
        receiver: { track: track("video") },
        sender: {
            getParameters: () => ({ encodings: [{}] }),
            replaceTrack: jest.fn(async () => undefined),
            setParameters: jest.fn(async () => undefined),
        },
    };

    constructor(configuration) {
        this.configuration = configuration;
        RTCPeerConnection.latest = this;
    }

    addTransceiver = () => this.video;
    getTransceivers = () => [this.video];
    setConfiguration = (configuration) => (this.configuration = configuration);
}

module.exports = {
    inCallManager: {
        setForceSpeakerphoneOn: jest.fn(),
        start: jest.fn(),
        startRingback: jest.fn(),
        startRingtone: jest.fn(),
        stop: jest.fn(),
        stopRingback: jest.fn(),
        stopRingtone: jest.fn(),
    },
    webRtc: {
        mediaDevices: {
            getUserMedia: jest.fn(
                async ({ audio }) =>
                    new MediaStream([track(audio ? "audio" : "video")]),
            ),
        },
        MediaStream,
        RTCPeerConnection,
        RTCView: View,
    },
};
