import type { CallSecret, KeyPair } from "@ems/crypto";
import type { CallSeat, CallStatus } from "@ems/protocol";

import { agreementKeyPair, randomId, randomKey } from "@ems/crypto";
import { ProtocolError, SECOND_MS } from "@ems/protocol";

import type { Lifetime } from "../support/lifetime.ts";
import type { CallContext, CallDesk } from "./context.ts";

import { ClientError } from "../errors.ts";
import { waitFor } from "../support/waiting.ts";
import { askRelay } from "./context.ts";

/** The socket opens anew at each unlock, which is just when a locked app answers. */
const SOCKET_WAIT_MS = 10 * SECOND_MS;

export interface Place {
    isCaller: boolean;
    keys: KeyPair;
    seat: CallSeat;
    secret: CallSecret;
    status: CallStatus;
}

interface Wish {
    conversationId: string;
    /** Called before each seat is asked for, since it may be given though the answer is lost. */
    onAsk: (callId: string) => void;
    /** The call to join. With none, one is started unless another is under way. */
    secret: CallSecret | undefined;
}

/** When two people call each other at once, the relay opens one call and the other person joins it. */
export async function takePlace(
    { services: { connection, platform } }: CallContext,
    desk: CallDesk,
    lifetime: Lifetime,
    { conversationId, onAsk, secret: invited }: Wish,
): Promise<Place> {
    const { crypto } = platform;
    const keys = agreementKeyPair(crypto);

    async function ask(secret: CallSecret, opens: boolean): Promise<Place> {
        const isOnline = await waitFor(
            connection.state,
            ({ status }) => status !== "connecting",
            lifetime,
            SOCKET_WAIT_MS,
        );
        if (lifetime.isOver()) throw new ClientError("cancelled");
        if (!isOnline) throw new ClientError("offline");
        const seat = desk.makeSeat(secret, keys.publicKey);
        onAsk(secret.callId);
        const status = await askRelay(connection, {
            callId: secret.callId,
            card: seat.card,
            conversationId,
            opens,
            type: "call.join",
        });
        if (!status)
            throw new ProtocolError("call_ended", "The call has ended");
        return { isCaller: opens, keys, seat, secret, status };
    }

    if (invited) return ask(invited, false);
    const fresh = { callId: randomId(crypto), key: randomKey(crypto) };
    const place = await ask(fresh, true);
    return place.status.id === fresh.callId
        ? place
        : ask(await desk.secretOf(conversationId, place.status.id), false);
}
