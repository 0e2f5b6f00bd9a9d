import type { PayloadKind } from "../sessions/payloads.ts";
import type { Reader, Transaction } from "../storage/storage.ts";

export type Receiver<Body> = (
    tx: Transaction,
    body: Body,
    source: Source,
) => Promise<void>;

/** Where a payload came from, as its transport has proved. */
export interface Source {
    conversationId: string;
    from: string;
    /** The envelope's id, which for a message is the message's. */
    id: string;
    /** If set, it may change only the messages from this position on. */
    reach?: number | undefined;
    sentAt: number;
    /** The sending device's. */
    signingKey: Uint8Array | undefined;
    /** The conversation's id as the sender knows it. */
    to: string;
}

/** All that differs between kinds of chat: how a payload reaches everyone, and who may do what. */
export interface Transport {
    /** Runs once for each batch that arrives, in its transaction, after the receivers. */
    afterBatch(listener: (tx: Transaction) => Promise<void>): void;
    /** Queues it for every member's devices. `messageId` is the timeline message that waits on it. */
    broadcast<Body>(
        tx: Transaction,
        kind: PayloadKind<Body>,
        conversationId: string,
        body: Body,
        messageId?: string,
    ): Promise<void>;
    /** Throws, saying why, if the user may not write or react there now. */
    checkCanWrite(reader: Reader, conversationId: string): Promise<void>;
    /** Whether authors are told of delivery and reading. */
    hasReceipts(reader: Reader, conversationId: string): Promise<boolean>;
    /** Whether this person may delete other people's messages, and set the burn default. */
    moderates(
        reader: Reader,
        conversationId: string,
        userId: string,
    ): Promise<boolean>;
    /** The receiver gets only checked bodies, from members. A payload may come twice. */
    on<Body>(kind: PayloadKind<Body>, receiver: Receiver<Body>): void;
    /** For what would have been a message. */
    onUnreadable(receiver: Receiver<"undecryptable" | "unsupported">): void;
}

export type TransportOf = (
    reader: Reader,
    conversationId: string,
) => Promise<Transport>;

export function isInReach(
    { reach = 0 }: Source,
    { position }: { position: number },
): boolean {
    return position >= reach;
}
