import type { Deletion } from "../deletion/deletion.ts";
import type { Channels } from "./types.ts";

export function warnOfChannelRoles(
    deletion: Deletion,
    channels: Channels,
): void {
    deletion.warnOf(() =>
        [...channels.state.getState().byId.values()]
            .filter(
                ({ role, standing }) =>
                    role === "admin" && standing === "member",
            )
            .map(({ id, profile }) => ({
                id,
                kind: "admin-role",
                name: profile.name,
            })),
    );
}
