import type { CallStatus, Profile } from "@ems/protocol";

import type { FailureCode } from "../errors.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { Camera, VideoFeed } from "./rtc.ts";

export type CallEnding =
    | "busy"
    | "declined"
    | "dropped"
    | "finished"
    /** The other end of a connection was not who the sealed signals said. */
    | "intercepted"
    | "unanswered";

/** The side of calls that needs the data key. */
export interface CallLog {
    /** The calls under way that this device may join, by conversation. */
    state: ReadonlyStore<{ live: ReadonlyMap<string, LiveCall> }>;
    /** Keeps this conversation's entry fresh until the returned function is called. */
    watch(conversationId: string): () => void;
}

/** One call at a time. It needs the app unlocked to start, and goes on when it locks. */
export interface Calls {
    decline(): void;
    /** Ends the call, or clears the one that has ended. */
    hangUp(): void;
    /** A ring stopped unanswered while the app was locked. Gives the conversation's id. */
    onMissed: Subscribe<string>;
    /** Nothing turns it off. A failure shows in `cameraTrouble`. */
    setCamera(camera: Camera | undefined): void;
    setMuted(muted: boolean): void;
    setSpeaker(on: boolean): void;
    /** Answers or joins the conversation's call, or starts one. A failure shows in `ending`. */
    start(conversationId: string, options: { video: boolean }): void;
    state: ReadonlyStore<CallsState>;
}

export interface CallsState {
    call: CallView | undefined;
    ring: Ring | undefined;
}

export interface CallView {
    camera?: Camera | undefined;
    cameraTrouble?: FailureCode | undefined;
    /** When media first flowed. */
    connectedAt?: number;
    conversationId: string;
    ending?: CallEnding | { failure: FailureCode };
    /** Every connection's certificate is the one that its sealed signals named. */
    isEncrypted: boolean;
    muted: boolean;
    ownVideo?: undefined | VideoFeed;
    participants: Participant[];
    /** `waiting` is being alone in a group's call. */
    phase:
        | "calling"
        | "connected"
        | "connecting"
        | "ended"
        | "reconnecting"
        | "starting"
        | "waiting";
    speaker: boolean;
}

export interface LiveCall {
    status: CallStatus;
    video: boolean;
}

export interface Participant {
    deviceId: string;
    muted: boolean;
    /** Absent while the app is locked. */
    profile: Profile | undefined;
    status: "connected" | "connecting" | "reconnecting";
    /** Absent while their camera is off. */
    video: undefined | VideoFeed;
}

export interface Ring {
    callId: string;
    conversationId: string;
}
