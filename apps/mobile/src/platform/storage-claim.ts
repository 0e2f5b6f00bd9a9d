/** `elsewhere`: another tab has the chats open. `unavailable`: no HTTPS, or site data is blocked. */
export type StorageClaim = "elsewhere" | "held" | "unavailable";

/** A phone runs one copy of the app, so it always holds its storage. */
export const storageClaim: {
    /** Takes the storage if it is free. `close` runs before it is given to another tab. */
    ask(close: () => Promise<void>): Promise<StorageClaim>;
    /** Has the other tab close, and resolves once it has. */
    takeOver(close: () => Promise<void>): Promise<StorageClaim>;
} = {
    ask: () => Promise.resolve("held"),
    takeOver: () => Promise.resolve("held"),
};
