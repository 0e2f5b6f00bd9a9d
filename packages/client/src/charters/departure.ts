import type { Deletion } from "../deletion/deletion.ts";
import type { ReadonlyStore } from "../support/store.ts";

interface Place {
    id: string;
    profile: { name: string };
    role: string;
    standing: string;
}

export function warnOfAdminRoles(
    deletion: Deletion,
    places: {
        leave(id: string): Promise<void>;
        state: ReadonlyStore<{ byId: ReadonlyMap<string, Place> }>;
    },
): void {
    deletion.warnOf(() =>
        [...places.state.getState().byId.values()]
            .filter(
                ({ role, standing }) =>
                    role === "admin" && standing === "member",
            )
            .map(({ id, profile }) => ({
                giveUp: () => places.leave(id),
                id,
                kind: "admin-role",
                name: profile.name,
            })),
    );
}
