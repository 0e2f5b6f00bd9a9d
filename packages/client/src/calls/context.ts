import type { CallCard, CallSecret } from "@ems/crypto";
import type {
    CallSeat,
    CallStatus,
    ClientEvent,
    Profile,
    ServerEvent,
} from "@ems/protocol";

import { callStatusSchema, parseInput } from "@ems/protocol";

import type { DeviceServices } from "../core.ts";
import type { Connection } from "../network/connection.ts";
import type { ReadonlyStore } from "../support/store.ts";
import type { CallResult } from "./lines.ts";

import { failureCode } from "../errors.ts";

/** What a call is built from. All of it outlives the app lock. */
export interface CallContext {
    /** Holds nothing while the app is locked. */
    desk: ReadonlyStore<CallDesk | undefined>;
    report: (error: unknown) => void;
    services: DeviceServices;
}

/** What a call asks of the messenger. */
export interface CallDesk {
    /** Throws, saying why, if the user may not call there now. */
    checkCanCall(conversationId: string): Promise<void>;
    /** Whose device signed the card. Nothing if it is not the one in the seat. */
    identify(
        callId: string,
        seat: CallSeat,
        card: CallCard,
    ): Promise<Profile | undefined>;
    /** Hands the key to everyone in the conversation, and writes the call's line. */
    invite(
        conversationId: string,
        secret: CallSecret,
        video: boolean,
    ): Promise<void>;
    makeSeat(secret: CallSecret, publicKey: Uint8Array): CallSeat;
    /** Puts the result in the call's line, here and on the other devices. */
    report(
        conversationId: string,
        callId: string,
        result: CallResult,
    ): Promise<void>;
    /** Waits a while for the invitation, which travels apart from the ring. */
    secretOf(conversationId: string, callId: string): Promise<CallSecret>;
}

export type CallRequest = Extract<
    ClientEvent,
    { type: `call.${"decline" | "join" | "leave" | "look" | "stay"}` }
>;

const replySchema = callStatusSchema.nullable();
const SHUT_OUT = ["forbidden", "not_found", "taken_down"];

export async function askRelay(
    connection: Connection,
    request: CallRequest,
): Promise<CallStatus | null> {
    return parseInput(replySchema, await connection.request(request));
}

/** The conversation whose call may have changed, if the event says that one has. */
export function changedCall(event: ServerEvent): string | undefined {
    const isCue =
        event.type === "call.changed" ||
        (event.type === "alert" &&
            (event.hint === "ring" || event.hint === "stop-ringing"));
    return isCue ? event.conversationId : undefined;
}

/** Null also for a conversation that has gone, or that the user is no longer in. */
export async function currentCall(
    connection: Connection,
    request: CallRequest,
): Promise<CallStatus | null> {
    try {
        return await askRelay(connection, request);
    } catch (error) {
        if (SHUT_OUT.includes(failureCode(error))) return null;
        throw error;
    }
}
