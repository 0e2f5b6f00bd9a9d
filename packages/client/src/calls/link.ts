import type { LinkCipher } from "@ems/crypto";

import { callRoutes, SECOND_MS } from "@ems/protocol";
import { noop } from "es-toolkit";

import type { DeviceServices } from "../core.ts";
import type { Lifetime } from "../support/lifetime.ts";
import type { Side } from "./mirror.ts";
import type { CallMedia, VideoFeed } from "./rtc.ts";
import type { Participant } from "./types.ts";

import { createMirror, MAX_CANDIDATES } from "./mirror.ts";
import { namesOnly, relayOnly, withoutCandidates } from "./sdp.ts";

const RESTART_EVERY_MS = 10 * SECOND_MS;

/** This device's connection to one other in the call. */
export interface Link {
    divideVideo(connections: number): void;
    /** How long it has been without media. */
    downMs(): number;
    receive(sealed: Uint8Array): void;
    show(own: Pick<Side, "hasCamera" | "muted">): void;
    /** Call each second: it repeats signals and restarts ICE. */
    tick(): void;
    view(): Pick<Participant, "muted" | "status" | "video"> & {
        certificate: Certificate;
    };
}

type Certificate = "matches" | "swapped" | "unknown";

interface LinkParts {
    cipher: LinkCipher;
    /** One end makes every offer, so that two never cross. */
    isOfferer: boolean;
    /** The link closes when it ends. */
    lifetime: Lifetime;
    media: CallMedia;
    onChange: () => void;
    send: (sealed: Uint8Array) => void;
}

export function openLink(
    { connection, http, platform: { clock } }: DeviceServices,
    { cipher, isOfferer, lifetime, media, onChange, send }: LinkParts,
): Link {
    const mirror = createMirror(cipher, send);
    let status: Participant["status"] = "connecting";
    let certificate: Certificate = "unknown";
    let video: undefined | VideoFeed;
    let downSince = clock.now();
    let offeredAt = -Infinity;
    let applied = { candidates: 0, round: 0, sdp: "" };
    /** Candidates found while a description is being made, which go out with it. */
    let early: string[] | undefined;
    const division = { applied: 0, wanted: 1 };

    const peer = media.connect({
        onCandidate(found) {
            const candidate = relayOnly(found);
            const candidates = early ?? mirror.own().candidates;
            if (!candidate || candidates.length >= MAX_CANDIDATES) return;
            if (early) early.push(candidate);
            else mirror.update({ candidates: [...candidates, candidate] });
        },
        onConnected(isConnected) {
            if (isConnected === (status === "connected")) return;
            status = isConnected ? "connected" : "reconnecting";
            certificate = "unknown";
            downSince = clock.now();
            mirror.update({ isLost: !isConnected });
            onChange();
            advance();
        },
        onVideo(feed) {
            video = feed;
            onChange();
        },
    });
    lifetime.onEnd(() => {
        peer.close();
    });

    /** Each round takes a new credential, so one that has expired costs a round and no more. */
    async function describe(round: number, offer?: string): Promise<void> {
        const turn = await http.call(callRoutes.turn, {});
        if (lifetime.isOver()) return;
        const candidates = (early = []);
        offeredAt = clock.now();
        try {
            if (offer !== undefined)
                applied = { candidates: 0, round, sdp: offer };
            const sdp = await (offer === undefined
                ? peer.offer(turn)
                : peer.answer(offer, turn));
            mirror.update({ candidates, round, sdp: withoutCandidates(sdp) });
        } finally {
            early = undefined;
        }
    }

    async function negotiate(): Promise<void> {
        const { isLost, round, sdp } = mirror.theirs();
        if (!isOfferer) {
            if (round > applied.round) await describe(round, sdp);
        } else if (round > applied.round && round === mirror.own().round) {
            applied = { candidates: 0, round, sdp };
            await peer.acceptAnswer(sdp);
        } else if (
            (status !== "connected" || isLost) &&
            Math.abs(clock.now() - offeredAt) >= RESTART_EVERY_MS &&
            connection.state.getState().status === "online"
        ) {
            await describe(mirror.own().round + 1);
        }
    }

    async function addCandidates(): Promise<void> {
        const { candidates, round } = mirror.theirs();
        if (round !== applied.round || round !== mirror.own().round) return;
        const fresh = candidates.slice(applied.candidates);
        applied.candidates = candidates.length;
        // One left over from the round before is refused, and no harm is done.
        for (const each of fresh) await peer.addCandidate(each).catch(noop);
    }

    async function checkCertificate(): Promise<void> {
        const used = await peer.remoteFingerprint();
        if (used === undefined) return;
        certificate = namesOnly(applied.sdp, used) ? "matches" : "swapped";
        onChange();
    }

    const advance = lifetime.coalesce(async () => {
        await negotiate();
        await addCandidates();
        if (status !== "connected") return;
        if (certificate === "unknown") await checkCertificate();
        if (division.applied === division.wanted) return;
        division.applied = division.wanted;
        await peer.divideVideo(division.wanted);
    });

    return {
        divideVideo(connections) {
            division.wanted = connections;
            advance();
        },
        downMs: () => (status === "connected" ? 0 : clock.now() - downSince),
        receive(sealed) {
            if (!mirror.receive(sealed)) return;
            onChange();
            advance();
        },
        show(own) {
            mirror.update(own);
        },
        tick() {
            mirror.repeat();
            advance();
        },
        view() {
            const { hasCamera, muted } = mirror.theirs();
            const isSeen = hasCamera && status === "connected";
            return {
                certificate,
                muted,
                status,
                video: isSeen ? video : undefined,
            };
        },
    };
}
