declare const carries: unique symbol;

/**
 * Wakes whichever node holds a socket. It is only a hint: whatever must arrive is in the database,
 * which every socket checks again each minute.
 */
export interface Bus {
    close: () => Promise<void>;
    /** Whether hints reach the other nodes. */
    isConnected: () => boolean;
    publish: <Message>(topic: Topic<Message>, message: Message) => void;
    /** Returns what ends the subscription. A listener must not throw. */
    subscribe: <Message>(
        topic: Topic<Message>,
        listener: (message: Message) => void,
    ) => () => void;
}

/** A name, typed by its messages. They are plain data, so that they can cross between nodes. */
export type Topic<Message> = string & { readonly [carries]?: Message };

/** Asks every node to check the database for its sockets now, and not at the next minute. */
export const HINTS_LOST: Topic<null> = "hints-lost";

export function createLocalBus(): Bus {
    const topics = new Map<string, ((message: never) => void)[]>();
    return {
        close: () => Promise.resolve(),
        isConnected: () => true,
        publish(topic, message) {
            for (const listener of topics.get(topic) ?? []) {
                listener(message as never);
            }
        },
        subscribe(topic, listener) {
            topics.set(topic, [...(topics.get(topic) ?? []), listener]);
            return () => {
                const others = topics.get(topic)?.filter((l) => l !== listener);
                if (others?.length) topics.set(topic, others);
                else topics.delete(topic);
            };
        },
    };
}
