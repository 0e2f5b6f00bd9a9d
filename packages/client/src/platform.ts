import type { Primitives } from "@ems/crypto";

export type { NodeCryptoApi, Primitives } from "@ems/crypto";
export { createNoblePrimitives, createNodePrimitives } from "@ems/crypto";

export interface Clock {
    /** Wall-clock milliseconds. The user can change it. */
    now(): number;
}

export interface KeyValueStore {
    delete(key: string): Promise<void>;
    get(key: string): Promise<null | string>;
    set(key: string, value: string): Promise<void>;
}

export interface Network {
    /** Calls back when the system gains or loses its connection. Returns how to stop. */
    watch(listener: (online: boolean) => void): () => void;
}

/** Everything the client needs from a phone, a browser or Node. */
export interface Platform {
    clock: Clock;
    crypto: Primitives;
    /** How this device is named in its owner's list, such as "Pixel 9" or "Chrome on Linux". */
    deviceName: string;
    network: Network;
    openSocket(url: string, listener: SocketListener): Socket;
    /** Not secret, and gone after an uninstall. Whatever is private is sealed before it goes here. */
    preferences: KeyValueStore & { clear(): Promise<void> };
    /** The keychain: small values, on this device only. A failed read throws; null means absent. */
    secrets: KeyValueStore;
    sqlite: SqliteFile;
}

export interface Socket {
    close(): void;
    send(frame: Uint8Array): void;
}

export interface SocketListener {
    /** Also when the socket never opened. */
    onClose(code: number): void;
    onFrame(frame: Uint8Array): void;
    onOpen(): void;
}

/** One connection. The client sends it one statement at a time, and sets its own pragmas. */
export interface SqliteConnection {
    close(): Promise<void>;
    /** The statement's rows, if it has any. Statements repeat, so keep them prepared. */
    query(sql: string, parameters: readonly SqliteValue[]): Promise<unknown[]>;
}

export interface SqliteFile {
    /** Deletes the file and its journals. It is closed at the time. */
    erase(): Promise<void>;
    open(): Promise<SqliteConnection>;
}

export type SqliteValue = null | number | string | Uint8Array;
