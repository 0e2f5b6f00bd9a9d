import type { Page } from "@playwright/test";

import { expect } from "@playwright/test";

import { launchOptions } from "./chromium.ts";

declare global {
    interface Window {
        connections: RTCPeerConnection[];
        refusesMedia?: boolean;
    }
}

export const callLaunchOptions = {
    ...launchOptions,
    args: [
        ...launchOptions.args,
        "--allow-loopback-in-peer-connection",
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
    ],
};

const TINY = { frameRate: 5, height: 120, width: 160 };

export const callScreen = (page: Page) =>
    page.getByRole("dialog", { exact: true, name: "Call" });

export const badge = (page: Page) =>
    callScreen(page).getByText("Encrypted", { exact: true });

/** Waits until more audio and video has come from each of this many people, all through TURN. */
export async function expectMedia(page: Page, people: number): Promise<void> {
    const before = await readMedia(page);
    await expect
        .poll(async () =>
            (await readMedia(page)).map((now) => {
                const then = before.find(({ id }) => id === now.id);
                return {
                    audio: now.audioBytes > (then?.audioBytes ?? 0),
                    route: now.route,
                    video: now.frames > (then?.frames ?? 0),
                };
            }),
        )
        .toEqual(
            Array(people).fill({
                audio: true,
                route: ["relay", "relay"],
                video: true,
            }),
        );
}

/** Keeps the page's connections where `readMedia` finds them. It captures cheaply, or with null as the app does. */
export function observeCalls(
    page: Page,
    picture: null | object = TINY,
): Promise<void> {
    return page.evaluate((size) => {
        window.connections = [];
        window.RTCPeerConnection = class extends RTCPeerConnection {
            constructor(configuration?: RTCConfiguration) {
                super(configuration);
                window.connections.push(this);
            }
        };
        const raw = {
            autoGainControl: false,
            echoCancellation: false,
            noiseSuppression: false,
        };
        const { mediaDevices } = navigator;
        const open = mediaDevices.getUserMedia.bind(mediaDevices);
        mediaDevices.getUserMedia = (wanted) =>
            window.refusesMedia
                ? Promise.reject(new DOMException("", "NotAllowedError"))
                : open(
                      size
                          ? {
                                ...(wanted?.audio && { audio: raw }),
                                ...(wanted?.video && { video: size }),
                            }
                          : wanted,
                  );
    }, picture);
}

/** What each open connection has received. */
export function readMedia(page: Page) {
    return page.evaluate(async () => {
        const read = async (connection: RTCPeerConnection, id: number) => {
            if (connection.connectionState === "closed") return [];
            const report = await connection.getStats();
            const all = [...report.values()];
            const inbound = (kind: string) =>
                all.find(
                    (each) => each.type === "inbound-rtp" && each.kind === kind,
                );
            const transport = all.find(({ type }) => type === "transport");
            const pair = report.get(transport?.selectedCandidatePairId);
            return {
                audioBytes: inbound("audio")?.bytesReceived ?? 0,
                concealedSamples: inbound("audio")?.concealedSamples ?? 0,
                frames: inbound("video")?.framesDecoded ?? 0,
                id,
                route: [pair?.localCandidateId, pair?.remoteCandidateId].map(
                    (candidate) => report.get(candidate)?.candidateType,
                ),
                samples: inbound("audio")?.totalSamplesReceived ?? 0,
                sentBytes: transport?.bytesSent ?? 0,
                state: connection.connectionState,
            };
        };
        return (await Promise.all(window.connections.map(read))).flat();
    });
}

/** Moves the page's wall clock on. */
export function skipAhead(page: Page, ms: number): Promise<void> {
    return page.evaluate((by) => {
        const now = Date.now;
        Date.now = () => now() + by;
    }, ms);
}
