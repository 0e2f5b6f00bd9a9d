import type { Generated } from "kysely";

/** Ids, order, times and states are readable. Whatever a person wrote, and every key, is sealed. */
export interface Schema {
    blobs: {
        /** What is due, worked out from the rest of the row. */
        chore: Generated<"drop" | "fetch" | "tell" | null>;
        /** The conversation whose composer holds it. `sealed` is then its attachment. */
        draft_of: null | string;
        folder: Generated<string>;
        name: string;
        /** What the server is to be told once this device is done with it. */
        owed: "release" | "withdraw" | null;
        sealed: null | Uint8Array;
        state: "absent" | "dropped" | "stored" | "wanted";
        /** How many messages have it. */
        uses: Generated<number>;
    };
    /** The clocks as last read while a burn timer ran, to notice one being set back. */
    clock_reading: {
        at: number;
        id: number;
        uptime_ms: number;
        uptime_source: string;
    };
    conversations: {
        active_at: number;
        id: string;
        muted_until: null | number;
        pinned_at: null | number;
        sealed: Uint8Array;
        type: string;
    };
    kept: { id: string; sealed: Uint8Array; sent_at: number };
    messages: {
        author_id: string;
        /** Its attachment in `blobs`. Clearing this, or deleting the row, deletes the file. */
        blob: null | string;
        /** Readable, so that it is kept while the app is locked. */
        burn_at: null | number;
        conversation_id: string;
        id: string;
        /** Rises with each message stored, across conversations. */
        number: Generated<number>;
        position: number;
        sealed: Uint8Array;
        sent_at: number;
        state: string;
        unread: number;
    };
    outbox: {
        conversation_id: string;
        copy_of: null | string;
        courier: string;
        failed: Generated<number>;
        message_id: null | string;
        number: Generated<number>;
        queued_at: number;
        sealed: Uint8Array;
    };
    records: { id: string; kind: string; sealed: Uint8Array };
    search_pages: { page: number; sealed: Uint8Array };
    tombstones: {
        at: number;
        conversation_id: string;
        /** `hidden` is deleted for this account alone. */
        fate: "deleted" | "hidden" | "opened";
        message_id: string;
        user_id: string;
    };
}
