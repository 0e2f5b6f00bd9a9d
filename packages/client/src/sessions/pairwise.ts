import type { Envelope } from "@ems/protocol";

import { pack, randomId } from "@ems/crypto";
import { checkInput } from "@ems/protocol";

import type { Core } from "../core.ts";
import type { Directory, KnownPerson } from "../devices/directory.ts";
import type { Transaction } from "../storage/storage.ts";
import type { Subscribe } from "../support/emitter.ts";
import type { MessageKey } from "../timeline/messages.ts";
import type { Parcel } from "./courier.ts";
import type { OpenedEnvelope } from "./mailbox.ts";
import type { PayloadKind } from "./payloads.ts";

import { createSessionCourier } from "./courier.ts";
import { keep, removeOldKept } from "./kept.ts";
import { openMailbox } from "./mailbox.ts";
import { readPlaintext } from "./payloads.ts";

/** Who a payload came from, as its session proves. */
export interface Origin {
    envelope: Envelope;
    /** From another device of this account. */
    isOwn: boolean;
    /** The other person in the exchange: the sender, or whom your own device was writing to. */
    peerId: string;
    sender: KnownPerson;
}

/** Typed payloads between devices, over their Double Ratchet sessions. */
export interface Pairwise {
    /** Runs once for each batch of envelopes, in its transaction, after their handlers. */
    afterBatch(listener: (tx: Transaction) => Promise<void>): void;
    mailboxCursor: () => number;
    /** A payload can arrive twice, so handling it again must change nothing. */
    on<Body>(kind: PayloadKind<Body>, handler: Handler<Body>): void;
    /** Runs once a batch is committed and the cursor has moved. */
    onStored: Subscribe<void>;
    onUnreadable(handler: Handler<Unreadable>): void;
    queue<Body>(
        tx: Transaction,
        kind: PayloadKind<Body>,
        to: string,
        body: Body,
        options?: QueueOptions,
    ): Promise<void>;
    queueForOwnDevices<Body>(
        tx: Transaction,
        kind: PayloadKind<Body>,
        body: Body,
    ): Promise<void>;
}

type Handler<Body> = (
    tx: Transaction,
    body: Body,
    origin: Origin,
) => Promise<void>;

interface QueueOptions extends Pick<Parcel, "freshSession" | "onlyDevice"> {
    /** The message that this sends again. */
    copyOf?: MessageKey;
    /** The envelope's id, where it must stay the same. */
    id?: string;
    /** The timeline message with that id is waiting on this. */
    tracked?: boolean;
}

type Unreadable = "undecryptable" | "unsupported";

export async function openPairwise(
    core: Core,
    directory: Directory,
): Promise<Pairwise> {
    const { clock, crypto, identity, lifetime, outbox, storage } = core;
    const enqueue = outbox.register(createSessionCourier(core, directory));
    const handlers = new Map<string, Handler<unknown>>();
    const unreadableHandlers: Handler<Unreadable>[] = [];
    const batchListeners: ((tx: Transaction) => Promise<void>)[] = [];

    const unreadable: Handler<Unreadable> = async (tx, reason, origin) => {
        for (const handler of unreadableHandlers)
            await handler(tx, reason, origin);
    };

    function dispatch(
        tx: Transaction,
        { envelope, plaintext, sender }: OpenedEnvelope,
    ): Promise<void> {
        const isOwn = envelope.from === identity.get().userId;
        const peerId = isOwn ? envelope.to : envelope.from;
        const origin = { envelope, isOwn, peerId, sender };
        if (!plaintext) return unreadable(tx, "undecryptable", origin);
        const [name, body] = readPlaintext(plaintext);
        const handler = handlers.get(name ?? "");
        return handler
            ? handler(tx, body, origin)
            : unreadable(tx, "unsupported", origin);
    }

    const queue: Pairwise["queue"] = async (
        tx,
        kind,
        to,
        body,
        options = {},
    ) => {
        const { audience, canWait, hint, name, type } = kind;
        const { copyOf, id = randomId(crypto), tracked, ...routing } = options;
        const plaintext = pack([name, body]);
        if (!routing.onlyDevice)
            await keep(tx, kind, { at: clock.now(), body, id, to });
        await enqueue(tx, {
            canWait,

            // A ring must not wait behind an upload.
            conversationId: type === "call.signal" ? `calls/${to}` : to,
            copyOf,
            messageId: tracked ? id : undefined,
            payload: { ...routing, audience, hint, id, plaintext, to, type },
        });
    };

    lifetime.background(() =>
        storage.write((tx) => removeOldKept(tx, clock.now())),
    );

    const mailbox = await openMailbox(core, directory, async (tx, batch) => {
        for (const opened of batch) await dispatch(tx, opened);
        for (const listener of batchListeners) await listener(tx);
    });

    return {
        afterBatch: (listener) => batchListeners.push(listener),
        mailboxCursor: mailbox.cursor,
        on(kind, handler) {
            handlers.set(kind.name, async (tx, unchecked, origin) => {
                if (kind.audience === "own-devices" && !origin.isOwn) return;
                const body = checkInput(kind.schema, unchecked);
                await (body.success
                    ? handler(tx, body.data, origin)
                    : unreadable(tx, "unsupported", origin));
            });
        },
        onStored: mailbox.onStored,
        onUnreadable: (handler) => unreadableHandlers.push(handler),
        queue,
        queueForOwnDevices: (tx, kind, body) =>
            queue(tx, kind, identity.get().userId, body),
    };
}
