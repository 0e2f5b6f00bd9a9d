import type { Primitives } from "@ems/crypto";

import type { Logins } from "./auth/logins.ts";
import type { Burner } from "./burn/burner.ts";
import type { Identity } from "./devices/identity.ts";
import type { Connection } from "./network/connection.ts";
import type { Http } from "./network/http.ts";
import type { Outbox } from "./outbox/outbox.ts";
import type { Clock, Platform } from "./platform.ts";
import type { Storage } from "./storage/storage.ts";
import type { Emitter } from "./support/emitter.ts";
import type { Lifetime } from "./support/lifetime.ts";
import type { Message } from "./timeline/messages.ts";

/** What every feature is built from. It exists only while the app is unlocked. */
export interface Core extends DeviceServices {
    /** Emitted, after its commit, for each new message that deserves a notification. */
    arrivals: Emitter<Message>;
    clock: Clock;
    crypto: Primitives;
    identity: Identity;
    /** Ends on lock. Listeners on `connection` and `logins`, which outlive it, go through `onEnd`. */
    lifetime: Lifetime;
    outbox: Outbox;
    storage: Storage;
}

/** What works without the data key. */
export interface DeviceServices {
    burner: Burner;
    connection: Connection;
    /** Deletes everything on this device, and ends this core. */
    erase: () => Promise<void>;
    http: Http;
    logins: Logins;
    platform: Platform;
    /** With a lock set, fails with `pin_required` unless the PIN has just been confirmed. */
    requireOwner: () => void;
}
