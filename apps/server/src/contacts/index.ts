import { ADDRESS_LIMITS, contactRoutes, DAY_MS } from "@ems/protocol";

import type { Feature } from "../feature.ts";
import type { Rate } from "../limits/limiter.ts";
import type { Services } from "../services.ts";

import { endpoint } from "../http/endpoint.ts";
import { selectProfiles } from "../profiles/users.ts";

/** The largest address book once a day, which keeps walking through all numbers slow. */
const LOOK_UPS: Rate = {
    count: ADDRESS_LIMITS.perBook,
    perMs: DAY_MS,
    what: "address look-ups",
};

export function createContacts({ database, limiter }: Services): Feature {
    return {
        endpoints: [
            endpoint(contactRoutes.match, async ({ addresses }, { userId }) => {
                await limiter.take(LOOK_UPS, userId, addresses.length);
                const users = await database.read
                    .selectFrom("users")
                    .innerJoin("deviceLists", "deviceLists.userId", "users.id")
                    .select((row) => [
                        "id",
                        row.fn
                            .coalesce("email", "phone", row.val(""))
                            .as("address"),
                    ])
                    .where((row) =>
                        row("email", "in", addresses).or(
                            "phone",
                            "in",
                            addresses,
                        ),
                    )
                    .where("id", "!=", userId)
                    .execute();
                if (users.length === 0) return { matches: [] };
                const addressOf = new Map(
                    users.map(({ address, id }) => [id, address]),
                );
                const profiles = await selectProfiles(database.read)
                    .where("id", "in", [...addressOf.keys()])
                    .execute();
                return {
                    matches: profiles.map((profile) => ({
                        address: addressOf.get(profile.id) ?? "",
                        profile,
                    })),
                };
            }),
        ],
    };
}
