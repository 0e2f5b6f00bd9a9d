import notifee from "@notifee/react-native";
import { PermissionsAndroid, Platform } from "react-native";

import { callAlerts } from "../../src/platform/calls/alerts";
import { rtc } from "../../src/platform/calls/rtc";
import { inCallManager, webRtc } from "./native";

const TURN = {
    credential: "secret",
    urls: ["turn:turn.example"],
    username: "1:alias",
};
const { getUserMedia } = webRtc.mediaDevices;
const captured = (index: number) => getUserMedia.mock.results[index].value;

async function connected() {
    const media = await rtc.capture();
    const listener = {
        onCandidate: jest.fn(),
        onConnected: jest.fn(),
        onVideo: jest.fn(),
    };
    const peer = media.connect(listener);
    return { listener, media, native: webRtc.RTCPeerConnection.latest, peer };
}

afterEach(() => jest.restoreAllMocks());

test("a connection is relay-only, and each offer after the first restarts ICE", async () => {
    const { native, peer } = await connected();
    expect(native.configuration.iceTransportPolicy).toBe("relay");
    await peer.offer(TURN);
    await peer.offer({ ...TURN, username: "2:alias" });

    expect(native.configuration).toMatchObject({
        iceServers: [{ username: "2:alias" }],
        iceTransportPolicy: "relay",
    });
    expect(native.createOffer.mock.calls).toEqual([
        [{ iceRestart: false }],
        [{ iceRestart: true }],
    ]);
});

test("an answer sends video too, and the other end's certificate is read from the statistics", async () => {
    const { native, peer } = await connected();
    await peer.answer("offer", TURN);
    native.getStats.mockResolvedValue(
        new Map([
            ["own", { fingerprint: "AA" }],
            ["theirs", { fingerprint: "BB" }],
            [
                "transport",
                { localCertificateId: "own", remoteCertificateId: "theirs" },
            ],
        ]),
    );

    expect(native.video.direction).toBe("sendrecv");
    expect(await peer.remoteFingerprint()).toBe("BB");
});

test("switching the camera frees the first before it opens the second", async () => {
    const { media, native, peer } = await connected();
    await peer.offer(TURN);
    await media.setCamera("front");
    await media.setCamera("back");
    const [front, back] = [await captured(1), await captured(2)];

    expect(getUserMedia.mock.lastCall[0].video.facingMode).toBe("environment");
    expect(front.release.mock.invocationCallOrder[0]).toBeLessThan(
        getUserMedia.mock.invocationCallOrder[2],
    );
    expect(native.video.sender.replaceTrack).toHaveBeenLastCalledWith(
        back.tracks[0],
    );
});

test("mute and speaker reach the phone, and hanging up frees even a camera that is still opening", async () => {
    const { media, native } = await connected();
    const microphone = await captured(0);
    media.setMuted(true);
    media.setSpeaker(true);
    media.setSpeaker(false);
    const opening = media.setCamera("front");
    media.close();

    expect(await opening).toBeUndefined();
    expect(microphone.tracks[0].enabled).toBe(false);
    expect(inCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([
        [true],
        [null],
    ]);
    for (const free of [
        microphone.release,
        (await captured(1)).release,
        native.close,
        inCallManager.stop,
    ])
        expect(free).toHaveBeenCalledTimes(1);
});

test.each([
    ["SecurityError", "microphone_refused"],
    ["DOMException", "microphone_unavailable"],
])("the phone's %s is %s", async (name, code) => {
    getUserMedia.mockRejectedValueOnce({ name });
    await expect(rtc.capture()).rejects.toMatchObject({ code });
    expect(inCallManager.start).not.toHaveBeenCalled();
});

test.each([
    [30, []],
    [31, [["android.permission.BLUETOOTH_CONNECT"]]],
])(
    "on Android's API %i a call asks for %j, and goes on if refused",
    async (version, asked) => {
        jest.replaceProperty(Platform, "OS", "android");
        jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
        const request = jest
            .spyOn(PermissionsAndroid, "request")
            .mockResolvedValue("denied");

        await rtc.capture();

        expect(request.mock.calls).toEqual(asked);
        expect(inCallManager.start).toHaveBeenCalled();
    },
);

test("on Android a name stays text, and a call runs as a microphone service", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    await callAlerts.showRing({ category: "Calls", title: "<b>Ann</b>" });
    await callAlerts.showOngoing({
        category: "Calls",
        title: "Call in progress",
    });
    await callAlerts.showOngoing(undefined);

    expect(jest.mocked(notifee.displayNotification).mock.calls).toMatchObject([
        [{ android: { category: "call" }, title: "&lt;b&gt;Ann&lt;/b&gt;" }],
        [
            {
                android: {
                    asForegroundService: true,
                    foregroundServiceTypes: [128],
                },
            },
        ],
    ]);
    expect(notifee.stopForegroundService).toHaveBeenCalled();
});
