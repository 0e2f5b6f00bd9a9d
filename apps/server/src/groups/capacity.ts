import { demand, GROUP_LIMITS } from "@ems/protocol";

import type { Edit } from "../charters/editing.ts";

/** Every way into a group asks this, under the group's lock, so two joins cannot share the last place. */
export function requirePlace({ conversation }: Edit): void {
    demand(
        conversation.memberCount < GROUP_LIMITS.members,
        "Group is full",
        "group_full",
    );
}
