import type {
    CallMedia,
    Peer,
    PeerListener,
    Platform,
} from "../../src/platform.ts";

import { ClientError } from "../../src/index.ts";

/** The address that a device must never give away. */
export const HOME_ADDRESS = "203.0.113.7";

interface End {
    hasCandidate: boolean;
    isConnected: boolean;
    listener: PeerListener;
    remote?: End | undefined;
}

/** Stands in for the system's WebRTC. Two ends connect once each has the other's description and candidate. */
export function createSwitchboard() {
    const ends: End[] = [];
    const board = {
        /** Gives a device this WebRTC. */
        adapt: (platform: Platform): Platform => ({
            ...platform,
            rtc: { capture: async () => capture() },
        }),
        /** Drops all media. Only an ICE restart after `mend` brings it back. */
        cut() {
            board.isCut = true;
            for (const end of ends) setConnected(end, false);
        },
        /** Every description and candidate that reached a device. */
        heard: [] as string[],
        isCut: false,
        /** Has someone else's certificate answer the handshake. */
        isIntercepted: false,
        mend() {
            board.isCut = false;
        },
        offers: 0,
        openMicrophones: 0,
        refused: undefined as "camera" | "microphone" | undefined,
    };

    function setConnected(end: End, isConnected: boolean) {
        if (end.isConnected === isConnected) return;
        end.isConnected = isConnected;
        end.listener.onConnected(isConnected);
    }

    function connect(listener: PeerListener): Peer {
        const end: End = { hasCandidate: false, isConnected: false, listener };
        const id = ends.push(end) - 1;

        function describe() {
            listener.onCandidate(
                `candidate:1 1 udp 9 ${HOME_ADDRESS} 50000 typ host`,
            );
            const relay = `candidate:2 1 udp 1 127.0.0.1 60000 typ relay raddr ${HOME_ADDRESS} rport 50000`;
            listener.onCandidate(relay);
            return `v=0\r\na=fingerprint:sha-256 AB:${id}\r\na=${relay}\r\n`;
        }

        function hear(sdp: string) {
            board.heard.push(sdp);
            end.hasCandidate = false;
            end.remote = ends[Number(/AB:(\d+)/.exec(sdp)?.[1])];
            listener.onVideo({ from: end.remote });
        }

        return {
            acceptAnswer: async (sdp) => hear(sdp),
            async addCandidate(candidate) {
                board.heard.push(candidate);
                end.hasCandidate = true;
                const { remote } = end;
                if (
                    board.isCut ||
                    remote?.remote !== end ||
                    !remote.hasCandidate
                )
                    return;
                setConnected(end, true);
                setConnected(remote, true);
            },
            async answer(sdp) {
                hear(sdp);
                return describe();
            },
            close() {
                end.remote = undefined;
                end.isConnected = false;
            },
            divideVideo: async () => undefined,
            async offer() {
                board.offers += 1;
                end.hasCandidate = false;
                return describe();
            },
            remoteFingerprint: async () =>
                board.isIntercepted
                    ? "EE:EE"
                    : `ab:${ends.findIndex((each) => each === end.remote)}`,
        };
    }

    function capture(): CallMedia {
        if (board.refused === "microphone")
            throw new ClientError("microphone_refused");
        board.openMicrophones += 1;
        return {
            close() {
                board.openMicrophones -= 1;
            },
            connect,
            async setCamera(camera) {
                if (board.refused === "camera")
                    throw new ClientError("camera_refused");
                return camera && { camera };
            },
            setMuted: () => undefined,
            setSpeaker: () => undefined,
        };
    }

    return board;
}
