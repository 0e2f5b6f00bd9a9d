import type { ServerEvent } from "@ems/protocol";

import type { Bus, Topic } from "../bus/bus.ts";

/** News for an account's sockets. With a `deviceId`, it is for that device alone. */
export type AccountSignal =
    | { deviceId: string; kind: "connected"; socketId: string }
    | {
          deviceId?: string;
          event: ServerEvent;
          exceptDevice?: string | undefined;
          kind: "event";
      }
    | { kind: "logins-changed" };

export function accountTopic(userId: string): Topic<AccountSignal> {
    return `account.${userId}`;
}

export function announceAccountChange(bus: Bus, userId: string): void {
    bus.publish(accountTopic(userId), {
        event: { type: "account.changed" },
        kind: "event",
    });
}
