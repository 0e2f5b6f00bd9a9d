import { earliestBurn, type Message } from "@ems/client";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import { useSecondsLeft } from "./useSecondsLeft";

/** Your own burn message, which may have been opened and run out while this device heard nothing. */
export function useMayHaveBurned(message: Message): boolean {
    const doubtFrom = useStore(useMessenger().chats.isCaughtUp, (isCaughtUp) =>
        isCaughtUp ? undefined : earliestBurn(message),
    );
    return useSecondsLeft(doubtFrom) === 0;
}
