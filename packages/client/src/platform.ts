import type { Primitives } from "@ems/crypto";

import type { Rtc } from "./calls/rtc.ts";
import type { Files } from "./media/files.ts";

export type * from "./calls/rtc.ts";
export type { ByteSource, Files } from "./media/files.ts";
import type { ReadonlyStore } from "./support/store.ts";

export type { Primitives } from "@ems/crypto";
export {
    createNoblePrimitives,
    createNodePrimitives,
    fromBase64,
    toBase64,
} from "@ems/crypto";

export type BiometricFailure =
    | "cancelled"
    /** The enrolled fingerprints or face changed, and the system destroyed the secret. */
    | "changed"
    | "locked-out"
    | "no-answer"
    | "not-recognised"
    | "unavailable";

export type BiometricResult =
    { failure: BiometricFailure } | { secret: Uint8Array };

/** Keeps one secret that only the sensor releases. A plain yes from a prompt would open nothing. */
export interface Biometrics {
    /** Makes a new secret, in place of any earlier one. */
    enrol(prompt: string): Promise<BiometricResult>;
    forget(): Promise<void>;
    release(prompt: string): Promise<BiometricResult>;
}

export interface Clock {
    /** Wall-clock milliseconds. The user can change it. */
    now(): number;
    uptime(): Promise<Uptime>;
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
    biometrics: Biometrics;
    clock: Clock;
    crypto: Primitives;
    /** How this device is named in its owner's list, such as "Pixel 9" or "Chrome on Linux". */
    deviceName: string;
    files: Files;
    network: Network;
    openSocket(url: string, listener: SocketListener): Socket;
    /** Not secret, and gone after an uninstall. Whatever is private is sealed before it goes here. */
    preferences: KeyValueStore & { clear(): Promise<void> };
    presence: ReadonlyStore<Presence>;
    rtc: Rtc;
    /** The keychain: small values, on this device only. A failed read throws; null means absent. */
    secrets: KeyValueStore;
    sqlite: SqliteFile;
}

export interface Presence {
    /** How many pickers, permission dialogs and share sheets the app itself has open. */
    errands: number;
    /** `inactive` is on screen but not in use, as in the app switcher. */
    visibility: "background" | "foreground" | "inactive";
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

/** A clock that nobody can set. It may stop in sleep, and starts again from zero at a reboot. */
export interface Uptime {
    ms: number;
    /** Readings from different sources, such as two browser tabs, cannot be compared. */
    source: string;
}
