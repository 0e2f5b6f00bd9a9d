import type { CallStatus } from "@ems/protocol";

import { equalBytes } from "@ems/crypto";
import { CALL_LIMITS, SECOND_MS } from "@ems/protocol";

import type { CallContext } from "./context.ts";
import type { Place } from "./joining.ts";
import type { CallResult } from "./lines.ts";
import type { Mesh } from "./mesh.ts";
import type { CallMedia, Camera } from "./rtc.ts";
import type { CallView } from "./types.ts";

import { ClientError, failureCode } from "../errors.ts";
import { createLifetime } from "../support/lifetime.ts";
import { createSerial } from "../support/serial.ts";
import { changedCall, currentCall } from "./context.ts";
import { takePlace } from "./joining.ts";
import { createMesh } from "./mesh.ts";
import { endingOf, phaseOf, resultOf } from "./outcomes.ts";

const GIVE_UP_MS = 30 * SECOND_MS;
const TICKS_BETWEEN_STAYS = 10;

export interface Call {
    end(ending: Ending): void;
    setCamera(camera: Camera | undefined): void;
    setMuted(muted: boolean): void;
    setSpeaker(on: boolean): void;
}

interface CallParts {
    callId: string | undefined;
    conversationId: string;
    /** Once, if a seat was asked for. There is a result if it was given. */
    onLeave: (callId: string, result: CallResult | undefined) => void;
    onView: (view: CallView) => void;
    video: boolean;
}

type Ending = NonNullable<CallView["ending"]>;

/** One call, from asking for the microphone to hanging up. Its keys are in memory only. */
export function beginCall(
    context: CallContext,
    { callId, conversationId, onLeave, onView, video }: CallParts,
): Call {
    const { connection, platform } = context.services;
    const { clock } = platform;
    const lifetime = createLifetime(context.report);
    const inTurn = createSerial();
    let view: CallView = {
        camera: video ? "front" : undefined,
        conversationId,
        isEncrypted: false,
        muted: false,
        participants: [],
        phase: "starting",
        speaker: video,
    };
    let askedFor: string | undefined;
    let media: CallMedia | undefined;
    let joined: undefined | { mesh: Mesh; place: Place };
    let aloneSince = 0;

    function show(change: Partial<CallView>): void {
        if (lifetime.isOver()) return;
        view = { ...view, ...change };
        onView(view);
    }

    function showOwnSide(): void {
        joined?.mesh.show({ hasCamera: !!view.camera, muted: view.muted });
    }

    function end(ending: Ending): void {
        if (lifetime.isOver()) return;
        const result =
            joined && resultOf(view, joined.place, ending, clock.now());
        lifetime.end();
        joined?.place.keys.secretKey.fill(0);
        joined?.place.secret.key.fill(0);
        if (askedFor) onLeave(askedFor, result);
        onView({
            ...view,
            ending,
            isEncrypted: false,
            ownVideo: undefined,
            participants: [],
            phase: "ended",
        });
    }

    function onMeshChange(): void {
        if (!joined) return;
        const { isEncrypted, isIntercepted, participants } = joined.mesh.view();
        if (isIntercepted) {
            end("intercepted");
            return;
        }
        const phase = phaseOf(participants, joined.place.status, view);
        const isFirst = phase === "connected" && !view.connectedAt;
        if (view.participants.length > 0) aloneSince = clock.now();
        show({
            ...(isFirst && { connectedAt: clock.now() }),
            isEncrypted,
            participants,
            phase,
        });
    }

    function follow(status: CallStatus | null): void {
        if (!joined || lifetime.isOver()) return;
        const { mesh, place } = joined;
        const isSeated = status?.seats.some(({ card }) =>
            equalBytes(card, place.seat.card),
        );
        if (!status || !isSeated) {
            end(
                status?.id === place.secret.callId
                    ? endingOf(status)
                    : "dropped",
            );
            return;
        }
        if (status.reply !== place.status.reply) aloneSince = clock.now();
        place.status = status;
        mesh.follow(status.seats);
    }

    const stay = lifetime.coalesce(async () => {
        if (!joined) return;
        const { callId: id } = joined.place.secret;
        follow(
            await currentCall(connection, {
                callId: id,
                conversationId,
                type: "call.stay",
            }),
        );
    });

    function tick(count: number): void {
        if (!joined) return;
        const { mesh, place } = joined;
        const aloneMs =
            view.participants.length > 0 ? 0 : clock.now() - aloneSince;
        if (view.phase === "calling") {
            if (aloneMs > CALL_LIMITS.ringMs) end("unanswered");
        } else if (
            mesh.downMs() > GIVE_UP_MS ||
            (!place.status.isGroup && aloneMs > GIVE_UP_MS)
        ) {
            end("dropped");
        }
        if (lifetime.isOver()) return;
        lifetime.after(SECOND_MS, () => {
            tick(count + 1);
        });
        if (count % TICKS_BETWEEN_STAYS === 0) stay();
        mesh.tick();
    }

    const setCamera = (camera: Camera | undefined): Promise<void> =>
        inTurn(async () => {
            if (lifetime.isOver()) return;
            if (!media) {
                // The microphone is still being asked for. The camera follows it.
                show({ camera });
                return;
            }
            try {
                const ownVideo = await media.setCamera(camera);
                show({ camera, cameraTrouble: undefined, ownVideo });
            } catch (error) {
                const cameraTrouble = failureCode(error);
                show({ camera: undefined, cameraTrouble, ownVideo: undefined });
            }
            if (!lifetime.isOver()) showOwnSide();
        });

    async function setUp(): Promise<void> {
        const desk = context.desk.getState();
        if (!desk) throw new ClientError("closed");
        // On a first call, the invitation is also what opens the chat.
        const secret = callId
            ? await desk.secretOf(conversationId, callId)
            : undefined;
        await desk.checkCanCall(conversationId);
        const captured = (media = await platform.rtc.capture());
        lifetime.onEnd(() => {
            captured.close();
        });
        if (lifetime.isOver()) return;
        captured.setMuted(view.muted);
        captured.setSpeaker(view.speaker);
        if (view.camera) await setCamera(view.camera);

        const place = await takePlace(context, desk, lifetime, {
            conversationId,
            onAsk: (id) => (askedFor = id),
            secret,
        });
        if (place.isCaller && !lifetime.isOver())
            await desk.invite(conversationId, place.secret, video);
        if (lifetime.isOver()) return;
        const mesh = createMesh(context, {
            ...place,
            deviceId: place.seat.deviceId,
            lifetime,
            media: captured,
            onChange: onMeshChange,
        });
        joined = { mesh, place };
        aloneSince = clock.now();
        showOwnSide();
        follow(place.status);
        tick(0);
    }

    lifetime.onEnd(connection.onOpen(stay));
    lifetime.onEnd(
        connection.onEvent((event) => {
            if (changedCall(event) === conversationId) stay();
        }),
    );
    onView(view);
    lifetime.background(() =>
        setUp().catch((error: unknown) => {
            const failure = failureCode(error);
            if (failure === "unexpected") context.report(error);
            end({ failure });
        }),
    );

    return {
        end,
        setCamera: (camera) => void setCamera(camera),
        setMuted(muted) {
            if (lifetime.isOver()) return;
            media?.setMuted(muted);
            show({ muted });
            showOwnSide();
        },
        setSpeaker(speaker) {
            if (lifetime.isOver()) return;
            media?.setSpeaker(speaker);
            show({ speaker });
        },
    };
}
