import { demand, FREE_LIMITS, GROUP_LIMITS } from "@ems/protocol";

import type { Edit } from "../charters/editing.ts";
import type { Services } from "../services.ts";

import { requirePremium } from "../premium/access.ts";

/** Every way into a group asks this, under the group's lock, so two joins cannot share the last place. */
export async function requirePlace(
    services: Services,
    { conversation: { memberCount, ownerId }, sql }: Edit,
): Promise<void> {
    demand(memberCount < GROUP_LIMITS.members, "Group is full", "group_full");
    if (memberCount >= FREE_LIMITS.groupMembers)
        await requirePremium(
            services,
            sql,
            ownerId ?? "",
            "Groups above 1,000 members",
        );
}
