import type { Group, Profile } from "@ems/client";

import { useCallback } from "react";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";

/** Looks up who wrote something. The function changes when a name arrives. */
export function useAuthors(): (userId: string) => Profile | undefined {
    const { authors } = useMessenger().groups;
    const { byId } = useStore(authors.state);
    return useCallback(
        (userId) => {
            if (!byId.has(userId)) authors.load(userId);
            return byId.get(userId);
        },
        [authors, byId],
    );
}

export function useGroup(groupId: string): Group | undefined {
    return useStore(useMessenger().groups.state, ({ byId }) =>
        byId.get(groupId),
    );
}
